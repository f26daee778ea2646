import type { Court, DiagramObject, Line, Point, Step } from '@/types/drill';
import { playOut } from '@/utils/diagram/moves';
import { holderOf } from '@/utils/diagram/possession';
import { isBall, type Scene } from '@/utils/diagram/scene';
import { nearestSpot } from '@/utils/diagram/spots';
import { lineStyle, objectWord, viewWord } from '@/utils/diagram/vocabulary';

/** A coach's own words are quoted, so that they can't pass for part of the description. */
const quoted = (text: string): string => (text ? ` ${JSON.stringify(text)}` : '');

function describeScene(court: Court, scene: Scene): string[] {
  const { moves, holders } = playOut(court, scene);
  const near = (point: Point): string => `near ${nearestSpot(court, point)}`;
  const nameOf = (id?: string | null): string | undefined => {
    const object = scene.objects.find((candidate) => candidate.id === id);
    return object && objectWord(court.surface, object.type) + quoted(object.label);
  };

  const position = (object: DiagramObject): string => {
    const holder = isBall(object) && holderOf(court, scene.objects, object);
    return `${nameOf(object.id)} is ${holder ? `with ${nameOf(holder.id)}` : near(object)}.`;
  };

  const action = (line: Line): string => {
    const actor = nameOf(moves.find((move) => move.line === line)?.actorId ?? line.fromId);
    const { word } = lineStyle(court.surface, line.kind);
    const course = `from ${near(line.points[0]!)} to ${nameOf(line.toId) ?? near(line.points.at(-1)!)}`;
    return `${word}${actor ? ` by ${actor}` : ''} ${course}${line.points.length > 2 ? ', on a curve' : ''}.`;
  };

  const linesAsPlayed = new Set([...moves.map(({ line }) => line), ...scene.lines]);
  const endings = [...holders]
    .filter(([id]) => moves.some(({ ballId }) => ballId === id))
    .map(([ballId, holderId]) => `${nameOf(ballId)} ends with ${nameOf(holderId)}.`);
  return [...scene.objects.map(position), ...[...linesAsPlayed].map(action), ...endings];
}

/** The diagram in words, for a reader who can't see it. The steps are given in order. */
export function describeDiagram(court: Court, steps: readonly Step[]): string {
  if (steps.every(({ objects, lines }) => objects.length + lines.length === 0)) return 'Nothing is drawn.';
  return [
    `Surface: ${court.surface}. View: ${viewWord(court)}. Left and right are as seen on the page.`,
    ...steps.flatMap((step, index) => [
      `Step ${index + 1}${quoted(step.caption)}:`,
      ...describeScene(court, step).map((sentence) => `- ${sentence}`),
    ]),
  ].join('\n');
}
