import { changedValues } from '@/utils/edits/changes';
import { sortedByKey } from '@/utils/lists';
import type { ScheduleEntry } from '@/utils/season/entries';
import { type EventDetails, movedTo } from '@/utils/season/event-form';
import { weekdayOf } from '@/utils/season/months';
import { entryById, type ScheduleTables } from '@/utils/season/schedule';
import { formatWeekday } from '@/utils/season/wording';
import { daysBetween, joinDateTime, plusDays, timePart } from '@/utils/wall-clock';

interface Scope {
  readonly label: string;
  readonly entries: readonly ScheduleEntry[];
}

/** What a change to the entry could apply to, narrowest first. One that doesn't repeat has only itself. */
export function scopesOf(entry: ScheduleEntry, tables: ScheduleTables): Scope[] {
  const seriesId = entry.event?.seriesId;
  const series = seriesId ? [...tables.events.values()].filter((event) => event.seriesId === seriesId) : [];
  const later = sortedByKey(
    series.flatMap(({ id }) => entryById(tables, id) ?? []).filter(({ start }) => start > entry.start),
    ({ start }) => start,
  );
  const onSameWeekday = later.filter(({ start }) => weekdayOf(start) === weekdayOf(entry.start));
  const scopes = [{ label: 'Only this one', entries: [entry] }];
  if (onSameWeekday.length > 0 && onSameWeekday.length < later.length)
    scopes.push({
      label: `This and each ${formatWeekday(entry.start)} after`,
      entries: [entry, ...onSameWeekday],
    });
  if (later.length > 0) scopes.push({ label: 'This and all that follow', entries: [entry, ...later] });
  return scopes;
}

/**
 * What editing one practice from `before` to `after` changes in another of its series, or in itself. A new date
 * moves only those on the same weekday: moving Tuesdays to Wednesday leaves Thursdays where they are.
 */
export function carriedOver(
  before: EventDetails,
  after: EventDetails,
  entry: ScheduleEntry,
): Partial<EventDetails> {
  const { start: _start, end: _end, ...changed } = changedValues(before, after);
  const days =
    weekdayOf(entry.start) === weekdayOf(before.start) ? daysBetween(before.start, after.start) : 0;
  const keepsHours =
    timePart(before.start) === timePart(after.start) && movedTo(before, after.start).end === after.end;
  const hours = keepsHours ? entry : after;
  const times = movedTo(hours, joinDateTime(plusDays(entry.start, days), timePart(hours.start)));
  // Both ends or neither, so that no other device's change can leave the end before the start.
  return times.start === entry.start && times.end === entry.end ? changed : { ...changed, ...times };
}
