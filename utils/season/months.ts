import type { DateRange } from '@/utils/season/date-range';
import { asUtcDate, plusDays } from '@/utils/wall-clock';

// A month is its first day. Weekdays run from 0 for Sunday to 6 for Saturday.

export const monthOf = (date: string): string => `${date.slice(0, 7)}-01`;
export const dayOfMonth = (date: string): number => Number(date.slice(8, 10));
export const weekdayOf = (date: string): number => asUtcDate(date).getUTCDay();

const monthIndex = (date: string): number => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

export function plusMonths(month: string, months: number): string {
  const date = asUtcDate(month);
  date.setUTCMonth(date.getUTCMonth() + months);
  return monthOf(date.toISOString());
}

export function monthRange(month: string): DateRange {
  return { startDate: month, endDate: plusDays(plusMonths(month, 1), -1) };
}

export function weekStart(date: string, firstWeekday: number): string {
  return plusDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
}

export function weekAround(date: string, firstWeekday: number): string[] {
  const start = weekStart(date, firstWeekday);
  return Array.from({ length: 7 }, (_, index) => plusDays(start, index));
}

/** Whole weeks, so the first and last may hold days of the months on either side. */
export function monthWeeks(month: string, firstWeekday: number): string[][] {
  const { endDate } = monthRange(month);
  const weeks: string[][] = [];
  for (let start = weekStart(month, firstWeekday); start <= endDate; start = plusDays(start, 7))
    weeks.push(weekAround(start, firstWeekday));
  return weeks;
}

/** The months that begin in the range, evenly thinned to at most `most`. */
export function monthTicks({ startDate, endDate }: DateRange, most: number): string[] {
  const first = plusMonths(monthOf(plusDays(startDate, -1)), 1);
  const count = monthIndex(endDate) - monthIndex(first) + 1;
  const step = Math.max(Math.ceil(count / most), 1);
  return Array.from({ length: Math.ceil(count / step) }, (_, index) => plusMonths(first, index * step));
}
