import { GROUND_RULES, type Question } from '@/backend/ai/model';
import { shortened } from '@/backend/ai/shortlist';
import { type AnalysisAnswer, analysisAnswerSchema } from '@/types/ai-answers';
import type { DrillFields } from '@/types/drill';
import type { Analysis, Block, PlanFields } from '@/types/plan';
import { ageAdvice } from '@/utils/analysis/age-guideline';
import { modelAnalysis } from '@/utils/analysis/analysis';
import { drillsOf } from '@/utils/analysis/block-findings';
import { type PlanInContext, ruleFindings } from '@/utils/analysis/rule-findings';
import { inOrder } from '@/utils/edits/ordered-items';
import { blockTitle, linkedDrillIds } from '@/utils/plan/blocks';

/** Shared out among the plan's drills. */
const DESCRIPTION_CHARACTERS = 12_000;
const MOST_KNOWN_FINDINGS = 30;

export interface BlockData extends Pick<Block, 'kind' | 'title' | 'minutes' | 'intensity' | 'notes'> {
  readonly number: number;
  readonly stations: string[];
  readonly drills: Pick<DrillFields, 'name' | 'tags' | 'description'>[];
}

export interface AnalysisData {
  readonly plan: Pick<
    PlanFields,
    'title' | 'sport' | 'ageGroup' | 'playerCount' | 'focusTags' | 'targetMinutes'
  >;
  readonly ageAdvice: string[];
  readonly daysToCompetition: number | null;
  readonly blocks: BlockData[];
  readonly alreadyReported: string[];
}

const INSTRUCTIONS = `You are a coach educator reviewing a practice plan before the session.
Score "flow" from 0 to 100: whether the blocks build on each other, serve the focus and change over quickly. Score "engagement" from 0 to 100: how much of the time players of this age are active, deciding and enjoying it. A sound plan scores about 75. Intensity is 1 for easy, 2 for medium and 3 for hard.
Give two to six findings on flow, engagement and the timing of the load, each with a change that the coach can make tonight. Use "issue" for what will spoil the session, "warn" for what weakens it and "info" for a tip. Set blockNumber where a finding is about one block, but call blocks by their titles in a message. The coach already sees "alreadyReported": don't repeat it.

${GROUND_RULES}`;

export function analysisQuestion(
  context: PlanInContext,
  now: () => number,
): Question<AnalysisAnswer, Analysis> {
  const { title, sport, ageGroup, playerCount, focusTags, targetMinutes } = context.plan;
  const blocks = inOrder(context.plan.blocks);
  const share = DESCRIPTION_CHARACTERS / linkedDrillIds(context.plan).length;
  const data: AnalysisData = {
    plan: { title, sport, ageGroup, playerCount, focusTags, targetMinutes },
    ageAdvice: ageAdvice(context.plan),
    daysToCompetition: context.daysToCompetition,
    blocks: blocks.map((block, index) => ({
      number: index + 1,
      kind: block.kind,
      title: blockTitle(block),
      minutes: block.minutes,
      intensity: block.intensity,
      notes: shortened(block.notes),
      stations: block.stations?.map((station) => station.title) ?? [],
      drills: drillsOf(block, context.drills).map(({ name, tags, description }) => ({
        name,
        tags,
        description: shortened(description, share),
      })),
    })),
    alreadyReported: ruleFindings(context)
      .slice(0, MOST_KNOWN_FINDINGS)
      .map(({ message }) => message),
  };

  function read(answer: AnalysisAnswer): Analysis {
    const findings = answer.findings.map(({ severity, blockNumber, message }) => ({
      severity,
      message,
      blockId: blockNumber === null ? null : (blocks[blockNumber - 1]?.id ?? null),
    }));
    return modelAnalysis(context, { ...answer, findings }, now());
  }

  return { task: 'analyze', instructions: INSTRUCTIONS, data, schema: analysisAnswerSchema, read };
}
