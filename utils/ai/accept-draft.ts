import type { Brief, Draft, DraftBlock } from '@/types/ai';
import type { RecordChange } from '@/types/edit';
import type { Plan, Tables } from '@/types/records';
import { changedValues, createRecord, ifPresent, updateRecord } from '@/utils/edits/changes';
import { keyedInOrder } from '@/utils/edits/ordered-items';
import { fieldsOf } from '@/utils/edits/records';
import { newId } from '@/utils/ids';
import { blockForDrill, type NewBlock } from '@/utils/plan/blocks';
import { type DrillLink, type Home, linkDrill } from '@/utils/plan/link-drill';
import { newPlanFields, type PlanSeed } from '@/utils/plan/new-plan';
import { addBlock } from '@/utils/plan/plan-changes';
import { slotOf } from '@/utils/season/entries';

/** The coach who accepts, and the records on their device. */
interface Device {
  readonly uid: string;
  readonly tables: Pick<Tables, 'drills' | 'events'>;
}

/** A drill that has been deleted since the preview was made is saved afresh, like a new one. */
export function acceptDrill({ drill, isNew }: DraftBlock, home: Home, { uid, tables }: Device): DrillLink {
  const source = 'ownerId' in drill ? tables.drills.get(drill.id) : drill;
  if (source && !isNew) return linkDrill(source, home, uid, tables.drills);
  const drillId = newId();
  const fields = { ...fieldsOf('drills', drill), groupId: home.groupId };
  return { drillId, changes: [createRecord('drills', drillId, fields)] };
}

function acceptBlock(
  drafted: DraftBlock,
  home: Home,
  device: Device,
): { block: NewBlock; changes: RecordChange[] } {
  const { drillId, changes } = acceptDrill(drafted, home, device);
  // The reason is left behind: it can quote the team's ratings, and families read a block's notes.
  return { block: { ...blockForDrill(drafted.drill, drillId), minutes: drafted.minutes }, changes };
}

export function acceptIntoPlan(drafted: DraftBlock, plan: Plan, device: Device): RecordChange[] {
  const { block, changes } = acceptBlock(drafted, plan, device);
  return [...changes, addBlock(plan, block)];
}

/** The plan and its drills as one edit. A scheduled practice keeps its title, and its event takes the new length. */
export function acceptPlan(draft: Draft, brief: Brief, seed: PlanSeed, device: Device): RecordChange[] {
  const home = { ownerId: seed.ownerId, groupId: seed.fields.groupId ?? null };
  const accepted = draft.blocks.map((drafted) => acceptBlock(drafted, home, device));
  const { sport, ageGroup, playerCount } = brief;
  const fields = newPlanFields(
    { sport, defaultAgeGroup: ageGroup },
    {
      ...seed.fields,
      sport,
      ageGroup,
      playerCount,
      title: seed.fields.title || draft.title,
      targetMinutes: brief.minutes,
      focusTags: brief.tags,
      blocks: keyedInOrder(accepted.map(({ block }) => block)),
    },
  );
  const event = device.tables.events.get(seed.id);
  const moved = event ? changedValues(event, slotOf(fields)) : {};
  return [
    ...accepted.flatMap(({ changes }) => changes),
    createRecord('plans', seed.id, fields),
    ...(Object.keys(moved).length > 0 ? [ifPresent(updateRecord('events', seed.id, moved))] : []),
  ];
}
