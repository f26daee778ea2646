import { series } from '@/constants/courts/shapes';
import type { Stroke } from '@/constants/diagram-styles';
import type { Point } from '@/types/drill';
import { pointOnRoute, type Route } from '@/utils/diagram/line-route';
import { coordinates, path, type PathPrimitive, polyline, type Primitive } from '@/utils/diagram/primitives';
import { direction, rightOf, shifted } from '@/utils/diagram/vectors';

/** The part of a route that is inked, and how far to the right of the route it runs. */
interface Stretch {
  readonly route: Route;
  readonly start: number;
  readonly end: number;
  readonly lane: number;
}

const HEAD_LENGTH = 8;
const PEN = { stroke: 'line', width: 1.8 } as const;
const PENS: Partial<Record<Stroke, Pick<PathPrimitive, 'width' | 'dash'>>> = {
  dashed: { dash: '5 5' },
  dotted: { width: 2.8, dash: '0.1 5.4' },
  thick: { width: 4 },
  double: { width: 1.4 },
  cuts: { width: 1.5 },
};

const at = ({ route, lane }: Stretch, along: number, aside: number = 0): Point =>
  pointOnRoute(route, along, lane + aside);

function plain(stretch: Stretch, aside: number = 0): string {
  const { route, start, end } = stretch;
  const bends = route.distances.filter((along) => along > start && along < end);
  return polyline([start, ...bends, end].map((along) => at(stretch, along, aside)));
}

/** A sine wave of whole swings. Four samples to a swing make it a zigzag. */
function swinging(stretch: Stretch, wavelength: number, samples: number): string {
  const { start, end } = stretch;
  const swings = Math.max(1, Math.round((end - start) / wavelength));
  const span = Math.max(0, end - start - 2);
  const points = series(0, swings, 1 / samples).map((phase) =>
    at(stretch, start + (span * phase) / swings, 3.2 * Math.sin(2 * Math.PI * phase)),
  );
  return polyline([...points, at(stretch, end)]);
}

/** A row of C shapes, like the cuts that a backward skater leaves. */
function cuts(stretch: Stretch): string {
  const cut = (along: number): string => {
    const corner = (ahead: number, aside: number): string => coordinates(at(stretch, along + ahead, aside));
    return `M${corner(4, -3.5)}C${corner(-1, -3.5)} ${corner(-1, 3.5)} ${corner(4, 3.5)}`;
  };
  return series(stretch.start, Math.max(stretch.start, stretch.end - 5), 6.5)
    .map(cut)
    .join('');
}

function shaft(stroke: Stroke, stretch: Stretch): string {
  if (stroke === 'zigzag') return swinging(stretch, 9, 4);
  if (stroke === 'wave') return swinging(stretch, 15, 10);
  if (stroke === 'double') return plain(stretch, -1.8) + plain(stretch, 1.8);
  return stroke === 'cuts' ? cuts(stretch) : plain(stretch);
}

export function strokePrimitives(stroke: Stroke, stretch: Stretch): Primitive[] {
  const neck = Math.max(stretch.start, stretch.end - HEAD_LENGTH);
  const tip = at(stretch, stretch.end);
  const heading = direction(at(stretch, neck), tip);
  const crossing = (centre: Point, halfWidth: number): Point[] =>
    [halfWidth, -halfWidth].map((aside) => shifted(centre, rightOf(heading), aside));

  if (stroke === 'bar')
    return [path(plain(stretch), PEN), path(polyline(crossing(tip, 8)), { ...PEN, width: 2.8 })];
  const barbs = crossing(
    shifted(tip, heading, -HEAD_LENGTH - 1),
    stroke === 'thick' || stroke === 'double' ? 6.5 : 4.5,
  );
  return [
    path(shaft(stroke, { ...stretch, end: neck }), { ...PEN, ...PENS[stroke] }),
    path(`${polyline([tip, ...barbs])}Z`, { fill: 'line' }),
  ];
}
