import { useWorkspace } from '@/hooks/use-workspace';
import type { Brief, Material, Occasion } from '@/types/ai';
import { recentDrillIds, seasonContext } from '@/utils/ai/season-context';
import { libraryAt } from '@/utils/builder/library';

/** What the device knows of a team, read at the moment that it is needed. */
export function useReadMaterial(): (occasion: Occasion, team: Pick<Brief, 'sport' | 'ageGroup'>) => Material {
  const { state, uid } = useWorkspace();
  return (occasion, { sport, ageGroup }) => {
    const { tables, starterDrills = [] } = state.getState();
    const { seasonId, date } = occasion;
    const inSeason = <Part extends { seasonId: string }>(table: ReadonlyMap<string, Part>): Part[] =>
      [...table.values()].filter((part) => part.seasonId === seasonId);
    const parts = {
      phases: inSeason(tables.phases),
      focusAreas: inSeason(tables.focusAreas),
      objectives: inSeason(tables.objectives),
      ratings: inSeason(tables.ratings),
      events: inSeason(tables.events),
    };
    return {
      library: libraryAt(occasion, uid, [...tables.drills.values()], starterDrills),
      recentDrillIds: recentDrillIds(tables.plans.values(), { sport, ageGroup, seasonId, date }),
      season: seasonId && tables.seasons.has(seasonId) ? seasonContext(parts, date) : null,
    };
  };
}
