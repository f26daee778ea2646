import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ObjectTool } from '@/components/designer/ObjectTool';
import { ToolButton } from '@/components/designer/ToolButton';
import type { WorkletViewport } from '@/components/designer/use-viewport';
import { LineSample } from '@/components/diagram/LineSample';
import type { Surface } from '@/constants/sports';
import { colors, radius, space, TOUCH_TARGET } from '@/constants/theme';
import type { LineKind } from '@/types/drill';
import type { Dispatch, Tool } from '@/utils/designer/editor';
import { lineKindsOf, lineStyle, OBJECT_TYPES } from '@/utils/diagram/vocabulary';

interface Props {
  surface: Surface;
  tool: Tool;
  /** While a line is selected, the line tools show its kind and change it. */
  selectedKind?: LineKind;
  viewport: WorkletViewport;
  dispatch: Dispatch;
}

/** The line tools are drawn in the sport's own notation, so they are also the legend. */
export const Toolbar = memo(function Toolbar({
  surface,
  tool,
  selectedKind,
  viewport,
  dispatch,
}: Props): ReactNode {
  const chosenKind = selectedKind ?? (tool.name === 'line' && tool.kind);
  const chosenType = !chosenKind && tool.name === 'object' && tool.type;
  return (
    <View role="radiogroup" aria-label="Tools" style={styles.toolbar}>
      <View style={styles.row}>
        <View style={styles.slot}>
          <ToolButton
            word="Select"
            icon="mouse-pointer"
            chosen={!chosenKind && !chosenType}
            onPress={() => dispatch({ type: 'select', id: null })}
          />
        </View>
        {lineKindsOf(surface).map((kind) => (
          <View key={kind} style={styles.slot}>
            <ToolButton
              word={lineStyle(surface, kind).word}
              chosen={kind === chosenKind}
              onPress={() =>
                dispatch(
                  selectedKind ? { type: 'restyle', kind } : { type: 'tool', tool: { name: 'line', kind } },
                )
              }
            >
              <LineSample
                surface={surface}
                kind={kind}
                color={kind === chosenKind ? colors.accent : colors.text}
              />
            </ToolButton>
          </View>
        ))}
      </View>
      <View style={styles.row}>
        {OBJECT_TYPES.map((type) => (
          <ObjectTool
            key={type}
            surface={surface}
            type={type}
            chosen={type === chosenType}
            viewport={viewport}
            dispatch={dispatch}
          />
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    backgroundColor: colors.card,
    borderRadius: radius.row,
  },
  row: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, flexBasis: OBJECT_TYPES.length * TOUCH_TARGET },
  slot: { flex: 1 },
});
