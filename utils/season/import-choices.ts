import type { ScheduleRow } from '@/utils/import/types';
import { foldWords } from '@/utils/import/words';
import type { DateRange } from '@/utils/season/date-range';
import { touches } from '@/utils/season/schedule';

/** What the coach has set in an import's preview. The maps are keyed by `importKey`. */
export interface ImportChoices {
  readonly team: string | null;
  readonly search: string;
  /** For every row, or null for what the reader made of each. */
  readonly type: ScheduleRow['type'] | null;
  readonly rowTypes: Readonly<Record<string, ScheduleRow['type']>>;
  readonly ticks: Readonly<Record<string, boolean>>;
}

export interface PreviewRow extends ScheduleRow {
  readonly isInSeason: boolean;
  readonly isTicked: boolean;
}

export const NO_CHOICES: ImportChoices = { team: null, search: '', type: null, rowTypes: {}, ticks: {} };

/** The rows that pass the filters. Those outside the season start unticked. */
export function previewRows(
  rows: readonly ScheduleRow[],
  { team, search, type, rowTypes, ticks }: ImportChoices,
  season: DateRange,
): PreviewRow[] {
  const wanted = foldWords(search);
  return rows
    .filter((row) => team === null || row.teams.includes(team))
    .filter((row) => !wanted || foldWords(`${row.title} ${row.location} ${row.area}`).includes(wanted))
    .map((row) => {
      const isInSeason = touches(row, season);
      return {
        ...row,
        type: rowTypes[row.importKey] ?? type ?? row.type,
        isInSeason,
        isTicked: ticks[row.importKey] ?? isInSeason,
      };
    });
}
