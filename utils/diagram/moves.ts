import { MARKER } from '@/constants/diagram';
import type { Court, DiagramObject, Line, Point } from '@/types/drill';
import { toCanvas } from '@/utils/diagram/canvas';
import { isBall, isPerson, type Scene } from '@/utils/diagram/scene';
import { distance, lowest } from '@/utils/diagram/vectors';
import { lineStyle } from '@/utils/diagram/vocabulary';

/** What one line of a step means. */
export interface Move {
  readonly line: Line;
  /** Who runs along the line, or who sends the ball along it. */
  readonly actorId?: string;
  readonly ballId?: string;
  /** The ball travels and the actor stays. */
  readonly isFlight: boolean;
  /** Every move lasts one beat, and moves on one beat happen together. */
  readonly beat: number;
}

interface Piece {
  readonly id: string;
  at: Point;
  freeFrom: number;
}

interface Ball extends Piece {
  holder?: Piece;
  /** A plain run leaves a ball behind, unless it was just passed to the runner. */
  wasPassed?: boolean;
  /** A shot stays where it lands, even beside a goalkeeper, until someone plays it on. */
  wasShot?: boolean;
}

interface Casting {
  readonly line: Line;
  readonly isFlight: boolean;
  readonly actor?: Piece;
  readonly ball?: Ball;
}

const nearest = <Near extends Piece>(pieces: readonly Near[], point: Point): Near | undefined =>
  lowest(pieces, ({ at }) => distance(at, point), MARKER.reach);

/** A line that names nobody belongs to whoever has reached its start, so one line can continue another. */
function cast(court: Court, line: Line, people: readonly Piece[], balls: readonly Ball[]): Casting {
  const start = toCanvas(court, line.points[0]!);
  const actor = people.find(({ id }) => id === line.fromId) ?? nearest(people, start);
  const ball =
    balls.find(({ id }) => id === line.fromId) ??
    lowest(
      balls.filter(({ holder }) => holder && holder === actor),
      ({ freeFrom }) => freeFrom,
    ) ??
    nearest(
      balls.filter(({ holder, wasShot }) => !holder || wasShot),
      start,
    );
  const isLeftBehind = (line.kind === 'run' || line.kind === 'screen') && !ball?.wasPassed;
  return {
    line,
    actor,
    ball: isLeftBehind ? undefined : ball,
    isFlight: lineStyle(court.surface, line.kind).isFlight,
  };
}

/** Lines play in the order drawn, as soon as they can, but nobody leaves a place where a pass names them. */
function chooseNext(castings: readonly Casting[]): Casting | undefined {
  const playable = castings.filter(({ isFlight, actor, ball }) => (isFlight ? ball : actor));
  const [first] = playable;
  if (!first?.actor || first.isFlight) return first;
  const { id } = first.actor;
  const mustWait = castings.some(
    ({ isFlight, line }) => isFlight && (line.fromId === id || line.toId === id),
  );
  return (mustWait && playable.find(({ isFlight }) => isFlight)) || first;
}

function play({ line, isFlight, actor, ball }: Casting, end: Point, people: Piece[]): Move {
  const named = isFlight ? people.find(({ id }) => id === line.toId) : undefined;
  const receiver = isFlight ? (named ?? nearest(people, end)) : undefined;
  // A pass is timed to arrive with its receiver.
  const beat = Math.max(actor?.freeFrom ?? 0, ball?.freeFrom ?? 0, (receiver?.freeFrom ?? 0) - 1);
  if (actor) actor.freeFrom = beat + 1;
  if (actor && !isFlight) {
    actor.at = end;
    // Of two people in one place, the later arrival is the one whom a line from there continues.
    people.unshift(...people.splice(people.indexOf(actor), 1));
  }
  if (ball) {
    ball.at = named?.at ?? end;
    ball.freeFrom = beat + 1;
    ball.holder = isFlight ? receiver : actor;
    ball.wasShot = line.kind === 'shoot' && !named;
    ball.wasPassed = isFlight ? !ball.wasShot : line.kind !== 'dribble' && ball.wasPassed;
  }
  return { line, isFlight, beat, actorId: actor?.id, ballId: ball?.id };
}

/** Plays a step through. `holders` maps each ball that someone ends up with to that person. */
export function playOut(
  court: Court,
  { objects, lines }: Scene,
): { moves: Move[]; holders: Map<string, string> } {
  const pieceOf = (object: DiagramObject): Piece => ({
    id: object.id,
    at: toCanvas(court, object),
    freeFrom: 0,
  });
  const people = objects.filter(isPerson).map(pieceOf);
  const balls: Ball[] = objects.filter(isBall).map(pieceOf);
  const pending = new Set(lines);
  const moves: Move[] = [];
  for (;;) {
    for (const ball of balls) ball.holder = nearest(ball.holder ? [ball.holder, ...people] : people, ball.at);
    const next = chooseNext([...pending].map((line) => cast(court, line, people, balls)));
    if (!next) break;
    pending.delete(next.line);
    moves.push(play(next, toCanvas(court, next.line.points.at(-1)!), people));
  }
  return {
    moves,
    holders: new Map(
      balls.flatMap(({ id, holder, wasShot }) => (holder && !wasShot ? [[id, holder.id]] : [])),
    ),
  };
}

/** The moves that carry an object somewhere, in the order they happen. */
export function journeyOf(moves: readonly Move[], id: string): Move[] {
  return moves.filter(({ actorId, ballId, isFlight }) => ballId === id || (actorId === id && !isFlight));
}
