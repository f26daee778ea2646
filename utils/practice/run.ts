import type { Block } from '@/types/plan';
import type { Plan } from '@/types/records';
import type { Run, Turn } from '@/types/run';
import { inOrder } from '@/utils/edits/ordered-items';
import { totalMinutes } from '@/utils/plan/blocks';
import { evenShares, MINUTE_MS, MINUTE_SECONDS, SECOND_MS } from '@/utils/practice/durations';
import { slotOf } from '@/utils/season/entries';
import { localDateTime, minutesBetween } from '@/utils/wall-clock';

const EARLIEST_START_MINUTES = 30;
export const EXTRA_MINUTES = 2;

export const isOver = (run: Run): boolean => run.index >= run.turns.length;

export const rotationCount = (block: Pick<Block, 'stations'>): number => block.stations?.length ?? 1;

export function turnsOfBlock(turns: readonly Turn[], blockId: string): Turn[] {
  return turns.filter((turn) => turn.blockId === blockId);
}

export function sumOf(turns: readonly Turn[], field: 'secondsLeft' | 'secondsSpent'): number {
  return turns.reduce((sum, turn) => sum + turn[field], 0);
}

export function plannedSeconds(run: Run, turn: Turn): number {
  return Math.ceil(turn.blockSeconds / turnsOfBlock(run.turns, turn.blockId).length);
}

export function freshTurns(block: Block): Turn[] {
  const blockSeconds = block.minutes * MINUTE_SECONDS;
  return evenShares(blockSeconds, rotationCount(block)).map((secondsLeft) => ({
    blockId: block.id,
    blockSeconds,
    secondsLeft,
    secondsSpent: 0,
  }));
}

/** Started around its scheduled time, a practice is due when its slot ends. At any other time it has its own length. */
function dueInstant(plan: Plan, now: number): number {
  const { start, end } = slotOf(plan);
  const minutesTo = (moment: string): number => minutesBetween(localDateTime(now), moment);
  return minutesTo(start) <= EARLIEST_START_MINUTES && minutesTo(end) > 0
    ? now - (now % MINUTE_MS) + minutesTo(end) * MINUTE_MS
    : now + totalMinutes(Object.values(plan.blocks)) * MINUTE_MS;
}

export function startRun(plan: Plan, now: number): Run {
  const turns = inOrder(plan.blocks).flatMap(freshTurns);
  return {
    asOf: now,
    startedAt: now,
    dueAt: dueInstant(plan, now),
    isPaused: false,
    turns,
    index: 0,
    lineup: null,
  };
}

function withCurrentTurn(run: Run, change: (turn: Turn) => Partial<Turn>): Run {
  return {
    ...run,
    turns: run.turns.map((turn, index) => (index === run.index ? { ...turn, ...change(turn) } : turn)),
  };
}

/** Lets time pass, through as many turns as it takes. A run that is over stays as of its last second. */
export function runAt(run: Run, now: number): Run {
  if (isOver(run)) return run;
  if (run.isPaused || now < run.asOf) return { ...run, asOf: now };
  const turns = [...run.turns];
  let { index, asOf } = run;
  for (; index < turns.length; index += 1) {
    const turn = turns[index]!;
    const passed = Math.min(turn.secondsLeft, Math.floor((now - asOf) / SECOND_MS));
    turns[index] = {
      ...turn,
      secondsLeft: turn.secondsLeft - passed,
      secondsSpent: turn.secondsSpent + passed,
    };
    asOf += passed * SECOND_MS;
    if (passed < turn.secondsLeft) break;
  }
  return { ...run, turns, index, asOf };
}

// The coach's controls. Each takes a run that `runAt` has brought up to the present.

export const pause = (run: Run): Run => ({ ...run, isPaused: true });
export const resume = (run: Run): Run => ({ ...run, isPaused: false });

/** The turn keeps the time that it had left, so going back undoes a skip. */
export function skipTurn(run: Run): Run {
  return { ...run, index: Math.min(run.index + 1, run.turns.length) };
}

/** A turn that had run out starts again. */
export function backATurn(run: Run, now: number): Run {
  return withCurrentTurn({ ...run, asOf: now, index: Math.max(0, run.index - 1) }, (turn) => ({
    secondsLeft: turn.secondsLeft || plannedSeconds(run, turn),
  }));
}

export function extendTurn(run: Run): Run {
  return withCurrentTurn(run, (turn) => ({ secondsLeft: turn.secondsLeft + EXTRA_MINUTES * MINUTE_SECONDS }));
}
