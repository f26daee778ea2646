import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { ActionBarSheet } from '@/components/designer/ActionBar';
import { TextSheet } from '@/components/designer/TextSheet';
import { useViewport } from '@/components/designer/use-viewport';
import { Workbench } from '@/components/designer/Workbench';
import { Button, IconButton } from '@/components/ui/Button';
import { haptics } from '@/components/ui/haptics';
import { goBack, StackScreen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { useIsWide } from '@/components/ui/use-is-wide';
import { LIMITS } from '@/constants/limits';
import { colors, radius, space } from '@/constants/theme';
import { useDesigner } from '@/hooks/drill/use-designer';
import { useBrowserInput } from '@/hooks/drill/use-browser-input';
import { useNewDrillExit } from '@/hooks/drill/use-new-drill-exit';
import { showNotice } from '@/hooks/notices';
import { useRecord } from '@/hooks/use-records';
import { DrillFeedbackSheet } from '@/screens/ai/DrillFeedbackSheet';
import { DrillDetails } from '@/screens/drill/DrillDetails';
import { DrillMenu } from '@/screens/drill/DrillMenu';
import { StepSheet } from '@/screens/drill/StepSheet';
import { MissingScreen } from '@/screens/shell/MissingScreen';
import { SyncMark, SyncTrouble } from '@/screens/sync/SyncMark';
import { UpdatedBanner } from '@/screens/sync/UpdatedBanner';
import type { Drill } from '@/types/records';
import { selectionOf } from '@/utils/designer/editor';
import { objectName } from '@/utils/designer/item-names';
import { shortcutFor } from '@/utils/designer/shortcuts';
import { isPerson } from '@/utils/diagram/scene';
import { drillName, isUntouched } from '@/utils/drill/new-drill';

const LIBRARY = '/drills';
const DETAILS_WIDTH = 380;

function Designer({ drill }: { drill: Drill }): ReactNode {
  const { editor, dispatch } = useDesigner(drill.id);
  const viewport = useViewport(drill.court);
  const isWide = useIsWide();
  const [sheet, setSheet] = useState<ActionBarSheet | 'menu' | 'name' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const design = { drill, editor };
  const { object, line } = selectionOf(design);
  const endLabel = (): void => dispatch({ type: 'endLabel' });

  useBrowserInput((press) => {
    const action = shortcutFor(press, viewport.frame, Boolean(object ?? line));
    if (action) dispatch(action);
    return action !== null;
  });

  function finish(): void {
    closeSheet();
    haptics.success();
    if (!isUntouched(drill)) showNotice('Drill saved');
    goBack(LIBRARY);
  }

  const needsName = !drill.name.trim() && !isUntouched(drill);
  const actions = (
    <>
      <IconButton label="More" icon="more-horizontal" onPress={() => setSheet('menu')} />
      <IconButton
        label="Save"
        icon="check"
        variant="primary"
        onPress={needsName ? () => setSheet('name') : finish}
      />
    </>
  );
  return (
    <StackScreen
      fixed
      double
      title={drillName(drill)}
      subtitle={<SyncMark />}
      parent={LIBRARY}
      actions={actions}
    >
      <View style={styles.banners}>
        <SyncTrouble />
        <UpdatedBanner kind="drills" id={drill.id} />
      </View>
      <View style={[styles.panes, isWide && styles.widePanes]}>
        <Workbench design={design} viewport={viewport} dispatch={dispatch} onOpen={setSheet} />
        {isWide && (
          <ScrollView
            role="region"
            aria-label="Details"
            style={styles.details}
            contentContainerStyle={styles.fields}
            keyboardShouldPersistTaps="handled"
          >
            <DrillDetails drill={drill} dispatch={dispatch} />
          </ScrollView>
        )}
      </View>
      {sheet === 'details' && (
        <Sheet
          title="Details"
          onClose={closeSheet}
          footer={<Button label="Done" variant="primary" onPress={closeSheet} />}
        >
          <DrillDetails drill={drill} dispatch={dispatch} />
        </Sheet>
      )}
      {sheet === 'step' && <StepSheet design={design} dispatch={dispatch} onClose={closeSheet} />}
      {sheet === 'feedback' && <DrillFeedbackSheet drillId={drill.id} onClose={closeSheet} />}
      {sheet === 'menu' && <DrillMenu drill={drill} onDeleted={() => goBack(LIBRARY)} onClose={closeSheet} />}
      {sheet === 'name' && (
        <TextSheet
          title="Name this drill"
          label="Name"
          placeholder="Untitled drill"
          maxLength={LIMITS.titleLength}
          value={drill.name}
          onChange={(name) => dispatch({ type: 'details', values: { name } })}
          doneLabel="Save drill"
          onDone={finish}
          onClose={closeSheet}
        />
      )}
      {editor.activity.state === 'labelling' && object && (
        <TextSheet
          title={objectName(drill.court, { ...object, label: '' })}
          label="Label"
          hint={isPerson(object) ? 'Up to three characters fit inside. More go underneath.' : undefined}
          maxLength={LIMITS.labelLength}
          value={object.label}
          onChange={(label) => dispatch({ type: 'label', label })}
          doneLabel="Done"
          onDone={endLabel}
          onClose={endLabel}
        />
      )}
    </StackScreen>
  );
}

export function DesignerScreen(): ReactNode {
  const { id, fresh } = useLocalSearchParams<{ id: string; fresh?: string }>();
  const drill = useRecord('drills', id);
  const isFocused = useIsFocused();
  useNewDrillExit(id, fresh !== undefined);
  // A drill that is deleted on the way out shouldn't flash "not found" as its screen fades.
  if (!drill) return isFocused && <MissingScreen what="drill" parent={LIBRARY} />;
  return <Designer key={id} drill={drill} />;
}

const styles = StyleSheet.create({
  banners: { gap: space.xs, paddingHorizontal: space.sm, paddingBottom: space.xs },
  panes: { flex: 1, flexDirection: 'row' },
  widePanes: {
    gap: space.snug,
    paddingLeft: space.snug,
    paddingRight: space.gutter,
    paddingBottom: space.snug,
  },
  details: {
    flexGrow: 0,
    width: DETAILS_WIDTH,
    marginBottom: space.xs,
    backgroundColor: colors.sunken,
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: colors.card,
  },
  fields: { gap: space.gutter, padding: space.gutter },
});
