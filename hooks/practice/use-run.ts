import isEqual from 'fast-deep-equal';
import { useEffect, useSyncExternalStore } from 'react';
import { useDeviceValue } from '@/hooks/use-device-value';
import { useRecord } from '@/hooks/use-records';
import type { Plan } from '@/types/records';
import { type Run, runSchema } from '@/types/run';
import { inOrder } from '@/utils/edits/ordered-items';
import { SECOND_MS } from '@/utils/practice/durations';
import { followPlan } from '@/utils/practice/follow-plan';
import { isOver, runAt } from '@/utils/practice/run';
import { isAbandoned } from '@/utils/practice/run-status';

const CHECK_MS = 200;

export interface RunControl {
  readonly plan: Plan;
  /** As it stands this second. */
  readonly run: Run | undefined;
  /** The same run, while it is neither over nor abandoned. */
  readonly live: Run | undefined;
  readonly isAbandoned: boolean;
  /** Undefined forgets the run. */
  store(run: Run | undefined): void;
}

/** Every instant of a run is a whole second, so the countdown never skips or repeats one. */
export const thisSecond = (): number => Math.floor(Date.now() / SECOND_MS) * SECOND_MS;

function onTick(check: () => void): () => void {
  const timer = setInterval(check, CHECK_MS);
  return () => clearInterval(timer);
}

const never = (): (() => void) => () => {};

/** A plan with its run on this device. The caller renders once a second while there is a run. */
export function useRun(planId: string): RunControl | undefined {
  // Read here and not passed in: a screen under another still ticks, but its props go stale.
  const plan = useRecord('plans', planId);
  const [stored, store] = useDeviceValue(`run/${planId}`, runSchema);
  const now = useSyncExternalStore(stored ? onTick : never, () => (stored ? thisSecond() : 0));
  const wasAbandoned = stored !== undefined && isAbandoned(stored, now);
  // Bringing an abandoned pause up to the present would revive it with the next write.
  const timed = !stored || (wasAbandoned && stored.isPaused) ? stored : runAt(stored, now);
  const wasWrappedUpElsewhere = wasAbandoned && plan?.status === 'done';
  const run = plan && timed && !wasWrappedUpElsewhere ? followPlan(timed, inOrder(plan.blocks)) : undefined;

  // Time passing needs no write. An edit to the plan, or a clock set back, counts from the instant it is seen.
  const mustStore = stored && run && !wasAbandoned && (!isEqual(run, timed) || run.asOf < stored.asOf);
  useEffect(() => {
    if (mustStore) store(run);
  }, [mustStore, run, store]);

  return (
    plan && {
      plan,
      run,
      live: run && !isOver(run) && !wasAbandoned ? run : undefined,
      isAbandoned: wasAbandoned,
      store,
    }
  );
}
