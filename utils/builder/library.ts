import type { Brief, DrillOutline, LibraryDrill } from '@/types/ai';
import type { StarterDrill } from '@/types/content';
import type { Drill } from '@/types/records';
import { bannedContact } from '@/utils/analysis/contact';
import { suitsAge, suitsHeadcount, suitsSport } from '@/utils/plan/drill-fit';
import type { Home } from '@/utils/plan/link-drill';

/**
 * What a coach can plan with at a plan's home: the drills there, their own, and the starter drills.
 * Of a drill and its copies only the nearest stays, so that no plan holds one drill twice.
 */
export function libraryAt(
  home: Home,
  uid: string,
  drills: readonly Drill[],
  starters: readonly StarterDrill[],
): LibraryDrill[] {
  const atHome = drills.filter(
    ({ ownerId, groupId }) => ownerId === home.ownerId && groupId === home.groupId,
  );
  const seen = new Set<string>();
  return [...atHome, ...drills.filter(({ ownerId }) => ownerId === uid), ...starters].filter((drill) => {
    const name = drill.name.trim().toLowerCase();
    const identities = [drill.starterId ?? drill.id, `${drill.sport}/${name}`];
    if (name === '' || identities.some((identity) => seen.has(identity))) return false;
    identities.forEach((identity) => seen.add(identity));
    return true;
  });
}

export type Team = Pick<Brief, 'sport' | 'ageGroup'> & { readonly playerCount: number | null };

export function suitsTeam(drill: DrillOutline, team: Team): boolean {
  return (
    suitsAge(drill, team.ageGroup) &&
    suitsHeadcount(drill, team.playerCount) &&
    suitsSport(drill, team.sport) &&
    bannedContact(team, [drill]) === null
  );
}
