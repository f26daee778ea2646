import { MARKER } from '@/constants/diagram';
import type { Point } from '@/types/drill';
import { toCanvas, toStored } from '@/utils/diagram/canvas';
import { type Draft, findObject, readName } from '@/utils/diagram/notation/draft';
import { NotationError, type Words } from '@/utils/diagram/notation/words';
import { bearing, shifted } from '@/utils/diagram/vectors';

/** A stored point, and the object that stands on it when the text named one. */
export interface Place {
  readonly point: Point;
  readonly id: string | null;
}

export const DIRECTIONS = ['up', 'right', 'down', 'left'] as const;
export type Direction = (typeof DIRECTIONS)[number];

export const degreesOf = (way: Direction): number => 90 * DIRECTIONS.indexOf(way);

export function pacesFrom({ court }: Draft, stored: Point, way: Direction, paces: number): Point {
  return toStored(court, shifted(toCanvas(court, stored), bearing(degreesOf(way)), paces * MARKER.pace));
}

/** Where an object is by now. Once a person has moved, no marker stands there for a line to name. */
export function placeOf(draft: Draft, word: string): Place {
  const { id, x, y } = findObject(draft, word);
  const reached = draft.reached.get(id);
  return reached ? { point: reached, id: null } : { point: { x, y }, id };
}

function readBase(draft: Draft, words: Words): Place {
  const fraction = (): number => Math.round(words.number() * 10) / 1000;
  if (words.isAtNumber) return { point: { x: fraction(), y: fraction() }, id: null };
  const word = words.take('a place');
  const spot = draft.spots.get(word);
  if (spot) return { point: toStored(draft.court, spot), id: null };
  if (readName(word)) return placeOf(draft, word);
  const alike = [...draft.spots.keys()].filter((name) => name.includes(word.split('-').at(-1)!)).slice(0, 6);
  throw new NotationError(
    `this view has no spot called "${word}"${alike.length ? `; try ${alike.join(', ')}` : ''}`,
  );
}

export function readPlace(draft: Draft, words: Words): Place {
  let place = readBase(draft, words);
  for (let way = words.accept(...DIRECTIONS); way; way = words.accept(...DIRECTIONS)) {
    place = { point: pacesFrom(draft, place.point, way, words.number()), id: null };
  }
  return place;
}
