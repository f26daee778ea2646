import { asUtcDate } from '@/utils/wall-clock';

const DAY_MS = 86_400_000;
const formatters = new Map<string, Intl.DateTimeFormat>();

/** Names that browsers and calendar files use but Hermes rejects on some phones, each with its IANA equivalent. */
const ZONE_ALIASES = new Map([
  ['America/Buenos_Aires', 'America/Argentina/Buenos_Aires'],
  ['America/Cordoba', 'America/Argentina/Cordoba'],
  ['America/Indianapolis', 'America/Indiana/Indianapolis'],
  ['America/Louisville', 'America/Kentucky/Louisville'],
  ['America/Mendoza', 'America/Argentina/Mendoza'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Saigon', 'Asia/Ho_Chi_Minh'],
  ['Canada/Atlantic', 'America/Halifax'],
  ['Canada/Central', 'America/Winnipeg'],
  ['Canada/Eastern', 'America/Toronto'],
  ['Canada/Mountain', 'America/Edmonton'],
  ['Canada/Pacific', 'America/Vancouver'],
  ['Etc/GMT', 'UTC'],
  ['Etc/UTC', 'UTC'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['US/Alaska', 'America/Anchorage'],
  ['US/Arizona', 'America/Phoenix'],
  ['US/Central', 'America/Chicago'],
  ['US/Eastern', 'America/New_York'],
  ['US/Hawaii', 'Pacific/Honolulu'],
  ['US/Mountain', 'America/Denver'],
  ['US/Pacific', 'America/Los_Angeles'],
]);

/** Plain numeric fields only: Hermes lacks the `longOffset` zone name that zone libraries rely on. */
function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: ZONE_ALIASES.get(timeZone) ?? timeZone,
      hour12: false,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

export function isTimeZone(name: string): boolean {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** What the zone's clocks say at that instant, as `YYYY-MM-DDTHH:mm`. */
export function wallClockAt(instant: number, zone: string): string {
  const [month, day, year = '', hour, minute] = formatterFor(zone).format(instant).match(/\d+/g) ?? [];
  // Some engines write the hour after midnight as 24.
  return `${year.padStart(4, '0')}-${month}-${day}T${hour === '24' ? '00' : hour}:${minute}`;
}

/**
 * The instant at which the zone's clocks say this. As in iCalendar, a time that happens twice is the
 * first of the two, and one that a clock change skips takes the offset from before the change.
 */
export function instantOf(wallClock: string, zone: string): number {
  const asUtc = asUtcDate(wallClock).getTime();
  const withOffsetAt = (probe: number): number =>
    asUtc - (asUtcDate(wallClockAt(probe, zone)).getTime() - probe);
  const before = withOffsetAt(asUtc - DAY_MS);
  if (wallClockAt(before, zone) === wallClock) return before;
  const after = withOffsetAt(asUtc + DAY_MS);
  return wallClockAt(after, zone) === wallClock ? after : before;
}
