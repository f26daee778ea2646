import { namedClock } from '@/utils/import/schedule/clocks';
import {
  type Columns,
  findColumns,
  scheduleHeaderScore,
  zoneInHeading,
} from '@/utils/import/schedule/columns';
import {
  chooseDateOrder,
  type DateCell,
  fitsWeekday,
  placeDate,
  type Span,
  yearSpan,
} from '@/utils/import/schedule/date-column';
import { type Line, toLines } from '@/utils/import/schedule/lines';
import { assertEventCount, type Draft, type Reading, RowError } from '@/utils/import/schedule/draft';
import { isYes, readDetails } from '@/utils/import/schedule/row-details';
import { type Assume, readWhen, type TimeContext } from '@/utils/import/schedule/row-times';
import { parseDuration, parseTimes } from '@/utils/import/schedule/time-text';
import { ImportError } from '@/utils/import/source';
import { cellAt, findHeader, skippedRow } from '@/utils/import/table';
import type { DateOrder, DateOrderQuestion, ScheduleOptions, Sheet, TableRow } from '@/utils/import/types';
import { isPlaceholder, quote } from '@/utils/import/words';

interface Context extends TimeContext {
  readonly header: TableRow;
  readonly columns: Columns;
  readonly order: DateOrder;
  readonly span: Span | null;
}

const NO_DATES =
  'No column of dates was found. Give the table a row of headings such as Date, Time, Title and Location.';
const ROWS_LISTED = 5;

function readDate({ date: written, text }: DateCell, { order, span }: Context, assume: Assume): string {
  if (written.year === null && written.weekday === null && !span) {
    throw new RowError(`${quote(text)} has no year, so a last date is needed.`);
  }
  const date = placeDate(written, order, span);
  if (!date) throw new RowError(`There is no such date as ${quote(text)}.`);
  if (written.year === null) assume(`No year, so placed in ${date.slice(0, 4)}`);
  return date;
}

function readLine(line: Line, context: Context, assume: Assume): Draft {
  const { cell, dateText, first, last } = line;
  if (line.row.cells.join() === context.header.cells.join()) throw new RowError('A row of headings.');
  if (line.isDateHeading) throw new RowError('Only a date.');
  if (!first) {
    throw new RowError(
      isPlaceholder(dateText)
        ? 'No date.'
        : `${quote(dateText)} is not a date such as 2027-03-14 or 14 Mar 2027.`,
    );
  }
  if (!last && !isPlaceholder(cell('endDate')))
    throw new RowError(`The end, ${quote(cell('endDate'))}, is not a date.`);
  const details = readDetails(cell);
  const date = readDate(first, context, assume);
  if (line.isDateInherited) assume('No date, so given the one above');
  if (!fitsWeekday(date, first.date.weekday))
    assume("The weekday doesn't match the date, and the date was used");
  const times = {
    date,
    endDate: last ? readDate(last, { ...context, span: { from: date, until: date } }, assume) : null,
    startText: isYes(cell('allDay')) ? 'all day' : line.startText,
    endText: line.endText,
    zoneText: cell('zone'),
    duration: parseDuration(cell('duration'), cellAt(context.header, context.columns.duration)),
  };
  return { ...details, ...readWhen(times, context, assume) };
}

function timeContext(header: TableRow, columns: Columns, lines: readonly Line[], zone: string): TimeContext {
  const times = lines.flatMap(({ startText, endText }) =>
    [startText, endText].flatMap((text) => parseTimes(text)?.times ?? []),
  );
  const dials = new Set(times.map(({ dial }) => dial));
  const clocks = [columns.start, columns.date].map((column) =>
    namedClock(zoneInHeading(cellAt(header, column)), zone),
  );
  return { zone, is24Hour: dials.has(24) && !dials.has(12), headingClock: clocks.find(Boolean) ?? null };
}

function describeAssumption([assumption, rows]: [string, number[]]): string {
  const more = rows.length > ROWS_LISTED ? ` and ${rows.length - ROWS_LISTED} more` : '';
  return `${assumption}: ${rows.length === 1 ? 'row' : 'rows'} ${rows.slice(0, ROWS_LISTED).join(', ')}${more}.`;
}

export function readTable({ rows }: Sheet, options: ScheduleOptions): Reading | DateOrderQuestion {
  // Even with a date heading above each event, a table holds no more rows than twice its events.
  assertEventCount(Math.floor(rows.length / 2));
  const at = findHeader(rows, scheduleHeaderScore);
  const header = rows[at];
  if (!header) throw new ImportError(NO_DATES);
  const body = rows.slice(at + 1);
  const notices: string[] = [];
  const columns = findColumns(header, body, notices);
  const lines = toLines(body, columns, header.cells.length);
  const dates = lines.flatMap(({ first, last }) => [first ?? [], last ?? []].flat());
  if (columns.date === undefined && dates.length === 0) throw new ImportError(NO_DATES);
  const order = chooseDateOrder(dates, options);
  if (typeof order !== 'string') return order;

  const span = yearSpan(dates, order, options);
  const context = { header, columns, order, span, ...timeContext(header, columns, lines, options.zone) };
  const skipped = rows.slice(0, at).map((row) => skippedRow(row, 'Above the headings.'));
  const assumptions = new Map<string, number[]>();
  const rowOfDraft = new Map<string, number>();
  const drafts = lines.flatMap((line) => {
    try {
      const assumed = new Set<string>();
      const draft = readLine(line, context, (assumption) => assumed.add(assumption));
      const likeness = JSON.stringify([draft.start, line.row.cells]);
      if (rowOfDraft.has(likeness)) throw new RowError(`The same as row ${rowOfDraft.get(likeness)}.`);
      rowOfDraft.set(likeness, line.row.number);
      for (const assumption of assumed) {
        if (!assumptions.has(assumption)) assumptions.set(assumption, []);
        assumptions.get(assumption)!.push(line.row.number);
      }
      return [draft];
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      skipped.push(skippedRow(line.row, error.message));
      return [];
    }
  });
  return { drafts, skipped, notices: [...notices, ...[...assumptions].map(describeAssumption)] };
}
