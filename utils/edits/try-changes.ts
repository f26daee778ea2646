import { LIMITS } from '@/constants/limits';
import { editSchema, type RecordChange, type Refusal } from '@/types/edit';
import type { KindedRecord, Tables } from '@/types/records';
import { applyChecked, type Stamp } from '@/utils/edits/apply-change';
import { recordKey } from '@/utils/edits/records';
import { describeError } from '@/utils/validation';

const invalid = (message: string): { refusal: Refusal } => ({ refusal: { reason: 'invalid', message } });

/** What an edit would make of the records on this device, or why it can't be made. */
export function tryChanges(
  tables: Tables,
  changes: readonly RecordChange[],
  stamp: Stamp,
): { results: KindedRecord[] } | { refusal: Refusal } {
  if (changes.length > LIMITS.recordsPerEdit)
    return invalid(`One edit changes at most ${LIMITS.recordsPerEdit} records.`);
  const shape = editSchema.shape.changes.safeParse(changes);
  if (!shape.success) return invalid(describeError(shape.error));

  const results = new Map<string, KindedRecord>();
  for (const change of changes) {
    const key = recordKey(change.kind, change.id);
    const outcome = applyChecked(
      results.get(key)?.record ?? tables[change.kind].get(change.id),
      change,
      stamp,
    );
    if ('refusal' in outcome) return outcome;
    if (outcome.record) results.set(key, { kind: change.kind, record: outcome.record });
  }
  return { results: [...results.values()] };
}
