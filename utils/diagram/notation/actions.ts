import { LIMITS } from '@/constants/limits';
import type { Surface } from '@/constants/sports';
import type { LineKind, Point } from '@/types/drill';
import { type Draft, findObject } from '@/utils/diagram/notation/draft';
import { placeOf, readPlace } from '@/utils/diagram/notation/places';
import { NotationError, type Words } from '@/utils/diagram/notation/words';
import { isPerson } from '@/utils/diagram/scene';
import { distance } from '@/utils/diagram/vectors';
import { LINE_KINDS, lineStyle } from '@/utils/diagram/vocabulary';

export const verbOf = (surface: Surface, kind: LineKind): string =>
  lineStyle(surface, kind).word.toLowerCase();

/** A kind of line goes by its own name everywhere, and by the sport's word for it. */
export function kindOfVerb(surface: Surface, verb?: string): LineKind | undefined {
  return LINE_KINDS.find((kind) => verb === kind || verb === verbOf(surface, kind));
}

/** `PERSON VERB [to] PLACE [via PLACE…]` */
export function readAction(draft: Draft, word: string, kind: LineKind, words: Words): void {
  const actor = findObject(draft, word);
  if (!isPerson(actor)) throw new NotationError('only a player or coach can start a line');
  if (draft.lines.length === LIMITS.linesPerStep)
    throw new NotationError(`a step holds at most ${LIMITS.linesPerStep} lines`);

  words.take('a verb');
  words.accept('to', 'at');
  const from = placeOf(draft, word);
  const to = readPlace(draft, words);
  const waypoints: Point[] = words.accept('via')
    ? words.listUntil([], () => readPlace(draft, words).point)
    : [];
  const points = [from.point, ...waypoints, to.point];
  if (points.length > LIMITS.pointsPerLine)
    throw new NotationError(`a line has at most ${LIMITS.pointsPerLine} points`);
  if (points.every((point) => distance(point, from.point) === 0))
    throw new NotationError(`${word} is already there`);

  draft.lines.push({ id: `line${draft.lines.length + 1}`, kind, points, fromId: from.id, toId: to.id });
  if (!lineStyle(draft.court.surface, kind).isFlight) draft.reached.set(actor.id, to.point);
}
