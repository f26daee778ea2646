import type { StarterDrill } from '@/types/content';
import type { RecordChange } from '@/types/edit';
import type { Drill, Tables } from '@/types/records';
import { createRecord, ifPresent, updateRecord } from '@/utils/edits/changes';
import { fieldsOf } from '@/utils/edits/records';
import { stableId } from '@/utils/ids';

/** Where a plan lives: whose it is, and which of their groups it is shared with. */
export interface Home {
  readonly ownerId: string;
  readonly groupId: string | null;
}

export interface DrillLink {
  readonly drillId: string;
  /** To be saved in the same edit as the block that links the drill. */
  readonly changes: RecordChange[];
}

/**
 * Makes a drill usable from a plan. The owner's drill is linked, and follows the plan into its group.
 * A starter drill, or one that the plan's home can't reach, is copied in, once.
 */
export function linkDrill(
  source: Drill | StarterDrill,
  home: Home,
  uid: string,
  drills: Tables['drills'],
): DrillLink {
  const isOwner = home.ownerId === uid;
  const isStarter = !('ownerId' in source);
  const isAtHome =
    !isStarter && source.ownerId === home.ownerId && (isOwner || source.groupId === home.groupId);
  const drillId = isAtHome ? source.id : stableId(source.id, isOwner ? uid : String(home.groupId));
  const existing = isAtHome ? source : drills.get(drillId);

  if (!existing) {
    const starterId = isStarter ? source.id : source.starterId;
    const copy = { ...fieldsOf('drills', source), groupId: home.groupId, starterId };
    return { drillId, changes: [createRecord('drills', drillId, copy)] };
  }
  const followsPlan = isOwner && home.groupId !== null && existing.groupId === null;
  return {
    drillId,
    changes: followsPlan ? [ifPresent(updateRecord('drills', drillId, { groupId: home.groupId }))] : [],
  };
}
