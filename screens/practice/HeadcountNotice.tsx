import { memo, type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Banner } from '@/components/ui/Status';
import { useRun } from '@/hooks/practice/use-run';
import { useAttendance } from '@/hooks/team/use-attendance';
import { useTable } from '@/hooks/use-records';
import { SwapSheet } from '@/screens/practice/SwapSheet';
import type { Plan } from '@/types/records';
import { joinFacts } from '@/utils/format';
import { describeMisfit, misfitsOf } from '@/utils/practice/headcount';
import { remaindersOf } from '@/utils/practice/refit';

/** The blocks come as one string of ids, so that a run's every second doesn't rank the library again. */
const MisfitBanner = memo(function MisfitBanner({
  plan,
  blockIds,
}: {
  plan: Plan;
  blockIds: string;
}): ReactNode {
  const drills = useTable('drills');
  const { counts } = useAttendance(plan.id);
  const [isSwapping, setIsSwapping] = useState(false);
  const misfits = misfitsOf(
    blockIds.split(' ').flatMap((id) => plan.blocks[id] ?? []),
    drills,
    counts.in,
  );
  const [first] = misfits;
  return (
    <>
      {first && (
        <Banner
          tone="caution"
          icon="users"
          message={
            misfits.length === 1 ? describeMisfit(first) : `${misfits.length} drills don't suit the headcount`
          }
          detail={joinFacts(`${counts.in} IN`, counts.unknown > 0 && `${counts.unknown} yet to answer`)}
          action={<Button label="Swap" variant="quiet" onPress={() => setIsSwapping(true)} />}
        />
      )}
      {isSwapping && (
        <SwapSheet plan={plan} misfits={misfits} inCount={counts.in} onClose={() => setIsSwapping(false)} />
      )}
    </>
  );
});

/** Says when the IN count doesn't suit a drill that is still to come, and offers swaps. Otherwise it shows nothing. */
export function HeadcountNotice({ planId }: { planId: string }): ReactNode {
  const { plan, live } = useRun(planId) ?? {};
  if (!plan || (!live && (plan.status === 'done' || plan.cancelled))) return null;
  const blockIds = remaindersOf(plan.blocks, live).map(({ block }) => block.id);
  return <MisfitBanner plan={plan} blockIds={blockIds.join(' ')} />;
}
