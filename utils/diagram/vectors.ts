import type { Point } from '@/types/drill';

export const ORIGIN: Point = { x: 0, y: 0 };

export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

export const distance = (from: Point, to: Point): number => Math.hypot(to.x - from.x, to.y - from.y);

export const between = (from: Point, to: Point): Point => ({ x: to.x - from.x, y: to.y - from.y });

export const shifted = (point: Point, by: Point, times: number = 1): Point => ({
  x: point.x + by.x * times,
  y: point.y + by.y * times,
});

export const blend = (from: Point, to: Point, fraction: number): Point =>
  shifted(from, between(from, to), fraction);

/** Of length one, or zero when the points coincide. */
export const direction = (from: Point, to: Point): Point =>
  shifted(ORIGIN, between(from, to), 1 / (distance(from, to) || 1));

export const rightOf = (heading: Point): Point => ({ x: -heading.y, y: heading.x });

/** The direction that lies so many degrees clockwise from straight up. */
export function bearing(degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: Math.sin(radians), y: -Math.cos(radians) };
}

/** The first item with the lowest score, if any scores under the limit. */
export function lowest<Item>(
  items: readonly Item[],
  score: (item: Item) => number,
  limit: number = Infinity,
): Item | undefined {
  const scores = items.map(score);
  const best = Math.min(...scores);
  return best < limit ? items[scores.indexOf(best)] : undefined;
}
