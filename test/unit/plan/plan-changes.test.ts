import { expect, test } from 'vitest';
import { blocksOf, make, tablesOf } from '@/test/support/records';
import { inOrder } from '@/utils/edits/ordered-items';
import { isOffTarget } from '@/utils/plan/blocks';
import { createFromCopy, duplicatePlanFields, updatePlan } from '@/utils/plan/plan-changes';
import { createPlanSearch } from '@/utils/plan/plan-list';

const tables = tablesOf(
  make('drills', 'private'),
  make('drills', 'elsewhere', { groupId: 'juniors' }),
  make('locations', 'school', { name: 'École Côté' }),
  make('plans', 'plan', {
    date: '2027-12-28',
    seasonId: 'winter',
    status: 'done',
    wrapUpNote: 'Flat today',
    rosterGroupIds: ['varsity'],
    blocks: blocksOf({ drillId: 'private', actualMinutes: 14 }, { drillId: 'elsewhere' }),
  }),
  make('plans', 'serve', {
    title: 'Serve receive',
    sport: 'Volleyball',
    focusTags: ['passing'],
    locationId: 'school',
  }),
);
const plan = tables.plans.get('plan');

test.each([
  [53, true],
  [54, false],
  [66, false],
  [67, true],
])('%i of 60 minutes is off target: %s', (minutes, expected) => {
  expect(isOffTarget(minutes, 60)).toBe(expected);
});

test('moving a plan moves its event in the same edit, past midnight too', () => {
  expect(updatePlan(plan, { startTime: '23:30' }, tables)[1]).toMatchObject({
    kind: 'events',
    id: 'plan',
    changes: [
      { path: ['start'], value: '2027-12-28T23:30' },
      { path: ['end'], value: '2027-12-29T00:30' },
    ],
  });
});

test('sharing a plan shares only those of its drills that are in no group', () => {
  expect(updatePlan(plan, { groupId: 'staff' }, tables).map(({ id }) => id)).toEqual(['plan', 'private']);
});

test('a duplicate is a fresh draft a week later', () => {
  const copy = duplicatePlanFields(plan, 'coach', undefined);
  expect(copy).toMatchObject({
    date: '2028-01-04',
    status: 'draft',
    wrapUpNote: '',
    rosterGroupIds: ['varsity'],
  });
  expect(inOrder(copy.blocks)).toMatchObject([
    { drillId: 'private', actualMinutes: null },
    { drillId: 'elsewhere' },
  ]);
  expect(Object.keys(copy.blocks)).not.toContain('b1');
});

test("a copy of another coach's plan gets its own copies of the drills", () => {
  const changes = createFromCopy(
    plan,
    { id: 'mine', ownerId: 'assistant' },
    make('plans', 'mine').fields,
    'assistant',
    tables.drills,
  );
  expect(changes.map(({ kind }) => kind)).toEqual(['drills', 'drills', 'plans']);
  expect(inOrder(changes[2].fields.blocks).map(({ drillId }) => drillId)).toEqual([
    changes[0].id,
    changes[1].id,
  ]);
});

test.each([
  ['recieve', ['serve']],
  ['tusday', ['plan']],
  ['VOLLEY', ['serve']],
  ['pasing ecole', ['serve']],
  ['ball', ['plan', 'serve']],
  ['hockey', []],
  ['  ', ['plan', 'serve']],
])('searching for "%s"', (query, ids) => {
  expect(createPlanSearch([...tables.plans.values()], tables.locations)(query).map(({ id }) => id)).toEqual(
    ids,
  );
});
