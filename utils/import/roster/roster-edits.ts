import { LIMITS } from '@/constants/limits';
import type { RecordChange } from '@/types/edit';
import type { FieldsOf } from '@/types/records';
import { addIds, changeRecord, createRecord, ifPresent } from '@/utils/edits/changes';
import { newId } from '@/utils/ids';
import { packEdits } from '@/utils/import/batches';

interface Grouping {
  /** An existing roster group, or the name of one to create. */
  readonly group?: { readonly id: string } | { readonly name: string };
  /** Athletes who are on the roster already and should join the group too. */
  readonly alsoInGroup?: readonly string[];
}

/** Each edit puts its own athletes in the group, so none depends on another. */
export function rosterEdits(
  athletes: readonly FieldsOf<'athletes'>[],
  { group, alsoInGroup = [] }: Grouping = {},
): RecordChange[][] {
  const creations = athletes.map(({ name, jersey, position }) => [
    createRecord('athletes', newId(), { name, jersey, position }),
  ]);
  if (!group) return packEdits(creations);

  const newGroupId = newId();
  const join = (athleteIds: string[]): RecordChange =>
    'id' in group
      ? ifPresent(changeRecord('rosterGroups', group.id, [addIds('athleteIds', athleteIds)]))
      : createRecord('rosterGroups', newGroupId, { name: group.name, athleteIds });
  const known = [...new Set(alsoInGroup)];
  const edits = packEdits(creations, LIMITS.recordsPerEdit - 1);
  if (edits.length === 0) return known.length > 0 ? [[join(known)]] : [];
  return edits.map((edit, index) => [
    ...edit,
    join([...(index === 0 ? known : []), ...edit.map(({ id }) => id)]),
  ]);
}
