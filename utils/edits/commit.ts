import isEqual from 'fast-deep-equal';
import { LIMITS } from '@/constants/limits';
import type { Edit, EditOutcome, Refusal, Revs } from '@/types/edit';
import { idSchema } from '@/types/fields';
import { coachGroupSchema } from '@/types/group';
import type { AnyRecord, RecordKind } from '@/types/records';
import { countJsonBytes } from '@/utils/byte-count';
import { applyChecked } from '@/utils/edits/apply-change';
import { type Access, mayAttempt, mayResultIn } from '@/utils/edits/authorize';
import { checkMemberLinks } from '@/utils/edits/member-links';
import { parseStored, recordKey, recordPath } from '@/utils/edits/records';

type Document = Record<string, unknown>;

/** A Firestore transaction of either SDK. Each write also stamps `updatedAt` with the server's time. */
export interface Transaction {
  getAll(paths: string[]): Promise<(Document | undefined)[]>;
  set(path: string, document: Document): void;
  update(path: string, fields: Document): void;
  /** The keys of the records that `ownerId`'s groups expose to the actor. Only the server commits for a member. */
  getGroupLinkKeys?(ownerId: string): Promise<ReadonlySet<string>>;
}

type ReadDocument = (path: string) => Promise<Document | undefined>;
type Writes = Map<string, AnyRecord>;
type WriteSizes = Map<string, number>;

const RECEIPT_LIFETIME_MS = 90 * 24 * 3_600_000;

const DENIED: Refusal = { reason: 'denied', message: 'It has been deleted or is no longer shared with you.' };
const OUTSIDE_GROUP: Refusal = {
  reason: 'denied',
  message: "It uses something that isn't in its coach group.",
};
const DAMAGED: Refusal = { reason: 'invalid', message: 'The copy on the server is damaged.' };
const TOO_LARGE: Refusal = {
  reason: 'invalid',
  message: 'It holds more text than one record can. Shorten its notes.',
};
export const EDIT_TOO_LARGE: Refusal = {
  reason: 'invalid',
  message: 'It changes too much to save at once. Try it in smaller parts.',
};

function getChangedFields(stored: Document | undefined, record: AnyRecord): Document {
  return Object.fromEntries(
    Object.entries(record).filter(([field, value]) => !isEqual(stored?.[field], value)),
  );
}

/** The size in bytes of the write to each path. */
async function measureWrites(writes: Writes, read: ReadDocument): Promise<WriteSizes> {
  const sizes: WriteSizes = new Map();
  for (const [path, record] of writes)
    sizes.set(path, countJsonBytes(getChangedFields(await read(path), record)));
  return sizes;
}

function sumBytes(sizes: WriteSizes): number {
  return [...sizes.values()].reduce((total, size) => total + size, 0);
}

/** Reads what every edit needs in one round trip, and anything else once. */
async function prefetch(transaction: Transaction, paths: string[]): Promise<ReadDocument> {
  const documents = await transaction.getAll(paths);
  const reads = new Map(paths.map((path, index) => [path, Promise.resolve(documents[index])]));
  return (path) => {
    if (!reads.has(path))
      reads.set(
        path,
        transaction.getAll([path]).then(([document]) => document),
      );
    return reads.get(path)!;
  };
}

async function tryEdit(
  { ownerId, changes }: Edit,
  actorId: string,
  read: ReadDocument,
  earlier: Writes,
  getGroupLinkKeys: Transaction['getGroupLinkKeys'],
): Promise<{ writes: Writes; sizes: WriteSizes; revs: Revs } | { refusal: Refusal }> {
  const writes: Writes = new Map();
  const revs: Revs = {};
  const latest = async (kind: RecordKind, id: string): Promise<AnyRecord | undefined> => {
    const path = recordPath(ownerId, kind, id);
    return writes.get(path) ?? earlier.get(path) ?? parseStored(kind, await read(path)) ?? undefined;
  };
  const access: Access = {
    actorId,
    ownerId,
    liveRecord: (kind, id) => latest(kind, id).then((record) => (record?.deleted ? undefined : record)),
    group: async (id) =>
      idSchema.safeParse(id).success
        ? coachGroupSchema.safeParse(await read(`coachGroups/${id}`)).data
        : undefined,
    isLinkedByGroup: async (kind, id) =>
      (await getGroupLinkKeys?.(ownerId))?.has(recordKey(kind, id)) ?? false,
  };

  for (const change of changes) {
    const path = recordPath(ownerId, change.kind, change.id);
    if (!(await mayAttempt(access, change))) return { refusal: DENIED };
    const before = await latest(change.kind, change.id);
    if (!before && (await read(path))) return { refusal: DAMAGED };

    const result = applyChecked(before, change, { ownerId, updatedBy: actorId, updatedAt: 0 });
    if ('refusal' in result) return result;
    const after = result.record;
    if (!after || after === before) continue;
    if (countJsonBytes(after) > LIMITS.recordBytes) return { refusal: TOO_LARGE };
    if (!(await mayResultIn(access, change.kind, before?.deleted ? undefined : before, after))) {
      return { refusal: OUTSIDE_GROUP };
    }
    const rev = (revs[recordKey(change.kind, change.id)] ??= after.rev + 1);
    writes.set(path, { ...after, rev });
  }
  // Links are checked last, because one may point to a record that a later change creates.
  for (const [path, record] of actorId === ownerId ? [] : writes) {
    const checkedRecord = await checkMemberLinks(access, earlier.get(path) ?? (await read(path)), record);
    if (!checkedRecord) return { refusal: OUTSIDE_GROUP };
    writes.set(path, checkedRecord);
  }
  const sizes = await measureWrites(writes, read);
  return sumBytes(sizes) <= LIMITS.editBytes ? { writes, sizes, revs } : { refusal: EDIT_TOO_LARGE };
}

/**
 * Applies edits in order, each whole or not at all. A receipt is written with each, so an edit that
 * is sent again after a lost acknowledgement changes nothing. Edits past `LIMITS.commitBytes` get no
 * outcome, and the caller sends them again.
 */
export async function commitEdits(
  transaction: Transaction,
  actorId: string,
  edits: readonly Edit[],
  now: number,
): Promise<EditOutcome[]> {
  const read = await prefetch(transaction, pathsRead(actorId, edits));
  const writes: Writes = new Map();
  const receipts = new Map<string, Revs>();
  const outcomes: EditOutcome[] = [];
  let sizes: WriteSizes = new Map();

  for (const edit of edits) {
    const receiptPath = recordPath(actorId, 'receipts', edit.id);
    const receipt = receipts.get(receiptPath) ?? ((await read(receiptPath))?.revs as Revs | undefined);
    if (receipt) {
      outcomes.push({ editId: edit.id, revs: receipt });
      continue;
    }
    const result = await tryEdit(edit, actorId, read, writes, transaction.getGroupLinkKeys);
    if ('refusal' in result) {
      outcomes.push({ editId: edit.id, refusal: result.refusal });
      continue;
    }
    sizes = new Map([...sizes, ...result.sizes]);
    if (writes.size > 0 && sumBytes(sizes) > LIMITS.commitBytes) break;
    result.writes.forEach((record, path) => writes.set(path, record));
    receipts.set(receiptPath, result.revs);
    outcomes.push({ editId: edit.id, revs: result.revs });
  }

  // Firestore takes no read after a write, so nothing is written until every edit has been tried.
  for (const [path, record] of writes) {
    const stored = await read(path);
    if (stored && !record.deleted) transaction.update(path, getChangedFields(stored, record));
    else transaction.set(path, record);
  }
  receipts.forEach((revs, path) =>
    transaction.set(path, { revs, expiresAt: new Date(now + RECEIPT_LIFETIME_MS) }),
  );
  return outcomes;
}

/** The receipts and records that committing these edits has to read. */
export function pathsRead(actorId: string, edits: readonly Edit[]): string[] {
  const paths = edits.flatMap((edit) => [
    recordPath(actorId, 'receipts', edit.id),
    ...edit.changes.map(({ kind, id }) => recordPath(edit.ownerId, kind, id)),
  ]);
  return [...new Set(paths)];
}
