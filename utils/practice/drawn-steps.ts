import type { DrillFields, Step } from '@/types/drill';
import { inOrder } from '@/utils/edits/ordered-items';

/** None for a drill that is only words, whose empty court isn't worth the room. */
export function drawnSteps(drill: Pick<DrillFields, 'steps'>): Step[] {
  const steps = inOrder(drill.steps);
  return steps.some(({ objects, lines }) => objects.length + lines.length > 0) ? steps : [];
}
