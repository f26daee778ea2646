import { instantOf, isTimeZone } from '@/utils/time-zone';
import { asUtcDate } from '@/utils/wall-clock';

/** Turns a time on the file's clock into an instant. */
export type Clock = (wallClock: string) => number;

export function zoneClock(zone: string): Clock {
  return (wallClock) => instantOf(wallClock, zone);
}

export function offsetClock(minutes: number): Clock {
  return (wallClock) => asUtcDate(wallClock).getTime() - minutes * 60_000;
}

/** Windows names and everyday ones. People write "EST" all year, so it means the region and not an offset. */
const ZONE_NAMES: [RegExp, string][] = [
  [/^(e[sd]?t|eastern)$/, 'America/New_York'],
  [/^(c[sd]?t|central)$/, 'America/Chicago'],
  [/^(m[sd]?t|mountain)$/, 'America/Denver'],
  [/^(p[sd]?t|pacific)$/, 'America/Los_Angeles'],
  [/^us mountain$/, 'America/Phoenix'],
  [/^atlantic$/, 'America/Halifax'],
  [/^(ak[sd]t|alaskan)$/, 'America/Anchorage'],
  [/^(hst|hawaiian)$/, 'Pacific/Honolulu'],
  [/^(bst|uk|gmt)$/, 'Europe/London'],
  [/^(ces?t|mes?z|w\. europe|romance|central europe(an)?)$/, 'Europe/Berlin'],
  [/^(ees?t|fle|gtb)$/, 'Europe/Athens'],
  [/^(sast|south africa)$/, 'Africa/Johannesburg'],
  [/^(eat|e\. africa)$/, 'Africa/Nairobi'],
  [/^india$/, 'Asia/Kolkata'],
  [/^china$/, 'Asia/Shanghai'],
  [/^(jst|tokyo)$/, 'Asia/Tokyo'],
  [/^(ae[sd]?t|aus eastern)$/, 'Australia/Sydney'],
  [/^e\. australia$/, 'Australia/Brisbane'],
  [/^(awst|w\. australia)$/, 'Australia/Perth'],
  [/^(nz[sd]?t|new zealand)$/, 'Pacific/Auckland'],
];

/** Where a shared abbreviation means the season's own zone. */
const LOCAL_NAMES: [string, RegExp][] = [
  ['mst', /Phoenix|Hermosillo/],
  ['cst', /Regina|Mexico_City|Monterrey|Costa_Rica|Shanghai|Taipei|Havana/],
  ['pst', /Manila/],
  ['aest', /Brisbane/],
  ['ist', /Kolkata|Calcutta|Dublin|Jerusalem/],
];

/** The clock for an offset, an IANA name or a common name; null if it is none of those. */
export function namedClock(name: string, seasonZone: string): Clock | null {
  const lower = name.trim().toLowerCase();
  if (/^(z|utc|gmt)$/.test(lower)) return offsetClock(0);
  const [, sign, hours, minutes = 0] = /^(?:utc|gmt)? ?([+-])(\d{1,2}):?(\d\d)?$/.exec(lower) ?? [];
  if (sign) return offsetClock(Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)));
  if (LOCAL_NAMES.some(([short, zones]) => short === lower && zones.test(seasonZone)))
    return zoneClock(seasonZone);

  // Some programs put their own path in front: /mozilla.org/20050126_1/Europe/Berlin.
  const path = name.trim().split('/');
  const ianaName =
    path.length > 1 ? [-3, -2].map((from) => path.slice(from).join('/')).find(isTimeZone) : undefined;
  const region = lower.replace(/( standard| daylight)? time( \(us & canada\))?$/, '');
  const zone = ianaName ?? ZONE_NAMES.find(([pattern]) => pattern.test(region))?.[1];
  return zone ? zoneClock(zone) : null;
}
