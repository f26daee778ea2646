import { beforeEach, expect, it } from 'vitest';
import { createRecord, updateRecord } from '@/utils/edits/changes';
import { writeCalendar } from '@/utils/export/ics';
import { scheduleEdits } from '@/utils/import/schedule/schedule-edits';
import type { ImportSource } from '@/utils/import/types';
import { newPlanFields } from '@/utils/plan/new-plan';
import { calendar, emptyTables, fixture, lines, preview, save, SEASON } from './sources';

const season = { id: 'season', ownerId: 'coach' };
let tables = emptyTables();
beforeEach(() => {
  tables = emptyTables();
});

const table = (...rows: string[]) => lines('Date,Time,Event,Location,Status', ...rows);
const events = () => [...tables.events.values()];

async function bringIn(source: ImportSource) {
  const result = scheduleEdits((await preview(source)).rows, season, tables);
  save(tables, result.edits);
  return result;
}

it.each(['league.csv', 'team.ics'])('writes nothing when %s is imported again', async (name) => {
  const { added } = (await bringIn(fixture(name))).counts;
  expect(await bringIn(fixture(name))).toEqual({
    edits: [],
    counts: { added: 0, updated: 0, unchanged: added },
  });
});

it('reuses locations by name and creates the others once', async () => {
  save(tables, [[createRecord('locations', 'gym', { name: 'Main Gym', addressText: '', notes: '' })]]);
  await bringIn(table('1 Mar,6pm,A,main gym', '2 Mar,6pm,B,Park', '3 Mar,6pm,C,PARK', '4 Mar,6pm,D,TBD'));
  const [, park] = tables.locations.keys();
  expect(events().map(({ locationId }) => locationId)).toEqual(['gym', park, park, null]);
  expect(tables.locations.size).toBe(2);
});

it("moves a game and keeps the coach's own changes", async () => {
  await bringIn(table('6 Mar,2pm,vs Herons,Park'));
  const own = { title: 'Derby', teamNote: 'Wear blue', locationId: 'gym' };
  save(tables, [[updateRecord('events', events()[0]!.id, { ...own, end: '2027-03-06T17:00' })]]);
  expect((await bringIn(table('27 Mar,3pm,vs Herons,Park'))).counts).toEqual({
    added: 0,
    updated: 1,
    unchanged: 0,
  });
  expect(events()).toMatchObject([{ ...own, start: '2027-03-27T15:00', end: '2027-03-27T18:00' }]);
});

it("keeps the coach's cancellation, and lifts the file's own", async () => {
  await bringIn(table('1 Mar,6pm,A', '2 Mar,6pm,B,,Cancelled'));
  save(tables, [[updateRecord('events', events()[0]!.id, { cancelled: true })]]);
  await bringIn(table('1 Mar,6pm,A', '2 Mar,6pm,B'));
  expect(events().map(({ cancelled }) => cancelled)).toEqual([true, false]);
});

it('moves and cancels a practice and its plan in one edit', async () => {
  await bringIn(table('2 Mar,6-7pm,Practice', '9 Mar,6-7pm,Practice'));
  const { id, planId } = events()[1]!;
  expect(planId).toBe(id);
  save(tables, [[createRecord('plans', id, newPlanFields({ sport: 'Soccer', defaultAgeGroup: 'U12' }))]]);
  const { edits } = await bringIn(table('2 Mar,6-7pm,Practice', '10 Mar,5-7pm,Practice,Park,Cancelled'));
  expect(edits.map((edit) => edit.map(({ kind }) => kind))).toEqual([['locations', 'events', 'plans']]);
  const [locationId] = tables.locations.keys();
  expect(tables.plans.get(id)).toMatchObject({
    date: '2027-03-10',
    startTime: '17:00',
    targetMinutes: 120,
    locationId,
    cancelled: true,
  });
});

it("adds next month's file without moving this month's events", async () => {
  await bringIn(table('16 Feb,6pm,Practice', '25 Feb,6pm,Practice', '27 Feb,2pm,vs Herons'));
  const march = table('2 Mar,6pm,Practice', '9 Mar,6pm,Practice', '27 Mar,2pm,vs Herons');
  expect((await bringIn(march)).counts).toEqual({ added: 3, updated: 0, unchanged: 0 });
  expect(events()).toHaveLength(6);
  expect((await bringIn(march)).edits).toEqual([]);
});

it("does not take next week's lone practice for this week's", async () => {
  await bringIn(table('2 Mar,6pm,Practice'));
  await bringIn(table('9 Mar,6pm,Practice'));
  expect(events().map(({ start }) => start)).toEqual(['2027-03-02T18:00', '2027-03-09T18:00']);
});

it('does not take the event of an unticked row for a moved one', async () => {
  const known = ['2 Mar,6pm,Practice', '9 Mar,6pm,Practice'];
  await bringIn(table(...known));
  const { rows } = await preview(table(...known, '11 Mar,6pm,Practice'));
  expect(scheduleEdits([rows[0]!, rows[2]!], season, tables, rows).counts).toEqual({
    added: 1,
    updated: 0,
    unchanged: 1,
  });
});

it('follows a UID to a new date and title, and a title to a new UID', async () => {
  await bringIn(calendar(['UID:a', 'SUMMARY:Final', 'DTSTART:20270301T180000']));
  await bringIn(calendar(['UID:a', 'SUMMARY:Otters v Lynx', 'DTSTART:20270320T180000']));
  await bringIn(calendar(['UID:b', 'SUMMARY:Otters v Lynx', 'DTSTART:20270320T190000']));
  expect(events()).toMatchObject([{ title: 'Otters v Lynx', start: '2027-03-20T19:00' }]);
});

it("adds nothing when the season's own export is read back", async () => {
  await bringIn(fixture('team.ics'));
  const entries = events().map((event) => ({ ...event, location: '', description: '', sequence: 0 }));
  expect(
    (await bringIn({ text: writeCalendar({ name: 'Otters', zone: SEASON.zone, entries }) })).edits,
  ).toEqual([]);
});

it('splits a large import into edits of at most 100 records', async () => {
  const { edits } = await bringIn(
    table(...Array.from({ length: 120 }, (_, index) => `1 Mar,6pm,Game,Gym ${index}`)),
  );
  expect(edits.map((edit) => edit.length)).toEqual([100, 100, 40]);
  expect(events()).toHaveLength(120);
});
