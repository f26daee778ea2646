import type { Run } from '@/types/run';
import { formatTime } from '@/utils/format';
import { MINUTE_MS, SECOND_MS } from '@/utils/practice/durations';
import { plannedSeconds, sumOf, turnsOfBlock } from '@/utils/practice/run';
import { localDateTime, timePart } from '@/utils/wall-clock';

const ABANDONED_AFTER_MS = 3 * 60 * MINUTE_MS;
const CALL_SECONDS = 10;

/** Where a run that isn't over stands. */
export interface Position {
  /** In the order that they are run. */
  readonly blockIds: readonly string[];
  readonly blockIndex: number;
  /** From 0. */
  readonly rotation: number;
  readonly rotations: number;
  readonly secondsLeft: number;
  /** From 1 down to 0. */
  readonly shareLeft: number;
  /** True for the first seconds after groups must move on. */
  readonly isCalling: boolean;
}

export function positionOf(run: Run): Position {
  const turn = run.turns[run.index]!;
  const blockIds = [...new Set(run.turns.map(({ blockId }) => blockId))];
  const rotations = turnsOfBlock(run.turns, turn.blockId);
  return {
    blockIds,
    blockIndex: blockIds.indexOf(turn.blockId),
    rotation: rotations.indexOf(turn),
    rotations: rotations.length,
    secondsLeft: turn.secondsLeft,
    shareLeft: Math.min(1, turn.secondsLeft / plannedSeconds(run, turn)),
    isCalling: turn !== rotations[0] && turn.secondsSpent < CALL_SECONDS && !run.isPaused,
  };
}

export function captionOf({ rotation, rotations, isCalling }: Position, isPaused: boolean): string {
  if (isPaused) return 'Paused';
  if (isCalling) return 'Rotate now';
  return rotations > 1 ? `Rotation ${rotation + 1} of ${rotations}` : 'Time left';
}

export function endsAt(run: Run): number {
  return run.asOf + sumOf(run.turns.slice(run.index), 'secondsLeft') * SECOND_MS;
}

/** Whole minutes; below 0 when the practice will end early. */
export function minutesLate(run: Run): number {
  return Math.trunc((endsAt(run) - run.dueAt) / MINUTE_MS) || 0;
}

export function formatLateness(minutes: number): string {
  return minutes === 0 ? 'On time' : `${Math.abs(minutes)} min ${minutes > 0 ? 'late' : 'early'}`;
}

export function formatInstant(instant: number): string {
  return formatTime(timePart(localDateTime(instant)));
}

/** Takes the run as it was stored. Hours, not the date, decide it, since a practice can run past midnight. */
export function isAbandoned(stored: Run, now: number): boolean {
  return now > endsAt(stored) + ABANDONED_AFTER_MS;
}
