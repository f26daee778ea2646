import { LIMITS } from '@/constants/limits';
import type { RecordChange } from '@/types/edit';
import type { Block } from '@/types/plan';
import type { Plan, Season, Tables } from '@/types/records';
import type { Run } from '@/types/run';
import { changeRecord, setFields } from '@/utils/edits/changes';
import { capitalize } from '@/utils/format';
import { MINUTE_SECONDS, toMinutes } from '@/utils/practice/durations';
import { sumOf, turnsOfBlock } from '@/utils/practice/run';
import { mentions } from '@/utils/season/focus-tags';
import { matchesSeason } from '@/utils/season/seasons';
import { type Skill, skillKey, suggestedSkills } from '@/utils/season/skills';
import { minutesByTag } from '@/utils/season/time-spent';

const SKILLS_FROM_DRILLS = 3;

/** What the run timed; without one, what was recorded before, or else what was planned. */
export function actualMinutesOf(block: Block, run: Run | undefined): number {
  const turns = turnsOfBlock(run?.turns ?? [], block.id);
  if (turns.length === 0) return block.actualMinutes ?? block.minutes;
  return Math.min(toMinutes(sumOf(turns, 'secondsSpent')), LIMITS.planMinutes);
}

export function correctMinutes(run: Run, blockId: string, minutes: number): Run {
  const [first] = turnsOfBlock(run.turns, blockId);
  const turns = run.turns.map((turn) =>
    turn.blockId === blockId
      ? { ...turn, secondsSpent: turn === first ? minutes * MINUTE_SECONDS : 0 }
      : turn,
  );
  return { ...run, turns };
}

export function finishPlan(plan: Plan, run: Run | undefined): RecordChange {
  const minutes = Object.values(plan.blocks).flatMap((block) =>
    setFields({ actualMinutes: actualMinutesOf(block, run) }, ['blocks', block.id]),
  );
  return changeRecord('plans', plan.id, [...minutes, ...setFields({ status: 'done' })]);
}

/** A plan outside any season counts toward its owner's season for that team and date, if there is just one. */
export function seasonToRateIn(plan: Plan, seasons: Tables['seasons']): Season | undefined {
  if (plan.seasonId) return seasons.get(plan.seasonId);
  const matching = [...seasons.values()].filter(
    (season) => season.ownerId === plan.ownerId && matchesSeason(plan, season),
  );
  return matching.length === 1 ? matching[0] : undefined;
}

/**
 * The plan's focus tags and the skills that the season's focus for the day mentions.
 * With neither, what the plan's drills spend most time on.
 */
export function focusSkills(
  plan: Plan,
  dayFocus: string,
  tracked: readonly Skill[],
  drills: Tables['drills'],
): Skill[] {
  const known = [...tracked, ...suggestedSkills(plan.sport, tracked)];
  const named = [
    ...plan.focusTags,
    ...known.map(({ name }) => name).filter((name) => mentions(dayFocus, name)),
  ];
  const practiced = [...minutesByTag([plan], drills)]
    .sort(([, first], [, second]) => second - first)
    .slice(0, SKILLS_FROM_DRILLS)
    .map(([tag]) => tag);
  return Array.from(
    new Set((named.length > 0 ? named : practiced).map(skillKey)),
    (key) => known.find(({ name }) => skillKey(name) === key) ?? { name: capitalize(key), category: 'skill' },
  );
}
