import { AI_LIMITS } from '@/constants/ai';
import type { AgeGroup } from '@/constants/sports';
import type { BlockKind } from '@/types/fields';
import { isHard, MOST_HARD_IN_A_ROW } from '@/utils/analysis/workload';
import { type Candidate, isMainPart, scoreWithin, weightOf } from '@/utils/builder/candidates';
import { lowest } from '@/utils/diagram/vectors';
import { totalMinutes } from '@/utils/plan/blocks';
import { ageOf } from '@/utils/sport';

// The drills and games between the warmup and the cooldown.

/** Leaves room for two warmups and a cooldown. */
const MOST_BLOCKS = AI_LIMITS.blocksPerDraft - 3;
const SHORTEST_FOR_TWO_BLOCKS = 14;
/** A gap this small is spread over the chosen blocks instead of getting a filler. */
const SLACK = 0.15;
const POINTS = { wantedKind: 6, perHardBlock: -1.5, perLookalike: -0.6 };

interface Slot {
  readonly minutes: number;
  readonly ageGroup: AgeGroup;
  /** How many hard blocks lead straight into it. */
  readonly hardBefore: number;
}

export const usualMinutes = (chosen: readonly Candidate[]): number =>
  totalMinutes(chosen.map(({ drill }) => drill));

export const ofKind = <Choice extends Candidate>(candidates: readonly Choice[], kind: BlockKind): Choice[] =>
  candidates.filter(({ drill }) => drill.kind === kind);

const countHard = (chosen: readonly Candidate[]): number =>
  chosen.filter(({ drill }) => isHard(drill)).length;

/** Whether there are enough easier blocks to stand between the hard ones. */
function canBeSpacedOut(chosen: readonly Candidate[], hardBefore: number): boolean {
  const hard = countHard(chosen);
  return (
    hardBefore <= MOST_HARD_IN_A_ROW && hardBefore + hard <= MOST_HARD_IN_A_ROW * (chosen.length - hard + 1)
  );
}

/** A skill first and then a game; after that, whichever is short of its share. The youngest play more. */
function wantedKind(chosen: readonly Candidate[], { minutes, ageGroup }: Slot): BlockKind {
  if (chosen.length < 2) return chosen[0]?.drill.kind === 'drill' ? 'game' : 'drill';
  const gameShare = ageOf(ageGroup) <= 9 ? 0.5 : 0.4;
  const gamesLack = minutes * gameShare - usualMinutes(ofKind(chosen, 'game'));
  const drillsLack = minutes * (1 - gameShare) - usualMinutes(ofKind(chosen, 'drill'));
  return gamesLack > drillsLack ? 'game' : 'drill';
}

function chooseNext<Choice extends Candidate>(
  pool: Choice[],
  chosen: Choice[],
  slot: Slot,
): Choice | undefined {
  const room = slot.minutes - usualMinutes(chosen);
  const kind = wantedKind(chosen, slot);
  const isEssential = chosen.length < (slot.minutes < SHORTEST_FOR_TWO_BLOCKS ? 1 : 2);
  if (!isEssential && room <= slot.minutes * SLACK) return undefined;

  const open = pool.filter(
    (candidate) =>
      !chosen.includes(candidate) &&
      (isEssential || candidate.drill.minutes < room * 2) &&
      (!isHard(candidate.drill) || canBeSpacedOut([...chosen, candidate], slot.hardBefore)),
  );
  const covered = chosen.flatMap(({ topics }) => topics);
  const hardSoFar = countHard(chosen);
  const balance = ({ drill, topics }: Choice): number =>
    2 * weightOf(topics.filter((topic) => !covered.includes(topic))) +
    (drill.kind === kind ? POINTS.wantedKind : 0) +
    (isHard(drill) ? POINTS.perHardBlock * hardSoFar : 0) +
    POINTS.perLookalike * chosen.filter((other) => other.drill.tags[0] === drill.tags[0]).length;
  const essentials = isEssential ? ofKind(open, kind) : [];
  return lowest(
    essentials.length > 0 ? essentials : open,
    (candidate) => -scoreWithin(candidate, room) - balance(candidate),
  );
}

/** Skills from easy to hard, then games up to the longest. A long stretch of skills gets a game in its middle. */
function teachingOrder<Choice extends Candidate>(chosen: Choice[]): Choice[] {
  const skills = ofKind(chosen, 'drill').sort(
    ({ drill: first }, { drill: second }) =>
      first.intensity - second.intensity || (first.ages?.min ?? 0) - (second.ages?.min ?? 0),
  );
  const games = ofKind(chosen, 'game').sort(
    ({ drill: first }, { drill: second }) =>
      first.minutes - second.minutes || first.intensity - second.intensity,
  );
  if (skills.length >= 4 && games.length >= 2) {
    skills.splice(Math.ceil(skills.length / 2), 0, ...games.splice(0, Math.floor(games.length / 2)));
  }
  return [...skills, ...games];
}

/** Keeps to the given order except where that would end in three hard blocks in a row. */
function spacedOut<Choice extends Candidate>(waiting: Choice[], hardBefore: number): Choice[] {
  const runAfter = ({ drill }: Choice): number => (isHard(drill) ? hardBefore + 1 : 0);
  const without = (taken: Choice): Choice[] => waiting.filter((other) => other !== taken);
  const next = waiting.find((candidate) => canBeSpacedOut(without(candidate), runAfter(candidate)));
  return next ? [next, ...spacedOut(without(next), runAfter(next))] : [];
}

/** In running order. Their usual minutes come near the slot's, unless the library runs out. */
export function chooseMainPart<Choice extends Candidate>(
  candidates: readonly Choice[],
  slot: Slot,
): Choice[] {
  const pool = candidates.filter(({ drill }) => isMainPart(drill));
  const chosen: Choice[] = [];
  while (chosen.length < MOST_BLOCKS) {
    const next = chooseNext(pool, chosen, slot);
    if (!next) break;
    chosen.push(next);
  }
  return spacedOut(teachingOrder(chosen), slot.hardBefore);
}
