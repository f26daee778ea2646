import { LIMITS } from '@/constants/limits';
import type { RecordChange } from '@/types/edit';
import type { Block, PlanFields } from '@/types/plan';
import type { Run } from '@/types/run';
import { changeRecord, setFields } from '@/utils/edits/changes';
import { inOrder } from '@/utils/edits/ordered-items';
import { groupBy } from '@/utils/lists';
import { totalMinutes } from '@/utils/plan/blocks';
import { fitMinutes } from '@/utils/plan/fit-minutes';
import { MINUTE_MS, MINUTE_SECONDS, toMinutes } from '@/utils/practice/durations';
import { retimed } from '@/utils/practice/follow-plan';
import { sumOf, turnsOfBlock } from '@/utils/practice/run';

/** What is still to come of a block. */
export interface Remainder {
  readonly block: Block;
  readonly minutes: number;
  /** Above 0 only for the block under way, which comes first. */
  readonly minutesSpent: number;
}

const lengthOf = ({ minutes, minutesSpent }: Remainder): number => minutes + minutesSpent;

export const isKept = ({ block }: Remainder): boolean => block.kind === 'warmup' || block.kind === 'cooldown';

/** Without a run, that is the whole plan. */
export function remaindersOf(blocks: PlanFields['blocks'], run: Run | undefined): Remainder[] {
  if (!run) return inOrder(blocks).map((block) => ({ block, minutes: block.minutes, minutesSpent: 0 }));
  const open = groupBy(run.turns.slice(run.index), ({ blockId }) => blockId);
  return Array.from(open, ([blockId, turns], index) => {
    const spent = index === 0 ? toMinutes(sumOf(turnsOfBlock(run.turns, blockId), 'secondsSpent')) : 0;
    return {
      block: blocks[blockId]!,
      minutes: Math.max(1, toMinutes(sumOf(turns, 'secondsLeft'))),
      minutesSpent: Math.min(spent, LIMITS.blockMinutes - 1),
    };
  });
}

const roomIn = ({ minutesSpent }: Remainder): number => LIMITS.blockMinutes - minutesSpent;

/** The totals that `refit` can reach. */
export function refitRange(remainders: readonly Remainder[]): { min: number; max: number } {
  const room = remainders.reduce((sum, remainder) => sum + roomIn(remainder), 0);
  return { min: remainders.length, max: Math.min(room, LIMITS.planMinutes) };
}

function scaled(remainders: readonly Remainder[], target: number): Remainder[] | null {
  const shares = fitMinutes(
    remainders.map(({ minutes }) => minutes),
    target,
  );
  if (!shares) return null;
  const [first, ...others] = remainders;
  if (first && shares[0]! > roomIn(first)) {
    const rest = scaled(others, target - roomIn(first));
    return rest && [{ ...first, minutes: roomIn(first) }, ...rest];
  }
  return remainders.map((remainder, index) => ({ ...remainder, minutes: shares[index]! }));
}

/**
 * Rescales what remains to total exactly `target`, or gives null outside `refitRange`. Warmups and cooldowns keep
 * their minutes, unless the other blocks can't make up the rest. No block is dropped.
 */
export function refit(remainders: readonly Remainder[], target: number): Remainder[] | null {
  const capped = remainders.map((remainder) => ({
    ...remainder,
    minutes: Math.min(remainder.minutes, roomIn(remainder)),
  }));
  const mainPart = scaled(
    capped.filter((remainder) => !isKept(remainder)),
    target - totalMinutes(capped.filter(isKept)),
  );
  if (!mainPart) return scaled(capped, target);
  return capped.map((remainder) => mainPart.find(({ block }) => block === remainder.block) ?? remainder);
}

/** The edit that gives the blocks their new lengths, and the one that takes it back. */
export function refitChanges(
  planId: string,
  fitted: readonly Remainder[],
): Record<'apply' | 'undo', RecordChange[]> {
  const changed = fitted.filter((remainder) => lengthOf(remainder) !== remainder.block.minutes);
  const setting = (minutesOf: (remainder: Remainder) => number): RecordChange[] => {
    const fields = changed.flatMap((remainder) =>
      setFields({ minutes: minutesOf(remainder) }, ['blocks', remainder.block.id]),
    );
    return fields.length > 0 ? [changeRecord('plans', planId, fields)] : [];
  };
  return { apply: setting(lengthOf), undo: setting(({ block }) => block.minutes) };
}

/** The run then ends, on time, exactly that many minutes from now. */
export function refitRun(run: Run, fitted: readonly Remainder[]): Run {
  const ahead = fitted.flatMap((remainder) => {
    const open = turnsOfBlock(run.turns.slice(run.index), remainder.block.id);
    return retimed(
      open,
      open.length,
      remainder.minutes * MINUTE_SECONDS,
      lengthOf(remainder) * MINUTE_SECONDS,
    );
  });
  return {
    ...run,
    turns: [...run.turns.slice(0, run.index), ...ahead],
    dueAt: run.asOf + totalMinutes(fitted) * MINUTE_MS,
  };
}
