import type { RecordChange } from '@/types/edit';
import type { Tables } from '@/types/records';
import { deleteRecord, ifPresent, updateRecord } from '@/utils/edits/changes';
import { packEdits } from '@/utils/import/batches';
import { updatePlan } from '@/utils/plan/plan-changes';
import { planTimesOf, type ScheduleEntry, type Slot } from '@/utils/season/entries';

type EntryValues = Partial<Slot & Pick<ScheduleEntry, 'type'>>;

function updateEntry(
  entry: ScheduleEntry,
  values: EntryValues,
  tables: Pick<Tables, 'drills'>,
): RecordChange[] {
  if (Object.keys(values).length === 0) return [];
  const { type, start, end, allDay: _allDay, ...common } = values;
  if (entry.plan) {
    const times = start || end ? planTimesOf({ ...entry, ...values }) : {};
    return updatePlan(entry.plan, { ...common, ...times }, tables);
  }
  const planId = type && (type === 'practice' ? entry.id : null);
  return [updateRecord('events', entry.id, { ...values, planId })];
}

/** An event and its plan change in one edit. Any after the first is passed over if it has been deleted meanwhile. */
export function updateEntries(
  entries: readonly ScheduleEntry[],
  valuesFor: (entry: ScheduleEntry) => EntryValues,
  tables: Pick<Tables, 'drills'>,
): RecordChange[][] {
  return packEdits(
    entries.map((entry, index) => {
      const changes = updateEntry(entry, valuesFor(entry), tables);
      return index === 0 ? changes : changes.map(ifPresent);
    }),
  );
}

/** The plan goes too, or it would stay on the calendar in the event's place. */
export function deleteEntries(entries: readonly ScheduleEntry[]): RecordChange[][] {
  return packEdits(
    entries.map(({ id, plan }) => [deleteRecord('events', id), ...(plan ? [deleteRecord('plans', id)] : [])]),
  );
}
