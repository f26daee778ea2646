import type { Court, Line, Point } from '@/types/drill';
import { canvasOf, toCanvas } from '@/utils/diagram/canvas';
import {
  between,
  blend,
  clamp,
  direction,
  distance,
  lowest,
  ORIGIN,
  rightOf,
  shifted,
} from '@/utils/diagram/vectors';
import { lineStyle } from '@/utils/diagram/vocabulary';

/** The course of a line on the canvas, as short straight pieces. */
export interface Route {
  readonly points: readonly Point[];
  /** How far along the route each point lies. */
  readonly distances: readonly number[];
  readonly length: number;
}

type Course = Pick<Line, 'kind' | 'points'>;

const PIECE_LENGTH = 4;
const ARC_RISE = 0.18;
const HANDLE_LENGTH = 0.36;
const END_LEAN = 0.4;

/** The way a curve of three or more knots is heading as it passes one of them. */
function tangentAt(knots: readonly Point[], index: number): Point {
  const [before, knot, after] = [knots[index - 1], knots[index]!, knots[index + 1]];
  if (before && after) return direction(direction(knot, before), direction(knot, after));
  // An end leans the other way from its neighbour, which spreads the bend over the whole span.
  const chord = direction(before ?? knot, after ?? knot);
  return direction(ORIGIN, shifted(chord, tangentAt(knots, after ? index + 1 : index - 1), -END_LEAN));
}

/** A Bézier handle is as long as its own span allows, so unevenly spaced points make no loops. */
function curveThrough(knots: readonly Point[]): Point[] {
  const tangents = knots.map((_, index) => tangentAt(knots, index));
  return knots.flatMap((to, index) => {
    const from = knots[index - 1];
    if (!from) return [to];
    const span = distance(from, to);
    const leaving = shifted(from, tangents[index - 1]!, span * HANDLE_LENGTH);
    const arriving = shifted(to, tangents[index]!, -span * HANDLE_LENGTH);
    const pieces = Math.ceil(span / PIECE_LENGTH) || 1;
    return Array.from({ length: pieces }, (_, piece) => {
      const t = (piece + 1) / pieces;
      const middle = blend(leaving, arriving, t);
      return blend(blend(blend(from, leaving, t), middle, t), blend(middle, blend(arriving, to, t), t), t);
    });
  });
}

export function routeThrough(knots: readonly Point[]): Route {
  const points = knots.length > 2 ? curveThrough(knots) : knots;
  let length = 0;
  const distances = points.map((point, index) => (length += distance(points[index - 1] ?? point, point)));
  return { points, distances, length };
}

/** An arc bows towards the middle of its own side, so that a set never seems to cross the net. */
function arcTop(court: Court, from: Point, to: Point): Point {
  const { origin, height } = canvasOf(court);
  const middle = blend(from, to, 0.5);
  const ownSide = { x: origin.x, y: origin.y + (Math.sign(middle.y - origin.y) * height) / 4 };
  const tops = [ARC_RISE, -ARC_RISE].map((rise) => shifted(middle, rightOf(between(from, to)), rise));
  return lowest(tops, (top) => distance(top, ownSide))!;
}

export function routeOf(court: Court, { kind, points }: Course): Route {
  const knots = points.map((point) => toCanvas(court, point));
  if (knots.length === 2 && lineStyle(court.surface, kind).stroke === 'arc') {
    knots.splice(1, 0, arcTop(court, knots[0]!, knots[1]!));
  }
  return routeThrough(knots);
}

/** The canvas point so far along a route, and so far to the right of it. */
export function pointOnRoute({ points, distances, length }: Route, along: number, aside: number = 0): Point {
  const reached = clamp(along, 0, length);
  const index = Math.max(
    1,
    distances.findIndex((passed) => passed >= reached),
  );
  const from = points[index - 1]!;
  const heading = direction(from, points[index]!);
  return shifted(shifted(from, heading, reached - distances[index - 1]!), rightOf(heading), aside);
}
