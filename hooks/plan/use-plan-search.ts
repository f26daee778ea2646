import { useMemo } from 'react';
import { useRecords, useTable } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import type { Plan } from '@/types/records';
import { createPlanSearch, upcomingFirst } from '@/utils/plan/plan-list';

/** The plans that match what was typed, upcoming first. */
export function usePlanSearch(query: string): readonly Plan[] {
  const plans = useRecords('plans');
  const locations = useTable('locations');
  const today = useToday();
  const search = useMemo(
    () => createPlanSearch(upcomingFirst(plans, today), locations),
    [plans, today, locations],
  );
  return useMemo(() => search(query), [search, query]);
}
