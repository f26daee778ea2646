import type { Ink } from '@/constants/diagram';

// A court stands upright in its own real unit. The origin is its centre, x runs right and y runs down.

type Corner = readonly [x: number, y: number];
/** Degrees run clockwise from the right. */
type Arc = readonly [x: number, y: number, radius: number, from: number, to: number];
export type Outline = readonly (Corner | Arc)[];

/** Outlines that are painted alike, as one path. `width` and `dash` are in canvas units. */
export interface Layer {
  readonly outlines: readonly Outline[];
  readonly fill?: Ink;
  readonly stroke?: Ink;
  readonly width?: number;
  readonly dash?: string;
}

export interface CourtPlan {
  /** Half the width and half the length of the playing area. */
  readonly area: Corner;
  /** What each view shows, apron included. Saved points are fractions of it: a change moves every drill. */
  readonly views: Record<'full' | 'half', readonly [halfWidth: number, top: number, bottom: number]>;
  /** Set where boards enclose the area, so that nothing can stand on the apron. */
  readonly boardsRadius?: number;
  /** The two ends differ, so a drill at one can't be turned round to the other. */
  readonly isOneEnded?: boolean;
  readonly apron: Ink;
  readonly layers: readonly Layer[];
  readonly numbers?: readonly { x: number; y: number; rotation: number; text: string }[];
}

export const segment = (x1: number, y1: number, x2: number, y2: number): Outline => [
  [x1, y1],
  [x2, y2],
];

export const across = (halfWidth: number, y: number): Outline => segment(-halfWidth, y, halfWidth, y);

export const circle = (x: number, y: number, radius: number): Outline => [[x, y, radius, 0, 360]];

/** A rectangle centred on the long axis. */
export const box = (halfWidth: number, top: number, bottom: number = -top): Outline => [
  ...across(halfWidth, top),
  ...across(-halfWidth, bottom),
  [-halfWidth, top],
];

/** Quarter circles around the two posts, joined in front of the goal. */
export const goalArc = (postX: number, radius: number, from: number = 0): Outline => [
  [postX, 0, radius, from, 90],
  [-postX, 0, radius, 90, 180 - from],
];

export const series = (first: number, last: number, gap: number): number[] =>
  Array.from({ length: Math.round((last - first) / gap) + 1 }, (_, index) => first + index * gap);

export function bothSides(...outlines: Outline[]): Outline[] {
  const flip = (node: Corner | Arc): Corner | Arc =>
    node.length === 2 ? [-node[0], node[1]] : [-node[0], node[1], node[2], 180 - node[3], 180 - node[4]];
  return outlines.flatMap((outline) => [outline, outline.map(flip)]);
}

/** Puts outlines whose y is measured inwards from an end line at both ends. */
export function bothEnds(halfLength: number, ...outlines: Outline[]): Outline[] {
  const place = (node: Corner | Arc, sign: number): Corner | Arc => {
    const y = sign * (node[1] - halfLength);
    return node.length === 2 ? [node[0], y] : [node[0], y, node[2], sign * node[3], sign * node[4]];
  };
  return outlines.flatMap((outline) => [1, -1].map((sign) => outline.map((node) => place(node, sign))));
}

export const filled = (fill: Ink, ...outlines: Outline[]): Layer => ({ fill, outlines });

export const lined = (stroke: Ink, ...outlines: Outline[]): Layer => ({ stroke, width: 1.5, outlines });

export const dashed = (...outlines: Outline[]): Layer => ({ ...lined('marking', ...outlines), dash: '5 6' });

/** Goals, bases and other things that stand on the surface. */
export const fixtures = (...outlines: Outline[]): Layer => ({
  fill: 'paper',
  stroke: 'fixture',
  width: 1,
  outlines,
});
