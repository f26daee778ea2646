import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar, type ActionBarSheet } from '@/components/designer/ActionBar';
import { DesignerCanvas } from '@/components/designer/DesignerCanvas';
import { StatusLine } from '@/components/designer/StatusLine';
import { StepStrip } from '@/components/designer/StepStrip';
import { Toolbar } from '@/components/designer/Toolbar';
import type { Viewport } from '@/components/designer/use-viewport';
import { space } from '@/constants/theme';
import { type Design, type Dispatch, selectionOf, shownStep, stepsOf } from '@/utils/designer/editor';

interface Props {
  design: Design;
  viewport: Viewport;
  dispatch: Dispatch;
  onOpen: (sheet: ActionBarSheet) => void;
}

const DOCK_WIDTH = 360;
/** A window lower than this is a phone on its side, where the tools go beside the court. */
const LOW_WINDOW = 480;

/** The court, as large as it can be, with the tools under the thumb. */
export function Workbench({ design, viewport, dispatch, onOpen }: Props): ReactNode {
  const { width, height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const isLow = height < LOW_WINDOW && width > height + DOCK_WIDTH / 2;
  const { drill, editor } = design;
  const { frame, containerProps, workletViewport } = viewport;
  const step = shownStep(design);
  const { line } = selectionOf(design);

  return (
    <View style={[styles.fill, isLow && styles.sideBySide, { paddingBottom: Math.max(bottom, space.xs) }]}>
      <View style={styles.fill}>
        <View style={styles.room} {...containerProps}>
          {frame.zoom > 0 && <DesignerCanvas design={design} viewport={viewport} dispatch={dispatch} />}
        </View>
        <StatusLine design={design} />
      </View>
      <View style={[styles.dock, isLow && styles.sideDock]}>
        <View style={styles.bars}>
          <View style={styles.bar}>
            <StepStrip
              court={drill.court}
              steps={stepsOf(drill)}
              shownId={step.id}
              isPlaying={editor.activity.state === 'playing'}
              dispatch={dispatch}
            />
          </View>
          <View style={styles.bar}>
            <ActionBar design={design} frame={frame} dispatch={dispatch} onOpen={onOpen} />
          </View>
        </View>
        <View style={!isLow && width >= DOCK_WIDTH + 2 * space.sm && styles.inset}>
          <Toolbar
            surface={drill.court.surface}
            tool={editor.tool}
            selectedKind={line?.kind}
            viewport={workletViewport}
            dispatch={dispatch}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', marginHorizontal: space.sm },
  dock: { gap: space.xs },
  sideDock: { width: DOCK_WIDTH, justifyContent: 'center', marginRight: space.sm },
  bars: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.lg,
    paddingHorizontal: space.sm,
  },
  bar: { flexGrow: 1, flexShrink: 1, flexBasis: DOCK_WIDTH - space.lg },
  inset: { marginHorizontal: space.sm },
});
