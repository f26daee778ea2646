import type { Tables } from '@/types/records';
import { formatDate, formatDay, formatTime, joinFacts, wallClockFormatter } from '@/utils/format';
import type { DateRange } from '@/utils/season/date-range';
import type { Slot } from '@/utils/season/entries';
import { datePart, daysBetween, timePart } from '@/utils/wall-clock';

type Times = Pick<Slot, 'start' | 'end' | 'allDay'>;

/** "Mar 12" */
export const formatShortDate = wallClockFormatter({ month: 'short', day: 'numeric' });
export const formatWeekday = wallClockFormatter({ weekday: 'long' });
export const formatShortWeekday = wallClockFormatter({ weekday: 'short' });

/** "March 2027". The grid is Gregorian whatever calendar the device keeps. */
export const formatMonth = wallClockFormatter({ month: 'long', year: 'numeric', calendar: 'gregory' });

export function formatRange({ startDate, endDate }: DateRange): string {
  const isOneYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  return `${(isOneYear ? formatShortDate : formatDate)(startDate)} – ${formatDate(endDate)}`;
}

/** Names the days only if there are several. */
export function formatHours({ start, end, allDay }: Times): string {
  const clock = (moment: string): string => formatTime(timePart(moment));
  if (datePart(start) === datePart(end)) return allDay ? 'All day' : `${clock(start)} – ${clock(end)}`;
  return [start, end]
    .map((moment) => (allDay ? formatDay(moment) : `${formatDay(moment)}, ${clock(moment)}`))
    .join(' – ');
}

export function formatWhen(times: Times): string {
  return joinFacts(
    datePart(times.start) === datePart(times.end) && formatDay(times.start),
    formatHours(times),
  );
}

/** For today or a date to come. */
export function formatDaysAway(today: string, date: string): string {
  const days = Math.max(daysBetween(today, date), 0);
  return ['Today', 'Tomorrow'][days] ?? `In ${days} days`;
}

export function placeOf(
  { locationId, area }: Pick<Slot, 'locationId' | 'area'>,
  locations: Tables['locations'],
): string {
  return [locations.get(locationId ?? '')?.name, area.trim()].filter(Boolean).join(', ');
}
