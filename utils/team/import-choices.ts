import { LIMITS } from '@/constants/limits';
import type { ImportedAthlete } from '@/utils/import/types';

interface ImportChoice {
  readonly chosen: ImportedAthlete[];
  /** Athletes of the list who are on the roster already, and so only join the group. */
  readonly knownIds: string[];
}

/** Duplicates start unticked and everyone else ticked. `flippedRows` are those that the coach changed. */
export function isTicked({ row, duplicate }: ImportedAthlete, flippedRows: readonly number[]): boolean {
  return (duplicate === null) !== flippedRows.includes(row);
}

export function importChoice(
  athletes: readonly ImportedAthlete[],
  flippedRows: readonly number[],
): ImportChoice {
  const left = athletes.filter((athlete) => !isTicked(athlete, flippedRows));
  return {
    chosen: athletes.filter((athlete) => isTicked(athlete, flippedRows)),
    knownIds: left.flatMap(({ duplicate }) => (duplicate?.of === 'roster' ? duplicate.athleteId : [])),
  };
}

/** Asked first, because an import is several edits and must not stop halfway. */
export function overfillsGroup(memberIds: readonly string[], { chosen, knownIds }: ImportChoice): boolean {
  return new Set([...memberIds, ...knownIds]).size + chosen.length > LIMITS.athletesPerGroup;
}

export function describeDuplicate({ duplicate }: ImportedAthlete): string | null {
  return duplicate && (duplicate.of === 'roster' ? 'On the roster' : `Repeats row ${duplicate.row}`);
}
