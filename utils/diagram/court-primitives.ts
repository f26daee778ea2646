import { COURT_PLANS } from '@/constants/courts';
import type { Outline } from '@/constants/courts/shapes';
import { MARKER } from '@/constants/diagram';
import type { Court } from '@/types/drill';
import { canvasOf, isInView, realToCanvas } from '@/utils/diagram/canvas';
import { centredText, coordinates, path, placed, type Primitive, rounded } from '@/utils/diagram/primitives';
import { bearing, shifted } from '@/utils/diagram/vectors';

/** One SVG arc can't close a circle, and near a half turn rounding throws its centre off. */
const ARC_PARTS = [0.25, 0.5, 0.75, 1];

function outlinePath(court: Court, outline: Outline): string {
  const nodes = outline.map((node) => {
    const centre = realToCanvas(court, { x: node[0], y: node[1] });
    if (node.length === 2) return coordinates(centre);
    const [, , realRadius, from, to] = node;
    const radius = rounded(realRadius * canvasOf(court).scale);
    const at = (part: number): string =>
      coordinates(shifted(centre, bearing(90 + from + (to - from) * part), radius));
    return (
      at(0) + ARC_PARTS.map((part) => `A${radius} ${radius} 0 0 ${Number(to > from)} ${at(part)}`).join('')
    );
  });
  return `M${nodes.join('L')}`;
}

function drawCourt(court: Court): Primitive[] {
  const { apron, layers, numbers = [] } = COURT_PLANS[court.surface];
  const { width, height } = canvasOf(court);
  return [
    path(`M0 0H${Math.ceil(width)}V${Math.ceil(height)}H0Z`, { fill: apron }),
    ...layers.map(({ outlines, ...paint }) =>
      path(outlines.map((outline) => outlinePath(court, outline)).join(''), paint),
    ),
    ...numbers.flatMap(({ text, rotation, ...real }) => {
      const at = realToCanvas(court, real);
      return isInView(court, at, 0)
        ? placed(at, rotation, [centredText(text, MARKER.textSize, 'marking')])
        : [];
    }),
  ];
}

const drawnCourts: Record<string, readonly Primitive[]> = {};

/** The same array every time, so that painters can skip a court they have drawn. */
export function courtPrimitives(court: Court): readonly Primitive[] {
  return (drawnCourts[`${court.surface} ${court.view}`] ??= drawCourt(court));
}
