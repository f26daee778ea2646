import { type Clock, namedClock } from '@/utils/import/schedule/clocks';
import { RowError, type When, wholeDays } from '@/utils/import/schedule/draft';
import {
  DAY_MINUTES,
  NOON,
  parseTimes,
  type WrittenTime,
  type WrittenTimes,
} from '@/utils/import/schedule/time-text';
import { quote } from '@/utils/import/words';
import { wallClockAt } from '@/utils/time-zone';
import { minutesBetween, plusMinutes } from '@/utils/wall-clock';

interface RowTimes {
  readonly date: string;
  readonly endDate: string | null;
  readonly startText: string;
  readonly endText: string;
  readonly zoneText: string;
  readonly duration: number | null;
}

export interface TimeContext {
  readonly zone: string;
  /** Some time in the table is plainly on the 24-hour clock, and none has am or pm. */
  readonly is24Hour: boolean;
  readonly headingClock: Clock | null;
}

/** Records an assumption made about the row. */
export type Assume = (assumption: string) => void;

const forward = (from: number, to: number, cycle: number): number => (((to - from) % cycle) + cycle) % cycle;

function readTimes(text: string): WrittenTimes {
  const times = parseTimes(text);
  if (!times) throw new RowError(`${quote(text)} is not a time such as 18:30 or 6:30 pm.`);
  return times;
}

function startMinutes(
  start: WrittenTime,
  end: WrittenTime | undefined,
  text: string,
  is24Hour: boolean,
  assume: Assume,
): number {
  if (start.dial) return start.minutes;
  // In "6:30-8pm" and "11-1pm", the start is the last such time before the end.
  if (end?.dial === 12) return forward(forward(start.minutes, end.minutes, NOON), end.minutes, DAY_MINUTES);
  const hour = Math.floor(start.minutes / 60);
  if (is24Hour || hour === 12) return start.minutes;
  if (hour === 6 || hour === 7)
    throw new RowError(`${quote(text)} could be morning or evening. Add am or pm.`);
  assume(`No am or pm, so read as ${hour < 6 ? 'afternoon' : 'morning'}`);
  return start.minutes + (hour < 6 ? NOON : 0);
}

function endOf(row: RowTimes, start: string, end: WrittenTime | undefined): string | null {
  const lastDate = row.endDate === row.date ? null : row.endDate;
  if (lastDate) return plusMinutes(lastDate, end?.minutes ?? DAY_MINUTES - 1);
  if (!end) return row.duration ? plusMinutes(start, row.duration) : null;
  const startsAt = minutesBetween(row.date, start);
  const length =
    end.minutes > startsAt
      ? end.minutes - startsAt
      : forward(startsAt, end.minutes, end.dial ? DAY_MINUTES : NOON);
  // 22:00 to 01:00 runs past midnight; 18:00 to 17:00 is a slip.
  if (end.minutes < startsAt && end.minutes > 0 && length > NOON)
    throw new RowError('It ends before it starts.');
  return length > 0 ? plusMinutes(start, length) : null;
}

export function readWhen(row: RowTimes, context: TimeContext, assume: Assume): When {
  if (row.endDate && row.endDate < row.date) throw new RowError('It ends before it starts.');
  const opening = readTimes(row.startText);
  const [first, second] = opening.times;
  if (!first) {
    if (!/all|ganz/i.test(row.startText)) assume('No start time, so added as all-day');
    return wholeDays(row.date, row.endDate ?? row.date);
  }
  const closing = readTimes(row.endText);
  const last = closing.times[0] ?? second;
  const minutes = startMinutes(first, last, row.startText, context.is24Hour, assume);
  const start = plusMinutes(row.date, minutes);
  const end = endOf(row, start, last);

  const zoneName = opening.zone || closing.zone || row.zoneText;
  const clock = zoneName ? namedClock(zoneName, context.zone) : context.headingClock;
  if (zoneName && !clock)
    throw new RowError(`The time zone ${quote(zoneName)} is not known. Use a name such as Europe/Dublin.`);
  if (clock) {
    const endClock = namedClock(closing.zone, context.zone) ?? clock;
    return {
      start: wallClockAt(clock(start), context.zone),
      end: end && wallClockAt(endClock(end), context.zone),
      allDay: false,
    };
  }
  if (minutes === 0 && !row.duration && [0, DAY_MINUTES - 1].includes(last?.minutes ?? 0)) {
    assume('Starts at 00:00, so added as all-day');
    return wholeDays(row.date, row.endDate ?? row.date);
  }
  if (minutes < 5 * 60) assume('Starts before 05:00, so check am and pm');
  return { start, end, allDay: false };
}
