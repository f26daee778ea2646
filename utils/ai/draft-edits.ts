import { LIMITS } from '@/constants/limits';
import type { Brief, Draft, DraftBlock } from '@/types/ai';
import { totalMinutes } from '@/utils/plan/blocks';
import { fitMinutes } from '@/utils/plan/fit-minutes';

/** A single warmup or drill is one block, which has its own limit. */
export function minutesToFill({ scope, minutes }: Pick<Brief, 'scope' | 'minutes'>): number {
  return scope === 'plan' ? minutes : Math.min(minutes, LIMITS.blockMinutes);
}

/** Null when that many blocks can't make that total. */
export function fittedTo<Timed extends { minutes: number }>(
  blocks: readonly Timed[],
  target: number,
): Timed[] | null {
  const fitted = fitMinutes(
    blocks.map(({ minutes }) => minutes),
    target,
  );
  return fitted && blocks.map((block, index) => ({ ...block, minutes: fitted[index]! }));
}

/** The other blocks share the freed minutes. Null when they can't. */
export function withoutBlock(draft: Draft, blockId: string): Draft | null {
  const blocks = fittedTo(
    draft.blocks.filter(({ id }) => id !== blockId),
    totalMinutes(draft.blocks),
  );
  return blocks && { ...draft, blocks };
}

export function withBlock(draft: Draft, replacement: DraftBlock): Draft {
  return {
    ...draft,
    blocks: draft.blocks.map((block) => (block.id === replacement.id ? replacement : block)),
  };
}
