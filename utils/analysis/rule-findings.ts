import type { Block, Finding, PlanFields } from '@/types/plan';
import { fittedTo } from '@/utils/ai/draft-edits';
import { ageGuideline } from '@/utils/analysis/age-guideline';
import { blockFindings, type DrillsById } from '@/utils/analysis/block-findings';
import { hardRuns, isHard, workloadName, workloadOf } from '@/utils/analysis/workload';
import { inOrder } from '@/utils/edits/ordered-items';
import { countOf } from '@/utils/format';
import { isOffTarget, totalMinutes } from '@/utils/plan/blocks';

/** This much hard work makes a hard practice, however much easy work surrounds it. */
const TIRING_HARD_MINUTES = 30;

export type Cure = 'addWarmup' | 'addCooldown' | 'breakUpRun' | 'fitToTarget';

type RuleFinding = Finding & { readonly cure?: Cure };

/** A plan with what the rules need to know around it. */
export interface PlanInContext<Reviewed extends PlanFields = PlanFields> {
  readonly plan: Reviewed;
  readonly drills: DrillsById;
  readonly daysToCompetition: number | null;
}

type Rule = (blocks: Block[], context: PlanInContext) => RuleFinding[];

const noWarmup: Rule = (blocks) => {
  if (blocks.some(({ kind }) => kind === 'warmup')) return [];
  const message = 'This plan has no warmup. Players need a few easy minutes before the work starts.';
  return [{ severity: 'issue', blockId: null, message, cure: 'addWarmup' }];
};

const backToBack: Rule = (blocks) =>
  hardRuns(blocks).map((run) => ({
    severity: 'issue',
    blockId: run[0]!.id,
    message: `${run.length} high-intensity blocks run back to back: ${totalMinutes(run)} minutes with no recovery.`,
    cure: 'breakUpRun',
  }));

const offTarget: Rule = (blocks, { plan: { targetMinutes } }) => {
  const minutes = totalMinutes(blocks);
  if (!isOffTarget(minutes, targetMinutes)) return [];
  const gap = `${countOf(Math.abs(minutes - targetMinutes), 'minute')} ${minutes > targetMinutes ? 'over' : 'under'}`;
  const message = `The blocks run ${gap} the ${targetMinutes}-minute target.`;
  return [
    {
      severity: 'warn',
      blockId: null,
      message,
      cure: fittedTo(blocks, targetMinutes) ? 'fitToTarget' : undefined,
    },
  ];
};

const tooLongForAge: Rule = (blocks, { plan }) => {
  const guideline = ageGuideline(plan);
  const minutes = totalMinutes(blocks);
  if (!guideline || minutes <= guideline.maxMinutes) return [];
  return [
    {
      severity: 'warn',
      blockId: null,
      message: `${minutes} minutes is long for ${plan.ageGroup}. ${guideline.advice}`,
    },
  ];
};

const hardBeforeCompetition: Rule = (blocks, { daysToCompetition }) => {
  const hard = blocks.filter(isHard);
  const isTiring = workloadName(workloadOf(blocks)) === 'Heavy' || totalMinutes(hard) >= TIRING_HARD_MINUTES;
  if (daysToCompetition !== 1 || !isTiring) return [];
  const message = `This is a hard practice the day before a competition. Cut back its ${countOf(totalMinutes(hard), 'hard minute')} so that players arrive fresh.`;
  return [{ severity: 'warn', blockId: hard[0]!.id, message }];
};

const noCooldown: Rule = (blocks) => {
  if (blocks.at(-1)?.kind === 'cooldown') return [];
  const message = 'The practice ends with no cooldown. Five quiet minutes also give you time to recap.';
  return [{ severity: 'info', blockId: null, message, cure: 'addCooldown' }];
};

const PLAN_RULES = [noWarmup, backToBack, offTarget, tooLongForAge, hardBeforeCompetition, noCooldown];

/** The findings that need no model. The server and the device both run these. */
export function ruleFindings(context: PlanInContext): RuleFinding[] {
  const blocks = inOrder(context.plan.blocks);
  return [
    ...PLAN_RULES.flatMap((rule) => rule(blocks, context)),
    ...blockFindings(context.plan, context.drills),
  ];
}
