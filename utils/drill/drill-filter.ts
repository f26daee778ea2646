import { type AgeGroup, ANY_SPORT } from '@/constants/sports';
import type { DrillFields } from '@/types/drill';
import type { BlockKind } from '@/types/fields';
import { drillName } from '@/utils/drill/new-drill';
import { suitsAge, suitsHeadcount, suitsSport } from '@/utils/plan/drill-fit';

export interface DrillFilter {
  readonly sport: string | null;
  readonly kind: BlockKind | null;
  readonly ageGroup: AgeGroup | null;
  readonly tag: string | null;
  readonly playerCount: number | null;
}

export const NO_FILTER: DrillFilter = {
  sport: null,
  kind: null,
  ageGroup: null,
  tag: null,
  playerCount: null,
};

/** Drills for any sport pass a sport filter, after that sport's own. */
export function filterDrills<Listed extends DrillFields>(
  drills: readonly Listed[],
  { sport, kind, ageGroup, tag, playerCount }: DrillFilter,
): Listed[] {
  const passing = drills.filter(
    (drill) =>
      (sport === null || suitsSport(drill, sport)) &&
      (kind === null || drill.kind === kind) &&
      (ageGroup === null || suitsAge(drill, ageGroup)) &&
      (tag === null || drill.tags.includes(tag)) &&
      suitsHeadcount(drill, playerCount),
  );
  const rank = (drill: DrillFields): number => Number(drill.sport === ANY_SPORT);
  return sport === null ? passing : passing.sort((first, second) => rank(first) - rank(second));
}

export function searchedTexts(drill: DrillFields): string[] {
  return [drillName(drill), drill.sport, drill.kind, ...drill.tags, ...drill.equipment];
}

const distinct = (words: readonly string[]): string[] => [...new Set(words)].sort();

/** The sports and tags worth offering. The chosen ones are always among them. */
export function filterChoices(
  drills: readonly DrillFields[],
  { sport, tag }: DrillFilter,
): { sports: string[]; tags: string[] } {
  const ofSport = filterDrills(drills, { ...NO_FILTER, sport });
  return {
    sports: distinct(drills.map((drill) => drill.sport).concat(sport ?? [])),
    tags: distinct(ofSport.flatMap((drill) => drill.tags).concat(tag ?? [])),
  };
}
