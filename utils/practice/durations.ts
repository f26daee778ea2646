export const SECOND_MS = 1000;
export const MINUTE_SECONDS = 60;
export const MINUTE_MS = MINUTE_SECONDS * SECOND_MS;

export const toMinutes = (seconds: number): number => Math.round(seconds / MINUTE_SECONDS);

/** "7:05" */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / MINUTE_SECONDS)}:${String(seconds % MINUTE_SECONDS).padStart(2, '0')}`;
}

/** Whole numbers that add up to the total and differ by at most one, the larger first. */
export function evenShares(total: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => Math.floor((total + count - 1 - index) / count));
}
