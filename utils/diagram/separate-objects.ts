import { series } from '@/constants/courts/shapes';
import { CANVAS_BOX } from '@/constants/diagram';
import type { Court, DiagramObject, Point } from '@/types/drill';
import { toCanvas, toStored } from '@/utils/diagram/canvas';
import { holderOf } from '@/utils/diagram/possession';
import { isBall, type Scene, withObjectsAt } from '@/utils/diagram/scene';
import {
  ballSeat,
  type Footprint,
  footprintOf,
  isClear,
  keepOnSurface,
  overlaps,
} from '@/utils/diagram/spacing';
import { bearing, shifted } from '@/utils/diagram/vectors';

const SEARCH_RADII = series(4, CANVAS_BOX.height, 4);
const SEARCH_BEARINGS = series(90, 420, 30);

function nearestClearPlace(court: Court, object: DiagramObject, taken: readonly Footprint[]): DiagramObject {
  if (isClear(court, object, taken)) return object;
  const centre = toCanvas(court, object);
  for (const radius of SEARCH_RADII) {
    const ring = SEARCH_BEARINGS.map((degrees) => ({
      ...object,
      ...toStored(court, shifted(centre, bearing(degrees), radius)),
    }));
    const clear = ring.find((candidate) => isClear(court, candidate, taken));
    if (clear) return clear;
  }
  return object;
}

/** In a pile of players the nearest may be anyone, so one who goes on to play the ball comes first. */
function likelyHolder(
  court: Court,
  { objects, lines }: Scene,
  ball: DiagramObject,
): DiagramObject | undefined {
  const nearest = holderOf(court, objects, ball);
  const playsBall = ({ id }: DiagramObject): boolean =>
    lines.some(({ kind, fromId }) => fromId === id && kind !== 'run' && kind !== 'screen');
  const pile = objects.filter(
    (object) => nearest && overlaps(footprintOf(court, nearest), footprintOf(court, object)),
  );
  return holderOf(court, pile.filter(playsBall), ball) ?? nearest;
}

/** Text gives way to everything, and a ball is placed once its holder is. */
const rank = ({ type }: DiagramObject): number => ['ball', 'text'].indexOf(type);

/** Moves only what overlaps or is off the surface, each to the nearest clear place. Line ends and held balls follow. */
export function separateObjects<Drawn extends Scene>(court: Court, scene: Drawn): Drawn {
  const taken: Footprint[] = [];
  const places = new Map<string, Point>();
  for (const object of [...scene.objects].sort((first, second) => rank(first) - rank(second))) {
    const holder = isBall(object) ? likelyHolder(court, scene, object) : undefined;
    const holderPlace = holder && places.get(holder.id);
    const seat =
      holderPlace &&
      ballSeat(
        court,
        toCanvas(court, holderPlace),
        taken.flatMap(({ centres }) => centres),
      );
    const moved = nearestClearPlace(court, seat ? { ...object, ...toStored(court, seat) } : object, taken);
    taken.push(footprintOf(court, moved));
    if (moved !== object) places.set(object.id, { x: moved.x, y: moved.y });
  }
  const lines = scene.lines.map((line) => ({
    ...line,
    points: line.points.map((point) => toStored(court, keepOnSurface(court, toCanvas(court, point), 0))),
  }));
  return withObjectsAt({ ...scene, lines }, places);
}
