import type { LibraryDrill, Material } from '@/types/ai';
import type { RecordChange } from '@/types/edit';
import type { Block, Station } from '@/types/plan';
import type { Drill, Plan, Tables } from '@/types/records';
import { rankDrills } from '@/utils/builder/candidates';
import { topicsFor } from '@/utils/builder/topics';
import { drillName } from '@/utils/drill/new-drill';
import { deleteRecord } from '@/utils/edits/changes';
import { countOf } from '@/utils/format';
import { linkedDrillIds } from '@/utils/plan/blocks';
import { suitsHeadcount } from '@/utils/plan/drill-fit';
import { linkDrill } from '@/utils/plan/link-drill';
import { updateBlock } from '@/utils/plan/plan-changes';
import { evenShares } from '@/utils/practice/durations';
import { rotationCount } from '@/utils/practice/run';
import { titleWithDrill } from '@/utils/practice/stations';

const MOST_SWAPS = 3;

/** A drill that doesn't suit the number of athletes who will do it. */
export interface Misfit {
  readonly block: Block;
  readonly station: Station | undefined;
  readonly drill: Drill;
  /** The whole team, or the size of each group that comes to the station. */
  readonly headcounts: readonly number[];
}

const suitsAll = (drill: LibraryDrill, headcounts: readonly number[]): boolean =>
  headcounts.every((count) => suitsHeadcount(drill, count));

/** None while nobody is IN. */
export function misfitsOf(blocks: readonly Block[], drills: Tables['drills'], inCount: number): Misfit[] {
  return blocks.flatMap((block) => {
    const headcounts = evenShares(inCount, rotationCount(block)).filter((count) => count > 0);
    return (block.stations ?? [undefined]).flatMap((station) => {
      const drill = drills.get((station ?? block).drillId ?? '');
      return drill && !suitsAll(drill, headcounts) ? [{ block, station, drill, headcounts }] : [];
    });
  });
}

/** "Shell drill needs at least 10 players" */
export function describeMisfit({ drill, station, headcounts }: Misfit): string {
  const { min, max } = drill.players!;
  const count = headcounts.find((size) => !suitsHeadcount(drill, size))!;
  const limit =
    count < min ? `needs at least ${countOf(min, 'player')}` : `takes at most ${countOf(max, 'player')}`;
  return `${drillName(drill)} ${limit}${station ? `, and a group has ${count}` : ''}`;
}

/** Drills of the same kind that suit the team and aren't in the plan, those on the same skills first. */
export function swapsFor({ drill, headcounts }: Misfit, plan: Plan, material: Material): LibraryDrill[] {
  const used = new Set(linkedDrillIds(plan));
  const team = { sport: plan.sport, ageGroup: plan.ageGroup, playerCount: null };
  return rankDrills(team, material, topicsFor([...drill.tags, ...plan.focusTags], material.season))
    .map((candidate) => candidate.drill)
    .filter((other) => other.kind === drill.kind && !used.has(other.id) && suitsAll(other, headcounts))
    .slice(0, MOST_SWAPS);
}

/** The edit that swaps the drill and keeps the block's minutes, and the one that takes it back. */
export function swapChanges(
  { block, station, drill }: Misfit,
  other: LibraryDrill,
  plan: Plan,
  uid: string,
  drills: Tables['drills'],
): Record<'apply' | 'undo', RecordChange[]> {
  const link = linkDrill(other, plan, uid, drills);
  const swapped = { drillId: link.drillId, title: titleWithDrill((station ?? block).title, drill, other) };
  const { drillId, title, intensity, stations } = block;
  const [before, after] = stations
    ? [
        { stations },
        { stations: stations.map((each) => (each === station ? { ...each, ...swapped } : each)) },
      ]
    : [
        { drillId, title, intensity },
        { ...swapped, intensity: other.intensity },
      ];
  // Only the owner may delete, so a copy that an assistant brought in stays with the group.
  const copies = link.changes.filter(({ action }) => action === 'create' && plan.ownerId === uid);
  return {
    apply: [...link.changes, updateBlock(plan.id, block.id, after)],
    undo: [updateBlock(plan.id, block.id, before), ...copies.map(({ id }) => deleteRecord('drills', id))],
  };
}
