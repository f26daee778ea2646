import { generationQuestion } from '@/backend/ai/generation-question';
import { type Model, ModelUnreachedError } from '@/backend/ai/model';
import { AI_LIMITS } from '@/constants/ai';
import { STARTER_DRILLS } from '@/content/drills';
import { getMedian, getP95 } from '@/dev/bench/metrics';
import type { Brief, Draft, LibraryDrill } from '@/types/ai';
import { uncoveredTags } from '@/utils/ai/draft-notes';
import { isDrawn } from '@/utils/ai/drill-content';
import { bannedContact } from '@/utils/analysis/contact';
import { hardRuns } from '@/utils/analysis/workload';
import { diagramProblems } from '@/utils/diagram/problems';
import { suitsAge } from '@/utils/plan/drill-fit';

interface Marks {
  readonly fitsAge: boolean;
  readonly coversFocus: boolean;
  /** Left out where the model drew nothing itself. */
  readonly hasSoundDiagrams?: boolean;
}

export type Outcome = { readonly milliseconds: number; readonly failure?: string } & Partial<Marks>;

const isSound = (drill: LibraryDrill): boolean =>
  isDrawn(drill) &&
  Object.values(drill.steps).every((step) => diagramProblems(drill.court, step).length === 0);

function mark(draft: Draft, brief: Brief): Marks {
  const drills = draft.blocks.map(({ drill }) => drill);
  const written = draft.blocks.filter(({ isNew }) => isNew).map(({ drill }) => drill);
  return {
    fitsAge:
      drills.every((drill) => suitsAge(drill, brief.ageGroup)) &&
      !bannedContact(brief, drills) &&
      hardRuns(drills).length === 0,
    coversFocus: uncoveredTags(draft, brief.tags).length === 0,
    hasSoundDiagrams: written.length > 0 ? written.every(isSound) : undefined,
  };
}

/** With the prompt, the deadline and the validation of `generateContent`. Rejects when no model is reached. */
export async function evaluate(model: Model, brief: Brief): Promise<Outcome> {
  const question = generationQuestion(brief, { library: STARTER_DRILLS, recentDrillIds: [], season: null });
  const start = performance.now();
  try {
    const answer = await model.complete(question, AbortSignal.timeout(AI_LIMITS.modelTimeoutMs));
    return {
      milliseconds: performance.now() - start,
      ...mark(question.read(question.schema.parse(answer)), brief),
    };
  } catch (error) {
    if (error instanceof ModelUnreachedError) throw error;
    return { milliseconds: performance.now() - start, failure: (error as Error).message };
  }
}

export function summarize(outcomes: readonly Outcome[]): string {
  function share(markOf: (outcome: Outcome) => boolean | undefined): string {
    const marks = outcomes.flatMap((outcome) => markOf(outcome) ?? []);
    const passed = marks.filter(Boolean).length;
    return marks.length === 0
      ? 'nothing to judge'
      : `${Math.round((100 * passed) / marks.length)}% (${passed} of ${marks.length})`;
  }
  const seconds = outcomes.map(({ milliseconds }) => milliseconds / 1000);
  return [
    `Valid             ${share(({ failure }) => failure === undefined)}`,
    `Fits the age      ${share(({ fitsAge }) => fitsAge)}`,
    `Covers the focus  ${share(({ coversFocus }) => coversFocus)}`,
    `Sound diagram     ${share(({ hasSoundDiagrams }) => hasSoundDiagrams)}`,
    `Latency           median ${getMedian(seconds).toFixed(1)} s, p95 ${getP95(seconds).toFixed(1)} s`,
  ].join('\n');
}
