import type { Brief, SeasonContext } from '@/types/ai';
import type { FocusArea, Objective, Phase, Plan, SeasonEvent, SkillRating } from '@/types/records';
import { sortedByKey } from '@/utils/lists';
import { linkedDrillIds } from '@/utils/plan/blocks';
import { focusAreasOn, nextCompetition, phaseOn } from '@/utils/season/outlook';
import { trackedSkills } from '@/utils/season/skills';
import { isSameSport } from '@/utils/sport';
import { daysBetween, plusDays } from '@/utils/wall-clock';

const TOP_RATING = 5;
const LOWEST_SKILLS = 3;
const OBJECTIVES = 8;
const RECENT_PRACTICES = 3;

/** The records of one season. */
interface SeasonParts {
  readonly phases: readonly Phase[];
  readonly focusAreas: readonly FocusArea[];
  readonly objectives: readonly Objective[];
  readonly ratings: readonly SkillRating[];
  readonly events: readonly SeasonEvent[];
}

/** A skill counts at its latest rating. */
function lowestRatedSkills(ratings: readonly SkillRating[]): SeasonContext['lowestRatedSkills'] {
  return trackedSkills(ratings)
    .map(({ name, latest }) => ({ name, rating: latest.rating }))
    .filter(({ rating }) => rating < TOP_RATING)
    .sort((first, second) => first.rating - second.rating)
    .slice(0, LOWEST_SKILLS);
}

/** Counts to the next day of competition after the day itself, so a tournament that runs on is 1. */
export function daysToCompetition(events: readonly SeasonEvent[], date: string): number | null {
  const next = nextCompetition(events, plusDays(date, 1));
  return next ? Math.max(1, daysBetween(date, next.start)) : null;
}

export function seasonContext(parts: SeasonParts, date: string): SeasonContext {
  const phase = phaseOn(parts.phases, date);
  return {
    phase: phase ? { name: phase.name, focus: phase.focus } : null,
    focusOfTheDay: focusAreasOn(parts.focusAreas, date).map(({ text }) => text),
    openObjectives: parts.objectives
      .filter(({ status }) => status === 'open')
      .slice(0, OBJECTIVES)
      .map(({ title, target }) => ({ title, target })),
    lowestRatedSkills: lowestRatedSkills(parts.ratings),
    daysToCompetition: daysToCompetition(parts.events, date),
  };
}

/** The drills of this team's last few practices. Without a season, a team is a sport and an age group. */
export function recentDrillIds(
  plans: Iterable<Plan>,
  { sport, ageGroup, seasonId, date }: Pick<Brief, 'sport' | 'ageGroup'> & Pick<Plan, 'seasonId' | 'date'>,
): string[] {
  const isTeams = (plan: Plan): boolean =>
    seasonId ? plan.seasonId === seasonId : plan.ageGroup === ageGroup && isSameSport(plan.sport, sport);
  const earlier = [...plans].filter((plan) => plan.date <= date && !plan.cancelled && isTeams(plan));
  const latest = sortedByKey(earlier, (plan) => plan.date + plan.startTime).slice(-RECENT_PRACTICES);
  return [...new Set(latest.flatMap(linkedDrillIds))];
}
