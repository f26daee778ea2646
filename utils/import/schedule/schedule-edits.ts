import type { RecordChange } from '@/types/edit';
import type { FieldsOf, Plan, Season, SeasonEvent, Tables } from '@/types/records';
import { createRecord, ifPresent, updateRecord } from '@/utils/edits/changes';
import { stableId } from '@/utils/ids';
import { packEdits } from '@/utils/import/batches';
import { changedAspects, exportedKey, storedKey } from '@/utils/import/schedule/import-keys';
import { matchEvents } from '@/utils/import/schedule/match-events';
import type { ScheduleRow } from '@/utils/import/types';
import { foldWords } from '@/utils/import/words';
import { planTimesOf } from '@/utils/season/entries';
import { minutesBetween, plusMinutes } from '@/utils/wall-clock';

type EventFields = FieldsOf<'events'>;

interface ScheduleEdits {
  readonly edits: RecordChange[][];
  readonly counts: { added: number; updated: number; unchanged: number };
}

/** The id of the row's location. One that has to be created is added to `changes`. */
type Locate = (row: ScheduleRow, changes: RecordChange[]) => string | null;

function locator(ownerId: string, locations: Tables['locations']): Locate {
  const own = [...locations.values()].filter((location) => location.ownerId === ownerId);
  const ids = new Map([
    ...own.map(({ id, name, addressText }) => [foldWords(`${name} ${addressText}`), id] as const),
    ...own.map(({ id, name }) => [foldWords(name), id] as const),
  ]);
  return ({ location: name, address }, changes) => {
    if (!name) return null;
    const key = foldWords(name);
    const id = ids.get(key) ?? stableId(ownerId, 'location', key);
    // One that the coach has renamed is still found by its id.
    if (!ids.has(key) && !locations.has(id))
      changes.push(createRecord('locations', id, { name, addressText: address, notes: '' }));
    ids.set(key, id);
    return id;
  };
}

function differing<Fields extends object>(record: Fields, values: Partial<Fields>): Partial<Fields> {
  const entries = Object.entries(values).filter(
    ([field, value]) => value !== undefined && value !== record[field as keyof Fields],
  );
  return Object.fromEntries(entries) as Partial<Fields>;
}

/** Only what the file has changed since the last import, so that the coach's own changes stand. */
function revisedFields(
  event: SeasonEvent,
  row: ScheduleRow,
  hasPlan: boolean,
  locate: () => string | null,
): Partial<EventFields> {
  const changed = changedAspects(event.importKey, row);
  const values: Partial<EventFields> = {};
  if (changed.has('title')) values.title = row.title;
  if (changed.has('cancelled') && (row.cancelled || event.importKey)) values.cancelled = row.cancelled;
  if (changed.has('area') && row.area) values.area = row.area;
  if (changed.has('place') && row.location && (event.importKey || !event.locationId))
    values.locationId = locate();
  if (changed.has('time')) {
    const keepsLength = row.endAssumed && !event.allDay;
    const end = keepsLength ? plusMinutes(row.start, minutesBetween(event.start, event.end)) : row.end;
    Object.assign(values, { start: row.start, end, allDay: row.allDay });
  }
  // "Other" is what an unrecognised title gets, so it never replaces a type that the coach chose.
  if (changed.has('type') && event.importKey && row.type !== 'other' && !hasPlan) {
    Object.assign(values, { type: row.type, planId: row.type === 'practice' ? event.id : null });
  }
  return differing<EventFields>(event, values);
}

/** An event and its plan are one entry, so they change in one edit. */
function planChanges(plan: Plan, event: SeasonEvent, revised: Partial<EventFields>): RecordChange[] {
  const { locationId, area, cancelled } = revised;
  const isMoved = 'start' in revised || 'end' in revised;
  const values = differing<FieldsOf<'plans'>>(plan, {
    locationId,
    area,
    cancelled,
    ...(isMoved && planTimesOf({ ...event, ...revised })),
  });
  return Object.keys(values).length > 0 ? [ifPresent(updateRecord('plans', plan.id, values))] : [];
}

function newEvent(
  row: ScheduleRow,
  seasonId: string,
  locationId: string | null,
  events: Tables['events'],
): RecordChange {
  // The same on every device, unless an event from another file has it.
  let id = stableId(seasonId, row.importKey);
  while (events.has(id)) id = stableId(id, row.start);
  const { type, title, start, end, allDay, area, cancelled } = row;
  const links = { seasonId, locationId, planId: type === 'practice' ? id : null, seriesId: null };
  return createRecord('events', id, {
    ...links,
    type,
    title,
    start,
    end,
    allDay,
    area,
    cancelled,
    teamNote: '',
    importKey: storedKey(row),
  });
}

/**
 * The edits that bring the chosen rows into the season. `fileRows` is every row of the preview: without it, the
 * event of a row that was left out could be taken for one that has moved.
 */
export function scheduleEdits(
  chosen: readonly ScheduleRow[],
  season: Pick<Season, 'id' | 'ownerId'>,
  { events, locations, plans }: Pick<Tables, 'events' | 'locations' | 'plans'>,
  fileRows: readonly ScheduleRow[] = chosen,
): ScheduleEdits {
  const matches = matchEvents(
    fileRows,
    [...events.values()].filter(({ seasonId }) => seasonId === season.id),
  );
  const locate = locator(season.ownerId, locations);
  const counts = { added: 0, updated: 0, unchanged: 0 };

  const units = chosen.map((row) => {
    const changes: RecordChange[] = [];
    const event = matches.get(row.importKey);
    if (!event) {
      counts.added += 1;
      const locationId = locate(row, changes);
      return [...changes, newEvent(row, season.id, locationId, events)];
    }
    const plan = plans.get(event.planId ?? event.id);
    // Our own export, read back, must not cut the event off from the file that it first came from.
    const isOwnExport = row.importKey === exportedKey(event.id);
    const known = isOwnExport ? { ...event, importKey: null } : event;
    const revised = revisedFields(known, row, plan !== undefined, () => locate(row, changes));
    const isUpdated = Object.keys(revised).length > 0;
    counts[isUpdated ? 'updated' : 'unchanged'] += 1;
    const importKey = isOwnExport ? event.importKey : storedKey(row);
    if (isUpdated || importKey !== event.importKey)
      changes.push(ifPresent(updateRecord('events', event.id, { ...revised, importKey })));
    return plan ? [...changes, ...planChanges(plan, event, revised)] : changes;
  });
  return { edits: packEdits(units), counts };
}
