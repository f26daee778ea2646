import type { AnalysisData, BlockData } from '@/backend/ai/analysis-question';
import type { FeedbackData } from '@/backend/ai/feedback-question';
import type { AnalysisAnswer, FeedbackAnswer } from '@/types/ai-answers';
import { topicMatcher } from '@/utils/builder/topics';
import { clamp } from '@/utils/diagram/vectors';
import { totalMinutes } from '@/utils/plan/blocks';
import { ageOf } from '@/utils/sport';

type Remark = AnalysisAnswer['findings'][number];

const remark = (severity: Remark['severity'], block: BlockData | null, message: string): Remark => ({
  severity,
  blockNumber: block?.number ?? null,
  message,
});

export function standInAnalysis({ plan, blocks, alreadyReported }: AnalysisData): AnalysisAnswer {
  const drills = blocks.filter(({ kind }) => kind === 'drill');
  const games = blocks.filter(({ kind }) => kind === 'game');
  const long = drills.filter(
    ({ minutes, stations }) => stations.length === 0 && minutes > ageOf(plan.ageGroup) + 4,
  );
  const topicsOf = topicMatcher(plan.focusTags.map((name) => ({ name })));
  const covered = blocks
    .flatMap((block) => [{ name: block.title, tags: [] }, ...block.drills])
    .flatMap(topicsOf);
  const missed = plan.focusTags.filter((tag) => !covered.some(({ name }) => name === tag));

  const findings = [
    ...long
      .slice(0, 2)
      .map((block) =>
        remark(
          'warn',
          block,
          `${block.minutes} minutes of one drill will lose a ${plan.ageGroup} group. Add a twist halfway.`,
        ),
      ),
    ...missed
      .slice(0, 2)
      .map((tag) => remark('warn', null, `The focus includes ${tag}, but no block works on it.`)),
    ...(games.length === 0
      ? [remark('warn', null, 'There is no game. End with one, so that players use what they practiced.')]
      : []),
    ...drills
      .slice(0, 1)
      .map((block) =>
        remark(
          'info',
          block,
          'Lay this out before players arrive, so that the first changeover takes seconds.',
        ),
      ),
    ...games
      .slice(-1)
      .map((block) =>
        remark(
          'info',
          block,
          `Give a bonus point for ${plan.focusTags[0] ?? "the day's skill"}, so that the game rewards what you taught.`,
        ),
      ),
  ];
  const gameShare = Math.min(0.5, totalMinutes(games) / totalMinutes(blocks));
  return {
    flow: clamp(88 - 9 * (alreadyReported.length + missed.length), 30, 100),
    engagement: clamp(Math.round(60 + 64 * gameShare) - 8 * long.length, 30, 100),
    findings,
  };
}

export function standInFeedback({ description, diagram, minutes, tags }: FeedbackData): FeedbackAnswer {
  const lacks = (words: RegExp): boolean => !words.test(description);
  const suggestions = [
    !diagram.includes('Step 2') &&
      'Show where each player goes after their turn, so that the next one starts at once.',
    lacks(/defen|oppon/i) &&
      'Once the pattern is clean, add a defender so that players have to read and decide.',
    lacks(/point|score|count/i) &&
      'Count clean repetitions for a minute, then ask each group to beat its score.',
    lacks(/easier|harder/i) &&
      'Give more space to those who struggle, and a time limit to those who find it easy.',
    `Stop once, about ${Math.ceil(minutes / 2)} minutes in, and ask what is working before you correct anything.`,
    `Watch for one thing only, such as ${tags[0] ?? 'the first movement'}, and praise it out loud when you see it.`,
    'When more than three players are waiting, start a second group alongside.',
  ];
  return { suggestions: suggestions.filter((suggestion) => suggestion !== false).slice(0, 4) };
}
