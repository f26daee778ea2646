import { daysBetween } from '@/utils/wall-clock';

/** Both ends are included. */
export interface DateRange {
  readonly startDate: string;
  readonly endDate: string;
}

export const isWithin = ({ startDate, endDate }: DateRange, date: string): boolean =>
  startDate <= date && date <= endDate;

export const dayCount = ({ startDate, endDate }: DateRange): number => daysBetween(startDate, endDate) + 1;

export function nearestDayIn({ startDate, endDate }: DateRange, date: string): string {
  if (date < startDate) return startDate;
  return date > endDate ? endDate : date;
}

/** From 0 to 1. `partOfDay` is 0 for the start of the date and 1 for its end. */
export function positionIn(range: DateRange, date: string, partOfDay: number = 0.5): number {
  return Math.min(Math.max((daysBetween(range.startDate, date) + partOfDay) / dayCount(range), 0), 1);
}

/** The first seven days are week 1. */
export const weekNumber = ({ startDate }: DateRange, date: string): number =>
  Math.floor(daysBetween(startDate, date) / 7) + 1;
