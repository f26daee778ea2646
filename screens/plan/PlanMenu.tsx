import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { goBack } from '@/components/ui/Screen';
import { showNotice } from '@/hooks/notices';
import { useRecord } from '@/hooks/use-records';
import { useSave } from '@/hooks/use-save';
import { useWorkspace } from '@/hooks/use-workspace';
import { PrintSheet } from '@/screens/practice/PrintSheet';
import { RefitSheet } from '@/screens/practice/RefitSheet';
import type { Plan } from '@/types/records';
import { createRecord, deleteRecord } from '@/utils/edits/changes';
import { formatDay } from '@/utils/format';
import { newId } from '@/utils/ids';
import { duplicatePlanFields } from '@/utils/plan/plan-changes';

export function PlanMenu({ plan }: { plan: Plan }): ReactNode {
  const save = useSave();
  const { uid } = useWorkspace();
  const season = useRecord('seasons', plan.seasonId);
  const isScheduled = useRecord('events', plan.id) !== undefined;
  const [open, setOpen] = useState<'menu' | 'refit' | 'print' | 'delete' | null>(null);
  const close = (): void => setOpen(null);
  const hasBlocks = Object.keys(plan.blocks).length > 0;

  function duplicate(): void {
    const [id, fields] = [newId(), duplicatePlanFields(plan, uid, season)];
    if (!save(createRecord('plans', id, fields), plan.ownerId)) return;
    router.replace(`/plan/${id}`);
    showNotice(`Copied to ${formatDay(fields.date)}`);
  }

  function remove(): void {
    goBack('/plans');
    if (save(deleteRecord('plans', plan.id))) showNotice('Plan deleted');
  }

  return (
    <>
      <IconButton label="More actions" icon="more-horizontal" onPress={() => setOpen('menu')} />
      {open === 'menu' && (
        <ActionSheet
          title="This plan"
          onClose={close}
          actions={[
            hasBlocks && {
              label: 'Refit',
              detail: 'Rescale the blocks to the time you have',
              icon: 'sliders',
              onPress: () => setOpen('refit'),
            },
            { label: 'Print or PDF', icon: 'printer', onPress: () => setOpen('print') },
            hasBlocks && {
              label: 'Wrap up',
              detail: 'Record how it went',
              icon: 'check-square',
              onPress: () => router.push(`/wrap-up/${plan.id}`),
            },
            { label: 'Duplicate', detail: 'As a draft, a week later', icon: 'copy', onPress: duplicate },
            plan.ownerId === uid && {
              label: 'Delete',
              icon: 'trash-2',
              danger: true,
              onPress: () => setOpen('delete'),
            },
          ]}
        />
      )}
      {open === 'refit' && <RefitSheet planId={plan.id} onClose={close} />}
      {open === 'print' && <PrintSheet planId={plan.id} onClose={close} />}
      {open === 'delete' && (
        <ConfirmDialog
          title="Delete this plan?"
          message={`Its share code stops working. ${isScheduled ? 'The practice stays on the calendar, with its attendance.' : 'Its attendance goes too.'} Its drills stay in your library.`}
          confirmLabel="Delete plan"
          onConfirm={remove}
          onCancel={close}
        />
      )}
    </>
  );
}
