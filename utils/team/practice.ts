import type { RecordChange } from '@/types/edit';
import type { Plan, Season, SeasonEvent } from '@/types/records';

/** What attendance is taken for. */
export type Practice = Pick<Plan, 'id' | 'ownerId' | 'seasonId' | 'rosterGroupIds'>;

/** Until a practice event has a plan, its athletes are those of its season. */
export function practiceOf(
  plan: Plan | undefined,
  event: SeasonEvent | undefined,
  season: Season | undefined,
): Practice | undefined {
  if (plan || event?.type !== 'practice' || !season) return plan;
  return { id: event.id, ownerId: event.ownerId, seasonId: season.id, rosterGroupIds: season.rosterGroupIds };
}

/** The plan's answers have to move with it, which only the server can do. */
export function movesPlanToSeason(change: RecordChange): boolean {
  return (
    change.kind === 'plans' &&
    change.action === 'update' &&
    change.changes.some(({ path }) => path[0] === 'seasonId')
  );
}
