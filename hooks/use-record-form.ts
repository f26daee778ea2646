import { useState } from 'react';
import { showUndo } from '@/hooks/notices';
import { useSave } from '@/hooks/use-save';
import type { RecordChange } from '@/types/edit';
import type { FieldsOf, RecordKind, RecordOf } from '@/types/records';
import { changedValues, createRecord, deleteRecord, updateRecord } from '@/utils/edits/changes';
import { fieldsOf } from '@/utils/edits/records';
import { newId } from '@/utils/ids';

interface RecordForm<Fields> {
  readonly id: string;
  readonly initial: Fields;
  /** `alongside` goes into the same edit. */
  save(values: Fields, alongside?: RecordChange[]): boolean;
  /** Deletes at once, and offers to undo it. */
  remove(notice: string): boolean;
}

/** Saving and deleting for a small form that makes a new record or edits an existing one. */
export function useRecordForm<Kind extends RecordKind>(
  kind: Kind,
  existing: RecordOf<Kind> | undefined,
  blank: FieldsOf<Kind>,
): RecordForm<FieldsOf<Kind>> {
  const save = useSave();
  const [{ id, initial }] = useState(() => ({
    id: existing?.id ?? newId(),
    initial: existing ? fieldsOf(kind, existing) : blank,
  }));
  return {
    id,
    initial,
    save: (values, alongside = []) =>
      save([
        existing ? updateRecord(kind, id, changedValues(initial, values)) : createRecord(kind, id, values),
        ...alongside,
      ]),
    remove(notice) {
      const isDeleted = save(deleteRecord(kind, id));
      if (isDeleted) showUndo(notice, () => save(createRecord(kind, id, initial)));
      return isDeleted;
    },
  };
}
