import {
  type AnyRecord,
  type Envelope,
  envelopeSchema,
  FIELD_SCHEMAS,
  type FieldsOf,
  type RecordKind,
  type RecordOf,
} from '@/types/records';

export const recordKey = (kind: RecordKind, id: string): string => `${kind}/${id}`;

export function splitRecordKey(key: string): { kind: RecordKind; id: string } {
  const [kind, id = ''] = key.split('/');
  return { kind: kind as RecordKind, id };
}

/** Everything that a coach owns lies under their profile, so an id can never reach another coach's record. */
export function collectionPath(
  ownerId: string,
  collection: RecordKind | 'attendance' | 'receipts' | 'aiUsage' | 'calendarFeeds',
): string {
  return collection === 'coaches' ? 'coaches' : `coaches/${ownerId}/${collection}`;
}

export function recordPath(
  ownerId: string,
  collection: Parameters<typeof collectionPath>[1],
  id: string,
): string {
  return `${collectionPath(ownerId, collection)}/${id}`;
}

/** Firestore holds `updatedAt` as a Timestamp; everywhere else it is milliseconds. */
function withMillis(data: Record<string, unknown>): Record<string, unknown> {
  const stamp = data.updatedAt as { toMillis?: () => number } | undefined;
  return typeof stamp?.toMillis === 'function' ? { ...data, updatedAt: stamp.toMillis() } : data;
}

/** A record or its tombstone, or null if what is stored is damaged. */
export function parseStored(kind: RecordKind, data: unknown): AnyRecord | null {
  const envelope = envelopeSchema.safeParse(withMillis(Object(data))).data;
  if (!envelope || envelope.deleted) return envelope ?? null;
  const fields = FIELD_SCHEMAS[kind].safeParse(data).data;
  return fields ? Object.assign(fields, envelope) : null;
}

/** Null unless the record is there, whole and not deleted. */
export function parseLive<Kind extends RecordKind>(kind: Kind, data: unknown): RecordOf<Kind> | null {
  const record = parseStored(kind, data);
  return record && !record.deleted ? (record as RecordOf<Kind>) : null;
}

/** A record without its envelope, ready to be created again. */
export function fieldsOf<Kind extends RecordKind>(
  kind: Kind,
  record: FieldsOf<Kind> | Envelope,
): FieldsOf<Kind> {
  const { shape } = FIELD_SCHEMAS[kind];
  return Object.fromEntries(Object.entries(record).filter(([field]) => field in shape)) as FieldsOf<Kind>;
}
