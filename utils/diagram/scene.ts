import type { DiagramObject, Line, Point, Step } from '@/types/drill';

/** The part of a step that is drawn. */
export type Scene = Pick<Step, 'objects' | 'lines'>;

export const isPerson = ({ type }: Pick<DiagramObject, 'type'>): boolean =>
  type === 'playerA' || type === 'playerB' || type === 'coach';

/** Only a person who has been turned gets a pointer. */
export const showsFacing = (object: Pick<DiagramObject, 'type' | 'rotation'>): boolean =>
  isPerson(object) && object.rotation !== 0;

/** The rotation to store. A person who faces straight up gets the least turn, so as to keep their pointer. */
export const rotationOf = (object: Pick<DiagramObject, 'type'>, degrees: number): number =>
  degrees % 360 || Number(isPerson(object));

export const isBall = ({ type }: DiagramObject): boolean => type === 'ball';

/** Moves objects to new stored points, and with them the line ends that name them. The rest keep their identity. */
export function withObjectsAt<Drawn extends Scene>(scene: Drawn, places: ReadonlyMap<string, Point>): Drawn {
  const follow = (line: Line): Line => {
    const [start, end] = [line.fromId, line.toId].map((id) => (id === null ? undefined : places.get(id)));
    if (!start && !end) return line;
    return {
      ...line,
      points: [start ?? line.points[0]!, ...line.points.slice(1, -1), end ?? line.points.at(-1)!],
    };
  };
  return {
    ...scene,
    objects: scene.objects.map((object) =>
      places.has(object.id) ? { ...object, ...places.get(object.id) } : object,
    ),
    lines: scene.lines.map(follow),
  };
}
