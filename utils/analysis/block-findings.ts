import { HEADING } from '@/constants/age-guidelines';
import { ADULT_AGE } from '@/constants/sports';
import type { DrillFields } from '@/types/drill';
import type { Block, Finding, PlanFields } from '@/types/plan';
import { type Activity, bannedContact, isLimitedHeading } from '@/utils/analysis/contact';
import { inOrder } from '@/utils/edits/ordered-items';
import { linkedDrillIds, totalMinutes } from '@/utils/plan/blocks';
import { suitsAge, suitsHeadcount } from '@/utils/plan/drill-fit';

export type DrillsById = ReadonlyMap<string, DrillFields>;

export function drillsOf(block: Block, drills: DrillsById): DrillFields[] {
  return linkedDrillIds({ blocks: { block } }).flatMap((id) => drills.get(id) ?? []);
}

function activitiesOf(block: Block, drills: DrillsById): Activity[] {
  const stations = (block.stations ?? []).map(({ title }) => ({ name: title }));
  return [{ name: block.title, description: block.notes }, ...stations, ...drillsOf(block, drills)];
}

const span = ({ min, max }: { min: number; max: number }): string =>
  min === max ? `${min}` : `${min}–${max}`;

function misfits(drill: DrillFields, { stations }: Block, { ageGroup, playerCount }: PlanFields): string[] {
  const name = drill.name.trim() || 'This drill';
  const { ages, players } = drill;
  const headcount = playerCount && stations ? Math.ceil(playerCount / stations.length) : playerCount;
  const messages: string[] = [];
  if (ages && !suitsAge(drill, ageGroup)) {
    const range = ages.max === ADULT_AGE ? `${ages.min} and up` : span(ages);
    messages.push(`${name} is meant for ages ${range}, and this team is ${ageGroup}.`);
  }
  if (players && !suitsHeadcount(drill, headcount)) {
    messages.push(
      `${name} is meant for ${span(players)} players, and you have ${headcount}${stations ? ' at each station' : ''}.`,
    );
  }
  return messages;
}

function headingFindings(plan: PlanFields, drills: DrillsById): Finding[] {
  const blocks = inOrder(plan.blocks).filter((block) => isLimitedHeading(plan, activitiesOf(block, drills)));
  const minutes = totalMinutes(blocks);
  if (minutes <= HEADING.minutesPerWeek) return [];
  const message = `${minutes} minutes involve heading. US youth soccer rules allow ${plan.ageGroup} at most ${HEADING.minutesPerWeek} a week.`;
  return [{ severity: 'issue', blockId: blocks[0]!.id, message }];
}

/** Blocks whose content doesn't suit the team's age or headcount. */
export function blockFindings(plan: PlanFields, drills: DrillsById): Finding[] {
  const findings = inOrder(plan.blocks).flatMap((block): Finding[] => {
    const ban = bannedContact(plan, activitiesOf(block, drills));
    const warnings = drillsOf(block, drills)
      .flatMap((drill) => misfits(drill, block, plan))
      .map((message): Finding => ({ severity: 'warn', blockId: block.id, message }));
    return ban ? [{ severity: 'issue', blockId: block.id, message: ban }, ...warnings] : warnings;
  });
  return [...headingFindings(plan, drills), ...findings];
}
