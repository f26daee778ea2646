import { showUndo } from '@/hooks/notices';
import { useSaveEdits } from '@/hooks/season/use-save-edits';
import type { SkillRating } from '@/types/records';
import { createRecord, deleteRecord, inEdits } from '@/utils/edits/changes';
import { fieldsOf } from '@/utils/edits/records';

/** Deletes at once, and offers to undo it. */
export function useDeleteRatings(): (ratings: readonly SkillRating[], notice: string) => boolean {
  const saveEdits = useSaveEdits();
  return (ratings, notice) => {
    const restoration = ratings.map((rating) =>
      createRecord('ratings', rating.id, fieldsOf('ratings', rating)),
    );
    const isDeleted = saveEdits(inEdits(ratings.map(({ id }) => deleteRecord('ratings', id))));
    if (isDeleted) showUndo(notice, () => saveEdits(inEdits(restoration)));
    return isDeleted;
  };
}
