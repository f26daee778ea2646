import { make, tablesOf } from '@/test/support/records';
import { tryChanges } from '@/utils/edits/try-changes';

/** Two seasons and two locations, with these records in them. */
export const scheduleOf = (...creations) =>
  tablesOf(
    make('seasons', 'season'),
    make('seasons', 'juniors', { name: 'Juniors' }),
    make('locations', 'gym'),
    make('locations', 'park', { name: 'Park' }),
    ...creations,
  );

export const onMarch12 = (id, from, to, fields = {}) =>
  make('events', id, { title: id, start: `2027-03-12T${from}`, end: `2027-03-12T${to}`, ...fields });

export function afterEdits(tables, edits) {
  const next = structuredClone(tables);
  for (const edit of edits) {
    const outcome = tryChanges(next, edit, { ownerId: 'coach', updatedBy: 'coach', updatedAt: 1 });
    if ('refusal' in outcome) throw new Error(outcome.refusal.message);
    for (const { kind, record } of outcome.results) {
      if (record.deleted) next[kind].delete(record.id);
      else next[kind].set(record.id, record);
    }
  }
  return next;
}

/** The first message for each field, which is the one that a form shows. */
export const errorsOf = (schema, values) =>
  Object.fromEntries(
    (schema.safeParse(values).error?.issues ?? []).map(({ path, message }) => [path[0], message]).reverse(),
  );
