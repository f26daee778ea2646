import isEqual from 'fast-deep-equal';
import { LIMITS } from '@/constants/limits';
import type { FieldChange, RecordChange } from '@/types/edit';
import { CASCADING_KINDS, type CascadingKind, type FieldsOf, type RecordKind } from '@/types/records';
import { splitIntoChunks } from '@/utils/lists';

/** If the record exists, it keeps its values and gains only the items and ids that it lacks. */
export function createRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string,
  fields: FieldsOf<Kind>,
): RecordChange {
  return { action: 'create', kind, id, fields };
}

export function changeRecord(kind: RecordKind, id: string, changes: FieldChange[]): RecordChange {
  return { action: 'update', kind, id, changes, ifPresent: false };
}

/** One change per field, so that coaches who change different fields keep both. */
export function setFields(values: object, parentPath: string[] = []): FieldChange[] {
  return Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => ({ op: 'set', path: [...parentPath, field], value }));
}

export function updateRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string,
  values: Partial<FieldsOf<Kind>>,
): RecordChange {
  return changeRecord(kind, id, setFields(values));
}

/** For a record with a stable id that another device may have created: these values win. */
export function upsertRecord<Kind extends RecordKind>(
  kind: Kind,
  id: string,
  fields: FieldsOf<Kind>,
): RecordChange[] {
  return [createRecord(kind, id, fields), updateRecord(kind, id, fields)];
}

export function deleteRecord(kind: RecordKind, id: string): RecordChange {
  return { action: 'delete', kind, id };
}

/** Marks a follow-up change, which must not sink its edit when its own record has gone meanwhile. */
export function ifPresent(change: RecordChange): RecordChange {
  return change.action === 'update' ? { ...change, ifPresent: true } : change;
}

export const addIds = (field: string, ids: string[]): FieldChange => ({ op: 'add', path: [field], ids });
export const removeIds = (field: string, ids: string[]): FieldChange => ({
  op: 'remove',
  path: [field],
  ids,
});

export function cascades(change: RecordChange): change is RecordChange & { kind: CascadingKind } {
  return change.action === 'delete' && CASCADING_KINDS.some((kind) => kind === change.kind);
}

/** Splits independent changes into as many edits as they need. */
export function inEdits(changes: readonly RecordChange[]): RecordChange[][] {
  return splitIntoChunks(changes, LIMITS.recordsPerEdit);
}

/** The server copies a coach's name to their groups. */
export function changesProfile(change: RecordChange): boolean {
  return change.kind === 'coaches' && change.action === 'update';
}

/** Only what the coach changed, so that saving a form doesn't undo what another device did meanwhile. */
export function changedValues<Values extends object>(before: Values, after: Values): Partial<Values> {
  const changed = Object.entries(after).filter(
    ([field, value]) => !isEqual(before[field as keyof Values], value),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
