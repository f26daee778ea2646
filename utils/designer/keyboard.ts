import {
  type Design,
  SELECT_TOOL,
  selectionOf,
  shownStep,
  withEditor,
  withSteps,
} from '@/utils/designer/editor';
import { newObject } from '@/utils/designer/objects';
import { toCanvas } from '@/utils/diagram/canvas';

// Drawing without a pointer.

const COURT_CENTER = { x: 0.5, y: 0.5 };

/** Adds the active tool's object and selects it, so that the arrow keys move it next. */
export function addObjectAtCenter(design: Design, objectId: string): Design {
  const { tool } = design.editor;
  if (tool.name !== 'object') return design;
  const { court } = design.drill;
  const step = shownStep(design);
  const object = newObject(court, step, tool.type, toCanvas(court, COURT_CENTER), objectId);
  const updated = withSteps(design, [{ ...step, objects: [...step.objects, object] }]);
  return withEditor(updated, {
    selectedId: objectId,
    activity: { state: tool.type === 'text' ? 'labelling' : 'idle' },
  });
}

/** With a line tool active, selecting one object and then another joins them with the line `lineId`. */
export function selectItem(design: Design, itemId: string | null, lineId: string): Design {
  const { tool } = design.editor;
  const step = shownStep(design);
  const target = step.objects.find(({ id }) => id === itemId);
  if (tool.name !== 'line' || !target || target.type === 'text')
    return withEditor(design, { selectedId: itemId, tool: SELECT_TOOL });

  const { object: source } = selectionOf(design);
  if (!source || source === target) return withEditor(design, { selectedId: itemId });

  const points = [source, target].map(({ x, y }) => ({ x, y }));
  const line = { id: lineId, kind: tool.kind, points, fromId: source.id, toId: target.id };
  return withEditor(withSteps(design, [{ ...step, lines: [...step.lines, line] }]), { selectedId: null });
}
