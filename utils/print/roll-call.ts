import { type Content, tag } from '@/utils/print/markup';
import type { AthleteOnBoard } from '@/utils/team/attendance';

export type RollCallEntry = Pick<AthleteOnBoard, 'name' | 'jersey' | 'state'>;

/** The boxes stay empty for the coach's pen; a family's answer is beside the name. */
export function rollCall(athletes: readonly RollCallEntry[]): Content {
  const entries = athletes.map(({ name, jersey, state }) =>
    tag(
      'li',
      tag('span.box'),
      tag('span', name, jersey && ` #${jersey}`),
      state && tag('small', state.toUpperCase()),
    ),
  );
  return entries.length > 0 && tag('section.roll', tag('h2', 'Roll call'), tag('ul', entries));
}
