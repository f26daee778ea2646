import { replaceEqualDeep } from '@tanstack/query-core';
import type { Mirror } from '@/lib/sync/mirror';
import type { QueuedEdit } from '@/types/outbox';
import { type AnyRecord, RECORD_KINDS, type RecordKind, type Tables } from '@/types/records';
import { applyChange } from '@/utils/edits/apply-change';
import { recordKey, splitRecordKey } from '@/utils/edits/records';

/** A group's listener is given this long to bring a record that the server says it has created. */
const ARRIVAL_MS = 60_000;

export const EMPTY_TABLES = Object.fromEntries(
  RECORD_KINDS.map((kind) => [kind, new Map()]),
) as unknown as Tables;

export function keysTouched(entries: readonly QueuedEdit[]): string[] {
  return [...new Set(entries.flatMap(({ edit }) => edit.changes.map(({ kind, id }) => recordKey(kind, id))))];
}

/** The mirror's records with the outbox applied on top. */
function project(
  keys: readonly string[],
  mirror: Mirror,
  entries: readonly QueuedEdit[],
  uid: string,
): Map<string, AnyRecord | undefined> {
  const records = new Map(keys.map((key) => [key, mirror.get(key)]));
  for (const { edit, delivery, queuedAt, results } of entries) {
    if (delivery.state === 'refused') continue;
    const stamp = { ownerId: edit.ownerId, updatedBy: uid, updatedAt: queuedAt };
    for (const change of edit.changes) {
      const key = recordKey(change.kind, change.id);
      if (!records.has(key)) continue;
      const isMirrored =
        delivery.state === 'acknowledged' && (mirror.get(key)?.rev ?? 0) >= (delivery.revs[key] ?? 0);
      if (isMirrored) continue;
      const asLastSeen = (): AnyRecord | undefined =>
        results.find(({ kind, record }) => kind === change.kind && record.id === change.id)?.record;
      records.set(key, applyChange(records.get(key), change, stamp) ?? asLastSeen());
    }
  }
  return records;
}

/** Unchanged tables, records and parts of records keep their identity, so one edit re-renders one row. */
export function refreshTables(
  tables: Tables,
  keys: readonly string[],
  mirror: Mirror,
  entries: readonly QueuedEdit[],
  uid: string,
): Tables {
  const copies: Partial<Record<RecordKind, Map<string, AnyRecord>>> = {};
  project(keys, mirror, entries, uid).forEach((record, key) => {
    const { kind, id } = splitRecordKey(key);
    const before: AnyRecord | undefined = tables[kind].get(id);
    const after = record && !record.deleted ? replaceEqualDeep(before, record) : undefined;
    if (after === before) return;
    const table = (copies[kind] ??= new Map<string, AnyRecord>(tables[kind]));
    if (after) table.set(id, after);
    else table.delete(id);
  });
  return Object.keys(copies).length === 0 ? tables : ({ ...tables, ...copies } as Tables);
}

/** Whether the mirror shows all of an acknowledged edit, which can then leave the outbox. */
export function hasArrived({ edit, delivery }: QueuedEdit, mirror: Mirror, uid: string): boolean {
  if (delivery.state !== 'acknowledged') return false;
  return edit.changes.every(({ kind, id, action }) => {
    const key = recordKey(kind, id);
    const mirrored = mirror.get(key);
    if (mirrored || edit.ownerId === uid) return (mirrored?.rev ?? 0) >= (delivery.revs[key] ?? 0);
    // A group's record that is deleted or un-shared leaves no tombstone to wait for.
    return action !== 'create' || Date.now() - delivery.at > ARRIVAL_MS;
  });
}
