import { conflictedIds } from '@/utils/season/conflicts';
import { type DateRange, nearestDayIn } from '@/utils/season/date-range';
import type { ScheduleEntry } from '@/utils/season/entries';
import { monthOf, monthRange } from '@/utils/season/months';
import {
  entriesAround,
  entriesBetween,
  isOnCalendar,
  type ScheduleTables,
  touches,
} from '@/utils/season/schedule';
import { datePart, plusDays } from '@/utils/wall-clock';

export interface DayMarks {
  /** One for each entry. */
  types: ScheduleEntry['type'][];
  hasConflict: boolean;
}

function daysOf(entry: ScheduleEntry, range: DateRange): string[] {
  const last = nearestDayIn(range, datePart(entry.end));
  const days = [nearestDayIn(range, datePart(entry.start))];
  while (days.at(-1)! < last) days.push(plusDays(days.at(-1)!, 1));
  return days.filter((date) => touches(entry, { startDate: date, endDate: date }));
}

/** By date, for the days of the month that have anything on. */
export function monthMarks(tables: ScheduleTables, seasonId: string, month: string): Map<string, DayMarks> {
  const range = monthRange(month);
  const everyTeam = entriesBetween(tables, range);
  const entries = everyTeam.filter((entry) => isOnCalendar(entry, seasonId));
  // One that runs into another month may have its clash there.
  const spillsOver = entries.some(({ start, end }) => monthOf(start) !== monthOf(end));
  const conflicted = conflictedIds(spillsOver ? entriesAround(tables, entries) : everyTeam);

  const marks = new Map<string, DayMarks>();
  for (const entry of entries) {
    for (const date of daysOf(entry, range)) {
      const day = marks.get(date) ?? { types: [], hasConflict: false };
      day.types.push(entry.type);
      day.hasConflict ||= conflicted.has(entry.id);
      marks.set(date, day);
    }
  }
  return marks;
}
