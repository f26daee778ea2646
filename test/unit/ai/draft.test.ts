import { describe, expect, it } from 'vitest';
import { STARTER_DRILLS } from '@/content/drills';
import { asRecord, blocksOf, make, tablesOf } from '@/test/support/records';
import { briefOf, ownDrill, seeded } from '@/test/unit/ai/fixtures';
import { acceptIntoPlan, acceptPlan } from '@/utils/ai/accept-draft';
import { withBlock, withoutBlock } from '@/utils/ai/draft-edits';
import { prefilledBrief } from '@/utils/ai/prefill';
import { alternativesTo } from '@/utils/builder/alternatives';
import { buildDraft } from '@/utils/builder/build-draft';
import { inOrder } from '@/utils/edits/ordered-items';
import { tryChanges } from '@/utils/edits/try-changes';
import { totalMinutes } from '@/utils/plan/blocks';

const brief = briefOf({ tags: ['passing'] });
const material = { library: STARTER_DRILLS, recentDrillIds: [], season: null };
const { draft } = buildDraft(brief, material, seeded(3));
const SEED = { id: 'plan', ownerId: 'coach', fields: {} };

function recordsAfter(tables, changes) {
  const { results } = tryChanges(tables, changes, { ownerId: 'coach', updatedBy: 'coach', updatedAt: 0 });
  const of = (wanted) => results.filter(({ kind }) => kind === wanted).map(({ record }) => record);
  return { plan: of('plans')[0], drills: of('drills'), event: of('events')[0] };
}
const accept = (accepted, seed = SEED, tables = tablesOf()) =>
  recordsAfter(tables, acceptPlan(accepted, brief, seed, { uid: 'coach', tables }));

describe('before accepting', () => {
  it('shares out the minutes of a dropped block, and keeps the last', () => {
    const { blocks } = withoutBlock(draft, draft.blocks[1].id);
    expect([blocks.length, totalMinutes(blocks)]).toEqual([draft.blocks.length - 1, 60]);
    expect(withoutBlock({ ...draft, blocks: blocks.slice(0, 1) }, blocks[0].id)).toBeNull();
  });

  it('swaps a block for an unused drill of its kind, at the same length', () => {
    const block = draft.blocks[1];
    const choices = alternativesTo(block, draft, brief, material);
    const used = draft.blocks.map(({ drill }) => drill);
    expect(choices.filter(({ drill }) => drill.kind !== 'drill' || used.includes(drill))).toEqual([]);
    expect(withBlock(draft, choices[0]).blocks[1]).toMatchObject({
      minutes: block.minutes,
      drill: choices[0].drill,
    });
  });
});

describe('accepting', () => {
  it('creates a draft plan with its drills, and copies a starter only once', () => {
    const { plan, drills } = accept(draft);
    expect(plan).toMatchObject({
      status: 'draft',
      title: draft.title,
      targetMinutes: 60,
      focusTags: ['passing'],
    });
    expect(inOrder(plan.blocks)).toMatchObject(
      draft.blocks.map(({ minutes }, index) => ({ minutes, drillId: drills[index].id, notes: '' })),
    );
    const tables = { ...tablesOf(), drills: new Map(drills.map((drill) => [drill.id, drill])) };
    expect(accept(draft, SEED, tables).drills).toEqual([]);
  });

  it("keeps a scheduled practice's place, and moves its end", () => {
    const event = make('events', 'plan', {
      type: 'practice',
      title: 'Practice',
      start: '2027-03-12T17:00',
      end: '2027-03-12T18:30',
    });
    const fields = {
      title: 'Practice',
      date: '2027-03-12',
      startTime: '17:00',
      targetMinutes: 90,
      seasonId: 'season',
    };
    expect(accept(draft, { ...SEED, fields }, tablesOf(event))).toMatchObject({
      plan: { ...fields, targetMinutes: 60 },
      event: { start: '2027-03-12T17:00', end: '2027-03-12T18:00' },
    });
  });

  it("puts everything that an assistant accepts in the owner's group", () => {
    const blocks = [
      draft.blocks[0],
      { ...draft.blocks[1], isNew: true },
      { ...draft.blocks[2], drill: ownDrill('mine') },
    ];
    const seed = { id: 'plan', ownerId: 'head', fields: { groupId: 'staff' } };
    const { plan, drills } = accept({ ...draft, blocks }, seed, tablesOf(make('drills', 'mine')));
    expect([plan, ...drills].map(({ groupId }) => groupId)).toEqual(['staff', 'staff', 'staff', 'staff']);
    expect(drills.map(({ id }) => id)).not.toContain('mine');
  });

  it('saves a drill again that was deleted meanwhile', () => {
    expect(
      accept({ ...draft, blocks: [{ ...draft.blocks[0], drill: ownDrill('gone') }] }).drills,
    ).toMatchObject([{ name: 'Drill gone' }]);
  });

  it('adds a single warmup at the start of an open plan', () => {
    const tables = tablesOf(make('plans', 'plan', { blocks: blocksOf({ kind: 'game' }) }));
    const changes = acceptIntoPlan(draft.blocks[0], tables.plans.get('plan'), { uid: 'coach', tables });
    expect(inOrder(recordsAfter(tables, changes).plan.blocks).map(({ kind }) => kind)).toEqual([
      'warmup',
      'game',
    ]);
  });
});

it('prefills the brief from the plan and its roster, within range', () => {
  const tables = tablesOf(
    make('athletes', 'a'),
    make('athletes', 'b'),
    make('rosterGroups', 'team', { athleteIds: ['a', 'b', 'left'] }),
  );
  const plan = asRecord(make('plans', 'plan', { targetMinutes: 240, rosterGroupIds: ['team'] }));
  expect(prefilledBrief('plan', plan, tables)).toEqual(briefOf({ minutes: 180, playerCount: 2 }));
});
