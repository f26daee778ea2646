import type { Block } from '@/types/plan';
import type { Run, Turn } from '@/types/run';
import { evenShares, MINUTE_SECONDS } from '@/utils/practice/durations';
import { freshTurns, isOver, rotationCount, sumOf, turnsOfBlock } from '@/utils/practice/run';

const SHORTEST_NOTICE_SECONDS = 15;

/** Shares a block's remaining time so that its open rotations, the one under way too, come out equally long. */
export function retimed(
  open: readonly Turn[],
  count: number,
  secondsLeft: number,
  blockSeconds: number,
): Turn[] {
  const { blockId } = open[0]!;
  const spent = sumOf(open, 'secondsSpent');
  const notice = Math.min(SHORTEST_NOTICE_SECONDS, Math.ceil(secondsLeft / count));
  const first = Math.max(Math.ceil((secondsLeft + spent) / count) - spent, notice);
  return [first, ...evenShares(secondsLeft - first, count - 1)].map((share, index) => ({
    blockId,
    blockSeconds,
    secondsLeft: share,
    secondsSpent: index === 0 ? spent : 0,
  }));
}

function openTurns(block: Block, open: Turn[], rotationsDone: number): Turn[] {
  if (!open[0]) return freshTurns(block);
  const count = Math.max(1, rotationCount(block) - rotationsDone);
  const change = block.minutes * MINUTE_SECONDS - open[0].blockSeconds;
  if (change === 0 && count === open.length) return open;

  // An edit leaves up to a minute on the clock: typing "15" passes through "1", which must not end the block.
  const before = sumOf(open, 'secondsLeft');
  const after = Math.max(before + change, Math.min(before, MINUTE_SECONDS));
  if (after === before && count === open.length) return open;
  return retimed(open, count, after, open[0].blockSeconds + after - before);
}

/**
 * Takes in edits to the plan from this instant on. The block under way goes on, finished blocks stay finished,
 * and all the others follow in the plan's order.
 */
export function followPlan(run: Run, blocks: readonly Block[]): Run {
  if (isOver(run)) return run;
  const blockIds = new Set(blocks.map(({ id }) => id));
  const past = run.turns.slice(0, run.index).filter(({ blockId }) => blockIds.has(blockId));
  const open = run.turns.slice(run.index);
  const begun = new Set([...past, open[0]!].map(({ blockId }) => blockId));
  const remaining = [
    ...blocks.filter(({ id }) => id === open[0]!.blockId),
    ...blocks.filter(({ id }) => !begun.has(id)),
  ];
  const ahead = remaining.flatMap((block) =>
    openTurns(block, turnsOfBlock(open, block.id), turnsOfBlock(past, block.id).length),
  );
  return { ...run, turns: [...past, ...ahead], index: past.length };
}
