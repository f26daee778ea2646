import type { Plan, Tables } from '@/types/records';
import { sortedByKey } from '@/utils/lists';
import { createSearch } from '@/utils/search';

/** The next practice first, then past ones from the latest back. */
export function upcomingFirst(plans: readonly Plan[], today: string): Plan[] {
  const byTime = sortedByKey(plans, ({ date, startTime, id }) => date + startTime + id);
  return [
    ...byTime.filter(({ date }) => date >= today),
    ...byTime.filter(({ date }) => date < today).reverse(),
  ];
}

export function createPlanSearch(
  plans: readonly Plan[],
  locations: Tables['locations'],
): (query: string) => readonly Plan[] {
  return createSearch(plans, ({ title, sport, focusTags, locationId }) => [
    title,
    sport,
    ...focusTags,
    locations.get(locationId ?? '')?.name ?? '',
  ]);
}

/** The plans with a heading before each period. */
export function withHeadings(plans: readonly Plan[], today: string): (Plan | string)[] {
  const periodOf = ({ date }: Plan): string =>
    date === today ? 'Today' : date > today ? 'Upcoming' : 'Past';
  return plans.flatMap((plan, index) => {
    const previous = plans[index - 1];
    return previous && periodOf(previous) === periodOf(plan) ? plan : [periodOf(plan), plan];
  });
}
