import { expect, test } from 'vitest';
import { asRecord, blocksOf, make, tablesOf } from '@/test/support/records';
import { bulletsText, readBullets } from '@/utils/drill/bullets';
import { drillFacts } from '@/utils/drill/drill-facts';
import { filterChoices, filterDrills, NO_FILTER } from '@/utils/drill/drill-filter';
import { deletionEdits, newDrillExitEdits } from '@/utils/drill/drill-uses';
import { duplicateDrillFields, newDrillFields } from '@/utils/drill/new-drill';
import { tryChanges } from '@/utils/edits/try-changes';

const drillOf = (id, fields) => asRecord(make('drills', id, fields));
const station = (id, drillId) => ({ id, drillId, title: '', coach: '', area: '' });
const STAMP = { ownerId: 'coach', updatedBy: 'coach', updatedAt: 1 };

function blocksAfter(editsOf, drillFields, ...blocks) {
  const tables = tablesOf(
    make('drills', 'drill', drillFields),
    make('plans', 'plan', { blocks: blocksOf(...blocks) }),
  );
  const [edit] = editsOf(tables.drills.get('drill'), tables.plans, 'coach');
  return Object.values(tryChanges(tables, edit, STAMP).results[0].record.blocks);
}

test('deleting a drill turns its blocks and stations into plain notes', () => {
  const fullNotes = 'x'.repeat(2000);
  expect(
    blocksAfter(
      deletionEdits,
      { name: 'Weave' },
      { drillId: 'drill', title: 'Opener', kind: 'game', minutes: 7, notes: 'Both ways' },
      { drillId: 'drill', notes: fullNotes },
      { drillId: 'other', stations: [station('s1', 'drill'), station('s2', 'other')] },
    ),
  ).toMatchObject([
    { drillId: null, title: 'Opener', kind: 'game', minutes: 7, notes: 'Weave\nBoth ways' },
    { drillId: null, notes: fullNotes },
    { drillId: 'other', notes: '', stations: [{ drillId: null, title: 'Weave' }, station('s2', 'other')] },
  ]);
});

test('a drill in 250 plans is deleted in edits of at most 100 records', () => {
  const { plans } = tablesOf(
    Array.from({ length: 250 }, (_, index) =>
      make('plans', `p${index}`, { blocks: blocksOf({ drillId: 'drill' }) }),
    ),
  );
  expect(deletionEdits(drillOf('drill'), plans).map(({ length }) => length)).toEqual([100, 100, 51]);
});

test("a new drill's untitled block catches up with it, and keeps what the coach set", () => {
  expect(
    blocksAfter(
      newDrillExitEdits,
      { name: 'Weave', minutes: 6, kind: 'warmup' },
      { drillId: 'drill' },
      { drillId: 'drill', minutes: 20 },
      { drillId: 'drill', title: 'Mine' },
    ),
  ).toMatchObject([
    { title: 'Weave', minutes: 6, kind: 'warmup' },
    { title: 'Weave', minutes: 20 },
    { title: 'Mine', minutes: 10 },
  ]);
});

test('only its owner discards an untouched drill, and any change keeps it', () => {
  const blank = drillOf('drill', newDrillFields('Soccer', null));
  expect(newDrillExitEdits(blank, new Map(), 'coach')).toMatchObject([[{ action: 'delete' }]]);
  expect(newDrillExitEdits(blank, new Map(), 'assistant')).toEqual([]);
  expect(newDrillExitEdits({ ...blank, minutes: 11 }, new Map(), 'coach')).toEqual([]);
});

test("a duplicate's name fits, and an assistant's duplicate is private", () => {
  const shared = drillOf('drill', { name: 'x'.repeat(200), groupId: 'staff' });
  expect(duplicateDrillFields(shared, 'coach')).toMatchObject({
    name: `${'x'.repeat(193)} (copy)`,
    groupId: 'staff',
  });
  expect(duplicateDrillFields(shared, 'assistant').groupId).toBeNull();
});

test('filters combine, and drills for any sport come last', () => {
  const drills = [
    drillOf('tag', { sport: 'Any sport', kind: 'warmup', tags: ['agility'] }),
    drillOf('press', { ages: { min: 14, max: 20 }, players: { min: 10, max: 12 }, tags: ['defense'] }),
    drillOf('rondo', { sport: 'Soccer', tags: ['possession'] }),
  ];
  const found = (filter) =>
    filterDrills(drills, { ...NO_FILTER, sport: 'Basketball', ...filter })
      .map(({ id }) => id)
      .join();
  expect(
    [{}, { ageGroup: 'U10' }, { playerCount: 6 }, { kind: 'drill' }, { tag: 'defense' }].map(found),
  ).toEqual(['press,tag', 'tag', 'tag', 'press', 'press']);
  expect(filterChoices(drills, { ...NO_FILTER, sport: 'Soccer' }).tags).toEqual(['agility', 'possession']);
  expect(drillFacts(drills[1])).toEqual(['Drill · 10 min', 'Medium', 'U14+', '10–12 players']);
});

test('a typed list drops bullets and blank lines, and names the limit it passes', () => {
  expect(readBullets(`${bulletsText(['Eyes up', '-1 for a drop'])}\n\n- Talk`, 20)).toEqual({
    entries: ['Eyes up', '-1 for a drop', 'Talk'],
  });
  expect(readBullets('cone\n'.repeat(31), 20)).toMatchObject({
    entries: { length: 30 },
    problem: expect.stringContaining('30 lines'),
  });
  expect(readBullets('cones', 4)).toMatchObject({
    entries: ['cone'],
    problem: expect.stringContaining('4 characters'),
  });
});
