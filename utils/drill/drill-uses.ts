import { LIMITS } from '@/constants/limits';
import type { RecordChange } from '@/types/edit';
import type { Block } from '@/types/plan';
import type { Drill, Plan, Tables } from '@/types/records';
import { isUntouched, newDrillFields } from '@/utils/drill/new-drill';
import {
  changedValues,
  changeRecord,
  deleteRecord,
  ifPresent,
  inEdits,
  setFields,
} from '@/utils/edits/changes';
import { linkedDrillIds } from '@/utils/plan/blocks';

export function plansUsing(drill: Drill, plans: Tables['plans']): Plan[] {
  return [...plans.values()].filter(
    (plan) => plan.ownerId === drill.ownerId && linkedDrillIds(plan).includes(drill.id),
  );
}

function rewriteBlocks(
  drill: Drill,
  plans: Tables['plans'],
  rewrite: (block: Block) => Block,
): RecordChange[] {
  return plansUsing(drill, plans).flatMap((plan) => {
    const changes = Object.values(plan.blocks).flatMap((block) =>
      setFields(changedValues(block, rewrite(block)), ['blocks', block.id]),
    );
    return changes.length > 0 ? ifPresent(changeRecord('plans', plan.id, changes)) : [];
  });
}

/** The drill's stations get a new link, and its name if they have no title. */
function relinkStations(block: Block, drill: Drill, drillId: string | null): Block {
  const stations = block.stations?.map((station) =>
    station.drillId === drill.id ? { ...station, drillId, title: station.title || drill.name } : station,
  );
  return { ...block, stations: stations ?? null };
}

/** The coach's own notes are never cut to make room for the name. */
function notesNaming({ name }: Drill, notes: string): string {
  const named = [name.trim(), notes].filter(Boolean).join('\n');
  return named.length > LIMITS.noteLength ? notes : named;
}

/** The edits that turn a drill's blocks and stations into plain notes, and then delete it. */
export function deletionEdits(drill: Drill, plans: Tables['plans']): RecordChange[][] {
  const freed = rewriteBlocks(drill, plans, (block) => ({
    ...relinkStations(block, drill, null),
    ...(block.drillId === drill.id && { drillId: null, notes: notesNaming(drill, block.notes) }),
  }));
  return inEdits([...freed, deleteRecord('drills', drill.id)]);
}

/**
 * For when a coach leaves a drill they have just made. An untouched one goes. Otherwise the block that linked it
 * while it was blank catches up with it, keeping any values of its own.
 */
export function newDrillExitEdits(drill: Drill, plans: Tables['plans'], uid: string): RecordChange[][] {
  if (isUntouched(drill)) return drill.ownerId === uid ? deletionEdits(drill, plans) : [];
  const blank = newDrillFields(drill.sport, drill.groupId);
  const catchUp = (block: Block): Partial<Block> => ({
    title: drill.name,
    kind: block.kind === blank.kind ? drill.kind : block.kind,
    minutes: block.minutes === blank.minutes ? drill.minutes : block.minutes,
    intensity: block.intensity === blank.intensity ? drill.intensity : block.intensity,
  });
  return inEdits(
    rewriteBlocks(drill, plans, (block) => ({
      ...relinkStations(block, drill, drill.id),
      ...(block.drillId === drill.id && !block.title && catchUp(block)),
    })),
  );
}
