import { toDate, type WrittenDate } from '@/utils/import/schedule/date-text';
import { ImportError } from '@/utils/import/source';
import {
  DATE_ORDERS,
  type DateOrder,
  type DateOrderQuestion,
  type ScheduleOptions,
} from '@/utils/import/types';
import { quote } from '@/utils/import/words';
import { asUtcDate, daysBetween, localDate, plusDays } from '@/utils/wall-clock';

export interface DateCell {
  readonly row: number;
  readonly text: string;
  readonly date: WrittenDate;
}

/** The dates among which one with no year is placed. */
export interface Span {
  readonly from: string;
  readonly until: string;
}

/** How far outside the season a matching weekday may pull a date that has no year. */
const WEEKDAY_REACH_DAYS = 90;

export const fitsWeekday = (date: string, weekday: number | null): boolean =>
  weekday === null || asUtcDate(date).getUTCDay() === weekday;

/** The season, or else the dates in the column that do have a year. */
export function yearSpan(
  cells: readonly DateCell[],
  order: DateOrder,
  { from, until }: ScheduleOptions,
): Span | null {
  if (until) return { from: from ?? plusDays(until, -364), until };
  if (from) return { from, until: plusDays(from, 364) };
  const dated = cells
    .flatMap(({ date }) => (date.year === null ? [] : (toDate(date, order, date.year) ?? [])))
    .sort();
  return dated.length > 0 ? { from: dated[0]!, until: dated.at(-1)! } : null;
}

/** Null if there is no such day. With no span, a date without a year is placed near today, by its weekday. */
export function placeDate(written: WrittenDate, order: DateOrder, span: Span | null): string | null {
  if (written.year !== null) return toDate(written, order, written.year);
  const { from, until } = span ?? { from: localDate(), until: localDate() };
  const distance = (date: string): number =>
    Math.max(0, daysBetween(date, from), daysBetween(until, date)) +
    (fitsWeekday(date, written.weekday) ? 0 : span ? WEEKDAY_REACH_DAYS : 366);
  const candidates = [-1, 0, 1, 2].flatMap(
    (offset) => toDate(written, order, Number(from.slice(0, 4)) + offset) ?? [],
  );
  return candidates.sort((a, b) => distance(a) - distance(b) || a.localeCompare(b))[0] ?? null;
}

/** Settles day/month order from the whole column: a number over 12, else the weekdays, else the coach. */
export function chooseDateOrder(
  cells: readonly DateCell[],
  options: ScheduleOptions,
): DateOrder | DateOrderQuestion {
  const spans = {
    'day-first': yearSpan(cells, 'day-first', options),
    'month-first': yearSpan(cells, 'month-first', options),
  };
  const read = ({ date }: DateCell, order: DateOrder): string | null => placeDate(date, order, spans[order]);
  const open = cells.filter(
    (cell) =>
      !cell.date.isOrdered &&
      cell.date.first !== cell.date.second &&
      DATE_ORDERS.some((order) => read(cell, order)),
  );
  const dayFirst = open.find(({ date }) => date.first > 12);
  const monthFirst = open.find(({ date }) => date.second > 12);
  if (dayFirst && monthFirst) {
    throw new ImportError(
      `The dates are mixed: row ${dayFirst.row} has the day first (${quote(dayFirst.text)}) and row ${monthFirst.row} the month first (${quote(monthFirst.text)}). Write them all one way.`,
    );
  }
  const [sample] = open;
  if (monthFirst) return 'month-first';
  if (dayFirst || !sample) return 'day-first';
  if (options.dateOrder) return options.dateOrder;

  const fitting = DATE_ORDERS.filter((order) =>
    open.every((cell) => fitsWeekday(read(cell, order)!, cell.date.weekday)),
  );
  if (fitting.length === 1) return fitting[0]!;
  const readings = { 'day-first': read(sample, 'day-first')!, 'month-first': read(sample, 'month-first')! };
  return {
    status: 'ask-date-order',
    message: `Does the day or the month come first? ${quote(sample.text)} in row ${sample.row} can be read either way, and no other date settles it.`,
    sample: sample.text,
    readings,
  };
}
