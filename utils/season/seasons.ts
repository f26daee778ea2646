import type { Season } from '@/types/records';
import { compareKeys } from '@/utils/lists';
import { daysBetween } from '@/utils/wall-clock';

/** Those under way, then those to come, then those that are over; in each, the nearest to today first. */
export function byRelevance(seasons: readonly Season[], today: string): Season[] {
  const stage = ({ startDate, endDate }: Season): number => (endDate < today ? 2 : Number(startDate > today));
  const distance = ({ startDate, endDate }: Season): number =>
    Math.abs(daysBetween(endDate < today ? endDate : startDate, today));
  return [...seasons].sort(
    (first, second) =>
      stage(first) - stage(second) || distance(first) - distance(second) || compareKeys(first.id, second.id),
  );
}
