import { series } from '@/constants/courts/shapes';
import { MARKER } from '@/constants/diagram';
import type { Court, DiagramObject, ObjectType, Point, Step } from '@/types/drill';
import { gapTo } from '@/utils/designer/hit-test';
import { toCanvas, toStored } from '@/utils/diagram/canvas';
import { halfSizeOf } from '@/utils/diagram/object-primitives';
import { ballPlaceBy, holderOf } from '@/utils/diagram/possession';
import { isBall, isPerson, rotationOf, type Scene, withObjectsAt } from '@/utils/diagram/scene';
import { footprintOf, isClear, keepOnSurface } from '@/utils/diagram/spacing';
import { bearing, between, lowest, shifted } from '@/utils/diagram/vectors';

const isPlayer = (type: ObjectType): boolean => type === 'playerA' || type === 'playerB';

/** The lowest number that nobody on the team is wearing. */
function freeNumber({ objects }: Scene, type: ObjectType): string {
  const worn = new Set(objects.filter((object) => object.type === type).map(({ label }) => label));
  return series(1, worn.size + 1, 1)
    .map(String)
    .find((number) => !worn.has(number))!;
}

function onSurface(court: Court, object: DiagramObject, at: Point): Point {
  return toStored(court, keepOnSurface(court, at, halfSizeOf(object).y));
}

/** A ball that is put on a person goes to their feet, where it doesn't hide their number. */
function landingPlace(court: Court, scene: Scene, object: DiagramObject, at: Point): Point {
  const others = scene.objects.filter(({ id }) => id !== object.id);
  const receiver = isBall(object) && lowest(others.filter(isPerson), (person) => gapTo(court, person, at), 0);
  return receiver
    ? ballPlaceBy(court, { ...scene, objects: others }, receiver)
    : onSurface(court, object, at);
}

export function newObject(
  court: Court,
  scene: Scene,
  type: ObjectType,
  at: Point,
  id: string,
): DiagramObject {
  const object = { id, type, x: 0, y: 0, rotation: 0, label: isPlayer(type) ? freeNumber(scene, type) : '' };
  return { ...object, ...landingPlace(court, scene, object, at) };
}

/** The copy stands in the first free place beside the original. A numbered player gets the next number. */
export function duplicateOf(court: Court, scene: Scene, object: DiagramObject, id: string): DiagramObject {
  const isNumbered = isPlayer(object.type) && /^\d+$/.test(object.label);
  const copy = { ...object, id, label: isNumbered ? freeNumber(scene, object.type) : object.label };
  const taken = scene.objects.map((other) => footprintOf(court, other));
  const candidates = series(1, 4, 1).flatMap((paces) =>
    [90, 180, 270, 0].map((degrees) => ({
      ...copy,
      ...onSurface(court, copy, shifted(toCanvas(court, object), bearing(degrees), paces * MARKER.pace)),
    })),
  );
  return candidates.find((candidate) => isClear(court, candidate, taken)) ?? candidates[0]!;
}

/** An object, and any ball at its feet. */
export function movedTogether(court: Court, { objects }: Scene, objectId: string): DiagramObject[] {
  return objects.filter(
    (object) =>
      object.id === objectId || (isBall(object) && holderOf(court, objects, object)?.id === objectId),
  );
}

export function moveObject(court: Court, step: Step, object: DiagramObject, by: Point): Step {
  const from = toCanvas(court, object);
  const place = landingPlace(court, step, object, shifted(from, by));
  const travel = between(from, toCanvas(court, place));
  const places = movedTogether(court, step, object.id).map((moved): [string, Point] => [
    moved.id,
    moved.id === object.id ? place : onSurface(court, moved, shifted(toCanvas(court, moved), travel)),
  ]);
  return withObjectsAt(step, new Map(places));
}

export function withObject(step: Step, changed: DiagramObject): Step {
  return { ...step, objects: step.objects.map((object) => (object.id === changed.id ? changed : object)) };
}

const TURN_NOTCH = 15;

/** Turned to the nearest notch, so that a goal is easy to set square. */
export function turnedBy(object: DiagramObject, degrees: number): DiagramObject {
  const notched = Math.round((object.rotation + degrees) / TURN_NOTCH) * TURN_NOTCH;
  return { ...object, rotation: rotationOf(object, (notched % 360) + 360) };
}
