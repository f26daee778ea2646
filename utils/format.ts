import { asUtcDate, joinDateTime } from '@/utils/wall-clock';

/** Formats wall-clock values in the device's locale. The formatter is slow to build, so it is kept. */
export function wallClockFormatter(options: Intl.DateTimeFormatOptions): (dateOrDateTime: string) => string {
  let formatter: Intl.DateTimeFormat | undefined;
  return (value) => {
    formatter ??= new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' });
    return formatter.format(asUtcDate(value));
  };
}

/** "Fri, Mar 12" */
export const formatDay = wallClockFormatter({ weekday: 'short', month: 'short', day: 'numeric' });

/** "Friday, March 12" */
export const formatLongDay = wallClockFormatter({ weekday: 'long', month: 'long', day: 'numeric' });

/** "Mar 12, 2027" */
export const formatDate = wallClockFormatter({ year: 'numeric', month: 'short', day: 'numeric' });

const formatClock = wallClockFormatter({ hour: 'numeric', minute: '2-digit' });

/** "6:30 PM" or "18:30", from `HH:mm`. */
export function formatTime(time: string): string {
  return formatClock(joinDateTime('2000-01-01', time));
}

/** "1 plan", "3 plans" */
export function countOf(count: number, singular: string, plural: string = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function capitalize(words: string): string {
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** "6:00 PM · 60 min · Main gym", leaving out what is blank. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
