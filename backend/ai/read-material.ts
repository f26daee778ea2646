import type { Query } from 'firebase-admin/firestore';
import type { CoachContext } from '@/backend/context';
import { mayRead } from '@/backend/groups/membership';
import { queryRecords, readRecord, readRecords } from '@/backend/records';
import { ANY_SPORT } from '@/constants/sports';
import type { Brief, Material, Occasion, SeasonContext } from '@/types/ai';
import { CONTENT_SCHEMAS } from '@/types/content';
import type { Drill, Season, SeasonEvent } from '@/types/records';
import { daysToCompetition, recentDrillIds, seasonContext } from '@/utils/ai/season-context';
import { libraryAt } from '@/utils/builder/library';
import type { Home } from '@/utils/plan/link-drill';
import { sportName } from '@/utils/sport';
import { parseEach } from '@/utils/validation';
import { plusDays } from '@/utils/wall-clock';

/** The most documents that each query reads, however much a coach has stored. */
const MOST = {
  starters: 100,
  drills: 50,
  plans: 20,
  ratings: 200,
  phases: 30,
  objectives: 20,
  focusAreas: 5,
  competitions: 5,
};

async function readSeason(
  context: CoachContext,
  { ownerId, seasonId }: Occasion,
): Promise<Season | undefined> {
  const season = await readRecord(context.db, ownerId, 'seasons', seasonId);
  return (await mayRead(context, season)) ? season : undefined;
}

function readNextCompetition(
  { db }: CoachContext,
  { id, ownerId }: Season,
  date: string,
): Promise<SeasonEvent[]> {
  return queryRecords(db, ownerId, 'events', (query) =>
    query
      .where('seasonId', '==', id)
      .where('type', '==', 'competition')
      .where('cancelled', '==', false)
      .where('end', '>=', plusDays(date, 1))
      .orderBy('end')
      .limit(MOST.competitions),
  );
}

export async function readDaysToCompetition(
  context: CoachContext,
  occasion: Occasion,
): Promise<number | null> {
  const season = await readSeason(context, occasion);
  return season
    ? daysToCompetition(await readNextCompetition(context, season, occasion.date), occasion.date)
    : null;
}

async function readSeasonContext(context: CoachContext, occasion: Occasion): Promise<SeasonContext | null> {
  const { db } = context;
  const { ownerId, date } = occasion;
  const season = await readSeason(context, occasion);
  if (!season) return null;
  const within = (query: Query): Query => query.where('seasonId', '==', season.id);
  const [phases, focusAreas, objectives, ratings, events] = await Promise.all([
    queryRecords(db, ownerId, 'phases', (query) => within(query).limit(MOST.phases)),
    queryRecords(db, ownerId, 'focusAreas', (query) =>
      within(query).where('date', '==', date).limit(MOST.focusAreas),
    ),
    queryRecords(db, ownerId, 'objectives', (query) =>
      within(query).where('status', '==', 'open').limit(MOST.objectives),
    ),
    queryRecords(db, ownerId, 'ratings', (query) =>
      within(query).orderBy('date', 'desc').limit(MOST.ratings),
    ),
    readNextCompetition(context, season, date),
  ]);
  return seasonContext({ phases, focusAreas, objectives, ratings, events }, date);
}

/** A member reads only what is shared with their group. */
const readable = (query: Query, { ownerId, groupId }: Home, uid: string): Query =>
  ownerId === uid ? query : query.where('groupId', '==', groupId);

const ofSport = (query: Query, sport: string): Query =>
  query.where('sport', 'in', [sportName(sport), ANY_SPORT]);

/** The latest drills of the sport, and those with one of the focus tags. */
async function readDrills({ db, uid }: CoachContext, home: Home, { sport, tags }: Brief): Promise<Drill[]> {
  const find = (narrow: (query: Query) => Query): Promise<Drill[]> =>
    queryRecords(db, home.ownerId, 'drills', (query) =>
      narrow(readable(query, home, uid)).limit(MOST.drills),
    );
  const found = await Promise.all([
    find((query) => ofSport(query, sport).orderBy('updatedAt', 'desc')),
    tags.length > 0 ? find((query) => query.where('tags', 'array-contains-any', tags)) : [],
  ]);
  return found.flat();
}

async function readRecentDrills(
  { db, uid }: CoachContext,
  occasion: Occasion,
  brief: Brief,
): Promise<Drill[]> {
  const { ownerId, groupId, date } = occasion;
  const plans = await queryRecords(db, ownerId, 'plans', (query) =>
    readable(query, occasion, uid).where('date', '<=', date).orderBy('date', 'desc').limit(MOST.plans),
  );
  const ids = recentDrillIds(plans, { ...brief, ...occasion }).slice(-MOST.drills);
  const drills = await readRecords(db, ownerId, 'drills', ids);
  return drills.filter((drill) => ownerId === uid || drill.groupId === groupId);
}

/** The caller must be allowed to read the occasion's home. A season that they may not read is left out. */
export async function readMaterial(
  context: CoachContext,
  occasion: Occasion,
  brief: Brief,
): Promise<Material> {
  const { db, uid } = context;
  const [season, recent, atHome, own, published] = await Promise.all([
    readSeasonContext(context, occasion),
    readRecentDrills(context, occasion, brief),
    readDrills(context, occasion, brief),
    occasion.ownerId === uid ? [] : readDrills(context, { ownerId: uid, groupId: null }, brief),
    ofSport(db.collection('starterDrills'), brief.sport).limit(MOST.starters).get(),
  ]);
  const starters = parseEach(
    CONTENT_SCHEMAS.starterDrills,
    published.docs.map((starter) => starter.data()),
  );
  return {
    season,
    recentDrillIds: recent.map(({ id }) => id),
    library: libraryAt(occasion, uid, [...recent, ...atHome, ...own], starters),
  };
}
