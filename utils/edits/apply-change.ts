import { FORMAT_VERSION } from '@/constants/limits';
import type { FieldChange, RecordChange, Refusal } from '@/types/edit';
import { type AnyRecord, type Envelope, FIELD_SCHEMAS } from '@/types/records';
import { describeError } from '@/utils/validation';

type Fields = Readonly<Record<string, unknown>>;

/** Whose record is changed, by whom and when. */
export type Stamp = Pick<Envelope, 'ownerId' | 'updatedBy' | 'updatedAt'>;

const isMap = (value: unknown): value is Fields =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const asList = (value: unknown): unknown[] => (Array.isArray(value) ? value : []);
const union = (first: unknown, second: unknown): unknown[] => [
  ...new Set([...asList(first), ...asList(second)]),
];

function applyFieldChange(fields: Fields, change: FieldChange, depth: number = 0): Fields {
  const name = change.path[depth]!;
  const { [name]: current, ...others } = fields;
  if (depth < change.path.length - 1) {
    // A late change to a removed block must not bring half of that block back.
    return isMap(current) ? { ...fields, [name]: applyFieldChange(current, change, depth + 1) } : fields;
  }
  switch (change.op) {
    case 'set':
      return { ...fields, [name]: change.value };
    case 'unset':
      return others;
    case 'add':
      return { ...fields, [name]: union(current, change.ids) };
    case 'remove': {
      const removed = new Set<unknown>(change.ids);
      return { ...fields, [name]: asList(current).filter((id) => !removed.has(id)) };
    }
  }
}

function mergeCreation(existing: Fields, created: Fields): Fields {
  const merged = Object.entries(existing).map(([name, value]) => {
    if (name.endsWith('Ids')) return [name, union(value, created[name])];
    if (name === 'blocks' || name === 'steps') return [name, { ...Object(created[name]), ...Object(value) }];
    return [name, value];
  });
  return Object.fromEntries(merged);
}

/** The record after the change, at the same rev. A change to a record that is gone leaves it gone. */
export function applyChange(
  current: AnyRecord | undefined,
  change: RecordChange,
  stamp: Stamp,
): AnyRecord | undefined {
  const live = current?.deleted ? undefined : current;
  const envelope: Envelope = {
    id: change.id,
    format: FORMAT_VERSION,
    rev: current?.rev ?? 0,
    deleted: change.action === 'delete',
    ...stamp,
  };
  if (change.action === 'create')
    return { ...(live ? mergeCreation(live, change.fields) : change.fields), ...envelope };
  if (!live) return current;
  if (change.action === 'delete') return envelope;
  return {
    ...change.changes.reduce<Fields>((fields, next) => applyFieldChange(fields, next), live),
    ...envelope,
  };
}

/** Applies the change and validates the result: the app does so before queueing, the commit before writing. */
export function applyChecked(
  current: AnyRecord | undefined,
  change: RecordChange,
  stamp: Stamp,
): { record: AnyRecord | undefined } | { refusal: Refusal } {
  const next = applyChange(current, change, stamp);
  if (!next || next.deleted) {
    const isMissed = change.action === 'update' && !change.ifPresent;
    return isMissed ? { refusal: { reason: 'gone', message: 'It has been deleted.' } } : { record: next };
  }
  const fields = FIELD_SCHEMAS[change.kind].safeParse(next);
  if (!fields.success) return { refusal: { reason: 'invalid', message: describeError(fields.error) } };
  const { id, format, rev, deleted } = next;
  return { record: { ...fields.data, id, format, rev, deleted, ...stamp } };
}
