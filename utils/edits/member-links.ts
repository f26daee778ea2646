import type { AnyRecord } from '@/types/records';
import { type Access, isInGroup } from '@/utils/edits/authorize';

const LINKED_KINDS = { locationId: 'locations', drillId: 'drills' } as const;
type LinkField = keyof typeof LINKED_KINDS;

interface UnreadableLink {
  readonly id: string;
  readonly exists: boolean;
}

/** Searches at any depth, because a station's `drillId` is nested in a block. */
function listLinkedIds(value: unknown, field: LinkField): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) =>
    key === field && typeof child === 'string' ? child : listLinkedIds(child, field),
  );
}

/** The links that `after` adds to `before`, and whose target the actor can't read. */
async function findUnreadableLinks(
  access: Access,
  field: LinkField,
  before: unknown,
  after: AnyRecord,
): Promise<UnreadableLink[]> {
  const kind = LINKED_KINDS[field];
  const existingIds = new Set(listLinkedIds(before, field));
  const addedIds = listLinkedIds(after, field).filter((id) => !existingIds.has(id));
  const links = await Promise.all(
    addedIds.map(async (id) => {
      const target = await access.liveRecord(kind, id);
      if (!target) return [{ id, exists: false }];
      const isReadable =
        (await isInGroup(access, target.groupId)) || (await access.isLinkedByGroup(kind, id));
      return isReadable ? [] : [{ id, exists: true }];
    }),
  );
  return links.flat();
}

function clearLinks(record: AnyRecord, field: LinkField, links: readonly UnreadableLink[]): AnyRecord {
  if (links.length === 0) return record;
  const ids = new Set(links.map(({ id }) => id));
  return JSON.parse(JSON.stringify(record, (key, value) => (key === field && ids.has(value) ? null : value)));
}

/**
 * A group reads every location and drill that its records link, so a member may add only links that
 * they can read already. A missing record counts as unreadable: some ids are predictable, and the owner
 * could create it later. Returns null for a private location, and otherwise `after` without the
 * unreadable links, so that an undo still restores a block whose drill the group no longer reads.
 */
export async function checkMemberLinks(
  access: Access,
  before: unknown,
  after: AnyRecord,
): Promise<AnyRecord | null> {
  const locationLinks = await findUnreadableLinks(access, 'locationId', before, after);
  if (locationLinks.some(({ exists }) => exists)) return null;
  const drillLinks = await findUnreadableLinks(access, 'drillId', before, after);
  return clearLinks(clearLinks(after, 'locationId', locationLinks), 'drillId', drillLinks);
}
