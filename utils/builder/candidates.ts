import { ANY_SPORT } from '@/constants/sports';
import type { DrillOutline, Material } from '@/types/ai';
import { isHard } from '@/utils/analysis/workload';
import { suitsTeam, type Team } from '@/utils/builder/library';
import { type Topic, topicMatcher } from '@/utils/builder/topics';
import { ageOf, surfaceOf } from '@/utils/sport';

/** A drill that suits the team, with how much this practice wants it. */
export interface Candidate<Source extends DrillOutline = DrillOutline> {
  readonly drill: Source;
  readonly topics: readonly Topic[];
  readonly score: number;
}

/** On the scale of a topic's weight. Chance is enough to vary a plan, but not to outweigh its focus. */
const POINTS = {
  ownSport: 7,
  mainSkill: 1.5,
  perYearOutgrown: -0.25,
  ownSportAtEitherEnd: 1,
  offIce: -12,
  recent: -3,
  turnedDown: -4,
  hardBeforeCompetition: -12,
  perMinuteTooLong: -0.7,
  chance: 4.5,
};

export const weightOf = (topics: readonly Topic[]): number =>
  topics.reduce((sum, { weight }) => sum + weight, 0);

export const isMainPart = ({ kind }: Pick<DrillOutline, 'kind'>): boolean =>
  kind === 'drill' || kind === 'game';

/** The score, less something for each of the drill's usual minutes that there is no time for. */
export function scoreWithin({ drill, score }: Candidate, minutes: number): number {
  return score + POINTS.perMinuteTooLong * Math.max(0, drill.minutes - minutes);
}

function sportPoints(drill: DrillOutline, { sport }: Team): number {
  if (drill.sport !== ANY_SPORT) return isMainPart(drill) ? POINTS.ownSport : POINTS.ownSportAtEitherEnd;
  // Drills for any sport are run in shoes, so on ice they are a last resort.
  return surfaceOf(sport) === 'iceHockey' ? POINTS.offIce : 0;
}

/** The best first. */
export function rankDrills<Source extends DrillOutline>(
  team: Team,
  { library, recentDrillIds, turnedDown, season }: Material<Source>,
  wanted: readonly Topic[],
  random: () => number = () => 0,
): Candidate<Source>[] {
  const topicsOf = topicMatcher(wanted);
  const recent = new Set(recentDrillIds);
  return library
    .filter((drill) => suitsTeam(drill, team))
    .map((drill) => {
      const topics = topicsOf(drill);
      let score =
        weightOf(topics) / (isMainPart(drill) ? 1.5 : 4) +
        sportPoints(drill, team) +
        random() * POINTS.chance;
      if (turnedDown?.includes(drill.id)) score += POINTS.turnedDown;
      // A drill's first tag is what it is mostly for.
      if (topicsOf({ name: '', tags: drill.tags.slice(0, 1) }).length > 0) score += POINTS.mainSkill;
      if (drill.ages) score += POINTS.perYearOutgrown * (ageOf(team.ageGroup) - drill.ages.min);
      if (recent.has(drill.id)) score += POINTS.recent;
      if (isHard(drill) && season?.daysToCompetition === 1) score += POINTS.hardBeforeCompetition;
      return { drill, topics, score };
    })
    .sort((first, second) => second.score - first.score);
}
