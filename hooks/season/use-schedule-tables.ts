import { useMemo } from 'react';
import { useTable } from '@/hooks/use-records';
import type { ScheduleTables } from '@/utils/season/schedule';

export function useScheduleTables(): ScheduleTables {
  const events = useTable('events');
  const plans = useTable('plans');
  const seasons = useTable('seasons');
  const locations = useTable('locations');
  return useMemo(() => ({ events, plans, seasons, locations }), [events, plans, seasons, locations]);
}
