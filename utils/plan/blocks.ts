import type { DrillFields } from '@/types/drill';
import type { BlockKind } from '@/types/fields';
import type { Block, PlanFields } from '@/types/plan';
import { capitalize } from '@/utils/format';
import { newId } from '@/utils/ids';
import { timePlusMinutes } from '@/utils/wall-clock';

export type NewBlock = Omit<Block, 'order'>;

const USUAL_SHAPE: Record<BlockKind, Pick<Block, 'minutes' | 'intensity'>> = {
  warmup: { minutes: 10, intensity: 1 },
  drill: { minutes: 10, intensity: 2 },
  game: { minutes: 15, intensity: 3 },
  cooldown: { minutes: 5, intensity: 1 },
};

export function newBlock(kind: BlockKind, values: Partial<NewBlock> = {}): NewBlock {
  const blank = { title: '', drillId: null, notes: '', actualMinutes: null, stations: null };
  return { id: newId(), kind, ...blank, ...USUAL_SHAPE[kind], ...values };
}

export function blockForDrill(drill: DrillFields, drillId: string): NewBlock {
  return newBlock(drill.kind, {
    title: drill.name,
    minutes: drill.minutes,
    intensity: drill.intensity,
    drillId,
  });
}

export function blockTitle(block: Pick<Block, 'title' | 'kind' | 'stations'>): string {
  return block.title.trim() || (block.stations ? 'Stations' : capitalize(block.kind));
}

export function intensityName(intensity: number): string {
  return ['Easy', 'Medium', 'Hard'][intensity - 1] ?? '';
}

export function totalMinutes(blocks: readonly Pick<Block, 'minutes'>[]): number {
  return blocks.reduce((sum, block) => sum + block.minutes, 0);
}

/** More than 10% over or under. Multiplying keeps it exact at the boundary, where dividing would not. */
export function isOffTarget(minutes: number, targetMinutes: number): boolean {
  return Math.abs(minutes - targetMinutes) * 10 > targetMinutes;
}

/** The `HH:mm` at which each block starts. */
export function blockStartTimes(startTime: string, blocks: readonly Pick<Block, 'minutes'>[]): string[] {
  let elapsed = 0;
  return blocks.map((block) => {
    const start = timePlusMinutes(startTime, elapsed);
    elapsed += block.minutes;
    return start;
  });
}

/** Every drill that the plan's blocks and their stations use, once each. */
export function linkedDrillIds(plan: Pick<PlanFields, 'blocks'>): string[] {
  const users = Object.values(plan.blocks).flatMap((block) => [block, ...(block.stations ?? [])]);
  return [...new Set(users.flatMap(({ drillId }) => drillId ?? []))];
}
