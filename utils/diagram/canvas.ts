import { COURT_PLANS } from '@/constants/courts';
import { CANVAS_BOX } from '@/constants/diagram';
import type { Court, Point } from '@/types/drill';
import { clamp, shifted } from '@/utils/diagram/vectors';

// Stored points run 0–1 across a view, which is not square. All geometry is done on the canvas, which is.

interface Canvas {
  readonly width: number;
  readonly height: number;
  /** Canvas units in one of the court's real units. */
  readonly scale: number;
  /** Where the court's own origin lies. */
  readonly origin: Point;
}

export function canvasOf({ surface, view }: Court): Canvas {
  const [halfWidth, top, bottom] = COURT_PLANS[surface].views[view];
  const scale = Math.min(CANVAS_BOX.width / (2 * halfWidth), CANVAS_BOX.height / (bottom - top));
  const origin = { x: halfWidth * scale, y: -top * scale };
  return { width: 2 * origin.x, height: (bottom - top) * scale, scale, origin };
}

export function toCanvas(court: Court, stored: Point): Point {
  const { width, height } = canvasOf(court);
  return { x: stored.x * width, y: stored.y * height };
}

/** Always valid to store: within the view, and rounded to three decimals. */
export function toStored(court: Court, point: Point): Point {
  const { width, height } = canvasOf(court);
  const fraction = (value: number): number => Math.round(clamp(value, 0, 1) * 1000) / 1000;
  return { x: fraction(point.x / width), y: fraction(point.y / height) };
}

export function realToCanvas(court: Court, real: Point): Point {
  const { origin, scale } = canvasOf(court);
  return shifted(origin, real, scale);
}

/** A negative margin lets a point lie that far outside. */
export function isInView(court: Court, { x, y }: Point, margin: number): boolean {
  const { width, height } = canvasOf(court);
  return Math.min(x, y, width - x, height - y) >= margin;
}

/** A court that is nearly square gains too little from turning to be worth the unfamiliar view. */
const TURN_GAIN = 1.25;

/** How a court best fills a box. `zoom` is the screen points in one canvas unit. */
export function fitCanvas(
  court: Court,
  maxWidth: number,
  maxHeight: number,
  mayTurn: boolean = false,
): { zoom: number; isSideways: boolean } {
  const { width, height } = canvasOf(court);
  const upright = Math.max(0, Math.min(maxWidth / width, maxHeight / height));
  const sideways = Math.min(maxWidth / height, maxHeight / width);
  const isSideways = mayTurn && sideways > upright * TURN_GAIN;
  return { zoom: isSideways ? sideways : upright, isSideways };
}
