import type { Court, Line, Point } from '@/types/drill';
import { toCanvas, toStored } from '@/utils/diagram/canvas';
import { pointOnRoute, routeOf } from '@/utils/diagram/line-route';
import { between, clamp, direction, distance, shifted } from '@/utils/diagram/vectors';

/** The stored point at a fraction of a line's length. */
export function pointAlong(court: Court, line: Line, fraction: number): Point {
  const route = routeOf(court, line);
  return toStored(court, pointOnRoute(route, fraction * route.length));
}

/** From a stored point to the nearest part of a line, in canvas units. */
export function distanceToLine(court: Court, line: Line, stored: Point): number {
  const target = toCanvas(court, stored);
  const { points } = routeOf(court, line);
  return points.slice(1).reduce((nearest, to, index) => {
    const from = points[index]!;
    const heading = direction(from, to);
    const offset = between(from, target);
    const along = clamp(offset.x * heading.x + offset.y * heading.y, 0, distance(from, to));
    return Math.min(nearest, distance(shifted(from, heading, along), target));
  }, Infinity);
}
