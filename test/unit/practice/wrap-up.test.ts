import { expect, it } from 'vitest';
import { make, tablesOf } from '@/test/support/records';
import { HOUR_PLAN, minute, planOf } from '@/test/unit/practice/plans';
import { applyChange } from '@/utils/edits/apply-change';
import { inOrder } from '@/utils/edits/ordered-items';
import { extendTurn, runAt, startRun } from '@/utils/practice/run';
import { correctMinutes, finishPlan, focusSkills, seasonToRateIn } from '@/utils/practice/wrap-up';

function recorded(plan, run) {
  const { status, blocks } = applyChange(plan, finishPlan(plan, run), {});
  return [status, ...inOrder(blocks).map(({ actualMinutes }) => actualMinutes)];
}

it('records what the run timed, with corrections', () => {
  const run = runAt(extendTurn(startRun(HOUR_PLAN, minute(0))), minute(45));
  expect(recorded(HOUR_PLAN, run)).toEqual(['done', 12, 15, 12, 6, 0]);
  expect(recorded(HOUR_PLAN, correctMinutes(run, 'b3', 20))).toEqual(['done', 12, 15, 20, 6, 0]);
});

it('takes the planned minutes for a practice that was run from paper', () => {
  expect(recorded(planOf([{ minutes: 10 }, { minutes: 10, actualMinutes: 0 }]))).toEqual(['done', 10, 0]);
});

it("asks about the plan's and the day's focus, under the tracker's own names", () => {
  const tracked = [
    { name: 'PASSING', category: 'tactic' },
    { name: 'Weak hand', category: 'skill' },
  ];
  const skills = focusSkills(
    planOf([], { focusTags: ['passing', 'inbounds'] }),
    'Weak hand passing at speed',
    tracked,
    new Map(),
  );
  expect(skills).toEqual([
    tracked[0],
    { name: 'Inbounds', category: 'skill' },
    tracked[1],
    { name: 'Speed', category: 'athletic' },
  ]);
});

it('falls back on what the drills spend most time on', () => {
  const { drills } = tablesOf(
    make('drills', 'short', { tags: ['passing'] }),
    make('drills', 'long', { tags: ['shooting'] }),
  );
  const plan = planOf([
    { drillId: 'short', minutes: 5 },
    { drillId: 'long', minutes: 20 },
  ]);
  expect(focusSkills(plan, '', [], drills).map(({ name }) => name)).toEqual(['Shooting', 'Passing']);
});

it('rates a plan without a season in the only one that fits', () => {
  const seasonOf = (...seasons) => seasonToRateIn(HOUR_PLAN, tablesOf(seasons).seasons)?.id;
  expect(seasonOf(make('seasons', 'ours'), make('seasons', 'younger', { ageGroup: 'U10' }))).toBe('ours');
  expect(seasonOf(make('seasons', 'girls'), make('seasons', 'boys'))).toBeUndefined();
});
