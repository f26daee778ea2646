import { LIMITS } from '@/constants/limits';
import type { PlanFields } from '@/types/plan';
import type { Plan, SeasonEvent } from '@/types/records';
import { planTitle } from '@/utils/plan/new-plan';
import { datePart, joinDateTime, minutesBetween, plusMinutes, timePart } from '@/utils/wall-clock';

export type Slot = Pick<
  SeasonEvent,
  'title' | 'start' | 'end' | 'allDay' | 'locationId' | 'area' | 'teamNote' | 'cancelled'
>;

/** One thing on the calendar: an event, a plan, or a practice event with its plan, which share an id. */
export interface ScheduleEntry extends Slot, Pick<SeasonEvent, 'id' | 'ownerId' | 'type'> {
  readonly seasonId: string | null;
  readonly event: SeasonEvent | undefined;
  readonly plan: Plan | undefined;
}

/** A plan's time and place, as an event would hold them. */
export function slotOf(plan: PlanFields): Slot {
  const { locationId, area, teamNote, cancelled } = plan;
  const start = joinDateTime(plan.date, plan.startTime);
  const end = plusMinutes(start, plan.targetMinutes);
  return { title: planTitle(plan), start, end, allDay: false, locationId, area, teamNote, cancelled };
}

/** An event's time, as a plan would hold it. One that lasts all day gives only its date. */
export function planTimesOf({
  start,
  end,
  allDay,
}: Pick<Slot, 'start' | 'end' | 'allDay'>): Partial<PlanFields> {
  const targetMinutes = Math.min(Math.max(minutesBetween(start, end), 1), LIMITS.planMinutes);
  return { date: datePart(start), ...(!allDay && { startTime: timePart(start), targetMinutes }) };
}

/** Where edits from two devices have left an event and its plan at odds, the plan is right. */
export function entryOf(event: SeasonEvent | undefined, plan: Plan | undefined): ScheduleEntry | undefined {
  const record = event ?? plan;
  if (!record) return undefined;
  const { id, ownerId, seasonId } = record;
  const { title, start, end, allDay, locationId, area, teamNote, cancelled } = plan ? slotOf(plan) : event!;
  const type = event?.type ?? 'practice';
  return {
    id,
    ownerId,
    seasonId,
    type,
    title,
    start,
    end,
    allDay,
    locationId,
    area,
    teamNote,
    cancelled,
    event,
    plan,
  };
}

/** In no particular order. */
export function scheduleEntries(
  events: ReadonlyMap<string, SeasonEvent>,
  plans: ReadonlyMap<string, Plan>,
): ScheduleEntry[] {
  return [...new Set([...events.keys(), ...plans.keys()])].flatMap(
    (id) => entryOf(events.get(id), plans.get(id)) ?? [],
  );
}
