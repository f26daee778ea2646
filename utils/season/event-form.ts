import * as z from 'zod';
import { LIMITS } from '@/constants/limits';
import { dateSchema, titleSchema } from '@/types/fields';
import type { FieldsOf, Season } from '@/types/records';
import { eventFieldsSchema } from '@/types/season';
import { ageGuideline } from '@/utils/analysis/age-guideline';
import { formatDate } from '@/utils/format';
import { newId } from '@/utils/ids';
import type { ScheduleEntry } from '@/utils/season/entries';
import { weekdayOf } from '@/utils/season/months';
import { datePart, joinDateTime, minutesBetween, plusDays, plusMinutes, timePart } from '@/utils/wall-clock';

const formSchema = z
  .object(eventFieldsSchema.shape)
  .pick({ type: true, start: true, end: true, allDay: true, locationId: true, area: true, teamNote: true })
  .extend({ title: titleSchema, weekdays: z.array(z.int()), until: dateSchema });

export type EventForm = z.infer<typeof formSchema>;
export type EventDetails = Omit<EventForm, 'weekdays' | 'until'>;
export type EventType = EventForm['type'];

export const EVENT_TYPES = eventFieldsSchema.shape.type.options;
export const USUAL_TITLES: Record<EventType, string> = {
  practice: 'Practice',
  competition: 'Competition',
  other: 'Event',
};

const DEFAULT_MINUTES = 90;

/** Capped by the age guideline for a practice, or the analysis would flag the default as too long. */
function getDefaultMinutes(season: Season, type: EventType): number {
  const guideline = type === 'practice' ? ageGuideline(season) : null;
  return Math.min(DEFAULT_MINUTES, guideline?.maxMinutes ?? DEFAULT_MINUTES);
}

export function blankEventForm(season: Season, date: string, type: EventType): EventForm {
  const start = joinDateTime(date, '18:00');
  const times = { start, end: plusMinutes(start, getDefaultMinutes(season, type)), allDay: false };
  return {
    type,
    title: '',
    ...times,
    locationId: null,
    area: '',
    teamNote: '',
    weekdays: [],
    until: season.endDate,
  };
}

export function eventFormOf({
  type,
  title,
  start,
  end,
  allDay,
  locationId,
  area,
  teamNote,
}: ScheduleEntry): EventForm {
  return {
    type,
    title,
    start,
    end,
    allDay,
    locationId,
    area,
    teamNote,
    weekdays: [],
    until: datePart(start),
  };
}

/** The form keeps its times while "All day" is on, in case it is turned off again. */
export function detailsOf({ weekdays: _weekdays, until: _until, ...details }: EventForm): EventDetails {
  const { type, title, start, end, allDay } = details;
  const wholeDays = {
    start: joinDateTime(datePart(start), '00:00'),
    end: joinDateTime(datePart(end), '23:59'),
  };
  return { ...details, title: title.trim() || USUAL_TITLES[type], ...(allDay && wholeDays) };
}

/** The same length from another start. */
export function movedTo(
  span: Pick<EventForm, 'start' | 'end'>,
  start: string,
): Pick<EventForm, 'start' | 'end'> {
  return { start, end: plusMinutes(start, minutesBetween(span.start, span.end)) };
}

/** The first moment from `start` on at which the clock shows this time. */
export function nextTimeOfDay(start: string, time: string): string {
  return joinDateTime(plusDays(start, Number(time < timePart(start))), time);
}

export const repeats = ({ type, weekdays }: EventForm): boolean => type === 'practice' && weekdays.length > 0;

/** Stops one past the limit, however far off the last date is. */
function datesOf(form: EventForm): string[] {
  if (!repeats(form)) return [datePart(form.start)];
  const dates: string[] = [];
  for (let date = datePart(form.start); date <= form.until; date = plusDays(date, 1)) {
    if (form.weekdays.includes(weekdayOf(date))) dates.push(date);
    if (dates.length > LIMITS.practicesPerSeries) break;
  }
  return dates;
}

/** One event, or one for each date of a repeat. */
export function newEvents(form: EventForm, seasonId: string): (FieldsOf<'events'> & { id: string })[] {
  const details = detailsOf(form);
  const shared = {
    ...details,
    seasonId,
    seriesId: repeats(form) ? newId() : null,
    cancelled: false,
    importKey: null,
  };
  return datesOf(form).map((date) => {
    const id = newId();
    const times = movedTo(details, joinDateTime(date, timePart(details.start)));
    return { ...shared, ...times, id, planId: details.type === 'practice' ? id : null };
  });
}

function repeatProblem(form: EventForm, season: Season): string | undefined {
  if (form.until > season.endDate) return `The season ends on ${formatDate(season.endDate)}.`;
  const count = datesOf(form).length;
  if (count === 0) return 'None of those days falls between the start and this date.';
  if (count > LIMITS.practicesPerSeries)
    return `A repeat can make at most ${LIMITS.practicesPerSeries} practices. End it sooner.`;
  return undefined;
}

export function eventFormSchema(season: Season, mustRepeat: boolean = false): typeof formSchema {
  return formSchema.superRefine((form, context) => {
    const refuse = (field: keyof EventForm, message: string | undefined): void => {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    };
    const { start, end } = detailsOf(form);
    if (end <= start) refuse('end', 'It must end after it starts.');
    if (form.type === 'practice' && !form.allDay && minutesBetween(start, end) > LIMITS.planMinutes)
      refuse('end', `A practice can last at most ${LIMITS.planMinutes / 60} hours.`);
    if (repeats(form)) refuse('until', repeatProblem(form, season));
    else if (mustRepeat) refuse('weekdays', 'Choose at least one day.');
  });
}
