import { getCalendars, Weekday } from 'expo-localization';

/** The day that the device's week starts on, from 0 for Sunday. */
export function firstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
}
