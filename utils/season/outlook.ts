import type { FocusArea, Phase, SeasonEvent } from '@/types/records';
import { sortedByKey } from '@/utils/lists';
import { isWithin } from '@/utils/season/date-range';
import { datePart } from '@/utils/wall-clock';

// Where a season stands on a date. Each takes the records of one season, in any order.

export interface Focus {
  readonly text: string;
  /** The day that it was set for, or null for a phase's focus. */
  readonly date: string | null;
}

/** Where phases overlap, the one that began last. */
export function phaseOn(phases: readonly Phase[], date: string): Phase | undefined {
  const running = phases.filter((phase) => isWithin(phase, date));
  return sortedByKey(running, ({ startDate, id }) => startDate + id).at(-1);
}

export function focusAreasOn(focusAreas: readonly FocusArea[], date: string): FocusArea[] {
  const thatDay = focusAreas.filter((area) => area.date === date);
  return sortedByKey(thatDay, ({ text }) => text);
}

/** A day's focus stands until another is set, or until a phase with a focus of its own begins. */
export function focusOn(
  focusAreas: readonly FocusArea[],
  phases: readonly Phase[],
  date: string,
): Focus | undefined {
  const setOn = focusAreas.reduce(
    (last, area) => (area.date > last && area.date <= date ? area.date : last),
    '',
  );
  const phase = phaseOn(phases, date);
  if (phase?.focus.trim() && phase.startDate > setOn) return { text: phase.focus, date: null };
  const texts = focusAreasOn(focusAreas, setOn).map(({ text }) => text);
  return setOn ? { text: texts.join(', '), date: setOn } : undefined;
}

/** The first that is not cancelled and did not end before the date. */
export function nextCompetition<Event extends Pick<SeasonEvent, 'type' | 'start' | 'end' | 'cancelled'>>(
  events: readonly Event[],
  date: string,
): Event | undefined {
  const ahead = events.filter(
    ({ type, cancelled, end }) => type === 'competition' && !cancelled && datePart(end) >= date,
  );
  return sortedByKey(ahead, ({ start }) => start)[0];
}
