import type { Coach, FieldsOf, Phase, Plan, Season } from '@/types/records';
import { seasonFieldsSchema } from '@/types/season';
import { formatDate } from '@/utils/format';
import { compareKeys, sortedByKey } from '@/utils/lists';
import { isWithin, weekNumber } from '@/utils/season/date-range';
import { formatDaysAway } from '@/utils/season/wording';
import { isSameSport } from '@/utils/sport';
import { deviceTimeZone, isTimeZone } from '@/utils/time-zone';
import { daysBetween, plusDays } from '@/utils/wall-clock';

const USUAL_WEEKS = 16;

export function newSeasonFields(coach: Coach, today: string): FieldsOf<'seasons'> {
  return {
    groupId: null,
    name: '',
    sport: coach.sport,
    ageGroup: coach.defaultAgeGroup,
    startDate: today,
    endDate: plusDays(today, USUAL_WEEKS * 7 - 1),
    timeZone: deviceTimeZone(),
    rosterGroupIds: [],
  };
}

/** Refuses dates that would leave one of these phases outside the season. */
export function seasonSchemaAround(phases: readonly Phase[]): typeof seasonFieldsSchema {
  const first = sortedByKey(phases, ({ startDate }) => startDate)[0];
  const last = sortedByKey(phases, ({ endDate }) => endDate).at(-1);
  return seasonFieldsSchema.superRefine(({ startDate, endDate, timeZone }, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({ code: 'custom', path: [field], message });
    if (first && first.startDate < startDate)
      refuse(
        'startDate',
        `The phase “${first.name}” starts on ${formatDate(first.startDate)}. Move it first.`,
      );
    if (last && last.endDate > endDate)
      refuse('endDate', `The phase “${last.name}” ends on ${formatDate(last.endDate)}. Move it first.`);
    if (!isTimeZone(timeZone)) refuse('timeZone', 'must be a name such as America/Chicago');
  });
}

/** Whether the plan has the season's sport and age group, and is within its dates. */
export function matchesSeason(plan: Plan, season: FieldsOf<'seasons'>): boolean {
  return (
    plan.ageGroup === season.ageGroup && isSameSport(plan.sport, season.sport) && isWithin(season, plan.date)
  );
}

/**
 * Another roster group would put its athletes on this season's team link, and another coach group
 * would read this season's roster through the plan.
 */
export function canMoveToSeason(plan: Plan, season: FieldsOf<'seasons'>): boolean {
  return (
    plan.seasonId === null &&
    matchesSeason(plan, season) &&
    plan.rosterGroupIds.every((id) => season.rosterGroupIds.includes(id)) &&
    (plan.groupId === null || plan.groupId === season.groupId)
  );
}

/** Those under way, then those to come, then those that are over; in each, the nearest to today first. */
export function byRelevance(seasons: readonly Season[], today: string): Season[] {
  const stage = ({ startDate, endDate }: Season): number => (endDate < today ? 2 : Number(startDate > today));
  const distance = ({ startDate, endDate }: Season): number =>
    Math.abs(daysBetween(endDate < today ? endDate : startDate, today));
  return [...seasons].sort(
    (first, second) =>
      stage(first) - stage(second) || distance(first) - distance(second) || compareKeys(first.id, second.id),
  );
}

/** "Week 3 of 16", or how the season stands before and after. */
export function describeProgress(season: Season, today: string): string {
  if (today < season.startDate) return `Starts ${formatDaysAway(today, season.startDate).toLowerCase()}`;
  if (today > season.endDate) return 'Season over';
  return `Week ${weekNumber(season, today)} of ${weekNumber(season, season.endDate)}`;
}
