import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToolButton } from '@/components/designer/ToolButton';
import { useIsWide } from '@/components/ui/use-is-wide';
import { colors, space } from '@/constants/theme';
import type { Court } from '@/types/drill';
import type { Frame } from '@/utils/designer/camera';
import { type Action, type Design, type Dispatch, SELECT_TOOL, selectionOf } from '@/utils/designer/editor';
import { lineName, objectName } from '@/utils/designer/item-names';
import { nudge, WAYS } from '@/utils/designer/shortcuts';
import { viewWord } from '@/utils/diagram/vocabulary';
import { capitalize } from '@/utils/format';

export type ActionBarSheet = 'step' | 'details' | 'feedback';

interface Props {
  design: Design;
  frame: Frame;
  dispatch: Dispatch;
  onOpen: (sheet: ActionBarSheet) => void;
}

/** Undo and redo, beside whatever can be done to the selection or, without one, to the drill. */
export function ActionBar({ design, frame, dispatch, onOpen }: Props): ReactNode {
  const isWide = useIsWide();
  const { court } = design.drill;
  const { tool, past, future } = design.editor;
  const { object, line } = selectionOf(design);
  const does = (action: Action) => (): void => dispatch(action);
  const remove = <ToolButton word="Delete" icon="trash-2" ink="bad" onPress={does({ type: 'delete' })} />;

  function renderActions(): ReactNode {
    if (object && tool.name === 'move') {
      return (
        <>
          {WAYS.map((way) => (
            <ToolButton
              key={way}
              word={capitalize(way)}
              icon={`arrow-${way}`}
              onPress={does(nudge(frame, way))}
            />
          ))}
          <ToolButton
            word="Done"
            icon="check"
            ink="accent"
            onPress={does({ type: 'tool', tool: SELECT_TOOL })}
          />
        </>
      );
    }
    if (object) {
      return (
        <>
          <ToolButton word="Label" icon="type" onPress={does({ type: 'startLabel' })} />
          <ToolButton word="Rotate" icon="rotate-cw" onPress={does({ type: 'turn' })} />
          <ToolButton word="Move" icon="move" onPress={does({ type: 'tool', tool: { name: 'move' } })} />
          <ToolButton word="Duplicate" icon="copy" onPress={does({ type: 'duplicate' })} />
          {remove}
        </>
      );
    }
    if (line) {
      return (
        <>
          <ToolButton
            word="Straighten"
            icon="minus"
            disabled={line.points.length === 2}
            onPress={does({ type: 'straighten' })}
          />
          {remove}
        </>
      );
    }
    const otherView: Court = { ...court, view: court.view === 'full' ? 'half' : 'full' };
    return (
      <>
        <ToolButton
          word={viewWord(otherView)}
          label={`${viewWord(otherView)} view`}
          icon={court.view === 'full' ? 'minimize-2' : 'maximize-2'}
          onPress={does({ type: 'details', values: { court: otherView } })}
        />
        <ToolButton word="Mirror" icon="columns" onPress={does({ type: 'mirror' })} />
        <ToolButton word="Edit step" icon="edit-3" onPress={() => onOpen('step')} />
        {!isWide && <ToolButton word="Details" icon="file-text" onPress={() => onOpen('details')} />}
        <ToolButton word="Feedback" label="AI feedback" icon="zap" onPress={() => onOpen('feedback')} />
      </>
    );
  }

  const subject = object ? objectName(court, object) : line && lineName(court, line, []);
  return (
    <View style={styles.bar}>
      <ToolButton
        word="Undo"
        icon="corner-up-left"
        disabled={past.length === 0}
        onPress={does({ type: 'undo' })}
      />
      <ToolButton
        word="Redo"
        icon="corner-up-right"
        disabled={future.length === 0}
        onPress={does({ type: 'redo' })}
      />
      <View style={styles.divider} />
      <View
        role="group"
        aria-label={subject ? `Selected: ${subject}` : 'Drill actions'}
        style={styles.actions}
      >
        {renderActions()}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  divider: { width: 1, height: space.xl, marginHorizontal: space.xs, backgroundColor: colors.border },
  actions: { flex: 1, flexDirection: 'row', justifyContent: 'space-around' },
});
