import { groupBy } from '@/utils/lists';
import type { ScheduleEntry } from '@/utils/season/entries';
import { entriesAround, type ScheduleTables } from '@/utils/season/schedule';

/** An entry, or one that is still being typed. */
export type Booking = Pick<
  ScheduleEntry,
  'id' | 'seasonId' | 'type' | 'start' | 'end' | 'allDay' | 'locationId' | 'area' | 'cancelled'
>;

/** Gravest first. The last is only a note: two teams often train side by side. */
const CAUSES = ['calendar', 'location', 'otherTeam'] as const;
type Cause = (typeof CAUSES)[number];

export interface Clash {
  readonly other: ScheduleEntry;
  readonly cause: Cause;
  readonly isConflict: boolean;
  readonly message: string;
}

/** The part of a calendar or a location that a booking takes up. Null is all of it. */
type LaneOf = (booking: Booking) => string | null;

const calendarLane: LaneOf = ({ seasonId }) => seasonId;
const areaLane: LaneOf = ({ area }) => area.trim().toLowerCase() || null;

const canClash = ({ cancelled, allDay, type }: Booking): boolean =>
  !cancelled && (!allDay || type === 'competition');

function causeOf(first: Booking, second: Booking): Cause | undefined {
  if (first.start >= second.end || second.start >= first.end) return undefined;
  const share = (laneOf: LaneOf): boolean =>
    !laneOf(first) || !laneOf(second) || laneOf(first) === laneOf(second);
  if (share(calendarLane)) return 'calendar';
  return first.locationId && first.locationId === second.locationId && share(areaLane)
    ? 'location'
    : 'otherTeam';
}

function messageFor(cause: Cause, other: ScheduleEntry, { seasons, locations }: ScheduleTables): string {
  if (cause === 'calendar') return `Clashes with ${other.title}`;
  const named = `${other.title} (${seasons.get(other.seasonId!)!.name})`;
  return cause === 'location'
    ? `Clashes with ${named} at ${locations.get(other.locationId!)!.name}`
    : `Same time as ${named}`;
}

/** Each other entry that overlaps any of these, conflicts before notes. */
export function clashesWith(bookings: readonly Booking[], tables: ScheduleTables): Clash[] {
  const ownIds = new Set(bookings.map(({ id }) => id));
  const live = bookings.filter(canClash);
  const clashes = entriesAround(tables, live).flatMap((other) => {
    if (ownIds.has(other.id) || !canClash(other)) return [];
    const causes = live.map((booking) => causeOf(booking, other));
    const cause = CAUSES.find((candidate) => causes.includes(candidate));
    return cause
      ? [{ other, cause, isConflict: cause !== 'otherTeam', message: messageFor(cause, other, tables) }]
      : [];
  });
  return [
    ...clashes.filter(({ isConflict }) => isConflict),
    ...clashes.filter(({ isConflict }) => !isConflict),
  ];
}

/** One sweep per lane: whatever overlaps an earlier booking overlaps the one that ends last. */
function addOverlapping(inOrder: readonly Booking[], laneOf: LaneOf, ids: Set<string>): void {
  const lanes = inOrder.map(laneOf);
  for (const lane of new Set(lanes)) {
    let endsLast: Booking | undefined;
    inOrder.forEach((booking, index) => {
      if (lanes[index] !== null && lanes[index] !== lane) return;
      if (endsLast && booking.start < endsLast.end) ids.add(booking.id).add(endsLast.id);
      if (!endsLast || booking.end > endsLast.end) endsLast = booking;
    });
  }
}

/** The bookings that show in red, found without trying every pair. They must be in order of start and then end. */
export function conflictedIds(inOrder: readonly Booking[]): Set<string> {
  const live = inOrder.filter(canClash);
  const ids = new Set<string>();
  addOverlapping(live, calendarLane, ids);
  groupBy(live, ({ locationId }) => locationId).forEach((there, locationId) => {
    if (locationId) addOverlapping(there, areaLane, ids);
  });
  return ids;
}
