import type { FieldChange } from '@/types/edit';
import type { Drill } from '@/types/records';
import { changedValues, setFields } from '@/utils/edits/changes';
import { removeItem } from '@/utils/edits/ordered-items';

/** The least that must be written, so that coaches who work on different fields or steps keep both changes. */
export function drillChanges(before: Drill, after: Drill): FieldChange[] {
  const { steps, ...fields } = changedValues(before, after);
  if (!steps) return setFields(fields);
  const removed = Object.keys(before.steps).filter((id) => !steps[id]);
  const written = Object.values(steps).flatMap((step) => {
    const old = before.steps[step.id];
    return old
      ? setFields(changedValues(old, step), ['steps', step.id])
      : setFields({ [step.id]: step }, ['steps']);
  });
  return [...setFields(fields), ...removed.flatMap((id) => removeItem('steps', id)), ...written];
}
