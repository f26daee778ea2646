import type { LineKind, ObjectType } from '@/types/drill';
import {
  addLine,
  type Design,
  SELECT_TOOL,
  selectionOf,
  shownStep,
  withEditor,
  withSteps,
} from '@/utils/designer/editor';
import { moveLineEnd } from '@/utils/designer/lines';
import { newObject } from '@/utils/designer/objects';
import { toCanvas } from '@/utils/diagram/canvas';

// Drawing without a pointer.

const COURT_CENTER = { x: 0.5, y: 0.5 };

/** In canvas units. */
const NEW_LINE_LENGTH = 60;

function addObjectAtCenter(design: Design, type: ObjectType, objectId: string): Design {
  const { court } = design.drill;
  const step = shownStep(design);
  const object = newObject(court, step, type, toCanvas(court, COURT_CENTER), objectId);
  const updated = withSteps(design, [{ ...step, objects: [...step.objects, object] }]);
  return withEditor(updated, {
    selectedId: objectId,
    activity: { state: type === 'text' ? 'labelling' : 'idle' },
  });
}

/** The line points up or down, whichever leads toward the center of the court. */
function addLineFromSelection(design: Design, kind: LineKind, lineId: string): Design {
  const { object: source } = selectionOf(design);
  if (!source || source.type === 'text') return design;
  const start = { x: source.x, y: source.y };
  const line = moveLineEnd(
    design.drill.court,
    { id: lineId, kind, points: [start, start], fromId: source.id, toId: null },
    { x: 0, y: start.y < COURT_CENTER.y ? NEW_LINE_LENGTH : -NEW_LINE_LENGTH },
  );
  return withEditor(addLine(design, line), { selectedId: lineId });
}

/** Adds the active tool's object or line and selects it, so that the arrow keys move it next. */
export function addItem(design: Design, itemId: string): Design {
  const { tool } = design.editor;
  if (tool.name === 'object') return addObjectAtCenter(design, tool.type, itemId);
  return tool.name === 'line' ? addLineFromSelection(design, tool.kind, itemId) : design;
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
  return withEditor(addLine(design, line), { selectedId: null });
}
