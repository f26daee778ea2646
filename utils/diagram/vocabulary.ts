import { COMMON_LINES, type LineStyle, SPECIAL_LINES, SPORT_STYLES } from '@/constants/diagram-styles';
import type { Surface } from '@/constants/sports';
import type { Court, LineKind, ObjectType } from '@/types/drill';
import type { Scene } from '@/utils/diagram/scene';

const DEFAULT_LINES: Record<LineKind, LineStyle> = { ...COMMON_LINES, ...SPECIAL_LINES };
export const LINE_KINDS = Object.keys(DEFAULT_LINES) as LineKind[];

const OBJECT_WORDS: Record<ObjectType, string> = {
  playerA: 'Player A',
  playerB: 'Player B',
  cone: 'Cone',
  net: 'Net',
  ball: 'Ball',
  goal: 'Goal',
  coach: 'Coach',
  text: 'Text',
};
export const OBJECT_TYPES = Object.keys(OBJECT_WORDS) as ObjectType[];

const HALF_VIEW_WORDS: Partial<Record<Surface, string>> = {
  iceHockey: 'Zone',
  baseball: 'Infield',
  grid: 'Square',
};

export function lineStyle(surface: Surface, kind: LineKind): LineStyle {
  return SPORT_STYLES[surface].lines?.[kind] ?? DEFAULT_LINES[kind];
}

/** The kinds of line that a coach of this sport is offered. */
export function lineKindsOf(surface: Surface): LineKind[] {
  return LINE_KINDS.filter((kind) => kind in COMMON_LINES || SPORT_STYLES[surface].lines?.[kind]);
}

export function lineKindsUsed(scenes: readonly Scene[]): LineKind[] {
  return LINE_KINDS.filter((kind) => scenes.some(({ lines }) => lines.some((line) => line.kind === kind)));
}

export function objectWord(surface: Surface, type: ObjectType): string {
  return type === 'ball' && SPORT_STYLES[surface].ball === 'puck' ? 'Puck' : OBJECT_WORDS[type];
}

export function viewWord({ surface, view }: Court): string {
  return view === 'full' ? 'Full' : (HALF_VIEW_WORDS[surface] ?? 'Half');
}
