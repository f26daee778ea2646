import type { Attendance, AttendanceState } from '@/types/attendance';
import type { Season } from '@/types/records';
import { groupBy, sortedByKey } from '@/utils/lists';
import { isWithin } from '@/utils/season/date-range';
import type { ScheduleEntry } from '@/utils/season/entries';
import { entryById, type ScheduleTables } from '@/utils/season/schedule';
import { practiceOf } from '@/utils/team/practice';
import { datePart, timePart } from '@/utils/wall-clock';

/** A practice for which somebody has answered. */
export interface RollCall {
  readonly id: string;
  readonly title: string;
  readonly date: string;
  readonly startTime: string;
  readonly rosterGroupIds: readonly string[];
  /** By athlete. */
  readonly states: ReadonlyMap<string, AttendanceState>;
}

export type Tally = Record<AttendanceState, number>;

/** A plan without a season is on every calendar, so it counts toward the season that it falls in. */
function isInSeason({ seasonId, start }: ScheduleEntry, season: Season | undefined): boolean {
  return seasonId === null ? !season || isWithin(season, datePart(start)) : seasonId === season?.id;
}

/** Oldest first, leaving out practices that were canceled or deleted. */
export function rollCalls(
  answers: readonly Pick<Attendance, 'planId' | 'athleteId' | 'state'>[],
  tables: ScheduleTables,
  season: Season | undefined,
): RollCall[] {
  const calls = [...groupBy(answers, ({ planId }) => planId)].flatMap(([id, given]) => {
    const entry = entryById(tables, id);
    if (entry?.type !== 'practice' || entry.cancelled || !isInSeason(entry, season)) return [];
    return {
      id,
      title: entry.title,
      date: datePart(entry.start),
      startTime: timePart(entry.start),
      rosterGroupIds: practiceOf(entry.plan, entry.event, season)?.rosterGroupIds ?? [],
      states: new Map(given.map(({ athleteId, state }) => [athleteId, state])),
    };
  });
  return sortedByKey(calls, ({ date, startTime, id }) => date + startTime + id);
}

export function talliesByAthlete(calls: readonly RollCall[]): Map<string, Tally> {
  const tallies = new Map<string, Tally>();
  for (const { states } of calls) {
    states.forEach((state, athleteId) => {
      if (!tallies.has(athleteId)) tallies.set(athleteId, { in: 0, out: 0 });
      tallies.get(athleteId)![state] += 1;
    });
  }
  return tallies;
}

/** Of the answers given, since no answer doesn't mean absent. Null when there are none. */
export function percentIn(tallies: readonly Tally[]): number | null {
  const present = tallies.reduce((sum, tally) => sum + tally.in, 0);
  const answered = tallies.reduce((sum, tally) => sum + tally.out, present);
  return answered === 0 ? null : Math.round((100 * present) / answered);
}

/** The practices that the athlete answered for or whose groups they are in, latest first. */
export function historyOf(
  athleteId: string,
  groupIds: readonly string[],
  calls: readonly RollCall[],
): (RollCall & { state: AttendanceState | null })[] {
  return calls
    .map((call) => ({ ...call, state: call.states.get(athleteId) ?? null }))
    .filter(({ state, rosterGroupIds }) => state || rosterGroupIds.some((id) => groupIds.includes(id)))
    .reverse();
}
