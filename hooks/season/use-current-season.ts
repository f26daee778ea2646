import { useMemo } from 'react';
import { useDeviceValue } from '@/hooks/use-device-value';
import { useRecords } from '@/hooks/use-records';
import { useToday } from '@/hooks/use-today';
import { idSchema } from '@/types/fields';
import type { Season } from '@/types/records';
import { byRelevance } from '@/utils/season/seasons';

interface CurrentSeason {
  /** It may be one that another coach shares. */
  readonly season: Season | undefined;
  readonly seasons: readonly Season[];
  choose(seasonId: string): void;
}

/** The season on show: the one last chosen on this device, or else the one under way. */
export function useCurrentSeason(): CurrentSeason {
  const records = useRecords('seasons');
  const today = useToday();
  const [chosenId, choose] = useDeviceValue('currentSeason', idSchema);
  const seasons = useMemo(() => byRelevance(records, today), [records, today]);
  return { season: seasons.find(({ id }) => id === chosenId) ?? seasons[0], seasons, choose };
}
