import type { Court, DiagramObject, Line, Point } from '@/types/drill';
import type { Touch } from '@/utils/designer/editor';
import { isInView, toCanvas, toStored } from '@/utils/diagram/canvas';
import { distanceToLine } from '@/utils/diagram/line-geometry';
import { halfSizeOf } from '@/utils/diagram/object-primitives';
import type { Scene } from '@/utils/diagram/scene';
import { footprintOf } from '@/utils/diagram/spacing';
import { bearing, distance, lowest, shifted } from '@/utils/diagram/vectors';

// In screen points, so that a finger has the same reach at every zoom.
export const FINGER_REACH = 22;
const EDGE_REACH = 14;
const HANDLE_ARM = 30;

/** From a canvas point to an object's edge. Negative inside it. */
export function gapTo(court: Court, object: DiagramObject, at: Point): number {
  const { centres, radius } = footprintOf(court, object);
  return Math.min(...centres.map((centre) => distance(centre, at))) - radius;
}

export function objectAt(
  court: Court,
  objects: readonly DiagramObject[],
  { at, zoom }: Touch,
  reach: number = EDGE_REACH,
): DiagramObject | undefined {
  return lowest(objects, (object) => gapTo(court, object, at), reach / zoom);
}

/** The object or line under a finger. A line wins only when it is clearly nearer, since lines end on objects. */
export function itemAt(court: Court, scene: Scene, touch: Touch): DiagramObject | Line | undefined {
  const gapToLine = (line: Line): number => distanceToLine(court, line, toStored(court, touch.at));
  const object = objectAt(court, scene.objects, touch);
  const limit = object
    ? gapTo(court, object, touch.at) - EDGE_REACH / 2 / touch.zoom
    : FINGER_REACH / touch.zoom;
  return lowest(scene.lines, gapToLine, limit) ?? object;
}

/** Where an object's rotation handle is on the canvas: in front of it, or wherever the view has room. */
export function turnHandleOf(court: Court, object: DiagramObject, zoom: number): Point {
  const arm = halfSizeOf(object).y + HANDLE_ARM / zoom;
  const places = [0, 180, 90, 270].map((turn) =>
    shifted(toCanvas(court, object), bearing(object.rotation + turn), arm),
  );
  return places.find((place) => isInView(court, place, EDGE_REACH / 2 / zoom)) ?? places[0]!;
}

/** The index of the handle under a finger, unless an object is nearer. -1 for none. */
export function handleAt(
  court: Court,
  handles: readonly Point[],
  objects: readonly DiagramObject[],
  { at, zoom }: Touch,
): number {
  const handle = lowest(handles, (place) => distance(place, at), FINGER_REACH / zoom);
  const isNearer = (object: DiagramObject): boolean =>
    distance(toCanvas(court, object), at) < distance(handle!, at);
  return handle && !objects.some(isNearer) ? handles.indexOf(handle) : -1;
}
