import { useMemo } from 'react';
import { useRecords } from '@/hooks/use-records';
import type { RecordOf, SEASON_PART_KINDS } from '@/types/records';

type KindInSeason = (typeof SEASON_PART_KINDS)[number] | 'plans';

/** None, without a season. */
export function useSeasonRecords<Kind extends KindInSeason>(
  kind: Kind,
  seasonId: string | null | undefined,
): readonly RecordOf<Kind>[] {
  const records = useRecords(kind);
  return useMemo(
    () => (seasonId ? records.filter((record) => record.seasonId === seasonId) : []),
    [records, seasonId],
  );
}
