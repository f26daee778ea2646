import fc from 'fast-check';
import { expect, it } from 'vitest';
import { HOUR_PLAN, minute, planOf, stationsOf } from '@/test/unit/practice/plans';
import { BLOCK_KINDS } from '@/types/fields';
import { runSchema } from '@/types/run';
import { applyChange } from '@/utils/edits/apply-change';
import { inOrder } from '@/utils/edits/ordered-items';
import { totalMinutes } from '@/utils/plan/blocks';
import { followPlan } from '@/utils/practice/follow-plan';
import { refit, refitChanges, refitRange, refitRun, remaindersOf } from '@/utils/practice/refit';
import { extendTurn, runAt, startRun } from '@/utils/practice/run';
import { endsAt, minutesLate, positionOf } from '@/utils/practice/run-status';

const edited = (plan, changes) => changes.reduce((record, change) => applyChange(record, change, {}), plan);
const minutesAfter = (plan, target, run) =>
  refit(remaindersOf(plan.blocks, run), target)?.map(({ minutes }) => minutes);

it('keeps the warmup and cooldown and scales the rest in proportion', () => {
  expect(minutesAfter(HOUR_PLAN, 45)).toEqual([10, 10, 8, 12, 5]);
  expect(minutesAfter(HOUR_PLAN, 105)).toEqual([10, 30, 24, 36, 5]);
  expect(minutesAfter(HOUR_PLAN, 60)).toEqual([10, 15, 12, 18, 5]);
});

it('shortens the warmup and cooldown only when nothing else can give', () => {
  expect(minutesAfter(HOUR_PLAN, 18)).toEqual([10, 1, 1, 1, 5]);
  expect(minutesAfter(HOUR_PLAN, 12)).toEqual([2, 3, 2, 4, 1]);
});

it('refuses less than a minute a block', () => {
  expect(refit(remaindersOf(HOUR_PLAN.blocks), 4)).toBeNull();
});

it('scales only the rest of the block under way', () => {
  expect(minutesAfter(HOUR_PLAN, 23, runAt(startRun(HOUR_PLAN, minute(0)), minute(19)))).toEqual([
    3, 6, 9, 5,
  ]);
});

const plans = fc
  .array(
    fc.record({
      kind: fc.constantFrom(...BLOCK_KINDS),
      minutes: fc.integer({ min: 1, max: 120 }),
      stations: fc.constantFrom(null, null, stationsOf(null, null, null, null, null)),
    }),
    { minLength: 1, maxLength: 20 },
  )
  .map((blocks) => planOf(blocks));

const within = ({ min, max }, pick) => min + (pick % (max - min + 1));
const outOfBounds = (blocks) =>
  blocks.filter(({ minutes }) => !Number.isInteger(minutes) || minutes < 1 || minutes > 120);

it('gives any plan the exact total, with blocks of 1–120 minutes, and can be undone', () => {
  const property = fc.property(plans, fc.nat(), (plan, pick) => {
    const remainders = remaindersOf(plan.blocks);
    const target = within(refitRange(remainders), pick);
    const { apply, undo } = refitChanges(plan.id, refit(remainders, target));
    const blocks = inOrder(edited(plan, apply).blocks);
    expect(totalMinutes(blocks)).toBe(target);
    expect(outOfBounds(blocks)).toEqual([]);
    expect(edited(plan, [...apply, ...undo])).toEqual(plan);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

it('ends any run exactly then, with blocks of 1–120 minutes and finished blocks untouched', () => {
  const property = fc.property(plans, fc.nat(), fc.nat(), fc.boolean(), (plan, when, pick, isExtended) => {
    const before = inOrder(plan.blocks);
    const now = minute(0) + (when % (totalMinutes(before) * 60)) * 1000;
    const timed = runAt(startRun(plan, minute(0)), now);
    const run = isExtended ? extendTurn(timed) : timed;
    const remainders = remaindersOf(plan.blocks, run);
    const target = within(refitRange(remainders), pick);

    const fitted = refit(remainders, target);
    const blocks = inOrder(edited(plan, refitChanges(plan.id, fitted).apply).blocks);
    const refitted = runSchema.parse(followPlan(refitRun(run, fitted), blocks));

    const finished = positionOf(run).blockIndex;
    expect([endsAt(refitted) - now, minutesLate(refitted)]).toEqual([target * 60_000, 0]);
    expect(totalMinutes(blocks.slice(finished))).toBe(remainders[0].minutesSpent + target);
    expect(outOfBounds(blocks)).toEqual([]);
    expect(blocks.slice(0, finished)).toEqual(before.slice(0, finished));
    expect(refitted.turns.slice(0, run.index)).toEqual(run.turns.slice(0, run.index));
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
