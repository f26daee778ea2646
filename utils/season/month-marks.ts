import { conflictedIds } from '@/utils/season/conflicts';
import type { ScheduleEntry } from '@/utils/season/entries';
import { monthRange } from '@/utils/season/months';
import {
  entriesAround,
  entriesBetween,
  isOnCalendar,
  type ScheduleTables,
  touches,
} from '@/utils/season/schedule';
import { plusDays } from '@/utils/wall-clock';

export interface DayMarks {
  /** One for each entry. */
  readonly types: readonly ScheduleEntry['type'][];
  readonly hasConflict: boolean;
}

/** By date, for the days of the month that have anything on. */
export function monthMarks(tables: ScheduleTables, seasonId: string, month: string): Map<string, DayMarks> {
  const range = monthRange(month);
  const entries = entriesBetween(tables, range).filter((entry) => isOnCalendar(entry, seasonId));
  const conflicted = conflictedIds(entriesAround(tables, entries));
  const marks = new Map<string, DayMarks>();
  for (let date = range.startDate; date <= range.endDate; date = plusDays(date, 1)) {
    const day = { startDate: date, endDate: date };
    const thatDay = entries.filter((entry) => touches(entry, day));
    if (thatDay.length === 0) continue;
    marks.set(date, {
      types: thatDay.map(({ type }) => type),
      hasConflict: thatDay.some(({ id }) => conflicted.has(id)),
    });
  }
  return marks;
}
