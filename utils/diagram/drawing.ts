import type { Court, DiagramObject } from '@/types/drill';
import { canvasOf, toCanvas } from '@/utils/diagram/canvas';
import { courtPrimitives } from '@/utils/diagram/court-primitives';
import { linePrimitives } from '@/utils/diagram/line-primitives';
import { objectPrimitives } from '@/utils/diagram/object-primitives';
import { type Drawing, placed, type Primitive } from '@/utils/diagram/primitives';
import { isBall, isPerson, type Scene } from '@/utils/diagram/scene';

const EMPTY_SCENE: Scene = { objects: [], lines: [] };

/** From the bottom up: equipment, people, balls. */
export function inPaintOrder(objects: readonly DiagramObject[]): DiagramObject[] {
  const equipment = objects.filter((object) => !isPerson(object) && !isBall(object));
  return [...equipment, ...objects.filter(isPerson), ...objects.filter(isBall)];
}

export const pageTurnOf = (isSideways: boolean): number => (isSideways ? -90 : 0);

export function placedObject(court: Court, object: DiagramObject, isSideways: boolean): Primitive {
  return placed(toCanvas(court, object), 0, objectPrimitives(court.surface, object, pageTurnOf(isSideways)));
}

/** A whole step. On its side, the top of the court is at the left. */
export function stepDrawing(court: Court, scene: Scene = EMPTY_SCENE, isSideways: boolean = false): Drawing {
  const { width, height } = canvasOf(court);
  const primitives = [
    ...courtPrimitives(court),
    ...scene.lines.flatMap((line) => linePrimitives(court, line, scene)),
    ...inPaintOrder(scene.objects).map((object) => placedObject(court, object, isSideways)),
  ];
  if (!isSideways) return { width, height, primitives };
  return {
    width: height,
    height: width,
    primitives: [placed({ x: 0, y: width }, pageTurnOf(isSideways), primitives)],
  };
}
