import { COURT_PLANS } from '@/constants/courts';
import type { Court, DiagramObject, Point } from '@/types/drill';
import { canvasOf, isInView, realToCanvas, toCanvas, toStored } from '@/utils/diagram/canvas';
import { halfSizeOf } from '@/utils/diagram/object-primitives';
import { holderOf } from '@/utils/diagram/possession';
import { isBall, rotationOf, type Scene, showsFacing, withObjectsAt } from '@/utils/diagram/scene';
import { keepOnSurface } from '@/utils/diagram/spacing';
import { between, ORIGIN, shifted } from '@/utils/diagram/vectors';

interface Mapping {
  /** From a point stored on the old court to the new court's canvas. */
  readonly move: (stored: Point) => Point;
  readonly isTurned: boolean;
}

/** Rounding can leave a point on a view's edge this far outside it. */
const EDGE_SLACK = 1;

function chooseMapping(from: Court, to: Court, points: readonly Point[]): Mapping {
  const stretched = { move: (stored: Point): Point => toCanvas(to, stored), isTurned: false };
  if (from.surface !== to.surface) return stretched;
  const { origin, scale } = canvasOf(from);
  const trueToScale = (isTurned: boolean): Mapping => ({
    isTurned,
    move: (stored) =>
      realToCanvas(to, shifted(ORIGIN, between(origin, toCanvas(from, stored)), (isTurned ? -1 : 1) / scale)),
  });
  const turns = COURT_PLANS[to.surface].isOneEnded ? [false] : [false, true];
  return (
    turns
      .map(trueToScale)
      .find(({ move }) => points.every((point) => isInView(to, move(point), -EDGE_SLACK))) ?? stretched
  );
}

function turnedRound(object: DiagramObject): DiagramObject {
  const hasFront = object.type === 'goal' || showsFacing(object);
  return hasFront ? { ...object, rotation: rotationOf(object, object.rotation + 180) } : object;
}

/**
 * A drill's steps on another view or surface. Real positions are kept when everything fits the new view, if
 * need be by turning the far half round; otherwise the whole picture is stretched over the new view.
 */
export function changeCourt<Drawn extends Scene>(steps: readonly Drawn[], from: Court, to: Court): Drawn[] {
  if (from.surface === to.surface && from.view === to.view) return [...steps];
  const points = steps.flatMap(({ objects, lines }) => [...objects, ...lines.flatMap((line) => line.points)]);
  const { move, isTurned } = chooseMapping(from, to, points);
  const store = (point: Point, radius: number): Point => toStored(to, keepOnSurface(to, point, radius));

  return steps.map((step) => {
    // Markers keep their size as the court's scale changes, so a held ball keeps its place by its holder.
    const placeOf = (object: DiagramObject): Point => {
      const holder = isBall(object) && holderOf(from, step.objects, object);
      const point = holder
        ? shifted(toCanvas(to, placeOf(holder)), between(toCanvas(from, holder), toCanvas(from, object)))
        : move(object);
      return store(point, halfSizeOf(object).y);
    };
    const objects = isTurned ? step.objects.map(turnedRound) : step.objects;
    const lines = step.lines.map((line) => ({
      ...line,
      points: line.points.map((point) => store(move(point), 0)),
    }));
    return withObjectsAt(
      { ...step, objects, lines },
      new Map(objects.map((object) => [object.id, placeOf(object)])),
    );
  });
}
