import type { Point } from '@/types/drill';
import { asSeen, type Frame } from '@/utils/designer/camera';
import type { Action } from '@/utils/designer/editor';
import { ORIGIN, shifted } from '@/utils/diagram/vectors';

export const WAYS = ['left', 'up', 'down', 'right'] as const;
type Way = (typeof WAYS)[number];

const HEADINGS: Record<Way, Point> = {
  left: { x: -1, y: 0 },
  up: { x: 0, y: -1 },
  down: { x: 0, y: 1 },
  right: { x: 1, y: 0 },
};

// In canvas units.
const NUDGE = 4;
const LONG_NUDGE = 20;

export function nudge(frame: Frame, way: Way, length: number = NUDGE): Action {
  return { type: 'nudge', by: asSeen(frame, shifted(ORIGIN, HEADINGS[way], length)) };
}

export interface KeyPress {
  readonly key: string;
  readonly shiftKey: boolean;
  readonly ctrlKey: boolean;
  readonly metaKey: boolean;
  readonly altKey: boolean;
}

/** Null leaves the key to the browser. */
export function shortcutFor(press: KeyPress, frame: Frame, hasSelection: boolean): Action | null {
  const key = press.key.toLowerCase();
  if (press.altKey) return null;
  if (press.ctrlKey || press.metaKey) {
    if (key === 'z') return { type: press.shiftKey ? 'redo' : 'undo' };
    if (key === 'y') return { type: 'redo' };
    return key === 'd' && hasSelection ? { type: 'duplicate' } : null;
  }
  if (key === 'escape') return { type: 'select', id: null };
  if (key === 'a') return { type: 'addItem' };
  if (!hasSelection) return null;
  if (key === 'delete' || key === 'backspace') return { type: 'delete' };
  const way = WAYS.find((name) => key === `arrow${name}`);
  return way ? nudge(frame, way, press.shiftKey ? LONG_NUDGE : NUDGE) : null;
}
