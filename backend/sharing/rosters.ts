import type { Firestore } from 'firebase-admin/firestore';
import { readRecords } from '@/backend/records';
import type { Athlete } from '@/types/records';
import type { Practice } from '@/utils/team/practice';
import { athletesIn } from '@/utils/team/roster';

export function byId<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

interface Rosters {
  readonly everyone: readonly Athlete[];
  /** Null when the practice links no roster group. The same groups give the same array. */
  of(practice: Practice): readonly Athlete[] | null;
}

/** The athletes who can answer for these practices. */
export async function readRosters(
  db: Firestore,
  ownerId: string,
  practices: readonly Practice[],
): Promise<Rosters> {
  const groupIds = practices.flatMap(({ rosterGroupIds }) => rosterGroupIds);
  const groups = await readRecords(db, ownerId, 'rosterGroups', groupIds);
  const athleteIds = groups.flatMap((group) => group.athleteIds);
  const everyone = await readRecords(db, ownerId, 'athletes', athleteIds);
  const athletes = byId(everyone);
  const rosters = new Map<string, Athlete[]>();
  return {
    everyone,
    of({ rosterGroupIds }) {
      const linked = groups.filter(({ id }) => rosterGroupIds.includes(id));
      if (linked.length === 0) return null;
      const key = linked.map(({ id }) => id).join();
      if (!rosters.has(key)) rosters.set(key, athletesIn(linked, athletes));
      return rosters.get(key)!;
    },
  };
}
