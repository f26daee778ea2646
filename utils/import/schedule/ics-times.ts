import ICAL from 'ical.js';
import { type Clock, namedClock, offsetClock, zoneClock } from '@/utils/import/schedule/clocks';
import { isRealDate } from '@/utils/import/schedule/date-text';
import { RowError, type When, wholeDays } from '@/utils/import/schedule/draft';
import { DAY_MINUTES } from '@/utils/import/schedule/time-text';
import { quote, tidy } from '@/utils/import/words';
import { wallClockAt } from '@/utils/time-zone';
import { datePart, daysBetween, joinDateTime, plusDays, plusMinutes, timePart } from '@/utils/wall-clock';

/** A time as the file writes it. */
export interface Stamp {
  readonly wallClock: string;
  readonly isDate: boolean;
  readonly clock: Clock;
}

/** The clock for a TZID, or for a time that names none. */
export type Clocks = (tzid?: string) => Clock;

export const instantAt = ({ wallClock, clock }: Stamp): number => clock(wallClock);
export const floatingTime = (wallClock: string): ICAL.Time => ICAL.Time.fromDateTimeString(`${wallClock}:00`);

/** The value as parsed, which unlike ical.js's typed values never throws. */
export function rawText(component: ICAL.Component, name: string): string {
  return component.getFirstProperty(name)?.toJSON().slice(3).join(' ') ?? '';
}

/** ical.js reads a TZID with no VTIMEZONE as the device's own time, so zones are resolved here. */
export function calendarClocks(calendar: ICAL.Component, seasonZone: string): Clocks {
  const floating = namedClock(rawText(calendar, 'x-wr-timezone'), seasonZone) ?? zoneClock(seasonZone);
  const definitions = calendar.getAllSubcomponents('vtimezone');
  const known = new Map<string, Clock | null>();

  function resolve(tzid: string): Clock | null {
    const named = namedClock(tzid, seasonZone);
    const definition = definitions.find(
      (zone) => rawText(zone, 'tzid') === tzid && zone.getAllSubcomponents().length > 0,
    );
    // For an IANA name the device's rules win, since a file's copy of them is often cut short.
    if (!definition || (named && tzid.includes('/'))) return named;
    const zone = new ICAL.Timezone(definition);
    return (wallClock) => offsetClock(zone.utcOffset(floatingTime(wallClock)) / 60)(wallClock);
  }

  return (tzid) => {
    if (!tzid) return floating;
    if (!known.has(tzid)) known.set(tzid, resolve(tzid));
    const clock = known.get(tzid);
    if (!clock)
      throw new RowError(`The time zone ${quote(tzid)} is not known, and the file doesn't define it.`);
    return clock;
  };
}

/** Every value of the property. One with no zone of its own is on `ownClock`, if that is given. */
export function readStamps(event: ICAL.Component, name: string, clocks: Clocks, ownClock?: Clock): Stamp[] {
  return event.getAllProperties(name).flatMap((property) => {
    const [, { tzid }, , ...values] = property.toJSON() as [string, { tzid?: string }, string, ...unknown[]];
    return values.flatMap((value) => {
      // A period is a pair, of which the start comes first. An empty value is parsed as bare punctuation.
      const text = tidy(String(Array.isArray(value) ? value[0] : value));
      if (/^[-T:]*$/.test(text)) return [];
      const [, date = '', time, utc] =
        /^(\d{4}-\d\d-\d\d)(?:T::|T((?:[01]\d|2[0-3]):[0-5]\d):\d*(Z)?)?$/.exec(text) ?? [];
      if (!isRealDate(date))
        throw new RowError(`Its ${name.toUpperCase()} is not a date and time such as 20270314T183000.`);
      const clock = utc ? offsetClock(0) : time && tzid ? clocks(tzid) : (ownClock ?? clocks());
      return [{ wallClock: joinDateTime(date, time ?? '00:00'), isDate: !time, clock }];
    });
  });
}

export function readStart(event: ICAL.Component, clocks: Clocks): Stamp {
  const start = readStamps(event, 'dtstart', clocks)[0] ?? readStamps(event, 'recurrence-id', clocks)[0];
  if (!start) throw new RowError('It has no start (DTSTART).');
  return start;
}

function readLength(
  event: ICAL.Component,
  start: Stamp,
  isAllDay: boolean,
  clocks: Clocks,
): { days: number; seconds: number } {
  const [end] = readStamps(event, 'dtend', clocks, start.clock);
  if (end && isAllDay) {
    return {
      days: daysBetween(start.wallClock, end.wallClock) + Number(timePart(end.wallClock) !== '00:00'),
      seconds: 0,
    };
  }
  if (end && !end.isDate) return { days: 0, seconds: (instantAt(end) - instantAt(start)) / 1000 };
  const text = tidy(rawText(event, 'duration')) || 'PT0S';
  if (!/^\+?P(?=.*\d)(\d{1,3}[WD])*(T(\d{1,6}[HMS])+)?$/.test(text))
    throw new RowError(`Its DURATION, ${quote(text)}, is not a length such as PT1H30M.`);
  const { weeks, days, hours, minutes, seconds } = ICAL.Duration.fromString(text);
  return { days: weeks * 7 + days, seconds: (hours * 60 + minutes) * 60 + seconds };
}

/** Gives the event's times in the season's zone, for any start that it repeats at. */
export function timing(event: ICAL.Component, clocks: Clocks, zone: string): (start: Stamp) => When {
  const first = readStart(event, clocks);
  const isAllDay = first.isDate || /true/i.test(rawText(event, 'x-microsoft-cdo-alldayevent'));
  const { days, seconds } = readLength(event, first, isAllDay, clocks);
  if (days < 0 || seconds < 0) throw new RowError('It ends before it starts.');

  return ({ wallClock, clock }) => {
    // An all-day event's DTEND is the day after its last.
    if (isAllDay) return wholeDays(datePart(wallClock), plusDays(datePart(wallClock), Math.max(0, days - 1)));
    const end = clock(plusMinutes(wallClock, days * DAY_MINUTES)) + seconds * 1000;
    return {
      start: wallClockAt(clock(wallClock), zone),
      end: days + seconds > 0 ? wallClockAt(end, zone) : null,
      allDay: false,
    };
  };
}
