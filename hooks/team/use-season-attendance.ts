import { useMemo } from 'react';
import { useCurrentSeason } from '@/hooks/season/use-current-season';
import { useScheduleTables } from '@/hooks/season/use-schedule-tables';
import { useServerDocuments } from '@/hooks/use-server-documents';
import { useToday } from '@/hooks/use-today';
import { useWorkspace } from '@/hooks/use-workspace';
import type { ServerQuery } from '@/lib/sync/ports';
import { attendanceSchema } from '@/types/attendance';
import type { Season } from '@/types/records';
import { collectionPath } from '@/utils/edits/records';
import { type RollCall, rollCalls, talliesByAthlete, type Tally } from '@/utils/team/season-attendance';

export interface SeasonAttendance {
  /** The coach's own season that is on show. Without one, every practice counts. */
  readonly season: Season | undefined;
  /** Those to come included. */
  readonly calls: readonly RollCall[];
  /** Up to today. */
  readonly held: readonly RollCall[];
  /** By athlete, over the practices held. */
  readonly tallies: ReadonlyMap<string, Tally>;
  readonly isLoaded: boolean;
}

export function useSeasonAttendance(): SeasonAttendance {
  const { uid } = useWorkspace();
  const today = useToday();
  const tables = useScheduleTables();
  const current = useCurrentSeason();
  const season = [current.season, ...current.seasons].find((candidate) => candidate?.ownerId === uid);

  const inSeason = (seasonId: string | null): ServerQuery => ({
    path: collectionPath(uid, 'attendance'),
    where: [['seasonId', '==', seasonId]],
  });
  const { documents: ofSeason } = useServerDocuments(season ? inSeason(season.id) : null, attendanceSchema);
  const { documents: ofNoSeason } = useServerDocuments(inSeason(null), attendanceSchema);

  return useMemo(() => {
    const calls = rollCalls([...(ofNoSeason ?? []), ...(ofSeason ?? [])], tables, season);
    const held = calls.filter(({ date }) => date <= today);
    return {
      season,
      calls,
      held,
      tallies: talliesByAthlete(held),
      isLoaded: Boolean(ofSeason && ofNoSeason),
    };
  }, [ofSeason, ofNoSeason, tables, season, today]);
}
