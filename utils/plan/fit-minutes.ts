import { LIMITS } from '@/constants/limits';

/**
 * Rescales block lengths to total exactly `target`, keeping their proportions and each within 1–120.
 * Null when that many blocks can't make that total.
 */
export function fitMinutes(minutes: readonly number[], target: number): number[] | null {
  if (target < minutes.length || target > minutes.length * LIMITS.blockMinutes) return null;
  const shares = minutes.map((weight) => ({ weight, given: 1 }));
  // Sainte-Laguë apportionment: each minute goes to the block that is furthest below its share.
  const claim = ({ weight, given }: (typeof shares)[number]): number =>
    given < LIMITS.blockMinutes ? weight / (given + 0.5) : -1;
  for (let left = target - shares.length; left > 0; left -= 1) {
    shares.reduce((best, share) => (claim(share) > claim(best) ? share : best)).given += 1;
  }
  return shares.map(({ given }) => given);
}
