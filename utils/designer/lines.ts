import simplify from 'simplify-js';
import { LIMITS } from '@/constants/limits';
import type { Court, Line, LineKind, Point, Step } from '@/types/drill';
import type { Touch } from '@/utils/designer/editor';
import { FINGER_REACH, gapTo, objectAt } from '@/utils/designer/hit-test';
import { toCanvas, toStored } from '@/utils/diagram/canvas';
import { distanceToLine } from '@/utils/diagram/line-geometry';
import { holderOf } from '@/utils/diagram/possession';
import { isBall, type Scene, withObjectsAt } from '@/utils/diagram/scene';
import { keepOnSurface } from '@/utils/diagram/spacing';
import { distance, lowest, shifted } from '@/utils/diagram/vectors';

// In screen points.
const SHORTEST_STROKE = 16;
const FINGER_WOBBLE = 5;

/** A stroke that strays less than this share of its length was meant to be straight. */
const STRAIGHT_ENOUGH = 0.07;

interface End {
  readonly point: Point;
  readonly objectId: string | null;
}

const freePoint = (court: Court, at: Point): Point => toStored(court, keepOnSurface(court, at, 0));

/** An end snaps to an object, or to the open end of another line, which is how a pass finds a runner. */
function snapEnd(court: Court, { objects, lines }: Scene, touch: Touch, otherEnd?: Point): End {
  const isElsewhere = (point: Point): boolean => !otherEnd || distance(point, otherEnd) > 0;
  const touched = objectAt(
    court,
    objects.filter(({ type }) => type !== 'text' && type !== 'net'),
    touch,
  );
  const meant = (touched && isBall(touched) && holderOf(court, objects, touched)) || touched;
  const object = meant && isElsewhere(meant) ? meant : undefined;
  const tips = lines.flatMap(({ toId, points }) => (toId ? [] : points.slice(-1))).filter(isElsewhere);
  const reach = object ? gapTo(court, object, touch.at) : SHORTEST_STROKE / touch.zoom;
  const tip = lowest(tips, (point) => distance(toCanvas(court, point), touch.at), reach);
  if (object && !tip) return { point: { x: object.x, y: object.y }, objectId: object.id };
  return { point: tip ?? freePoint(court, touch.at), objectId: null };
}

/** The few points between a stroke's ends that give its shape. None for a straight one. */
function bendsOf(trail: Point[], zoom: number): Point[] {
  const [start, end] = [trail[0]!, trail.at(-1)!];
  let tolerance = FINGER_WOBBLE / zoom;
  if (simplify(trail, Math.max(tolerance, STRAIGHT_ENOUGH * distance(start, end)), true).length <= 2)
    return [];
  let knots = simplify(trail, tolerance, true);
  while (knots.length > LIMITS.pointsPerLine) knots = simplify(knots, (tolerance *= 1.3), true);
  // A finger hooks as it lands and lifts, which would swing the arrowhead.
  return knots.filter((knot) => Math.min(distance(knot, start), distance(knot, end)) > FINGER_REACH / zoom);
}

/** The line that a finger's stroke stands for, or null for a slip too short to mean one. */
export function lineFromStroke(
  court: Court,
  scene: Scene,
  { trail, zoom }: { trail: readonly Point[]; zoom: number },
  kind: LineKind,
  id: string,
): Line | null {
  const [start, end] = [trail[0]!, trail.at(-1)!];
  const bends = bendsOf([...trail], zoom).map((bend) => freePoint(court, bend));
  const from = snapEnd(court, scene, { at: start, zoom });
  const to = snapEnd(court, scene, { at: end, zoom }, from.point);
  const span = Math.min(
    distance(start, end),
    distance(toCanvas(court, from.point), toCanvas(court, to.point)),
  );
  if (bends.length === 0 && span < SHORTEST_STROKE / zoom) return null;
  return { id, kind, points: [from.point, ...bends, to.point], fromId: from.objectId, toId: to.objectId };
}

/** Taking hold of a line between its points adds one there, or takes the nearest once the line is full. */
export function grabLine(court: Court, line: Line, at: Point): { line: Line; index: number } {
  const indexes = line.points.map((_, index) => index);
  if (line.points.length === LIMITS.pointsPerLine)
    return { line, index: lowest(indexes, (index) => distance(toCanvas(court, line.points[index]!), at))! };
  const point = toStored(court, at);
  const index = lowest(indexes.slice(1), (end) =>
    distanceToLine(court, { ...line, points: line.points.slice(end - 1, end + 1) }, point),
  )!;
  return {
    line: { ...line, points: [...line.points.slice(0, index), point, ...line.points.slice(index)] },
    index,
  };
}

/** An end snaps afresh. A bend that is dropped on its neighbour is taken out. */
export function movePoint(court: Court, scene: Scene, line: Line, index: number, touch: Touch): Line {
  const replaced = (...points: Point[]): Point[] =>
    line.points.flatMap((old, at) => (at === index ? points : old));
  if (index > 0 && index < line.points.length - 1) {
    const isMerged = [index - 1, index + 1].some(
      (beside) =>
        distance(toCanvas(court, line.points[beside]!), touch.at) < (2 * FINGER_WOBBLE) / touch.zoom,
    );
    return { ...line, points: isMerged ? replaced() : replaced(freePoint(court, touch.at)) };
  }
  const others = { ...scene, lines: scene.lines.filter(({ id }) => id !== line.id) };
  const { point, objectId } = snapEnd(court, others, touch, line.points.at(index === 0 ? -1 : 0));
  return { ...line, points: replaced(point), [index === 0 ? 'fromId' : 'toId']: objectId };
}

/** Moves the last point by `offset`, in canvas units, and detaches it from its object. */
export function moveLineEnd(court: Court, line: Line, offset: Point): Line {
  const end = freePoint(court, shifted(toCanvas(court, line.points.at(-1)!), offset));
  return { ...line, points: [...line.points.slice(0, -1), end], toId: null };
}

/** Puts each line's ends back on the objects that they name, and frees those whose object is gone. */
export function withEndsMended(step: Step): Step {
  const places = new Map(step.objects.map(({ id, x, y }) => [id, { x, y }]));
  const kept = (id: string | null): string | null => (id !== null && places.has(id) ? id : null);
  const lines = step.lines.map((line) => ({ ...line, fromId: kept(line.fromId), toId: kept(line.toId) }));
  return { ...step, lines: withObjectsAt({ objects: [], lines }, places).lines };
}

export function withLine(step: Step, changed: Line): Step {
  return withEndsMended({
    ...step,
    lines: step.lines.map((line) => (line.id === changed.id ? changed : line)),
  });
}
