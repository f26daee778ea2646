import type { Analysis, Finding, PlanFields } from '@/types/plan';
import { type PlanInContext, ruleFindings } from '@/utils/analysis/rule-findings';
import { workloadOf } from '@/utils/analysis/workload';
import { inOrder } from '@/utils/edits/ordered-items';
import { stableId } from '@/utils/ids';

const GRAVEST_FIRST: Finding['severity'][] = ['issue', 'warn', 'info'];
const MOST_FINDINGS = 100;

/** Covers what an analysis rests on. It lists values, since Firestore gives a map's keys in its own order. */
function hashOf(plan: PlanFields): string {
  const blocks = inOrder(plan.blocks).map(
    ({ id, kind, title, minutes, intensity, drillId, notes, stations }) => [
      [id, kind, title, minutes, intensity, drillId, notes],
      stations?.map((station) => [station.title, station.drillId]),
    ],
  );
  return stableId(
    JSON.stringify([blocks, plan.targetMinutes, plan.sport, plan.ageGroup, plan.playerCount, plan.date]),
  );
}

export function isOutOfDate(plan: PlanFields): boolean {
  return plan.analysis !== null && plan.analysis.blocksHash !== hashOf(plan);
}

export const isSameFinding = (first: Finding, second: Finding): boolean =>
  first.message === second.message && first.blockId === second.blockId;

function asStored(findings: readonly Finding[]): Finding[] {
  return GRAVEST_FIRST.flatMap((level) => findings.filter(({ severity }) => severity === level))
    .slice(0, MOST_FINDINGS)
    .map(({ severity, blockId, message }) => ({ severity, blockId, message }));
}

export function heuristicAnalysis(
  context: PlanInContext,
  fallbackReason: Analysis['fallbackReason'],
  createdAt: number,
): Analysis {
  return {
    flow: null,
    engagement: null,
    workload: workloadOf(inOrder(context.plan.blocks)),
    findings: asStored(ruleFindings(context)),
    createdAt,
    source: 'heuristic',
    fallbackReason,
    blocksHash: hashOf(context.plan),
  };
}

/** The model's judgment on top of the workload and the rules, which are the same with or without it. */
export function modelAnalysis(
  context: PlanInContext,
  { flow, engagement, findings }: Pick<Analysis, 'flow' | 'engagement' | 'findings'>,
  createdAt: number,
): Analysis {
  const base = heuristicAnalysis(context, null, createdAt);
  return { ...base, flow, engagement, source: 'ai', findings: asStored([...base.findings, ...findings]) };
}

/** The rules run again after a cure. What the model said stays, and so shows as out of date. */
export function analysisAfterCure(analysis: Analysis, before: PlanInContext, after: PlanInContext): Analysis {
  const fresh = heuristicAnalysis(after, analysis.fallbackReason, analysis.createdAt);
  if (analysis.source === 'heuristic') return fresh;
  const byRule = [...ruleFindings(before), ...fresh.findings];
  const others = analysis.findings.filter((finding) => !byRule.some((rule) => isSameFinding(rule, finding)));
  return { ...analysis, workload: fresh.workload, findings: asStored([...fresh.findings, ...others]) };
}
