import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { PlanChoices } from '@/components/plan/PlanChoices';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup, ListRow } from '@/components/ui/List';
import { Sheet } from '@/components/ui/Sheet';
import { openDrill, useDrillActions } from '@/hooks/drill/use-drill-actions';
import { showNotice } from '@/hooks/notices';
import { printDrill } from '@/hooks/practice/print';
import { useTable } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { useWorkspace } from '@/hooks/use-workspace';
import { DrillFeedbackSheet } from '@/screens/ai/DrillFeedbackSheet';
import { AddToPlanSheet } from '@/screens/drill/AddToPlanSheet';
import type { Drill } from '@/types/records';
import { plansUsing } from '@/utils/drill/drill-uses';
import { drillName } from '@/utils/drill/new-drill';
import { countOf } from '@/utils/format';
import { upcomingFirst } from '@/utils/plan/plan-list';

interface Props {
  drill: Drill;
  onDeleted?: () => void;
  onClose: () => void;
}

/** What can be done with a whole drill, from the library or the designer. */
export function DrillMenu({ drill, onDeleted, onClose }: Props): ReactNode {
  const { uid } = useWorkspace();
  const { duplicate, remove } = useDrillActions();
  const plans = useTable('plans');
  const today = useToday();
  const uses = useMemo(() => upcomingFirst(plansUsing(drill, plans), today), [drill, plans, today]);
  const [chosen, setChosen] = useState<'add' | 'uses' | 'feedback' | 'delete' | null>(null);
  const back = (): void => setChosen(null);
  const usage = `Used in ${countOf(uses.length, 'plan')}`;

  function makeCopy(): void {
    const copy = duplicate(drill);
    if (!copy) return;
    onClose();
    showNotice('Drill duplicated', { label: 'Open', onPress: () => openDrill(copy) });
  }

  function deleteDrill(): void {
    if (!remove(drill)) return;
    onClose();
    onDeleted?.();
    showNotice('Drill deleted');
  }

  return (
    <Sheet title={drillName(drill)} onClose={onClose}>
      <ListGroup>
        <ListRow icon="plus-circle" title="Add to plan" onPress={() => setChosen('add')} />
        {uses.length > 0 && <ListRow icon="clipboard" title={usage} onPress={() => setChosen('uses')} />}
        <ListRow icon="zap" title="AI feedback" onPress={() => setChosen('feedback')} />
        <ListRow icon="printer" title="Print" trailing={null} onPress={() => printDrill(drill)} />
        <ListRow icon="copy" title="Duplicate" trailing={null} onPress={makeCopy} />
        {drill.ownerId === uid && (
          <ListRow
            danger
            icon="trash-2"
            title="Delete drill"
            trailing={null}
            onPress={() => setChosen('delete')}
          />
        )}
      </ListGroup>
      {chosen === 'add' && <AddToPlanSheet drill={drill} onAdded={onClose} onClose={back} />}
      {chosen === 'feedback' && <DrillFeedbackSheet drillId={drill.id} onClose={back} />}
      {chosen === 'uses' && (
        <Sheet tall title={usage} onClose={back}>
          <PlanChoices
            plans={uses}
            today={today}
            empty={
              <EmptyState icon="clipboard" title="Not in a plan" message="No plan uses this drill now." />
            }
            onChoose={(plan) => {
              onClose();
              router.push(`/plan/${plan.id}`);
            }}
          />
        </Sheet>
      )}
      {chosen === 'delete' && (
        <ConfirmDialog
          title="Delete this drill?"
          message={
            uses.length > 0
              ? `${usage}. Its blocks and stations stay there as plain notes, without the diagram.`
              : "No plan uses it. This can't be undone."
          }
          confirmLabel="Delete"
          onConfirm={deleteDrill}
          onCancel={back}
        />
      )}
    </Sheet>
  );
}
