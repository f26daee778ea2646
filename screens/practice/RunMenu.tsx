import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { IconButton } from '@/components/ui/Button';
import { goBack } from '@/components/ui/Screen';
import { showUndo } from '@/hooks/notices';
import type { RunControl } from '@/hooks/practice/use-run';
import type { Plan } from '@/types/records';
import type { Run } from '@/types/run';
import { pause, startRun } from '@/utils/practice/run';

export function RunMenu({
  plan,
  run,
  store,
}: {
  plan: Plan;
  run: Run;
  store: RunControl['store'];
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function endNow(): void {
    store(pause(run));
    router.replace(`/wrap-up/${plan.id}`);
  }

  function restart(): void {
    store(startRun(plan, run.asOf));
    showUndo('Started over', () => store(run));
  }

  function discard(): void {
    goBack(`/plan/${plan.id}`);
    store(undefined);
    showUndo('Run discarded', () => store(run));
  }

  return (
    <>
      <IconButton label="More actions" icon="more-horizontal" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet
          title="This practice"
          onClose={() => setIsOpen(false)}
          actions={[
            plan.rosterGroupIds.length > 0 && {
              label: 'Attendance',
              icon: 'user-check',
              onPress: () => router.push(`/attendance/${plan.id}`),
            },
            {
              label: 'Edit the plan',
              detail: 'The clock keeps running',
              icon: 'edit-2',
              onPress: () => router.push(`/plan/${plan.id}`),
            },
            { label: 'End and wrap up', icon: 'flag', onPress: endNow },
            { label: 'Start over', icon: 'rotate-ccw', onPress: restart },
            {
              label: 'Discard this run',
              detail: 'The plan stays as it is',
              icon: 'x',
              danger: true,
              onPress: discard,
            },
          ]}
        />
      )}
    </>
  );
}
