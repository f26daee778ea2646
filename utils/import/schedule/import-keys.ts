import { calendarUid } from '@/utils/import/calendar-uid';
import { stableId } from '@/utils/ids';
import type { Draft } from '@/utils/import/schedule/draft';
import { titleIdentity } from '@/utils/import/schedule/titles';
import type { ScheduleRow } from '@/utils/import/types';
import { datePart } from '@/utils/wall-clock';

const TITLE_KEY = 'title:';

/** An occurrence of a repeat is known by the day that it was first on. */
export const uidKey = (uid: string, originalDate: string | null): string =>
  `uid:${stableId(uid, originalDate ?? '')}`;

/** The key that an event has when our own export of it is read back. */
export const exportedKey = (eventId: string): string => uidKey(calendarUid(eventId), null);

/** A short id needs the title too, since the league's file and the cup's both have a game 1. */
export const idKey = (id: string, title: string): string =>
  `id:${stableId(id, id.length > 4 ? '' : titleIdentity(title))}`;

/** Such a key is unique only within its own file. */
export const isTitleKey = (key: string): boolean => key.startsWith(TITLE_KEY);

/** A distinct key for each event. The date is part of it only where nothing else tells two events apart. */
export function importKeys(drafts: readonly Draft[]): string[] {
  const bases = drafts.map(({ key, title }) => key ?? `${TITLE_KEY}${stableId(titleIdentity(title))}`);
  const uses = new Map<string, number>();
  const count = (key: string): number => uses.set(key, (uses.get(key) ?? 0) + 1).get(key)!;
  bases.forEach(count);
  return bases.map((base, index) => {
    if (uses.get(base) === 1) return base;
    const dated = `${base}@${datePart(drafts[index]!.start)}`;
    return `${dated}#${count(dated)}`;
  });
}

// An event stores its row's key followed by a hash of each thing that the file said. The next import can then
// tell what the file changed from what the coach changed.

const ASPECTS = ['title', 'time', 'place', 'area', 'cancelled', 'type'] as const;
type Aspect = (typeof ASPECTS)[number];

export function storedKey(row: ScheduleRow): string {
  const said: Record<Aspect, string> = {
    title: row.title,
    time: `${row.start} ${row.endAssumed ? '' : row.end}`,
    place: row.location,
    area: row.area,
    cancelled: String(row.cancelled),
    type: row.type,
  };
  return [row.importKey, ...ASPECTS.map((aspect) => stableId(said[aspect]))].join(' ');
}

export const rowKeyIn = (stored: string | null): string | undefined => stored?.split(' ')[0];

/** What the file says differently from last time: everything, for an event that was never imported. */
export function changedAspects(stored: string | null, row: ScheduleRow): Set<Aspect> {
  const before = stored?.split(' ') ?? [];
  const now = storedKey(row).split(' ');
  return new Set(ASPECTS.filter((_, index) => before[index + 1] !== now[index + 1]));
}
