import type { Court, DiagramObject, Line, ObjectType, Point } from '@/types/drill';
import { NotationError } from '@/utils/diagram/notation/words';

/** A step while its statements are being read. An object's name in the text is its id. */
export interface Draft {
  readonly court: Court;
  readonly spots: ReadonlyMap<string, Point>;
  readonly caption: string;
  objects: DiagramObject[];
  readonly lines: Line[];
  /** Who has each held ball as the step begins. */
  readonly holders: Map<string, string>;
  /** Where the lines so far have taken each person. */
  readonly reached: Map<string, Point>;
}

const PLAYER_NAME = /^([AB])([A-Z\d]{1,3})$/;
const THING_NAME = /^(cone|net|ball|goal|coach|text)(?:s|(\d{0,2}))$/;

interface Name {
  readonly type: ObjectType;
  /** Absent for a bare word such as "cone". */
  readonly id?: string;
  readonly label: string;
}

export function readName(word: string): Name | undefined {
  const [, team, label = ''] = PLAYER_NAME.exec(word) ?? [];
  if (team) return { type: team === 'A' ? 'playerA' : 'playerB', id: word, label };
  const [, type, number] = THING_NAME.exec(word.replace(/^puck/, 'ball').replace(/^coach$/, 'coach1')) ?? [];
  return type ? { type: type as ObjectType, id: number ? type + number : undefined, label: '' } : undefined;
}

/** A bare word such as "ball" means the first of its kind. */
export function findObject({ objects }: Draft, word: string): DiagramObject {
  const name = readName(word);
  const object = objects.find(({ id, type }) => (name?.id ? id === name.id : type === name?.type));
  if (!object) throw new NotationError(`"${word}" has not been placed in this step`);
  return object;
}

export function unusedId({ objects }: Draft, type: ObjectType): string {
  let number = 1;
  while (objects.some(({ id }) => id === type + number)) number += 1;
  return type + number;
}
