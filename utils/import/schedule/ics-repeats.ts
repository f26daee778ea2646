import ICAL from 'ical.js';
import { assertEventCount, RowError } from '@/utils/import/schedule/draft';
import {
  type Clocks,
  floatingTime,
  instantAt,
  rawText,
  readStamps,
  readStart,
  type Stamp,
} from '@/utils/import/schedule/ics-times';
import { ImportError } from '@/utils/import/source';
import type { ScheduleOptions } from '@/utils/import/types';
import { quote } from '@/utils/import/words';
import { wallClockAt } from '@/utils/time-zone';
import { asUtcDate, datePart, daysBetween } from '@/utils/wall-clock';

const MAX_CANDIDATE_DATES = 20_000;

/** ical.js searches for ever for a date that never comes, such as a daily repeat on 30 February. */
class BoundedIterator extends ICAL.RecurIterator {
  private candidates = 0;

  override check_contracting_rules(): boolean {
    this.candidates += 1;
    if (this.candidates > MAX_CANDIDATE_DATES)
      throw new RowError('Its repeat rule (RRULE) never reaches a date.');
    return super.check_contracting_rules();
  }
}

/** UNTIL is taken out and compared by us: the iterator runs on wall-clock times, and UNTIL is mostly in UTC. */
function openRule(
  property: ICAL.Property,
  start: Stamp,
): { iterator: BoundedIterator; until: string | null; count: number | null } {
  try {
    const rule = (property.getFirstValue() as ICAL.Recur).clone();
    if (!/^(DAI|WEEK|MONTH|YEAR)LY$/.test(rule.freq)) throw new RangeError(rule.freq);
    const until = rule.until?.toString() ?? null;
    rule.until = null;
    return {
      iterator: new BoundedIterator({ rule, dtstart: floatingTime(start.wallClock) }),
      until,
      count: rule.count,
    };
  } catch {
    throw new RowError('Its repeat rule (RRULE) is not a valid daily, weekly, monthly or yearly one.');
  }
}

function isPast(stamp: Stamp, until: string): boolean {
  return until.endsWith('Z') && !stamp.isDate
    ? instantAt(stamp) > asUtcDate(until).getTime()
    : stamp.wallClock.slice(0, until.length) > until;
}

/** Days from the date to the stamp, in the season's zone. Zones differ by about a day at most, so most need no converting. */
function daysAfter(date: string, stamp: Stamp, zone: string): number {
  const days = daysBetween(date, stamp.wallClock);
  return stamp.isDate || Math.abs(days) > 2 ? days : daysBetween(date, wallClockAt(instantAt(stamp), zone));
}

function expandRule(
  property: ICAL.Property,
  start: Stamp,
  title: string,
  season: ScheduleOptions,
  notices: Set<string>,
): Stamp[] {
  const { iterator, until, count } = openRule(property, start);
  // Some programs write "never ends" as a date decades away.
  const endsFarOff = until !== null && season.until !== undefined && daysBetween(season.until, until) > 366;
  const isEndless = !count && (until === null || endsFarOff);
  if (isEndless && !season.until)
    throw new ImportError(`${quote(title)} repeats without end, so a last date is needed.`);
  if (isEndless) notices.add(`${quote(title)} repeats past the season, so it stops at the season's end.`);

  const stamps: Stamp[] = [];
  for (let next = iterator.next(); next; next = iterator.next()) {
    const stamp = { ...start, wallClock: next.toString().slice(0, 16) };
    if (until !== null && isPast(stamp, until)) break;
    if (isEndless && daysAfter(season.until!, stamp, season.zone) > 0) break;
    if (isEndless && season.from && daysAfter(season.from, stamp, season.zone) < 0) continue;
    assertEventCount(stamps.push(stamp));
  }
  // DTSTART is the first occurrence even where the rule would not give it.
  const isOutside =
    isEndless &&
    (daysAfter(season.until!, start, season.zone) > 0 ||
      (!!season.from && daysAfter(season.from, start, season.zone) < 0));
  if (isOutside || stamps[0]?.wallClock === start.wallClock) return stamps;
  return [start, ...stamps].slice(0, count ?? Infinity);
}

/** Finds what is filed under an occurrence's start: by instant, or by day where either is only a date. */
export function occurrenceIndex<Value>(
  entries: readonly (readonly [Stamp, Value])[],
): (start: Stamp) => Value | undefined {
  const byDay = new Map(entries.map(([stamp, value]) => [datePart(stamp.wallClock), value]));
  const exact = new Map(
    entries.map(([stamp, value]) => [stamp.isDate ? datePart(stamp.wallClock) : instantAt(stamp), value]),
  );
  return (start) => {
    const day = datePart(start.wallClock);
    return start.isDate || entries.length === 0
      ? byDay.get(day)
      : (exact.get(instantAt(start)) ?? exact.get(day));
  };
}

export const repeats = (event: ICAL.Component): boolean =>
  event.hasProperty('rrule') || event.hasProperty('rdate');

/** Every start of the event: its rules and added dates, less its exceptions. */
export function occurrenceStarts(
  event: ICAL.Component,
  clocks: Clocks,
  season: ScheduleOptions,
  notices: Set<string>,
): Stamp[] {
  const start = readStart(event, clocks);
  if (!repeats(event)) return [start];
  const rules = event.getAllProperties('rrule');
  const ruled = rules.flatMap((rule) => expandRule(rule, start, rawText(event, 'summary'), season, notices));
  const all = [...(rules.length > 0 ? ruled : [start]), ...readStamps(event, 'rdate', clocks, start.clock)];
  const isExcepted = occurrenceIndex(
    readStamps(event, 'exdate', clocks, start.clock).map((stamp) => [stamp, true] as const),
  );
  return [...new Map(all.map((stamp) => [instantAt(stamp), stamp])).values()].filter(
    (stamp) => !isExcepted(stamp),
  );
}
