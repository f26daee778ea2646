import { gunzipSync, gzipSync } from 'node:zlib';
import type { Firestore } from 'firebase-admin/firestore';
import type { PublicContext } from '@/backend/context';
import { queryRecords } from '@/backend/records';
import { readLocations, readTeamEntries } from '@/backend/sharing/team-schedule';
import { LIMITS } from '@/constants/limits';
import type { Season } from '@/types/records';
import { collectionPath, recordPath } from '@/utils/edits/records';
import { teamCalendar } from '@/utils/share/team-calendar';

const SOURCE_KINDS = ['events', 'plans', 'locations', 'athletes'] as const;

/** Bounds how long a cached feed outlives a release that renders it differently. */
const CACHE_LIFETIME_MS = 24 * 3_600_000;

/** Changes with every write to a record that the feed is rendered from. A delete is a write, of a tombstone. */
async function readSourceVersion(db: Firestore, { ownerId, rev }: Season): Promise<string> {
  const updateTimes = await Promise.all(
    SOURCE_KINDS.map(async (kind) => {
      const newestFirst = db.collection(collectionPath(ownerId, kind)).orderBy('updatedAt', 'desc');
      const { docs } = await newestFirst.select().limit(1).get();
      return docs[0]?.updateTime.valueOf();
    }),
  );
  return [rev, ...updateTimes].join();
}

async function renderFeed(db: Firestore, season: Season): Promise<string> {
  const [entries, athletes] = await Promise.all([
    readTeamEntries(db, season),
    queryRecords(db, season.ownerId, 'athletes', (query) => query.where('deleted', '==', false)),
  ]);
  return teamCalendar(season, entries, await readLocations(db, season.ownerId, entries), athletes);
}

/** Calendars poll hourly and rendering reads the whole season, so the feed is cached until a source changes. */
export async function readCalendarFeed({ db, clock }: PublicContext, season: Season): Promise<string> {
  const reference = db.doc(recordPath(season.ownerId, 'calendarFeeds', season.id));
  // The version is read before the records, so a write in between invalidates what is cached here.
  const [sourceVersion, cached] = await Promise.all([readSourceVersion(db, season), reference.get()]);
  if (cached.get('sourceVersion') === sourceVersion && clock() < cached.get('expiresAt').toMillis())
    return gunzipSync(cached.get('gzippedFeed')).toString();

  const feed = await renderFeed(db, season);
  const gzippedFeed = gzipSync(feed);
  if (gzippedFeed.length <= LIMITS.recordBytes)
    await reference.set({ sourceVersion, gzippedFeed, expiresAt: new Date(clock() + CACHE_LIFETIME_MS) });
  return feed;
}
