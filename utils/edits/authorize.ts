import type { RecordChange } from '@/types/edit';
import type { CoachGroup } from '@/types/group';
import type { AnyRecord, Plan, RecordKind } from '@/types/records';

/** What a permission check may look up, among the records of the edit's owner. */
export interface Access {
  readonly actorId: string;
  readonly ownerId: string;
  liveRecord(kind: RecordKind, id: string): Promise<AnyRecord | undefined>;
  group(id: string): Promise<CoachGroup | undefined>;
  /** Whether a plan or season that is shared with the actor links this record. */
  isLinkedByGroup(kind: RecordKind, id: string): Promise<boolean>;
}

/** The part of an event that follows its plan. */
const SCHEDULE_FIELDS = ['title', 'start', 'end', 'allDay', 'locationId', 'area', 'teamNote', 'cancelled'];

export async function isInGroup(access: Access, groupId: unknown): Promise<boolean> {
  const group = typeof groupId === 'string' ? await access.group(groupId) : undefined;
  return group?.ownerId === access.ownerId && group.memberIds.includes(access.actorId);
}

/** Asked before the change is tried, so that a refusal tells a stranger nothing about the record. */
export async function mayAttempt(access: Access, change: RecordChange): Promise<boolean> {
  if (access.actorId === access.ownerId) return change.kind !== 'coaches' || change.id === access.ownerId;
  if (change.kind === 'events' && change.action === 'update') {
    const plan = await access.liveRecord('plans', change.id);
    const followsPlan = change.changes.every(({ path }) => SCHEDULE_FIELDS.includes(path[0]!));
    return followsPlan && isInGroup(access, plan?.groupId);
  }
  if (change.action === 'delete' || (change.kind !== 'plans' && change.kind !== 'drills')) return false;
  const existing = await access.liveRecord(change.kind, change.id);
  if (existing) return isInGroup(access, existing.groupId);
  return change.action === 'create' && isInGroup(access, change.fields.groupId);
}

/**
 * The group reads whatever its plans link to, so a member may link only what it reads already.
 * `checkMemberLinks` covers locations and drills.
 */
async function linksStayInGroup(access: Access, before: Plan | undefined, after: Plan): Promise<boolean> {
  const season = after.seasonId === null ? undefined : await access.liveRecord('seasons', after.seasonId);
  const sharedSeason = season?.groupId === after.groupId ? season : undefined;
  if (after.seasonId !== (before?.seasonId ?? null) && !sharedSeason) return false;

  const readable = [...(before?.rosterGroupIds ?? []), ...((sharedSeason?.rosterGroupIds ?? []) as string[])];
  return after.rosterGroupIds.every((id) => readable.includes(id));
}

/** A plan moves the event that shares its id, so a member's new plan may share one only with its own practice. */
async function sparesOtherEvents(access: Access, plan: Plan): Promise<boolean> {
  const event = await access.liveRecord('events', plan.id);
  return !event || (event.type === 'practice' && event.seasonId === plan.seasonId);
}

export async function mayResultIn(
  access: Access,
  kind: RecordKind,
  before: AnyRecord | undefined,
  after: AnyRecord,
): Promise<boolean> {
  if (access.actorId === access.ownerId) {
    return !after.groupId || after.groupId === before?.groupId || isInGroup(access, after.groupId);
  }
  if (before && before.groupId !== after.groupId) return false;
  if (kind !== 'plans') return true;
  if (!before && !(await sparesOtherEvents(access, after as Plan))) return false;
  return linksStayInGroup(access, before as Plan | undefined, after as Plan);
}
