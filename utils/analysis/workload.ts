import type { Block } from '@/types/plan';
import { totalMinutes } from '@/utils/plan/blocks';

export const MOST_HARD_IN_A_ROW = 2;

export const isHard = ({ intensity }: Pick<Block, 'intensity'>): boolean => intensity === 3;

/** The minutes-weighted mean of intensity, from 0 (all easy) to 100 (all hard). */
export function workloadOf(blocks: readonly Pick<Block, 'minutes' | 'intensity'>[]): number {
  const effort = blocks.reduce((sum, { minutes, intensity }) => sum + minutes * (intensity - 1), 0);
  return blocks.length === 0 ? 0 : Math.round((effort * 50) / totalMinutes(blocks));
}

export function workloadName(workload: number): 'Light' | 'Moderate' | 'Heavy' {
  if (workload < 35) return 'Light';
  return workload < 60 ? 'Moderate' : 'Heavy';
}

/** Each stretch of three or more hard blocks. */
export function hardRuns<Item extends Pick<Block, 'intensity'>>(blocks: readonly Item[]): Item[][] {
  const runs: Item[][] = [[]];
  for (const block of blocks) {
    if (isHard(block)) runs.at(-1)!.push(block);
    else runs.push([]);
  }
  return runs.filter((run) => run.length > MOST_HARD_IN_A_ROW);
}
