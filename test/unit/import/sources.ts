import { readFileSync } from 'node:fs';
import type { RecordChange } from '@/types/edit';
import { type AnyRecord, RECORD_KINDS, type Tables } from '@/types/records';
import { applyChecked } from '@/utils/edits/apply-change';
import { readSchedule } from '@/utils/import/schedule/read-schedule';
import type { ImportSource, ScheduleOptions } from '@/utils/import/types';

export const fixture = (fileName: string) => ({
  fileName,
  bytes: readFileSync(`test/fixtures/import/${fileName}`),
});

export const lines = (...rows: string[]) => ({ text: rows.join('\n') });

export const calendar = (...events: string[][]) =>
  lines(
    'BEGIN:VCALENDAR',
    ...events.flatMap((event) => ['BEGIN:VEVENT', ...event, 'END:VEVENT']),
    'END:VCALENDAR',
  );

export const SEASON = { zone: 'America/New_York', from: '2026-09-01', until: '2027-03-31' };

export async function preview(source: ImportSource, options: Partial<ScheduleOptions> = {}) {
  const result = await readSchedule(source, { ...SEASON, ...options });
  if (result.status !== 'ready') throw new Error(result.message);
  return result;
}

export const emptyTables = () =>
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, new Map()])) as unknown as Tables;

/** Applies edits with the app's own validation. */
export function save(tables: Tables, edits: RecordChange[][]) {
  for (const change of edits.flat()) {
    const table = tables[change.kind] as unknown as Map<string, AnyRecord>;
    const outcome = applyChecked(table.get(change.id), change, {
      ownerId: 'coach',
      updatedBy: 'coach',
      updatedAt: 0,
    });
    if ('refusal' in outcome) throw new Error(outcome.refusal.message);
    if (outcome.record) table.set(change.id, outcome.record);
  }
}
