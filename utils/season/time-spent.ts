import type { FocusArea, Objective, Plan, Tables } from '@/types/records';
import { capitalize } from '@/utils/format';
import { compareKeys, groupBy, sortedByKey } from '@/utils/lists';
import { totalMinutes } from '@/utils/plan/blocks';
import { mentions } from '@/utils/season/focus-tags';
import { weekStart } from '@/utils/season/months';
import { skillKey, type TrackedSkill } from '@/utils/season/skills';
import { focusTagsOf } from '@/utils/sport';

export interface TagTime {
  readonly name: string;
  readonly minutes: number;
  readonly rating: number | undefined;
  /** The titles of the open objectives that call for it. */
  readonly objectives: readonly string[];
  readonly isNeglected: boolean;
}

export interface WeekLoad {
  readonly startDate: string;
  /** Easy, medium and hard. */
  readonly minutesByIntensity: readonly number[];
  readonly minutes: number;
}

interface Aims {
  readonly sport: string;
  readonly skills: readonly TrackedSkill[];
  readonly objectives: readonly Objective[];
  readonly focusAreas: readonly FocusArea[];
}

const GOOD_RATING = 4;

/** A block counts in full toward each tag of its drill, or else of its plan. Stations split the block's minutes. */
export function minutesByTag(plans: readonly Plan[], drills: Tables['drills']): Map<string, number> {
  const totals = new Map<string, number>();
  for (const plan of plans.filter(({ cancelled }) => !cancelled)) {
    for (const block of Object.values(plan.blocks)) {
      const parts = block.stations ?? [block];
      for (const { drillId } of parts) {
        const drillTags = drills.get(drillId ?? '')?.tags ?? [];
        const tags = new Set((drillTags.length > 0 ? drillTags : plan.focusTags).map(skillKey));
        tags.forEach((tag) => totals.set(tag, (totals.get(tag) ?? 0) + block.minutes / parts.length));
      }
    }
  }
  return totals;
}

/**
 * Each tag's minutes beside its rating and objectives, the neglected first: those that are rated below 4 or that
 * an open objective calls for, and get less than half the minutes of the average tag.
 */
export function timeBesideAims(
  minutes: ReadonlyMap<string, number>,
  { sport, skills, objectives, focusAreas }: Aims,
): TagTime[] {
  const skillsByKey = new Map(skills.map((skill) => [skillKey(skill.name), skill]));
  const tied = groupBy(focusAreas, ({ objectiveId }) => objectiveId);
  const open = objectives
    .filter(({ status }) => status === 'open')
    .map(({ id, title, target }) => ({
      title,
      words: [title, target, ...new Set(tied.get(id)?.map(({ text }) => text))].join(' '),
    }));
  const average = [...minutes.values()].reduce((sum, spent) => sum + spent, 0) / (minutes.size || 1);

  return [...new Set([...minutes.keys(), ...skillsByKey.keys(), ...focusTagsOf(sport)])]
    .map((tag) => {
      const spent = minutes.get(tag) ?? 0;
      const skill = skillsByKey.get(tag);
      const rating = skill?.latest.rating;
      const titles = open.filter(({ words }) => mentions(words, tag)).map(({ title }) => title);
      const needsWork = titles.length > 0 || (rating ?? GOOD_RATING) < GOOD_RATING;
      const isNeglected = needsWork && spent < average / 2;
      return {
        name: skill?.name ?? capitalize(tag),
        minutes: Math.round(spent),
        rating,
        objectives: titles,
        isNeglected,
      };
    })
    .filter((row) => row.minutes > 0 || row.rating !== undefined || row.objectives.length > 0)
    .sort(
      (first, second) =>
        Number(second.isNeglected) - Number(first.isNeglected) ||
        second.minutes - first.minutes ||
        compareKeys(first.name, second.name),
    );
}

/** The weeks that have anything planned, in order. */
export function weeklyLoad(plans: readonly Plan[], firstWeekday: number): WeekLoad[] {
  const weeks = groupBy(
    plans.filter(({ cancelled }) => !cancelled),
    ({ date }) => weekStart(date, firstWeekday),
  );
  const loads = Array.from(weeks, ([startDate, thatWeek]) => {
    const blocks = thatWeek.flatMap((plan) => Object.values(plan.blocks));
    const minutesByIntensity = [1, 2, 3].map((level) =>
      totalMinutes(blocks.filter(({ intensity }) => intensity === level)),
    );
    return { startDate, minutesByIntensity, minutes: totalMinutes(blocks) };
  });
  return sortedByKey(
    loads.filter(({ minutes }) => minutes > 0),
    ({ startDate }) => startDate,
  );
}
