import { LIMITS } from '@/constants/limits';
import type { Plan, Season } from '@/types/records';
import type { ShareCode } from '@/types/sharing';
import { type Slot, slotOf } from '@/utils/season/entries';
import { wallClockAt } from '@/utils/time-zone';
import { asUtcDate, datePart, localDate, plusDays } from '@/utils/wall-clock';

const HOUR_MS = 3_600_000;
const CODE_LIFE_MS = LIMITS.shareCodeDays * 24 * HOUR_MS;

/** A date is over once it has ended at UTC−12, the last zone, so that nobody is cut off early. */
const isOverEverywhere = (date: string, now: number): boolean =>
  now >= asUtcDate(plusDays(date, 1)).getTime() + 12 * HOUR_MS;

const lastDayAfter = (plan: Plan): string => plusDays(datePart(slotOf(plan).end), LIMITS.shareCodeDays);

export function hasCodeEnded({ createdAt }: ShareCode, plan: Plan, now: number): boolean {
  return now >= createdAt + CODE_LIFE_MS && isOverEverywhere(lastDayAfter(plan), now);
}

/** The last day, on this device's calendar, for the whole of which the code works. */
export function lastDayOfCode({ createdAt }: ShareCode, plan: Plan): string {
  return [lastDayAfter(plan), plusDays(localDate(createdAt + CODE_LIFE_MS), -1)].sort()[1]!;
}

export function hasSeasonEnded({ endDate }: Season, now: number): boolean {
  return isOverEverywhere(endDate, now);
}

/** A date stays on the team page, and takes answers, until its last day ends in the season's zone. */
export function isUpcoming({ timeZone }: Season, now: number): (slot: Pick<Slot, 'end'>) => boolean {
  const today = datePart(wallClockAt(now, timeZone));
  return ({ end }) => datePart(end) >= today;
}
