import { expect, it } from 'vitest';
import { make, tablesOf } from '@/test/support/records';
import { planOf, stationsOf } from '@/test/unit/practice/plans';
import { inOrder } from '@/utils/edits/ordered-items';
import { tryChanges } from '@/utils/edits/try-changes';
import { describeMisfit, misfitsOf, swapChanges, swapsFor } from '@/utils/practice/headcount';

const starter = (id, fields) => ({ ...make('drills', id, { name: id, ...fields }).fields, id });
const plan = planOf([
  { title: 'Shell', drillId: 'shell', minutes: 17 },
  { stations: stationsOf('trio', null) },
]);
const tables = {
  ...tablesOf(
    make('drills', 'shell', { name: 'Shell', tags: ['defense'], players: { min: 8, max: 12 } }),
    make('drills', 'trio', { name: 'Trio', players: { min: 3, max: 6 } }),
  ),
  plans: new Map([[plan.id, plan]]),
};
const misfitsWith = (inCount) => misfitsOf(inOrder(plan.blocks), tables.drills, inCount);

it('holds a block against the team, and a station against each group', () => {
  expect([0, 8, 12].flatMap(misfitsWith)).toEqual([]);
  expect(misfitsWith(5).map(describeMisfit)).toEqual([
    'Shell needs at least 8 players',
    'Trio needs at least 3 players, and a group has 2',
  ]);
  expect(misfitsWith(13).map(describeMisfit)).toEqual([
    'Shell takes at most 12 players',
    'Trio takes at most 6 players, and a group has 7',
  ]);
});

it('offers only drills that suit the team and are not in the plan, the same skill first', () => {
  const library = [
    ...tables.drills.values(),
    starter('other-skill', { tags: ['shooting'] }),
    starter('same-skill', { tags: ['defense'], players: { min: 2, max: 6 } }),
    starter('too-many', { players: { min: 10, max: 20 } }),
    starter('too-old', { ages: { min: 16, max: 19 } }),
    starter('other-sport', { sport: 'Soccer' }),
    starter('other-kind', { kind: 'warmup' }),
  ];
  const swaps = swapsFor(misfitsWith(5)[0], plan, { library, recentDrillIds: [], season: null });
  expect(swaps.map(({ id }) => id)).toEqual(['same-skill', 'other-skill']);
});

it.each([
  ['block', 0, { b1: { title: 'Closeouts', minutes: 17, intensity: 3 } }],
  ['station', 1, { b2: { stations: [{ title: 'Closeouts' }, { drillId: null }] } }],
])("swaps a %s's drill, and undoing it leaves no copy behind", (_, index, blocks) => {
  const { apply, undo } = swapChanges(
    misfitsWith(5)[index],
    starter('Closeouts', { intensity: 3 }),
    plan,
    'coach',
    tables.drills,
  );
  const resultOf = (changes) =>
    tryChanges(tables, changes, { ownerId: 'coach', updatedBy: 'coach', updatedAt: 0 }).results.map(
      ({ record }) => record,
    );
  expect(resultOf(apply)).toMatchObject([{ starterId: 'Closeouts' }, { blocks }]);
  expect(resultOf([...apply, ...undo])).toMatchObject([{ deleted: true }, plan]);
});
