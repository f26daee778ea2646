import { type Columns, holdsDate } from '@/utils/import/schedule/columns';
import type { DateCell } from '@/utils/import/schedule/date-column';
import { parseDates, splitDateAndTime, weekdayNamed } from '@/utils/import/schedule/date-text';
import type { Cells } from '@/utils/import/schedule/row-details';
import { isCancelledStatus } from '@/utils/import/schedule/titles';
import { cellAt, filledCells } from '@/utils/import/table';
import type { TableRow } from '@/utils/import/types';

/** A table's row with its dates and times picked out, whichever columns they were in. */
export interface Line {
  readonly row: TableRow;
  readonly cell: Cells;
  readonly dateText: string;
  readonly first: DateCell | undefined;
  readonly last: DateCell | undefined;
  readonly startText: string;
  readonly endText: string;
  /** A date on a row of its own, above that day's events. */
  readonly isDateHeading: boolean;
  readonly isDateInherited: boolean;
}

const timeIn = (cell: string): string => (holdsFullDate(cell) ? splitDateAndTime(cell).time : cell);

/** In a column of times, "6-8" and "18.30" are not dates. */
function holdsFullDate(cell: string): boolean {
  return parseDates(splitDateAndTime(cell).date).some(
    ({ isOrdered, year }) => isOrdered || (year !== null && !/\..*-|-.*\./.test(cell)),
  );
}

function datesIn(text: string, row: TableRow): DateCell[] {
  return parseDates(splitDateAndTime(text).date).map((date) => ({ row: row.number, text, date }));
}

export function toLines(rows: readonly TableRow[], columns: Columns, width: number): Line[] {
  const isSplitDate = columns.date === undefined && columns.month !== undefined;
  let dateAbove = '';
  return rows.map((row) => {
    const cell: Cells = (role) => cellAt(row, columns[role]);
    const [lead = '', ...rest] = filledCells(row);
    const isDateHeading = width > 1 && rest.length === 0 && holdsDate(lead) && !splitDateAndTime(lead).time;
    const ownDate = isSplitDate ? `${cell('weekday')} ${cell('month')} ${cell('year')}`.trim() : cell('date');
    // Merged cells leave the date on the first of a day's rows only.
    const isDateInherited = !ownDate && dateAbove !== '' && /\d/.test(cell('start'));
    const dateText = isDateHeading ? lead : isDateInherited ? dateAbove : ownDate;
    const [first, rangeEnd] = datesIn(dateText, row);
    dateAbove = first ? dateText : '';

    const endDateText = cell('endDate') || (holdsFullDate(cell('end')) ? cell('end') : '');
    const start =
      isCancelledStatus(cell('start')) || columns.start === columns.date ? '' : timeIn(cell('start'));
    const written = first && {
      ...first.date,
      isOrdered: first.date.isOrdered || isSplitDate,
      weekday: first.date.weekday ?? weekdayNamed(cell('weekday')),
    };
    return {
      row,
      cell,
      dateText,
      first: written && { ...first, date: written },
      last: datesIn(endDateText, row)[0] ?? rangeEnd,
      startText: start || splitDateAndTime(dateText).time,
      endText: timeIn(cell('end')) || splitDateAndTime(cell('endDate')).time,
      isDateHeading,
      isDateInherited,
    };
  });
}
