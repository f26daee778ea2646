import type { Tables } from '@/types/records';
import { sortedByKey } from '@/utils/lists';
import { type DateRange, isWithin } from '@/utils/season/date-range';
import { entryOf, type ScheduleEntry, type Slot } from '@/utils/season/entries';
import { datePart, plusDays } from '@/utils/wall-clock';

export type ScheduleTables = Pick<Tables, 'events' | 'plans' | 'seasons' | 'locations'>;
type Span = Pick<Slot, 'start' | 'end'>;

export const ALL_DATES: DateRange = { startDate: '0001-01-01', endDate: '9999-12-31' };

/** A deleted season's events are gone, even before the server has cleared them, and a link to a missing record is no link. */
export function entryById(
  { events, plans, seasons, locations }: ScheduleTables,
  id: string,
): ScheduleEntry | undefined {
  const event = events.get(id);
  const entry = entryOf(event && seasons.has(event.seasonId) ? event : undefined, plans.get(id));
  return (
    entry && {
      ...entry,
      seasonId: seasons.has(entry.seasonId ?? '') ? entry.seasonId : null,
      locationId: locations.has(entry.locationId ?? '') ? entry.locationId : null,
    }
  );
}

/** Something that ends on the stroke of midnight is not on the next day. */
export function touches({ start, end }: Span, { startDate, endDate }: DateRange): boolean {
  if (end < startDate || datePart(start) > endDate) return false;
  return start >= startDate || end > `${startDate}T00:00`;
}

/** Of every season, by start and then by end. */
export function entriesBetween(tables: ScheduleTables, range: DateRange): ScheduleEntry[] {
  // A plan can run past midnight, but never for a whole day.
  const planDates = { startDate: plusDays(range.startDate, -1), endDate: range.endDate };
  const ids = new Set<string>();
  for (const event of tables.events.values()) if (touches(event, range)) ids.add(event.id);
  for (const plan of tables.plans.values()) if (isWithin(planDates, plan.date)) ids.add(plan.id);
  const entries = [...ids]
    .flatMap((id) => entryById(tables, id) ?? [])
    .filter((entry) => touches(entry, range));
  return sortedByKey(entries, ({ start, end, id }) => start + end + id);
}

/** Everything on the days from the first of these spans to the last. */
export function entriesAround(tables: ScheduleTables, spans: readonly Span[]): ScheduleEntry[] {
  if (spans.length === 0) return [];
  const first = spans.reduce((earliest, span) => (span.start < earliest.start ? span : earliest));
  const last = spans.reduce((latest, span) => (span.end > latest.end ? span : latest));
  return entriesBetween(tables, { startDate: datePart(first.start), endDate: datePart(last.end) });
}

/** A plan without a season is on every calendar. */
export const isOnCalendar = (entry: Pick<ScheduleEntry, 'seasonId'>, seasonId: string): boolean =>
  entry.seasonId === null || entry.seasonId === seasonId;
