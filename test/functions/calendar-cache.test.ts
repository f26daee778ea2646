import { beforeEach, expect, test } from 'vitest';
import { readRecord } from '@/backend/records';
import { readCalendarFeed } from '@/backend/sharing/calendar-feed';
import { admin, newCoach } from '@/test/support/coaches';
import { make } from '@/test/support/records';
import { deleteRecord, updateRecord } from '@/utils/edits/changes';
import { recordPath } from '@/utils/edits/records';

const DAY_MS = 86_400_000;

const { db } = await admin();

let coach;

const readFeed = async (clock = Date.now) =>
  readCalendarFeed({ db, clock }, await readRecord(db, coach.uid, 'seasons', 'season'));
const readCacheUpdateTime = async () =>
  (await db.doc(recordPath(coach.uid, 'calendarFeeds', 'season')).get()).updateTime;

beforeEach(async () => {
  coach = await newCoach();
  await coach.seed(
    make('seasons', 'season', { name: 'Spring' }),
    make('locations', 'gym', { name: 'Main gym' }),
    make('events', 'game', { title: 'Farewell to Priya', locationId: 'gym' }),
    make('plans', 'plan', { title: 'Shooting', seasonId: 'season' }),
  );
});

test('an unchanged feed is served from the cache', async () => {
  const feed = await readFeed();
  const updateTime = await readCacheUpdateTime();

  expect(await readFeed()).toBe(feed);
  expect(await readCacheUpdateTime()).toEqual(updateTime);
});

test('a cached feed is rendered again after a day', async () => {
  await readFeed();
  const updateTime = await readCacheUpdateTime();

  await readFeed(() => Date.now() + DAY_MS);
  expect(await readCacheUpdateTime()).not.toEqual(updateTime);
});

test.each([
  ['renaming the season', 'Spring', updateRecord('seasons', 'season', { name: 'Summer' })],
  ['renaming a plan', 'Shooting', updateRecord('plans', 'plan', { title: 'Defense' })],
  ['renaming a location', 'Main gym', updateRecord('locations', 'gym', { name: 'Arena' })],
  ['deleting an event', 'Farewell', deleteRecord('events', 'game')],
  ['adding an athlete', 'Priya', make('athletes', 'priya', { name: 'Priya Nair' })],
])('%s removes "%s" from the next download', async (_action, outdatedText, change) => {
  expect(await readFeed()).toContain(outdatedText);
  await coach.edit(change);
  expect(await readFeed()).not.toContain(outdatedText);
});
