import { LIMITS } from '@/constants/limits';
import type { DiagramObject, ObjectType, Point } from '@/types/drill';
import { type Draft, findObject, readName, unusedId } from '@/utils/diagram/notation/draft';
import { degreesOf, type Direction, DIRECTIONS, pacesFrom, readPlace } from '@/utils/diagram/notation/places';
import { NotationError, type Words } from '@/utils/diagram/notation/words';
import { ballPlaceBy } from '@/utils/diagram/possession';
import { isPerson, rotationOf } from '@/utils/diagram/scene';

function rotationFacing(type: ObjectType, way: Direction): number {
  // An unturned goal opens down the page, like the one at the top of a court.
  return rotationOf({ type }, degreesOf(way) + (type === 'goal' ? 180 : 0));
}

function ballsHeldBy({ objects, holders }: Draft, id: string): DiagramObject[] {
  return objects.filter((object) => holders.get(object.id) === id);
}

/** Adds the object, or moves the one of that name along with any ball that it holds. */
function put(draft: Draft, word: string, point: Point, label?: string, facing?: Direction): DiagramObject {
  const name = readName(word);
  if (!name)
    throw new NotationError(`"${word}" is not an object; use a name such as A1, B2, coach, cone or ball`);
  const id = name.id ?? unusedId(draft, name.type);
  const old = draft.objects.find((object) => object.id === id);
  if (!old && draft.objects.length === LIMITS.objectsPerStep)
    throw new NotationError(`a step holds at most ${LIMITS.objectsPerStep} objects`);

  const rotation = facing ? rotationFacing(name.type, facing) : (old?.rotation ?? 0);
  const object = { id, type: name.type, ...point, rotation, label: label ?? old?.label ?? name.label };
  if (object.label.length > LIMITS.labelLength)
    throw new NotationError(`a label can be at most ${LIMITS.labelLength} characters`);
  if (object.type === 'text' && !object.label)
    throw new NotationError('text needs its words, as in: text "10 m" at …');

  draft.holders.delete(id);
  draft.objects = old
    ? draft.objects.map((other) => (other === old ? object : other))
    : [...draft.objects, object];
  for (const ball of ballsHeldBy(draft, id)) giveBall(draft, ball.id, object);
  return object;
}

function giveBall(draft: Draft, word: string, holder: DiagramObject): void {
  const name = readName(word);
  if (name?.type !== 'ball' || !isPerson(holder))
    throw new NotationError('"with" gives a ball to a player or coach');
  const objects = draft.objects.filter(({ id }) => id !== name.id);
  const ball = put(draft, word, ballPlaceBy(draft.court, { objects, lines: draft.lines }, holder));
  draft.holders.set(ball.id, holder.id);
}

function readHeldBalls(draft: Draft, words: Words, people: readonly DiagramObject[]): void {
  if (!words.accept('with')) return;
  const isOneEach = words.expect('ball', 'balls', 'puck', 'pucks').endsWith('s');
  for (const person of isOneEach ? people : people.slice(0, 1)) {
    if (ballsHeldBy(draft, person.id).length === 0) giveBall(draft, 'ball', person);
  }
}

/** `NAME ["label"] at PLACE… [facing WAY] [with ball]` or `BALL with PERSON` */
export function readPlacing(draft: Draft, word: string, words: Words): void {
  if (words.accept('with')) return giveBall(draft, word, findObject(draft, words.take('a player')));
  const label = words.quoted();
  words.expect('at');
  const places = words.listUntil(['facing', 'with'], () => readPlace(draft, words));
  if (places.length > 1 && readName(word)?.id) throw new NotationError(`${word} can stand in only one place`);
  const facing = words.accept('facing') && words.expect(...DIRECTIONS);
  readHeldBalls(
    draft,
    words,
    places.map(({ point }) => put(draft, word, point, label, facing)),
  );
}

/** `queue NAME… at PLACE going WAY [every PACES] [with ball]` */
export function readQueue(draft: Draft, words: Words): void {
  const names = words.listUntil(['at'], () => words.take('a name'));
  words.expect('at');
  const { point } = readPlace(draft, words);
  words.expect('going');
  const way = words.expect(...DIRECTIONS);
  const gap = words.accept('every') ? words.number() : 1;
  readHeldBalls(
    draft,
    words,
    names.map((name, index) => put(draft, name, pacesFrom(draft, point, way, index * gap))),
  );
}

/** `remove NAME…` */
export function readRemoval(draft: Draft, words: Words): void {
  const gone = words.listUntil([], () => findObject(draft, words.take('a name')));
  draft.objects = draft.objects.filter((object) => !gone.includes(object));
  for (const { id } of gone) draft.holders.delete(id);
}

/** Once the whole step is known, moves each held ball clear of later objects and of arrowheads. */
export function tidyHeldBalls(draft: Draft): void {
  const isNamed = ({ id }: DiagramObject): boolean =>
    draft.lines.some((line) => line.fromId === id || line.toId === id);
  for (const person of draft.objects.filter(isPerson)) {
    for (const ball of ballsHeldBy(draft, person.id)) if (!isNamed(ball)) giveBall(draft, ball.id, person);
  }
}
