import { series } from '@/constants/courts/shapes';
import type { Court, DiagramObject, Line, Point } from '@/types/drill';
import { toCanvas, toStored } from '@/utils/diagram/canvas';
import { pointOnRoute, routeOf } from '@/utils/diagram/line-route';
import { journeyOf, playOut } from '@/utils/diagram/moves';
import { isBall, isPerson, type Scene } from '@/utils/diagram/scene';
import { ballSeat, footprintOf, isClear } from '@/utils/diagram/spacing';

const BACK_OFF = 4;

/** The scene once every line has been played: the same objects in their new places, and no lines. */
export function nextStep(court: Court, scene: Scene): Scene {
  const { moves, holders } = playOut(court, scene);
  const lastLine = ({ id }: DiagramObject): Line | undefined => journeyOf(moves, id).at(-1)?.line;
  const movers = scene.objects.filter(lastLine);
  const settled = scene.objects
    .filter((object) => !lastLine(object))
    .map((object) => footprintOf(court, object));
  const settledObject = (id?: string): DiagramObject | undefined =>
    settled.find(({ object }) => object.id === id)?.object;

  /** Someone whose line ends on a cone or a defender stops just short of it. */
  const personEnd = (person: DiagramObject, line: Line): Point => {
    const route = routeOf(court, line);
    const stops = series(0, route.length, BACK_OFF).map((back) =>
      toStored(court, pointOnRoute(route, route.length - back)),
    );
    return stops.find((stop) => isClear(court, { ...person, ...stop }, settled)) ?? line.points.at(-1)!;
  };

  const ballEnd = (ball: DiagramObject, line: Line): Point => {
    const end = line.points.at(-1)!;
    const holder = settledObject(holders.get(ball.id));
    if (!holder && isClear(court, { ...ball, ...end }, settled)) return end;
    return toStored(
      court,
      ballSeat(
        court,
        toCanvas(court, holder ?? end),
        settled.flatMap(({ centres }) => centres),
      ),
    );
  };

  // People first, since a ball ends beside whoever has it.
  for (const mover of [...movers.filter(isPerson), ...movers.filter(isBall)]) {
    const end = (isBall(mover) ? ballEnd : personEnd)(mover, lastLine(mover)!);
    settled.push(footprintOf(court, { ...mover, ...end }));
  }
  return { objects: scene.objects.map(({ id }) => settledObject(id)!), lines: [] };
}
