import { useOwnRecords } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import type { Season } from '@/types/records';

/** The signed-in coach's own seasons that have not ended. */
export function useActiveSeasons(): Season[] {
  const today = useToday();
  return useOwnRecords('seasons').filter(({ endDate }) => endDate >= today);
}
