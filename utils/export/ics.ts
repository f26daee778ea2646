import ICAL from 'ical.js';
import type { SeasonEvent } from '@/types/records';
import { instantOf } from '@/utils/time-zone';
import { calendarUid } from '@/utils/import/calendar-uid';
import { datePart, plusDays } from '@/utils/wall-clock';

export interface CalendarEntry extends Pick<
  SeasonEvent,
  'id' | 'title' | 'start' | 'end' | 'allDay' | 'cancelled' | 'updatedAt'
> {
  readonly location: string;
  readonly description: string;
  /** Calendars take a change only if this has not fallen. */
  readonly sequence: number;
}

interface Calendar {
  readonly name: string;
  /** The zone of the entries' wall-clock times. */
  readonly zone: string;
  readonly entries: readonly CalendarEntry[];
}

// A line may hold 75 octets, and ical.js doesn't count the space that opens a folded one.
ICAL.foldLength = 74;

/** A property in jCal (RFC 7265), which ical.js escapes and folds. */
type Property = [name: string, parameters: object, type: string, value: string | number];

/** ical.js escapes LF, but would write a bare CR or another control character as it is. */
const withoutControls = (value: string): string =>
  value.replace(/\r\n?/g, '\n').replace(/[^\t\n -~\u0080-\uFFFF]/g, '');

const text = (name: string, value: string): Property[] =>
  value ? [[name, {}, 'text', withoutControls(value)]] : [];

/** Escaped here and written untyped: as text it would get a `VALUE=TEXT`, which calendars don't expect. */
const extension = (name: string, value: string): Property => [
  name,
  {},
  'unknown',
  ICAL.stringify.value(withoutControls(value), 'text', ICAL.design.icalendar, false),
];

const utc = (name: string, instant: number): Property => [
  name,
  {},
  'date-time',
  `${new Date(instant).toISOString().slice(0, 19)}Z`,
];

/** Times are written in UTC, which every calendar reads alike and which needs no VTIMEZONE. */
function timesOf({ start, end, allDay }: CalendarEntry, zone: string): Property[] {
  if (allDay) {
    return [
      ['dtstart', {}, 'date', datePart(start)],
      ['dtend', {}, 'date', plusDays(datePart(end), 1)],
    ];
  }
  const from = instantOf(start, zone);
  const to = instantOf(end, zone);
  // An end must be later than its start; leaving it out means no length.
  return to > from ? [utc('dtstart', from), utc('dtend', to)] : [utc('dtstart', from)];
}

function eventProperties(entry: CalendarEntry, zone: string): Property[] {
  return [
    ...text('uid', calendarUid(entry.id)),
    utc('dtstamp', entry.updatedAt),
    ['sequence', {}, 'integer', entry.sequence],
    ...timesOf(entry, zone),
    ...text('summary', entry.title),
    ...text('location', entry.location),
    ...text('description', entry.description),
    ...text('status', entry.cancelled ? 'CANCELLED' : 'CONFIRMED'),
  ];
}

export function writeCalendar({ name, zone, entries }: Calendar): string {
  const properties: Property[] = [
    ...text('version', '2.0'),
    ...text('prodid', '-//Drillwright//Season//EN'),
    extension('x-wr-calname', name),
    extension('x-wr-timezone', zone),
    ['refresh-interval', {}, 'duration', 'PT1H'],
    extension('x-published-ttl', 'PT1H'),
  ];
  const events = entries.map((entry) => ['vevent', eventProperties(entry, zone), []]);
  return ICAL.stringify(['vcalendar', properties, events]);
}
