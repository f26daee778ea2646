import type { AnyRecord } from '@/types/records';
import { type Access, isInGroup } from '@/utils/edits/authorize';

const LINKED_KINDS = { locationId: 'locations', drillId: 'drills' } as const;

/** Searches at any depth, because a station's `drillId` is nested in a block. */
function listLinkedIds(value: unknown, field: string): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    key === field && typeof child === 'string' ? child : listLinkedIds(child, field),
  );
}

function clearLinks(record: AnyRecord, field: string, ids: readonly unknown[]): AnyRecord {
  if (ids.length === 0) return record;
  return JSON.parse(
    JSON.stringify(record, (key, value) => (key === field && ids.includes(value) ? null : value)),
  );
}

/**
 * A group reads every location and drill that its records link, so a member may add only links that
 * they can read already. Returns null if `after` adds any other. A link to a missing record is
 * cleared: some ids are predictable, and the owner could create that record later.
 */
export async function checkMemberLinks(
  access: Access,
  before: unknown,
  after: AnyRecord,
): Promise<AnyRecord | null> {
  let checkedRecord = after;
  for (const [field, kind] of Object.entries(LINKED_KINDS)) {
    const existingIds = new Set(listLinkedIds(before, field));
    const addedIds = [...new Set(listLinkedIds(after, field))].filter((id) => !existingIds.has(id));
    const targets = await Promise.all(addedIds.map((id) => access.liveRecord(kind, id)));
    for (const target of targets) {
      if (!target || (await isInGroup(access, target.groupId))) continue;
      if (!(await access.isLinkedByGroup(kind, target.id))) return null;
    }
    const missingIds = addedIds.filter((_id, index) => !targets[index]);
    checkedRecord = clearLinks(checkedRecord, field, missingIds);
  }
  return checkedRecord;
}
