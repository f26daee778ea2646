import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { showUndo } from '@/hooks/notices';
import { type RunControl, thisSecond } from '@/hooks/practice/use-run';
import { formatDay } from '@/utils/format';
import { toMinutes } from '@/utils/practice/durations';
import { backATurn, startRun, sumOf } from '@/utils/practice/run';
import { formatInstant } from '@/utils/practice/run-status';
import { localDate } from '@/utils/wall-clock';

/** What run mode shows while no clock is going. */
export function IdleRun({ plan, run, isAbandoned, store }: RunControl): ReactNode {
  const wrapUp = (): void => router.replace(`/wrap-up/${plan.id}`);

  function start(): void {
    store(startRun(plan, thisSecond()));
    if (run) showUndo('Started over', () => store(run));
  }

  if (Object.keys(plan.blocks).length === 0) {
    return (
      <EmptyState
        icon="clock"
        title="Nothing to run yet"
        message="Add a few blocks, and each one gets its own countdown."
      >
        <Button
          label="Open the plan"
          variant="primary"
          onPress={() => router.dismissTo(`/plan/${plan.id}`)}
        />
      </EmptyState>
    );
  }
  if (run && isAbandoned) {
    const when = `${formatDay(localDate(run.startedAt))} at ${formatInstant(run.startedAt)}`;
    return (
      <EmptyState
        icon="clock"
        title="Start fresh?"
        message={`You started this practice on ${when} and didn't wrap it up.`}
      >
        <Button label="Start over" icon="play" variant="primary" onPress={start} />
        <Button label="Wrap up that run" onPress={wrapUp} />
      </EmptyState>
    );
  }
  if (run) {
    const minutes = toMinutes(sumOf(run.turns, 'secondsSpent'));
    return (
      <EmptyState
        icon="flag"
        title="That's practice"
        message={`${minutes} min on the clock. Note how it went while it's fresh.`}
      >
        <Button label="Wrap up" variant="primary" onPress={wrapUp} />
        <Button label="Back to the last block" onPress={() => store(backATurn(run, thisSecond()))} />
        <Button label="Start over" variant="quiet" onPress={start} />
      </EmptyState>
    );
  }
  if (plan.status === 'done') {
    return (
      <EmptyState
        icon="check-circle"
        title="This practice is done"
        message="Its minutes and your note are in the wrap-up."
      >
        <Button label="See the wrap-up" variant="primary" onPress={wrapUp} />
        <Button label="Run it again" icon="play" onPress={start} />
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="clock" title="Ready when you are" message="Each block gets its own countdown.">
      <Button label="Start" icon="play" variant="primary" onPress={start} />
    </EmptyState>
  );
}
