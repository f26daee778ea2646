import type { SeasonEvent } from '@/types/records';
import { exportedKey, isTitleKey, rowKeyIn } from '@/utils/import/schedule/import-keys';
import { titleIdentity } from '@/utils/import/schedule/titles';
import type { ScheduleRow } from '@/utils/import/types';
import { datePart, daysBetween, plusDays } from '@/utils/wall-clock';

type Dated = Pick<ScheduleRow, 'title' | 'start'>;
type KeyOf<Item> = (item: Item) => string | undefined;

/** A weekly practice that turns up further away than this is another practice. */
const SHORT_MOVE_DAYS = 6;

const titleAndStart = ({ title, start }: Dated): string => `${titleIdentity(title)} ${start}`;
const titleAndDay = ({ title, start }: Dated): string => `${titleIdentity(title)} ${datePart(start)}`;
const daysApart = (a: Dated, b: Dated): number => Math.abs(daysBetween(a.start, b.start));
const ifImported =
  (keyOf: KeyOf<Dated>): KeyOf<SeasonEvent> =>
  (event) =>
    event.importKey ? keyOf(event) : undefined;

function grouped<Item>(items: Iterable<Item>, keyOf: KeyOf<Item>): Map<string | undefined, Item[]> {
  const groups = new Map<string | undefined, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    if (key === undefined) continue;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key)!.push(item);
  }
  return groups;
}

/**
 * The season's event that each row stands for, by the row's key. The surest matches are made first. Titles count
 * as well as keys, because many tables have no ids and some calendars get new ones with every download.
 */
export function matchEvents(
  rows: readonly ScheduleRow[],
  events: readonly SeasonEvent[],
): Map<string, SeasonEvent> {
  const matches = new Map<string, SeasonEvent>();
  const free = new Set(events);

  function pair(
    rowKey: KeyOf<ScheduleRow>,
    eventKey: KeyOf<SeasonEvent>,
    pick: (candidates: SeasonEvent[], row: ScheduleRow, rivals: number) => SeasonEvent | undefined = (
      candidates,
    ) => candidates[0],
  ): void {
    const candidatesByKey = grouped(free, eventKey);
    for (const [key, alike] of grouped(
      rows.filter(({ importKey }) => !matches.has(importKey)),
      rowKey,
    )) {
      const candidates = candidatesByKey.get(key) ?? [];
      for (const row of alike) {
        const event = pick(candidates, row, alike.length - 1);
        if (!event) continue;
        matches.set(row.importKey, event);
        free.delete(event);
        candidates.splice(candidates.indexOf(event), 1);
      }
    }
  }

  const keyOfRow: KeyOf<ScheduleRow> = ({ importKey }) => importKey;
  const keyOfEvent: KeyOf<SeasonEvent> = ({ importKey }) => rowKeyIn(importKey);
  pair(keyOfRow, ({ id }) => exportedKey(id));
  pair(keyOfRow, keyOfEvent, (candidates, row) =>
    candidates.find((event) => !isTitleKey(row.importKey) || daysApart(event, row) === 0),
  );
  pair(titleAndStart, titleAndStart);

  // April's "vs Herons" must not move March's: only a new version of a file that was imported before moves events.
  const knownKeys = new Set(events.map(keyOfEvent));
  const isRevision =
    [...matches.values()].some(({ importKey }) => importKey) ||
    rows.every(({ importKey }) => knownKeys.has(importKey));
  pair(titleAndDay, ifImported(titleAndDay));
  if (!isRevision) return matches;
  pair(keyOfRow, keyOfEvent, (candidates, row) =>
    candidates
      .filter(({ type }) => type !== 'practice')
      .sort((a, b) => daysApart(a, row) - daysApart(b, row))
      .at(0),
  );

  const starts = rows.map(({ start }) => start).sort();
  const titleOf: KeyOf<Dated> = ({ title }) => titleIdentity(title);
  pair(titleOf, ifImported(titleOf), (candidates, row, rivals) => {
    const [only] = candidates;
    const isRearranged =
      candidates.length === 1 &&
      rivals === 0 &&
      only!.type === 'competition' &&
      starts[0]! <= only!.start &&
      only!.start <= starts.at(-1)!;
    if (isRearranged) return only;
    const [earliest, latest] = [
      plusDays(row.start, -SHORT_MOVE_DAYS),
      plusDays(row.start, SHORT_MOVE_DAYS + 1),
    ];
    return candidates.find(({ start }) => earliest <= start && start < latest);
  });
  return matches;
}
