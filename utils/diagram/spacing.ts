import { COURT_PLANS } from '@/constants/courts';
import { series } from '@/constants/courts/shapes';
import { MARKER } from '@/constants/diagram';
import type { Court, DiagramObject, Point } from '@/types/drill';
import { canvasOf, toCanvas } from '@/utils/diagram/canvas';
import { halfSizeOf } from '@/utils/diagram/object-primitives';
import { isBall } from '@/utils/diagram/scene';
import { bearing, clamp, direction, distance, lowest, shifted } from '@/utils/diagram/vectors';

/** Markers may touch by this much, in canvas units, before it counts. */
const TOLERANCE = 1.5;

/** The room that an object takes on the canvas: a disc, or a row of discs for a long one. */
export interface Footprint {
  readonly object: DiagramObject;
  readonly centres: readonly Point[];
  readonly radius: number;
}

export function footprintOf(court: Court, object: DiagramObject): Footprint {
  const { x: halfWidth, y: radius } = halfSizeOf(object);
  const spread = halfWidth - radius;
  const offsets = spread ? series(-spread, spread, spread / Math.ceil(spread / radius)) : [0];
  const centre = toCanvas(court, object);
  return { object, radius, centres: offsets.map((by) => shifted(centre, bearing(object.rotation + 90), by)) };
}

/** A ball may lie in a goal or a net. */
const catches = ({ type }: DiagramObject, other: DiagramObject): boolean =>
  (type === 'goal' || type === 'net') && isBall(other);

export function overlaps(first: Footprint, second: Footprint): boolean {
  if (catches(first.object, second.object) || catches(second.object, first.object)) return false;
  const least = first.radius + second.radius - TOLERANCE;
  return first.centres.some((own) => second.centres.some((other) => distance(own, other) < least));
}

/** The nearest canvas point where a disc of this radius lies within the view and inside any boards. */
export function keepOnSurface(court: Court, point: Point, radius: number): Point {
  const { width, height, origin, scale } = canvasOf(court);
  const inView = { x: clamp(point.x, radius, width - radius), y: clamp(point.y, radius, height - radius) };
  const { area, boardsRadius } = COURT_PLANS[court.surface];
  if (!boardsRadius) return inView;

  // Boards are everywhere the same distance from the rectangle that joins their corners' centres.
  const inner = (value: number, centre: number, halfSize: number): number => {
    const reach = (halfSize - boardsRadius) * scale;
    return clamp(value, centre - reach, centre + reach);
  };
  const core = { x: inner(inView.x, origin.x, area[0]), y: inner(inView.y, origin.y, area[1]) };
  return shifted(
    core,
    direction(core, inView),
    Math.min(distance(core, inView), boardsRadius * scale - radius),
  );
}

export function isOnSurface(court: Court, { centres, radius }: Omit<Footprint, 'object'>): boolean {
  return centres.every((centre) => distance(centre, keepOnSurface(court, centre, radius)) <= TOLERANCE);
}

export function isClear(court: Court, object: DiagramObject, taken: readonly Footprint[]): boolean {
  const footprint = footprintOf(court, object);
  return isOnSurface(court, footprint) && !taken.some((other) => overlaps(footprint, other));
}

const BALL_BEARINGS = [50, 310, 130, 230, 90, 270, 0, 180];

/** Where on the canvas a ball sits by a player: to the upper right, unless something is in the way. */
export function ballSeat(court: Court, holder: Point, obstacles: readonly Point[]): Point {
  const others = obstacles.filter((obstacle) => distance(obstacle, holder) > TOLERANCE);
  const crowding = (seat: Point): number =>
    distance(seat, keepOnSurface(court, seat, MARKER.ballRadius)) * MARKER.pace -
    Math.min(MARKER.ballOffset + 2 * TOLERANCE, ...others.map((other) => distance(seat, other)));
  return lowest(
    BALL_BEARINGS.map((degrees) => shifted(holder, bearing(degrees), MARKER.ballOffset)),
    crowding,
  )!;
}
