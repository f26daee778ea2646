import { series } from '@/constants/courts/shapes';
import { type Ink, MARKER } from '@/constants/diagram';
import { type BallLook, SPORT_STYLES } from '@/constants/diagram-styles';
import type { Surface } from '@/constants/sports';
import type { DiagramObject, Point } from '@/types/drill';
import { centredText, path, placed, type Primitive } from '@/utils/diagram/primitives';
import { showsFacing } from '@/utils/diagram/scene';
import { ORIGIN } from '@/utils/diagram/vectors';

type Marker = Pick<DiagramObject, 'type' | 'rotation' | 'label'>;

/** Text sizes for labels of one, two and three characters. A longer label goes under its marker. */
const INNER_LABEL_SIZES = [14, 11.5, 8.5];

/** Core can't measure text, so this errs on the wide side. */
function textHalfWidth(text: string): number {
  const narrowCount = text.match(/[a-ln-vx-z\d .,:'-]/g)?.length ?? 0;
  return Math.max(MARKER.textHalfHeight, Math.ceil(4 + narrowCount * 3 + (text.length - narrowCount) * 5));
}

/** Half the width and half the height of an unturned marker, in canvas units. */
export function halfSizeOf({ type, label }: Omit<Marker, 'rotation'>): Point {
  if (type === 'text') return { x: textHalfWidth(label), y: MARKER.textHalfHeight };
  if (type === 'goal') return { x: MARKER.goalHalfWidth, y: MARKER.goalHalfDepth };
  if (type === 'net') return { x: MARKER.netHalfWidth, y: MARKER.netHalfDepth };
  if (type === 'ball') return { x: MARKER.ballRadius, y: MARKER.ballRadius };
  if (type === 'cone') return { x: MARKER.coneRadius, y: MARKER.coneRadius };
  return { x: MARKER.playerRadius, y: MARKER.playerRadius };
}

const disc = (r: number): string => `M${-r} 0A${r} ${r} 0 0 1 ${r} 0A${r} ${r} 0 0 1 ${-r} 0Z`;
const outlined = (d: string, fill: Ink): Primitive => path(d, { fill, stroke: 'line', width: 0.9 });
const roundBall = (fill: Ink, seams: string): Primitive[] => [
  outlined(disc(MARKER.ballRadius), fill),
  path(seams, { stroke: 'line', width: 0.7 }),
];
const CURVED_SEAMS = 'M-3.8-3.8Q-.8 0-3.8 3.8M3.8-3.8Q.8 0 3.8 3.8';

const BALLS: Record<BallLook, Primitive[]> = {
  basketball: roundBall('orangeBall', `M-5.5 0H5.5M0-5.5V5.5${CURVED_SEAMS}`),
  volleyball: roundBall('paper', 'M0 0Q-2-3 0-5.5M0 0Q3.6-.2 4.8 2.7M0 0Q-1.6 3.2-4.8 2.7'),
  soccer: [
    ...roundBall('paper', 'M0 0V-5.5M0 0L5.2-1.7M0 0L3.2 4.4M0 0L-3.2 4.4M0 0L-5.2-1.7'),
    path('M0-2.9L2.8-.9L1.7 2.3H-1.7L-2.8-.9Z', { fill: 'line' }),
  ],
  puck: [path(disc(4.4), { fill: 'line', stroke: 'paper', width: 1 })],
  oval: [outlined('M-5 5Q-6-6 5-5Q6 6-5 5ZM-2.4 2.4L2.4-2.4M-2 0L0 2M0-2L2 0', 'leatherBall')],
  tennis: roundBall('yellowBall', CURVED_SEAMS),
  baseball: roundBall('paper', CURVED_SEAMS),
  plain: [outlined(disc(4), 'paper')],
};

function mesh({ x, y }: Point): Primitive {
  const strands = series(-x, x, 4)
    .map((at) => `M${at} ${-y}V${y}`)
    .join('');
  return path(`M${-x} ${-y}H${x}V${y}H${-x}ZM${-x} 0H${x}${strands}`, {
    fill: 'paper',
    stroke: 'fixture',
    width: 0.5,
  });
}

function tag(text: string): Primitive[] {
  const r = MARKER.textHalfHeight;
  const x = textHalfWidth(text) - r;
  const pill = `M${-x} ${-r}H${x}A${r} ${r} 0 0 1 ${x} ${r}H${-x}A${r} ${r} 0 0 1 ${-x} ${-r}Z`;
  return [path(pill, { fill: 'paper' }), centredText(text, MARKER.textSize, 'line')];
}

function body(surface: Surface, marker: Marker): Primitive[] {
  const { x, y } = halfSizeOf(marker);
  const frame = (d: string): Primitive[] => [mesh({ x, y }), path(d, { stroke: 'fixture', width: 2.8 })];
  switch (marker.type) {
    case 'playerA':
      return [path(disc(x), { fill: 'teamA', stroke: 'onTeamA', width: 1.4 })];
    case 'playerB':
      return [path('M-10-10H10V10H-10Z', { fill: 'teamB', stroke: 'paper', width: 1.4 })];
    case 'coach':
      return [outlined('M-12 0L-6-10.5H6L12 0L6 10.5H-6Z', 'coach')];
    case 'cone':
      return [outlined('M-1-7H1L4.6 4H6.5V6H-6.5V4H-4.6Z', 'cone')];
    case 'ball':
      return BALLS[SPORT_STYLES[surface].ball];
    case 'goal':
      return frame(`M${-x} ${y + 4}V${-y}H${x}V${y + 4}`);
    case 'net':
      return frame(`M${-x} -5V5M${x} -5V5`);
    case 'text':
      return tag(marker.label);
  }
}

const LABEL_INKS: Partial<Record<Marker['type'], Ink>> = {
  playerA: 'onTeamA',
  playerB: 'paper',
  coach: 'line',
};

function labelOf(marker: Marker): Primitive[] {
  const text = marker.label || (marker.type === 'coach' ? 'C' : '');
  if (!text || marker.type === 'text') return [];
  const ink = LABEL_INKS[marker.type];
  const size = INNER_LABEL_SIZES[text.length - 1];
  if (ink && size) return [centredText(text, size, ink)];
  return [placed({ x: 0, y: halfSizeOf(marker).y + MARKER.textHalfHeight + 2 }, 0, tag(text))];
}

const FACING_POINTER = path(`M-5-12L0-${MARKER.pointerReach}L5-12Z`, { fill: 'line' });

const turned = (degrees: number, parts: Primitive[]): Primitive[] =>
  degrees && parts.length ? [placed(ORIGIN, degrees, parts)] : parts;

/**
 * One object, centred on the origin. A person who has been turned shows which way they face.
 * Words stay readable when the whole diagram is turned by `pageTurn` degrees.
 */
export function objectPrimitives(surface: Surface, marker: Marker, pageTurn: number = 0): Primitive[] {
  const pointer = showsFacing(marker) ? [FACING_POINTER] : [];
  const rotation = marker.rotation - (marker.type === 'text' ? pageTurn : 0);
  return [...turned(rotation, [...pointer, ...body(surface, marker)]), ...turned(-pageTurn, labelOf(marker))];
}
