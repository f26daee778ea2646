import type { Block, PlanFields } from '@/types/plan';
import type { Location } from '@/types/records';
import type { DrillsById } from '@/utils/analysis/block-findings';
import { inOrder } from '@/utils/edits/ordered-items';
import { capitalize, formatLongDay, formatTime, joinFacts } from '@/utils/format';
import { blockStartTimes, blockTitle, intensityName, totalMinutes } from '@/utils/plan/blocks';
import { planTitle } from '@/utils/plan/new-plan';
import { equipmentFor } from '@/utils/practice/equipment';
import { formatRotations, namesIn } from '@/utils/practice/stations';
import { type Box, legend, stepStrip } from '@/utils/print/figures';
import { bullets, type Content, paragraph, tag } from '@/utils/print/markup';
import type { Paper, Printout } from '@/utils/print/paper';
import { printout } from '@/utils/print/printout';
import { rollCall, type RollCallEntry } from '@/utils/print/roll-call';
import { groupLists, rotationTable, stationCards } from '@/utils/print/station-chart';
import { timePlusMinutes } from '@/utils/wall-clock';

interface Sources {
  readonly drills: DrillsById;
  readonly location: Pick<Location, 'name' | 'addressText'> | undefined;
  /** Empty unless the coach asked for a roll call: no other page names an athlete. */
  readonly athletes: readonly RollCallEntry[];
}

/** Six of the usual height fit a Letter page with a roll call. A short plan has room for larger diagrams. */
const USUAL_STRIP = { width: 258, height: 85 };
const LARGE_STRIP = { width: 300, height: 132 };
const SHORT_PLAN_BLOCKS = 4;

function blockRow(block: Block, startTime: string, strip: Box, { drills, athletes }: Sources): Content {
  const { stations, minutes } = block;
  const drill = stations ? undefined : drills.get(block.drillId ?? '');
  const title = blockTitle(block);
  const facts = [
    drill?.name.trim(),
    capitalize(block.kind),
    intensityName(block.intensity),
    stations && formatRotations(minutes, stations.length),
  ];
  const words = [
    tag('h2', `${title} `, tag('small', joinFacts(...facts.filter((fact) => fact !== title)))),
    paragraph(block.notes),
    bullets(drill?.coachingPoints),
    stations && [
      stationCards(stations, drills),
      rotationTable(stations.length, startTime, minutes),
      groupLists(stations.length, namesIn(athletes)),
    ],
  ];
  return tag(
    'section.block',
    tag('div.when', tag('b', formatTime(startTime)), `${minutes} min`, drill && legend(drill)),
    tag('div.words', words),
    drill && stepStrip(drill, strip),
  );
}

/** Paper gets left on benches, so the wrap-up note, the analysis and the location's notes stay off it. */
export function planPrintout(plan: PlanFields, sources: Sources, paper: Paper): Printout {
  const blocks = inOrder(plan.blocks);
  const startTimes = blockStartTimes(plan.startTime, blocks);
  const minutes = totalMinutes(blocks);
  const strip =
    blocks.length <= SHORT_PLAN_BLOCKS && !blocks.some(({ stations }) => stations)
      ? LARGE_STRIP
      : USUAL_STRIP;
  const facts = joinFacts(
    plan.cancelled && 'CANCELED',
    formatLongDay(plan.date),
    `${formatTime(plan.startTime)} – ${formatTime(timePlusMinutes(plan.startTime, minutes))}`,
    `${minutes} min`,
    `${plan.sport} ${plan.ageGroup}`,
    [sources.location?.name, plan.area.trim(), sources.location?.addressText.trim().replace(/\n+/g, ', ')]
      .filter(Boolean)
      .join(', '),
  );
  const summary = tag(
    'div.summary',
    paragraph(plan.focusTags.join(', '), 'Focus:'),
    paragraph(joinFacts(...equipmentFor(blocks, sources.drills)), 'Equipment:'),
    paragraph(plan.teamNote, 'Team note:'),
  );
  const rows = blocks.map((block, index) => blockRow(block, startTimes[index]!, strip, sources));
  return printout(planTitle(plan), facts, paper, tag('main', summary, rows, rollCall(sources.athletes)));
}
