import { LIMITS } from '@/constants/limits';
import type { RecordChange } from '@/types/edit';

/** Packs changes into edits, in order, never parting those of one unit. */
export function packEdits(
  units: readonly RecordChange[][],
  size: number = LIMITS.recordsPerEdit,
): RecordChange[][] {
  const edits: RecordChange[][] = [];
  for (const unit of units) {
    const open = edits.at(-1);
    if (open && open.length + unit.length <= size) open.push(...unit);
    else if (unit.length > 0) edits.push([...unit]);
  }
  return edits;
}
