import { useSave } from '@/hooks/use-save';
import type { RecordChange } from '@/types/edit';

/** For a change too large for one edit. It stops at the first that is refused. */
export function useSaveEdits(): (edits: readonly RecordChange[][]) => boolean {
  const save = useSave();
  return (edits) => edits.every((edit) => save(edit));
}
