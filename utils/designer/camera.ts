import type { Court, Point } from '@/types/drill';
import type { Touch } from '@/utils/designer/editor';
import { canvasOf, fitCanvas } from '@/utils/diagram/canvas';

/** The court's box on screen, in points. `zoom` is the points in one canvas unit before any pinch. */
export interface Frame {
  readonly width: number;
  readonly height: number;
  readonly zoom: number;
  readonly isSideways: boolean;
}

/** A pinch magnifies the frame from its top left corner, and then shifts it by `x` and `y`. */
export interface Camera extends Point {
  readonly scale: number;
}

export const WHOLE_COURT: Camera = { x: 0, y: 0, scale: 1 };
const MAX_SCALE = 4;

export function frameFor(court: Court, room: { width: number; height: number }, mayTurn: boolean): Frame {
  const { width, height } = canvasOf(court);
  const { zoom, isSideways } = fitCanvas(court, room.width, room.height, mayTurn);
  return {
    zoom,
    isSideways,
    width: zoom * (isSideways ? height : width),
    height: zoom * (isSideways ? width : height),
  };
}

/** Where a canvas point shows in the frame. On its side, the top of the court is at the left. */
export function inFrame({ zoom, isSideways, height }: Frame, camera: Camera, { x, y }: Point): Point {
  'worklet';
  const fitted = isSideways ? { x: y * zoom, y: height - x * zoom } : { x: x * zoom, y: y * zoom };
  return { x: camera.x + fitted.x * camera.scale, y: camera.y + fitted.y * camera.scale };
}

/** What a finger at this place in the frame is touching. */
export function touchAt({ zoom, isSideways, height }: Frame, camera: Camera, finger: Point): Touch {
  'worklet';
  const x = (finger.x - camera.x) / camera.scale;
  const y = (finger.y - camera.y) / camera.scale;
  const at = isSideways ? { x: (height - y) / zoom, y: x / zoom } : { x: x / zoom, y: y / zoom };
  return { at, zoom: zoom * camera.scale };
}

/** A move as seen on screen, as a move on the canvas. */
export function asSeen({ isSideways }: Frame, { x, y }: Point): Point {
  return isSideways ? { x: -y, y: x } : { x, y };
}

/** What was between the fingers stays between them, as long as the court still fills its frame. */
export function pinched(frame: Frame, start: Camera, from: Point, to: Point, spread: number): Camera {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, start.scale * spread));
  const growth = scale / start.scale;
  return {
    scale,
    x: Math.min(0, Math.max(frame.width * (1 - scale), to.x - (from.x - start.x) * growth)),
    y: Math.min(0, Math.max(frame.height * (1 - scale), to.y - (from.y - start.y) * growth)),
  };
}
