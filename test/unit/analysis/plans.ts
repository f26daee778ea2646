import { asRecord, blocksOf, make } from '@/test/support/records';
import { totalMinutes } from '@/utils/plan/blocks';

export const WARMUP = { kind: 'warmup' };
export const COOLDOWN = { kind: 'cooldown' };
export const HARD = { intensity: 3 };

/** A plan that is on target unless `fields` says otherwise, ready for the rules. */
export function planOf(blockList, { drills = [], daysToCompetition = null, ...fields } = {}) {
  const blocks = blocksOf(...blockList);
  const plan = asRecord(
    make('plans', 'plan', { blocks, targetMinutes: totalMinutes(Object.values(blocks)), ...fields }),
  );
  return { plan, daysToCompetition, drills: new Map(drills.map((drill) => [drill.id, drill])) };
}
