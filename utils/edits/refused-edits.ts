import type { RecordChange } from '@/types/edit';
import type { QueuedEdit } from '@/types/outbox';
import type { KindedRecord, RecordKind, Tables } from '@/types/records';
import { createRecord } from '@/utils/edits/changes';
import { fieldsOf, recordKey } from '@/utils/edits/records';
import { newId } from '@/utils/ids';

const NOUNS: Record<RecordKind, string> = {
  coaches: 'Profile',
  plans: 'Plan',
  drills: 'Drill',
  locations: 'Location',
  athletes: 'Athlete',
  rosterGroups: 'Roster group',
  seasons: 'Season',
  phases: 'Phase',
  objectives: 'Objective',
  focusAreas: 'Focus area',
  ratings: 'Rating',
  events: 'Event',
  courseProgress: 'Course progress',
};

/** The refused edits to one record, which the coach deals with together. */
export interface RefusedWork {
  readonly key: string;
  readonly title: string;
  readonly reason: string;
  readonly entries: readonly QueuedEdit[];
  /** The records as the coach last saw them. Empty when there is nothing to make a copy of. */
  readonly records: readonly KindedRecord[];
}

export function groupRefused(refused: readonly QueuedEdit[]): RefusedWork[] {
  const bySubject = new Map<string, RefusedWork>();
  for (const entry of refused) {
    if (entry.delivery.state !== 'refused') continue;
    const subject = entry.edit.changes.find(({ kind }) => kind === 'plans') ?? entry.edit.changes[0]!;
    const key = recordKey(subject.kind, subject.id);
    const earlier = bySubject.get(key);
    const latest = new Map(
      [...(earlier?.records ?? []), ...entry.results].map((result) => [
        recordKey(result.kind, result.record.id),
        result,
      ]),
    );
    const record = latest.get(key)?.record;
    bySubject.set(key, {
      key,
      title: [NOUNS[subject.kind], record?.title ?? record?.name ?? record?.text].filter(Boolean).join(': '),
      reason: earlier?.reason ?? entry.delivery.refusal.message,
      entries: [...(earlier?.entries ?? []), entry],
      records: [...latest.values()].filter(
        ({ kind, record: { deleted } }) => !deleted && kind !== 'coaches' && kind !== 'courseProgress',
      ),
    });
  }
  return [...bySubject.values()];
}

/** New records of the coach's own. Links among them follow the copies; links that the coach can't keep are cut. */
export function copyAsOwn({ records }: RefusedWork, uid: string, tables: Tables): RecordChange[] {
  const isOwn = (kind: RecordKind, id: unknown): boolean => tables[kind].get(String(id))?.ownerId === uid;
  const copyIds = new Map(records.map(({ record }) => [record.id, newId()]));
  const relink = (field: string, value: unknown): unknown => {
    if (field === 'groupId') return null;
    if (field.endsWith('Id') && copyIds.has(String(value))) return copyIds.get(String(value));
    if (field === 'seasonId') return isOwn('seasons', value) ? value : null;
    if (field === 'locationId') return isOwn('locations', value) ? value : null;
    if (field === 'drillId') return isOwn('drills', value) ? value : null;
    if (field === 'rosterGroupIds') return (value as string[]).filter((id) => isOwn('rosterGroups', id));
    return value;
  };
  return records.flatMap(({ kind, record }) => {
    const fields = JSON.parse(JSON.stringify(fieldsOf(kind, record), relink));
    const hasLostItsSeason = kind !== 'plans' && fields.seasonId === null;
    return hasLostItsSeason ? [] : createRecord(kind, copyIds.get(record.id)!, fields);
  });
}
