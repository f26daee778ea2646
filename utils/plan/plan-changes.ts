import type { StarterDrill } from '@/types/content';
import type { RecordChange } from '@/types/edit';
import type { Block, PlanFields } from '@/types/plan';
import type { Drill, Plan, Season, Tables } from '@/types/records';
import {
  changedValues,
  changeRecord,
  createRecord,
  ifPresent,
  setFields,
  updateRecord,
} from '@/utils/edits/changes';
import { inOrder, insertItem, keyedInOrder } from '@/utils/edits/ordered-items';
import { fieldsOf } from '@/utils/edits/records';
import { newId } from '@/utils/ids';
import { blockForDrill, linkedDrillIds, type NewBlock } from '@/utils/plan/blocks';
import { linkDrill } from '@/utils/plan/link-drill';
import { slotOf } from '@/utils/season/entries';
import { plusDays } from '@/utils/wall-clock';

/** Changes a plan's own fields. Its event moves with it, and its private drills follow it into a group. */
export function updatePlan(
  plan: Plan,
  values: Partial<PlanFields>,
  { drills }: Pick<Tables, 'drills'>,
): RecordChange[] {
  const changes = [updateRecord('plans', plan.id, values)];
  const slot = changedValues(slotOf(plan), slotOf({ ...plan, ...values }));
  if (plan.seasonId && Object.keys(slot).length > 0)
    changes.push(ifPresent(updateRecord('events', plan.id, slot)));

  const followers = values.groupId
    ? linkedDrillIds(plan).filter((id) => drills.get(id)?.groupId === null)
    : [];
  return [
    ...changes,
    ...followers.map((id) => ifPresent(updateRecord('drills', id, { groupId: values.groupId }))),
  ];
}

export function updateBlock(planId: string, blockId: string, values: Partial<Block>): RecordChange {
  return changeRecord('plans', planId, setFields(values, ['blocks', blockId]));
}

/** Without an index, a warmup goes after the other warmups and anything else before the cooldown. */
export function addBlock(plan: Pick<Plan, 'id' | 'blocks'>, block: NewBlock, index?: number): RecordChange {
  const kinds = inOrder(plan.blocks).map(({ kind }) => kind);
  const usualPlaces = {
    warmup: [...kinds, 'drill'].findIndex((kind) => kind !== 'warmup'),
    main: kinds.findLastIndex((kind) => kind !== 'cooldown') + 1,
    cooldown: kinds.length,
  };
  const place =
    index ?? usualPlaces[block.kind === 'warmup' || block.kind === 'cooldown' ? block.kind : 'main'];
  return changeRecord('plans', plan.id, insertItem('blocks', plan.blocks, block, place));
}

export function addDrillBlock(
  plan: Plan,
  drill: Drill | StarterDrill,
  uid: string,
  drills: Tables['drills'],
): RecordChange[] {
  const { drillId, changes } = linkDrill(drill, plan, uid, drills);
  return [...changes, addBlock(plan, blockForDrill(drill, drillId))];
}

/** The same blocks with new ids, and no record of how they went. */
function copyBlocks(blocks: PlanFields['blocks']): PlanFields['blocks'] {
  return keyedInOrder(inOrder(blocks).map((block) => ({ ...block, id: newId(), actualMinutes: null })));
}

/** A draft a week later. An assistant's copy links only the season and roster groups that are shared with them. */
export function duplicatePlanFields(plan: Plan, uid: string, season: Season | undefined): PlanFields {
  const fresh = { status: 'draft', analysis: null, wrapUpNote: '', cancelled: false } as const;
  const copy = {
    ...fieldsOf('plans', plan),
    ...fresh,
    date: plusDays(plan.date, 7),
    blocks: copyBlocks(plan.blocks),
  };
  if (plan.ownerId === uid) return copy;
  const shared = season?.groupId === plan.groupId ? season : undefined;
  const rosterGroupIds = plan.rosterGroupIds.filter((id) => shared?.rosterGroupIds.includes(id));
  return { ...copy, seasonId: shared?.id ?? null, rosterGroupIds };
}

/** What a new plan takes from its season. */
export function seasonDefaults({
  id,
  groupId,
  sport,
  ageGroup,
  rosterGroupIds,
}: Season): Partial<PlanFields> {
  return { seasonId: id, groupId, sport, ageGroup, rosterGroupIds };
}

/** Creates a plan with another's blocks. Drills that its home can't reach are copied in. */
export function createFromCopy(
  source: Plan,
  { id, ownerId }: Pick<Plan, 'id' | 'ownerId'>,
  fields: PlanFields,
  uid: string,
  drills: Tables['drills'],
): RecordChange[] {
  const used = linkedDrillIds(source).flatMap((drillId) => drills.get(drillId) ?? []);
  const links = new Map(
    used.map((drill) => [drill.id, linkDrill(drill, { ownerId, groupId: fields.groupId }, uid, drills)]),
  );
  const relinked = <User extends { drillId: string | null }>(user: User): User => ({
    ...user,
    drillId: links.get(user.drillId ?? '')?.drillId ?? null,
  });
  const blocks = inOrder(copyBlocks(source.blocks)).map((block) =>
    relinked({ ...block, stations: block.stations?.map(relinked) ?? null }),
  );
  const focusTags = fields.focusTags.length > 0 ? fields.focusTags : source.focusTags;
  return [
    ...[...links.values()].flatMap(({ changes }) => changes),
    createRecord('plans', id, {
      ...fields,
      title: fields.title || source.title,
      focusTags,
      blocks: keyedInOrder(blocks),
    }),
  ];
}
