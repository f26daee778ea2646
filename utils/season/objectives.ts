import type { FocusArea, Objective, Plan } from '@/types/records';
import { totalMinutes } from '@/utils/plan/blocks';

export interface ObjectiveWork {
  /** The days that have a focus tied to it, and how many of them have come. */
  readonly days: number;
  readonly daysDone: number;
  /** What is planned for those days. */
  readonly minutes: number;
}

/** Dropped objectives count neither way. */
export function objectiveProgress(objectives: readonly Objective[]): {
  achieved: number;
  total: number;
  share: number;
} {
  const total = objectives.filter(({ status }) => status !== 'dropped').length;
  const achieved = objectives.filter(({ status }) => status === 'achieved').length;
  return { achieved, total, share: total && achieved / total };
}

export function workOn(
  objectiveId: string,
  focusAreas: readonly FocusArea[],
  plans: readonly Plan[],
  today: string,
): ObjectiveWork {
  const dates = new Set(
    focusAreas.filter((area) => area.objectiveId === objectiveId).map(({ date }) => date),
  );
  const blocks = plans
    .filter(({ date, cancelled }) => dates.has(date) && !cancelled)
    .flatMap((plan) => Object.values(plan.blocks));
  return {
    days: dates.size,
    daysDone: [...dates].filter((date) => date <= today).length,
    minutes: totalMinutes(blocks),
  };
}
