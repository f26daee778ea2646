import type { Brief, DrillOutline, LibraryDrill, Material } from '@/types/ai';
import { BLOCK_KINDS, type BlockKind } from '@/types/fields';
import { rankDrills } from '@/utils/builder/candidates';
import { ofKind } from '@/utils/builder/main-part';
import { topicsFor } from '@/utils/builder/topics';

const PLACES: Record<BlockKind, number> = { warmup: 6, drill: 18, game: 9, cooldown: 3 };
const SUMMARY_LENGTH = 400;

export interface ShortlistEntry extends DrillOutline {
  readonly summary: string;
  readonly isCoachsOwn: boolean;
  readonly wasUsedRecently: boolean;
}

/** Keeps a prompt's size in bounds, however much a coach has written. */
export function shortened(text: string, length: number = SUMMARY_LENGTH): string {
  // Cut between words: half a name would no longer be known for one.
  return text.length <= length ? text : `${text.slice(0, length).replace(/\S*$/, '')}…`;
}

/** The drills most worth offering, under short ids that a model copies without slips. */
export function shortlist(brief: Brief, material: Material): Map<string, LibraryDrill> {
  const ranked = rankDrills(brief, material, topicsFor(brief.tags, material.season));
  const kinds = brief.scope === 'plan' ? BLOCK_KINDS : [brief.scope];
  const chosen = kinds.flatMap((kind) => ofKind(ranked, kind).slice(0, PLACES[kind]));
  return new Map(chosen.map(({ drill }, index) => [`d${index + 1}`, drill]));
}

export function shortlistEntry(
  id: string,
  drill: LibraryDrill,
  { recentDrillIds }: Material,
): ShortlistEntry {
  const { name, sport, kind, minutes, intensity, tags, ages, players } = drill;
  return {
    ...{ id, name, sport, kind, minutes, intensity, tags, ages, players },
    summary: shortened(drill.description),
    isCoachsOwn: 'ownerId' in drill,
    wasUsedRecently: recentDrillIds.includes(drill.id),
  };
}
