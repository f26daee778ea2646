import { lightFormat } from 'date-fns/lightFormat';

// Schedules hold what the clock on the wall says: `YYYY-MM-DD`, `HH:mm` or `YYYY-MM-DDTHH:mm`.
// Arithmetic reads them as UTC, where no day is shorter than another.

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;

export const joinDateTime = (date: string, time: string): string => `${date}T${time}`;
export const datePart = (dateTime: string): string => dateTime.slice(0, 10);
export const timePart = (dateTime: string): string => dateTime.slice(11, 16);

/** Only for arithmetic and for formatting with `timeZone: 'UTC'`: it is not the real instant. */
export function asUtcDate(dateOrDateTime: string): Date {
  return new Date(`${datePart(dateOrDateTime)}T${timePart(dateOrDateTime) || '00:00'}:00Z`);
}

/** The device's own calendar day. */
export function localDate(instant: Date | number = Date.now()): string {
  return lightFormat(instant, 'yyyy-MM-dd');
}

export function localDateTime(instant: Date | number = Date.now()): string {
  return lightFormat(instant, "yyyy-MM-dd'T'HH:mm");
}

export function plusMinutes(dateTime: string, minutes: number): string {
  return new Date(asUtcDate(dateTime).getTime() + minutes * MINUTE_MS).toISOString().slice(0, 16);
}

export function plusDays(date: string, days: number): string {
  return datePart(plusMinutes(date, days * DAY_MINUTES));
}

/** Wraps past midnight. */
export function timePlusMinutes(time: string, minutes: number): string {
  return timePart(plusMinutes(joinDateTime('2000-01-01', time), minutes));
}

export function minutesBetween(from: string, to: string): number {
  return (asUtcDate(to).getTime() - asUtcDate(from).getTime()) / MINUTE_MS;
}

export function daysBetween(from: string, to: string): number {
  return minutesBetween(datePart(from), datePart(to)) / DAY_MINUTES;
}
