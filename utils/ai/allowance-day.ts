import { asUtcDate, datePart, plusDays } from '@/utils/wall-clock';

/** The allowance runs by UTC day, so that changing a device's zone can't renew it. */
export function allowanceDay(instant: number): string {
  return datePart(new Date(instant).toISOString());
}

export function allowanceReset(day: string): Date {
  return asUtcDate(plusDays(day, 1));
}
