import { ADULT_AGE } from '@/constants/sports';
import type { DrillFields } from '@/types/drill';
import { capitalize, countOf, joinFacts } from '@/utils/format';
import { intensityName } from '@/utils/plan/blocks';

function agesInWords({ ages }: DrillFields): string | null {
  if (!ages) return null;
  if (ages.max === ADULT_AGE) return ages.min === ADULT_AGE ? 'Adult' : `U${ages.min}+`;
  return ages.min === ages.max ? `U${ages.min}` : `U${ages.min}–U${ages.max}`;
}

function playersInWords({ players }: DrillFields): string | null {
  if (!players) return null;
  return players.min === players.max
    ? countOf(players.min, 'player')
    : `${players.min}–${players.max} players`;
}

/** "Warmup · 10 min" */
export function drillSummary(drill: DrillFields): string {
  return joinFacts(capitalize(drill.kind), `${drill.minutes} min`);
}

/** What a coach checks before choosing a drill. */
export function drillFacts(drill: DrillFields): string[] {
  const facts = [
    drillSummary(drill),
    intensityName(drill.intensity),
    agesInWords(drill),
    playersInWords(drill),
  ];
  return facts.filter((fact) => fact !== null);
}
