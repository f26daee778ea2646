import type { StarterDrill } from '@/types/content';
import type { Court, Step } from '@/types/drill';
import type { BlockKind } from '@/types/fields';
import { parseDiagram } from '@/utils/diagram/notation/parse';
import { NotationError } from '@/utils/diagram/notation/words';
import { keyedInOrder } from '@/utils/edits/ordered-items';

type Range = readonly [min: number, max: number];

/** A starter drill as it is written. */
export interface DrillSource {
  /** Coaches' copies refer to it, so it never changes. */
  readonly id: string;
  readonly name: string;
  readonly kind: BlockKind;
  readonly intensity: 1 | 2 | 3;
  readonly minutes: number;
  readonly ages: Range;
  readonly players: Range;
  readonly tags: string[];
  readonly equipment: string[];
  readonly setUp: string;
  readonly howItRuns: string;
  readonly coachingPoints: [string, string, string];
  readonly easier: string;
  readonly harder: string;
  readonly court: Court;
  /** In the notation of docs/diagrams.md. */
  readonly diagram: string;
}

function stepsOf({ id, court, diagram }: DrillSource): Step[] {
  try {
    return parseDiagram(court, diagram);
  } catch (error) {
    throw error instanceof NotationError ? new NotationError(`${id}: ${error.message}`) : error;
  }
}

const rangeOf = ([min, max]: Range): { min: number; max: number } => ({ min, max });

export function defineDrill(sport: string, source: DrillSource): StarterDrill {
  const { setUp, howItRuns, easier, harder, ages, players, diagram, ...fields } = source;
  return {
    ...fields,
    sport,
    description: [
      `Set-up: ${setUp}`,
      `How it runs: ${howItRuns}`,
      `Easier: ${easier}`,
      `Harder: ${harder}`,
    ].join('\n\n'),
    ages: rangeOf(ages),
    players: rangeOf(players),
    steps: keyedInOrder(stepsOf(source)),
    feedback: [],
    groupId: null,
    starterId: null,
  };
}
