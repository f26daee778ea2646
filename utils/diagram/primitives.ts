import type { Ink } from '@/constants/diagram';
import type { Point } from '@/types/drill';

/** Painted with round caps and joins. */
export interface PathPrimitive {
  readonly kind: 'path';
  readonly d: string;
  readonly fill?: Ink;
  readonly stroke?: Ink;
  readonly width?: number;
  readonly dash?: string;
}

/** Bold, centred on x = 0, with its baseline at `y`. */
interface TextPrimitive {
  readonly kind: 'text';
  readonly text: string;
  readonly y: number;
  readonly size: number;
  readonly fill: Ink;
}

interface GroupPrimitive {
  readonly kind: 'group';
  readonly transform: string;
  readonly children: readonly Primitive[];
}

export type Primitive = PathPrimitive | TextPrimitive | GroupPrimitive;

/** What a painter takes. Anything outside its width and height is cut off. */
export interface Drawing {
  readonly width: number;
  readonly height: number;
  readonly primitives: readonly Primitive[];
}

export const rounded = (value: number): number => Math.round(value * 10) / 10;

export const coordinates = ({ x, y }: Point): string => `${rounded(x)} ${rounded(y)}`;

export const polyline = (points: readonly Point[]): string => `M${points.map(coordinates).join('L')}`;

export const path = (d: string, paint: Omit<PathPrimitive, 'kind' | 'd'>): Primitive => ({
  kind: 'path',
  d,
  ...paint,
});

/** Centred by its baseline, since SVG renderers disagree about `dominant-baseline`. */
export const centredText = (text: string, size: number, fill: Ink): Primitive => ({
  kind: 'text',
  text,
  y: rounded(size * 0.35),
  size,
  fill,
});

export const placed = (at: Point, rotation: number, children: readonly Primitive[]): Primitive => ({
  kind: 'group',
  transform: `translate(${coordinates(at)}) rotate(${rounded(rotation)})`,
  children,
});
