import { MARKER } from '@/constants/diagram';
import type { Surface } from '@/constants/sports';
import type { Court, Line, LineKind, Point } from '@/types/drill';
import { routeOf, routeThrough } from '@/utils/diagram/line-route';
import { halfSizeOf } from '@/utils/diagram/object-primitives';
import type { Drawing, Primitive } from '@/utils/diagram/primitives';
import { type Scene, showsFacing } from '@/utils/diagram/scene';
import { strokePrimitives } from '@/utils/diagram/strokes';
import { clamp } from '@/utils/diagram/vectors';
import { lineStyle } from '@/utils/diagram/vocabulary';

const END_GAP = 4;
const SHORTEST_LINE = 8;
const LANE_WIDTH = 9;

const isSame = (first?: Point, second?: Point): boolean => first?.x === second?.x && first?.y === second?.y;

/** Straight lines between the same two points, such as a pass and its return, run side by side. */
function laneOf(line: Line, lines: readonly Line[]): number {
  const twins = lines.filter(
    ({ points }) =>
      points.length === 2 && line.points.every((own) => points.some((point) => isSame(point, own))),
  );
  const place = twins.findIndex(({ id }) => id === line.id);
  if (place < 0) return 0;
  const side = isSame(twins[0]!.points[0], line.points[0]) ? 1 : -1;
  return side * ((twins.length - 1) / 2 - place) * LANE_WIDTH;
}

/** One line of a scene, on the canvas, stopping short of the objects that it names. */
export function linePrimitives(court: Court, line: Line, { objects, lines }: Scene): Primitive[] {
  const clearance = (id: string | null): number => {
    const object = objects.find((candidate) => candidate.id === id);
    if (!object) return 0;
    return END_GAP + (showsFacing(object) ? MARKER.pointerReach : halfSizeOf(object).y);
  };
  const route = routeOf(court, line);
  // Where lines meet in open space, the first to arrive keeps its arrowhead clear.
  const isTaken = (point?: Point): boolean =>
    (lines.find(({ points }) => isSame(points.at(-1), point)) ?? line).id !== line.id;
  const before = clearance(line.fromId) || (isTaken(line.points[0]) ? END_GAP : 0);
  const after = clearance(line.toId) || (isTaken(line.points.at(-1)) ? 2 * END_GAP : 0);
  const share = clamp((route.length - SHORTEST_LINE) / (before + after || 1), 0, 1);
  return strokePrimitives(lineStyle(court.surface, line.kind).stroke, {
    route,
    start: before * share,
    end: route.length - after * share,
    lane: laneOf(line, lines),
  });
}

/** A short piece of a line, for a legend or a tool button. */
export function lineSample(surface: Surface, kind: LineKind): Drawing {
  const { stroke } = lineStyle(surface, kind);
  const heights = stroke === 'arc' ? [15, 6, 15] : [10, 10, 10];
  const route = routeThrough(heights.map((y, index) => ({ x: 2 + index * 19, y })));
  return {
    width: 42,
    height: 20,
    primitives: strokePrimitives(stroke, { route, start: 0, end: route.length, lane: 0 }),
  };
}
