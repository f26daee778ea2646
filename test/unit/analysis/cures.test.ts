import fc from 'fast-check';
import { expect, it } from 'vitest';
import { STARTER_DRILLS } from '@/content/drills';
import { tablesOf } from '@/test/support/records';
import { HARD, planOf } from '@/test/unit/analysis/plans';
import { BLOCK_KINDS } from '@/types/fields';
import { heuristicAnalysis, isOutOfDate, modelAnalysis } from '@/utils/analysis/analysis';
import { applyCure } from '@/utils/analysis/cures';
import { ruleFindings } from '@/utils/analysis/rule-findings';
import { inOrder } from '@/utils/edits/ordered-items';
import { tryChanges } from '@/utils/edits/try-changes';

function planAfter(plan, changes) {
  const tables = { ...tablesOf(), plans: new Map([[plan.id, plan]]) };
  const { results } = tryChanges(tables, changes, { ownerId: 'coach', updatedBy: 'coach', updatedAt: 0 });
  return results.find(({ kind }) => kind === 'plans').record;
}

it('cures every curable finding, and undoes it exactly', () => {
  const block = fc.record({
    kind: fc.constantFrom(...BLOCK_KINDS),
    minutes: fc.integer({ min: 1, max: 40 }),
    intensity: fc.constantFrom(1, 3, 3, 3),
  });
  const property = fc.property(
    fc.array(block, { minLength: 1, maxLength: 12 }),
    fc.integer({ min: 1, max: 240 }),
    (blocks, targetMinutes) => {
      const context = planOf(blocks, { targetMinutes });
      const plan = { ...context.plan, analysis: heuristicAnalysis(context, 'offline', 0) };
      for (const { cure, blockId } of ruleFindings(context).filter((finding) => finding.cure)) {
        const { changes, undo } = applyCure(cure, blockId, { ...context, plan, uid: 'coach', library: [] });
        const cured = planAfter(plan, changes);
        const left = ruleFindings({ ...context, plan: cured });
        expect(left.filter((finding) => finding.cure === cure && finding.blockId === blockId)).toEqual([]);
        expect(cured.analysis).toEqual(heuristicAnalysis({ ...context, plan: cured }, 'offline', 0));
        expect(planAfter(cured, undo)).toEqual(plan);
      }
    },
  );
  fc.assert(property, { seed: 5, numRuns: 150 });
});

it("adds a warmup from the library, and keeps the model's findings as out of date", () => {
  const context = planOf([HARD], { ageGroup: 'U8', playerCount: 30 });
  const remark = { severity: 'warn', blockId: 'b1', message: 'The lines will be long.' };
  const plan = {
    ...context.plan,
    analysis: modelAnalysis(context, { flow: 50, engagement: 60, findings: [remark] }, 0),
  };
  const { changes } = applyCure('addWarmup', null, {
    ...context,
    plan,
    uid: 'coach',
    library: STARTER_DRILLS,
  });
  const cured = planAfter(plan, changes);

  expect(inOrder(cured.blocks)[0]).toMatchObject({ kind: 'warmup', drillId: changes[0].id });
  expect(changes[0].fields.ages.min).toBeLessThanOrEqual(8);
  expect(cured.analysis).toMatchObject({
    flow: 50,
    findings: [
      { message: expect.stringContaining('over the 10-minute target') },
      remark,
      { message: expect.stringContaining('no cooldown') },
    ],
  });
  expect(isOutOfDate(cured)).toBe(true);
});
