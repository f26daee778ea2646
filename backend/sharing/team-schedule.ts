import type { Firestore, Query } from 'firebase-admin/firestore';
import type { PublicContext } from '@/backend/context';
import { queryRecords, readRecords } from '@/backend/records';
import { byId, readRosters } from '@/backend/sharing/rosters';
import type { OpenTeamLink } from '@/backend/sharing/team-links';
import { LIMITS } from '@/constants/limits';
import type { Location, Season } from '@/types/records';
import type { TeamSchedule } from '@/types/share-public';
import { sortedByKey } from '@/utils/lists';
import { type ScheduleEntry, scheduleEntries } from '@/utils/season/entries';
import { publicAthletes } from '@/utils/share/athlete-names';
import { isUpcoming } from '@/utils/share/expiry';
import { isOpenToTeam, publicSlot } from '@/utils/share/public-plan';
import { practiceOf } from '@/utils/team/practice';

/** The season's practices and competitions, in order. Other events may be private, such as a talk with one family. */
export async function readTeamEntries(db: Firestore, season: Season): Promise<ScheduleEntry[]> {
  const inSeason = (query: Query): Query => query.where('seasonId', '==', season.id);
  const [events, plans] = await Promise.all([
    queryRecords(db, season.ownerId, 'events', inSeason),
    queryRecords(db, season.ownerId, 'plans', inSeason),
  ]);
  const entries = scheduleEntries(byId(events), byId(plans)).filter(({ type }) => type !== 'other');
  return sortedByKey(entries, ({ start, end, id }) => start + end + id);
}

export async function readLocations(
  db: Firestore,
  ownerId: string,
  entries: readonly ScheduleEntry[],
): Promise<ReadonlyMap<string | null, Location>> {
  const ids = entries.map(({ locationId }) => locationId);
  return byId(await readRecords(db, ownerId, 'locations', ids));
}

export async function readTeamSchedule(
  { db, clock }: PublicContext,
  { link, season }: OpenTeamLink,
): Promise<TeamSchedule> {
  const upcoming = (await readTeamEntries(db, season)).filter(isUpcoming(season, clock()));
  const entries = upcoming.slice(0, LIMITS.datesPerTeamPage);
  const practices = entries.map(({ plan, event, cancelled }) =>
    cancelled ? undefined : practiceOf(plan, event, season),
  );
  const answerable = practices.filter((practice) => practice !== undefined);
  const [locations, rosters] = await Promise.all([
    readLocations(db, season.ownerId, entries),
    readRosters(db, season.ownerId, answerable),
  ]);
  const invited = practices.map((practice) => (practice ? rosters.of(practice) : null));
  const distinct = [...new Set(invited)].filter((roster) => roster !== null);

  return {
    name: season.name,
    sport: season.sport,
    timeZone: season.timeZone,
    calendarToken: link.calendarToken,
    dates: entries.map((entry, index) => ({
      ...publicSlot(entry.id, entry, locations.get(entry.locationId)),
      type: entry.type === 'competition' ? 'competition' : 'practice',
      hasPlan: isOpenToTeam(entry.plan),
      roster: invited[index] ? distinct.indexOf(invited[index]) : null,
    })),
    laterCount: upcoming.length - entries.length,
    athletes: publicAthletes(rosters.everyone),
    // Sorted by id, since the order of full names would hint at surnames.
    rosters: distinct.map((roster) => roster.map(({ id }) => id).sort()),
  };
}
