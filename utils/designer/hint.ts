import { type Design, selectionOf, shownStep } from '@/utils/designer/editor';

/** What to try next, for when the step has no caption to show. */
export function hintFor(design: Design): string {
  const { tool, activity } = design.editor;
  const { objects, lines } = shownStep(design);
  const { object, line } = selectionOf(design);
  if (activity.state === 'playing') return '';
  if (tool.name === 'move') return 'Tap where it should go, or use the arrows.';
  if (line) return 'Drag to reshape, or pick another kind below.';
  if (object && tool.name !== 'line') return 'Drag to move. The handle rotates it.';
  if (tool.name === 'object') return 'Tap the court once for each.';
  if (tool.name === 'line') return 'Draw from where it starts to where it ends.';
  if (objects.length === 0) return 'Drag a player on, or pick a tool and tap.';
  return lines.length === 0 ? 'Pick a line, then draw it.' : 'Next step moves everyone along their lines.';
}
