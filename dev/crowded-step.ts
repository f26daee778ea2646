import type { DiagramObject, Line, Step } from '@/types/drill';

const COLUMNS = 8;
const KINDS = ['run', 'pass', 'dribble', 'shoot'] as const;

/** Rows of players, numbered from 1, with a line from each of the first ones to the player below. */
export function crowdedStep(id: string, objectCount: number, lineCount: number): Omit<Step, 'order'> {
  const objects = Array.from({ length: objectCount }, (_, index): DiagramObject => ({
    id: `player${index + 1}`,
    type: 'playerA',
    x: (8 + (index % COLUMNS) * 12) / 100,
    y: (10 + Math.floor(index / COLUMNS) * 16) / 100,
    rotation: 0,
    label: String(index + 1),
  }));
  const lines = objects.slice(0, lineCount).map((from, index): Line => {
    const to = objects[index + COLUMNS]!;
    const points = [from, to].map(({ x, y }) => ({ x, y }));
    return {
      id: `line${index + 1}`,
      kind: KINDS[index % KINDS.length]!,
      points,
      fromId: from.id,
      toId: to.id,
    };
  });
  return { id, objects, lines, caption: '' };
}
