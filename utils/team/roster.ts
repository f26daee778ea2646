import type { RecordChange } from '@/types/edit';
import type { Athlete, FieldsOf, RosterGroup, Tables } from '@/types/records';
import { addIds, changedValues, changeRecord, ifPresent, removeIds, setFields } from '@/utils/edits/changes';
import { joinFacts } from '@/utils/format';
import { sortedByName } from '@/utils/lists';

type GroupFields = FieldsOf<'rosterGroups'>;

/** Once each and by name. An id whose athlete has been deleted is passed over. */
export function athletesIn(groups: readonly GroupFields[], athletes: Tables['athletes']): Athlete[] {
  const ids = new Set(groups.flatMap(({ athleteIds }) => athleteIds));
  return sortedByName([...ids].flatMap((id) => athletes.get(id) ?? []));
}

export function groupIdsOf(athleteId: string, groups: readonly RosterGroup[]): string[] {
  return groups.filter(({ athleteIds }) => athleteIds.includes(athleteId)).map(({ id }) => id);
}

export function groupsByAthlete(groups: readonly RosterGroup[]): Map<string, RosterGroup[]> {
  const byAthlete = new Map<string, RosterGroup[]>();
  for (const group of groups) {
    for (const id of group.athleteIds) byAthlete.set(id, [...(byAthlete.get(id) ?? []), group]);
  }
  return byAthlete;
}

export function without(ids: readonly string[], unwanted: readonly string[]): string[] {
  const dropped = new Set(unwanted);
  return ids.filter((id) => !dropped.has(id));
}

/** Moves one athlete from the groups in `before` to those in `after`. */
export function regroupAthlete(
  athleteId: string,
  before: readonly string[],
  after: readonly string[],
): RecordChange[] {
  return [
    ...without(after, before).map((id) =>
      changeRecord('rosterGroups', id, [addIds('athleteIds', [athleteId])]),
    ),
    ...without(before, after).map((id) =>
      changeRecord('rosterGroups', id, [removeIds('athleteIds', [athleteId])]),
    ),
  ].map(ifPresent);
}

/** Names only who joined and who left, so an athlete added on another device stays. */
export function updateRosterGroup(id: string, before: GroupFields, after: GroupFields): RecordChange {
  return changeRecord('rosterGroups', id, [
    ...setFields(changedValues({ name: before.name }, { name: after.name })),
    removeIds('athleteIds', without(before.athleteIds, after.athleteIds)),
    addIds('athleteIds', without(after.athleteIds, before.athleteIds)),
  ]);
}

/** "#7 · Guard" */
export function athleteFacts({ jersey, position }: FieldsOf<'athletes'>): string {
  return joinFacts(jersey && `#${jersey}`, position);
}

/** "MC" for Maya Lin Chen. */
export function initialsOf(name: string): string {
  const [first = '', ...others] = name.trim().split(/\s+/);
  return [first, others.at(-1) ?? ''].map((word) => [...word][0]?.toUpperCase() ?? '').join('');
}
