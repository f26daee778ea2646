import type { CoachContext } from '@/backend/context';
import { readGroupLinks } from '@/backend/groups/group-links';
import { groupsOf } from '@/backend/groups/membership';
import { readRecords } from '@/backend/records';
import type { Edit, Refusal } from '@/types/edit';
import { coachGroupSchema } from '@/types/group';
import { recordPath } from '@/utils/edits/records';
import { parseEach } from '@/utils/validation';

export const HIDDEN_LINK: Refusal = {
  reason: 'denied',
  message: "It uses a location or drill that isn't in its coach group.",
};

const LINK_FIELDS = { locations: 'locationId', drills: 'drillId' } as const;
const LINKED_KINDS = ['locations', 'drills'] as const;

/** Every link of this kind that the edit writes, at any depth: a station's drill lies inside a block. */
function linkedIds({ changes }: Edit, kind: keyof typeof LINK_FIELDS): string[] {
  const within = (value: unknown, name?: string): string[] => {
    if (typeof value === 'string') return name === LINK_FIELDS[kind] ? [value] : [];
    return Object.entries(value ?? {}).flatMap(([key, part]) => within(part, key));
  };
  return changes.flatMap((change) => {
    if (change.action === 'update')
      return change.changes.flatMap((step) =>
        step.op === 'set' ? within(step.value, step.path.at(-1)) : [],
      );
    return change.action === 'create' ? within(change.fields) : [];
  });
}

/**
 * A member's edits that link a location or drill which they can't read, and so would reveal it to the group.
 * Finding out takes queries, which the commit that the app also runs can't make, so this comes before it.
 */
export async function editsLinkingHidden({ db, uid }: CoachContext, edits: readonly Edit[]): Promise<Edit[]> {
  const linking = edits.filter(
    (edit) => edit.ownerId !== uid && LINKED_KINDS.some((kind) => linkedIds(edit, kind).length > 0),
  );
  if (linking.length === 0) return [];
  const groups = parseEach(
    coachGroupSchema,
    (await groupsOf(db, uid).get()).docs.map((group) => group.data()),
  );

  const hiddenPaths = new Set<string>();
  for (const ownerId of new Set(groups.map((group) => group.ownerId))) {
    for (const kind of LINKED_KINDS) {
      const ids = linking.flatMap((edit) => (edit.ownerId === ownerId ? linkedIds(edit, kind) : []));
      for (const record of await readRecords(db, ownerId, kind, ids)) {
        const isShared = 'groupId' in record && groups.some(({ id }) => id === record.groupId);
        if (!isShared) hiddenPaths.add(recordPath(ownerId, kind, record.id));
      }
    }
  }
  for (const group of groups) {
    if (hiddenPaths.size === 0) return [];
    if (!linking.some(({ ownerId }) => ownerId === group.ownerId)) continue;
    const links = await readGroupLinks(db, group);
    links.forEach(({ kind, record }) => hiddenPaths.delete(recordPath(group.ownerId, kind, record.id)));
  }

  const revealing = linking.filter((edit) =>
    LINKED_KINDS.some((kind) =>
      linkedIds(edit, kind).some((id) => hiddenPaths.has(recordPath(edit.ownerId, kind, id))),
    ),
  );
  // One with a receipt was applied while its link could be read, and is only being sent again.
  const receipts = await Promise.all(
    revealing.map(({ id }) => db.doc(recordPath(uid, 'receipts', id)).get()),
  );
  return revealing.filter((_edit, index) => !receipts[index]!.exists);
}
