import { MARKER } from '@/constants/diagram';
import type { Court, DiagramObject, Point } from '@/types/drill';
import { toCanvas, toStored } from '@/utils/diagram/canvas';
import { pointOnRoute, routeOf } from '@/utils/diagram/line-route';
import { isPerson, type Scene } from '@/utils/diagram/scene';
import { ballSeat } from '@/utils/diagram/spacing';
import { distance, lowest } from '@/utils/diagram/vectors';

/** The person who has this ball at their feet. */
export function holderOf(
  court: Court,
  objects: readonly DiagramObject[],
  ball: Point,
): DiagramObject | undefined {
  const at = toCanvas(court, ball);
  return lowest(objects.filter(isPerson), (person) => distance(toCanvas(court, person), at), MARKER.reach);
}

/** The stored point for a ball beside its holder, clear of the scene's objects and of the holder's lines. */
export function ballPlaceBy(court: Court, { objects, lines }: Scene, holder: DiagramObject): Point {
  const lineEnds = lines.flatMap((line) => {
    if (line.fromId !== holder.id && line.toId !== holder.id) return [];
    const route = routeOf(court, line);
    return pointOnRoute(route, line.toId === holder.id ? route.length - MARKER.ballOffset : MARKER.pace);
  });
  const obstacles = [...objects.map((object) => toCanvas(court, object)), ...lineEnds];
  return toStored(court, ballSeat(court, toCanvas(court, holder), obstacles));
}
