import type { Court, DiagramObject, Line } from '@/types/drill';
import { lineStyle, objectWord } from '@/utils/diagram/vocabulary';

/** "Player A 3", "Cone" */
export function objectName({ surface }: Court, { type, label }: DiagramObject): string {
  return `${objectWord(surface, type)} ${label}`.trim();
}

/** "Pass line from Player A 1 to Player A 2" */
export function lineName(court: Court, line: Line, objects: readonly DiagramObject[]): string {
  const end = (word: string, id: string | null): string => {
    const object = objects.find((candidate) => candidate.id === id);
    return object ? ` ${word} ${objectName(court, object)}` : '';
  };
  return `${lineStyle(court.surface, line.kind).word} line${end('from', line.fromId)}${end('to', line.toId)}`;
}
