import type { RecordChange } from '@/types/edit';
import type { Plan, RosterGroup, Season } from '@/types/records';
import { updateRecord } from '@/utils/edits/changes';

/** For a new season or a plan without one: the coach's only roster group, unless a season already links it. */
export function getDefaultRosterGroupIds(
  rosterGroups: readonly Pick<RosterGroup, 'id'>[],
  activeSeasons: readonly Pick<Season, 'rosterGroupIds'>[],
): string[] {
  if (rosterGroups.length !== 1) return [];
  const { id } = rosterGroups[0]!;
  return activeSeasons.some(({ rosterGroupIds }) => rosterGroupIds.includes(id)) ? [] : [id];
}

function haveSameIds(first: readonly string[], second: readonly string[]): boolean {
  return first.length === second.length && first.every((id) => second.includes(id));
}

/**
 * A plan copies its season's `rosterGroupIds` when it is created, so a later change has to be propagated.
 * Past plans, and plans whose groups differ from `previousIds`, are left unchanged.
 */
export function propagateRosterGroups(
  seasonPlans: readonly Pick<Plan, 'id' | 'date' | 'rosterGroupIds'>[],
  { previousIds, nextIds }: { previousIds: readonly string[]; nextIds: string[] },
  today: string,
): RecordChange[] {
  if (haveSameIds(previousIds, nextIds)) return [];
  return seasonPlans
    .filter(({ date, rosterGroupIds }) => date >= today && haveSameIds(rosterGroupIds, previousIds))
    .map(({ id }) => updateRecord('plans', id, { rosterGroupIds: nextIds }));
}
