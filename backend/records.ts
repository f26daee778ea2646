import {
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  GrpcStatus,
  type Query,
  type WriteBatch,
} from 'firebase-admin/firestore';
import { idSchema } from '@/types/fields';
import type { RecordKind, RecordOf } from '@/types/records';
import { collectionPath, parseLive, recordPath } from '@/utils/edits/records';

const WRITES_PER_BATCH = 400;

const liveRecords = <Kind extends RecordKind>(kind: Kind, snapshots: DocumentSnapshot[]): RecordOf<Kind>[] =>
  snapshots.flatMap((snapshot) => parseLive(kind, snapshot.data()) ?? []);

/** Follows links among one coach's records. Missing, deleted and damaged ones are left out. */
export async function readRecords<Kind extends RecordKind>(
  db: Firestore,
  ownerId: string,
  kind: Kind,
  ids: readonly (string | null)[],
): Promise<RecordOf<Kind>[]> {
  const references = [...new Set(ids)]
    .flatMap((id) => idSchema.safeParse(id).data ?? [])
    .map((id) => db.doc(recordPath(ownerId, kind, id)));
  return references.length === 0 ? [] : liveRecords(kind, await db.getAll(...references));
}

export async function readRecord<Kind extends RecordKind>(
  db: Firestore,
  ownerId: string,
  kind: Kind,
  id: string | null,
): Promise<RecordOf<Kind> | undefined> {
  return (await readRecords(db, ownerId, kind, [id]))[0];
}

export async function queryRecords<Kind extends Exclude<RecordKind, 'coaches'>>(
  db: Firestore,
  ownerId: string,
  kind: Kind,
  narrow: (query: Query) => Query,
): Promise<RecordOf<Kind>[]> {
  const { docs } = await narrow(db.collection(collectionPath(ownerId, kind))).get();
  return liveRecords(kind, docs);
}

/** The envelope fields that make a change by the server reach every device. */
export function nextRevision(updatedBy: string): Record<string, unknown> {
  return { rev: FieldValue.increment(1), updatedAt: FieldValue.serverTimestamp(), updatedBy };
}

/**
 * Each write must take its document out of the query. An interrupted run then finishes when repeated.
 * If a write's `lastUpdateTime` precondition fails, the query runs again.
 */
export async function drainQuery(
  query: Query,
  write: (batch: WriteBatch, document: DocumentSnapshot) => void,
): Promise<void> {
  const { docs } = await query.limit(WRITES_PER_BATCH).get();
  if (docs.length === 0) return;
  const batch = query.firestore.batch();
  docs.forEach((document) => write(batch, document));
  try {
    await batch.commit();
  } catch (error) {
    if ((error as { code?: unknown }).code !== GrpcStatus.FAILED_PRECONDITION) throw error;
    return drainQuery(query, write);
  }
  if (docs.length === WRITES_PER_BATCH) await drainQuery(query, write);
}

export function deleteAll(query: Query): Promise<void> {
  return drainQuery(query, (batch, { ref }) => batch.delete(ref));
}
