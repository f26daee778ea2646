import type { Plan } from '@/types/records';
import { sortedByKey } from '@/utils/lists';

/** Plans to come, soonest first, and then past ones, latest first. */
export function nearestFirst(plans: readonly Plan[], today: string): Plan[] {
  const byTime = sortedByKey(plans, ({ date, startTime }) => date + startTime);
  return [
    ...byTime.filter(({ date }) => date >= today),
    ...byTime.filter(({ date }) => date < today).reverse(),
  ];
}
