import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DurationMeter } from '@/components/plan/DurationMeter';
import { Button } from '@/components/ui/Button';
import { Deferred } from '@/components/ui/Deferred';
import { StackScreen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsWide } from '@/components/ui/use-is-wide';
import { space } from '@/constants/theme';
import { useRecord } from '@/hooks/use-records';
import { useWorkspace } from '@/hooks/use-workspace';
import { AnalysisSheet } from '@/screens/ai/AnalysisSheet';
import { AddBlock } from '@/screens/plan/AddBlock';
import { BlockList } from '@/screens/plan/BlockList';
import { BlockSheet } from '@/screens/plan/BlockSheet';
import { PlanActions } from '@/screens/plan/PlanActions';
import { PlanDetails } from '@/screens/plan/PlanDetails';
import { PlanMenu } from '@/screens/plan/PlanMenu';
import { PlanSummary } from '@/screens/plan/PlanSummary';
import { HeadcountNotice } from '@/screens/practice/HeadcountNotice';
import { ConflictNotes } from '@/screens/season/ConflictNotes';
import { ShareSheet } from '@/screens/share/ShareSheet';
import { MissingScreen } from '@/screens/shell/MissingScreen';
import { SyncMark, SyncTrouble } from '@/screens/sync/SyncMark';
import { UpdatedBanner } from '@/screens/sync/UpdatedBanner';
import { AttendanceCounts } from '@/screens/team/AttendanceCounts';
import type { Plan } from '@/types/records';
import { inOrder } from '@/utils/edits/ordered-items';
import { planTitle } from '@/utils/plan/new-plan';

function PlanEditor({ plan }: { plan: Plan }): ReactNode {
  const isWide = useIsWide();
  const blocks = useMemo(() => inOrder(plan.blocks), [plan.blocks]);
  const [sheet, setSheet] = useState<'details' | 'analysis' | 'share' | null>(null);
  const [openBlockId, setOpenBlockId] = useState<string | null>(null);
  const openBlock = openBlockId ? plan.blocks[openBlockId] : undefined;
  const { refreshGroupLinks } = useWorkspace();
  useEffect(() => refreshGroupLinks(plan.groupId ?? ''), [refreshGroupLinks, plan.groupId]);

  const close = (): void => setSheet(null);
  const actions = <PlanActions plan={plan} onOpen={setSheet} />;
  const header = (
    <Column gap="snug" style={styles.header}>
      <UpdatedBanner kind="plans" id={plan.id} />
      <SyncTrouble />
      {!isWide && <PlanSummary plan={plan} onPress={() => setSheet('details')} />}
      <ConflictNotes entryId={plan.id} />
      <AttendanceCounts planId={plan.id} />
      <HeadcountNotice planId={plan.id} />
      <DurationMeter blocks={blocks} targetMinutes={plan.targetMinutes} />
      {blocks.length === 0 && (
        <Text color="textSoft">
          No blocks yet. Most practices start with a warmup, build through a few drills and end with a game.
        </Text>
      )}
    </Column>
  );

  return (
    <StackScreen
      fixed
      double={isWide}
      title={planTitle(plan)}
      subtitle={<SyncMark />}
      parent="/plans"
      actions={
        <>
          {isWide && actions}
          <PlanMenu plan={plan} />
        </>
      }
      footer={!isWide && actions}
    >
      <View style={styles.panes}>
        {isWide && (
          <ScrollView
            style={styles.details}
            contentContainerStyle={styles.detailsContent}
            keyboardShouldPersistTaps="handled"
          >
            <PlanDetails plan={plan} />
          </ScrollView>
        )}
        <Column fill gap="none">
          <BlockList
            plan={plan}
            blocks={blocks}
            header={header}
            footer={
              <Deferred>
                <AddBlock planId={plan.id} onOpen={setOpenBlockId} />
              </Deferred>
            }
            onOpen={setOpenBlockId}
          />
        </Column>
      </View>
      {sheet === 'analysis' && (
        <AnalysisSheet planId={plan.id} onJumpToBlock={setOpenBlockId} onClose={close} />
      )}
      {sheet === 'share' && <ShareSheet planId={plan.id} onClose={close} />}
      {sheet === 'details' && (
        <Sheet
          title="Details"
          onClose={close}
          footer={<Button label="Done" variant="primary" onPress={close} />}
        >
          <PlanDetails plan={plan} />
        </Sheet>
      )}
      {openBlock && <BlockSheet plan={plan} block={openBlock} onClose={() => setOpenBlockId(null)} />}
    </StackScreen>
  );
}

export function PlanEditorScreen(): ReactNode {
  const plan = useRecord('plans', useLocalSearchParams<{ id: string }>().id);
  return plan ? <PlanEditor key={plan.id} plan={plan} /> : <MissingScreen what="plan" parent="/plans" />;
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  details: { flexGrow: 0, width: 420 },
  detailsContent: { gap: space.gutter, padding: space.gutter, paddingTop: space.sm },
  header: { marginBottom: space.snug },
});
