import type { ObjectType, Point } from '@/types/drill';
import {
  addLine,
  type Activity,
  type Design,
  type GestureAction,
  IDLE,
  SELECT_TOOL,
  selectionOf,
  shownStep,
  type Touch,
  withEditor,
  withSteps,
} from '@/utils/designer/editor';
import { handleAt, itemAt, objectAt, turnHandleOf } from '@/utils/designer/hit-test';
import { grabLine, lineFromStroke, movePoint, withLine } from '@/utils/designer/lines';
import { sweepOf, travelOf } from '@/utils/designer/live-drag';
import { moveObject, newObject, turnedBy, withObject } from '@/utils/designer/objects';
import { toCanvas } from '@/utils/diagram/canvas';
import { isPerson } from '@/utils/diagram/scene';
import { between, shifted } from '@/utils/diagram/vectors';

/** In screen points. While placing, only a tap right on an object selects it, so that a queue can stand close. */
const PLACING_REACH = 2;

function place(design: Design, type: ObjectType, at: Point, id: string): Design {
  const step = shownStep(design);
  const object = newObject(design.drill.court, step, type, at, id);
  const placed = withSteps(design, [{ ...step, objects: [...step.objects, object] }]);
  if (type === 'text')
    return withEditor(placed, { selectedId: id, tool: SELECT_TOOL, activity: { state: 'labelling' } });
  // A goal or a net is usually turned next, so it shows its handle.
  return withEditor(placed, { selectedId: type === 'goal' || type === 'net' ? id : null });
}

function tap(design: Design, touch: Touch, id: string): Design {
  const { court } = design.drill;
  const { tool } = design.editor;
  const step = shownStep(design);
  const { object: selected } = selectionOf(design);
  if (tool.name === 'move' && selected) {
    const moved = moveObject(court, step, selected, between(toCanvas(court, selected), touch.at));
    return withEditor(withSteps(design, [moved]), { tool: SELECT_TOOL });
  }
  if (tool.name !== 'object')
    return withEditor(design, { selectedId: itemAt(court, step, touch)?.id ?? null });

  const touched = objectAt(court, step.objects, touch, PLACING_REACH);
  const takesBall = tool.type === 'ball' && touched && (isPerson(touched) || touched.type === 'goal');
  return touched && !takesBall
    ? withEditor(design, { selectedId: touched.id })
    : place(design, tool.type, touch.at, id);
}

/** The selection's handles answer whichever tool is in hand. */
function handleActivity(design: Design, touch: Touch): Activity | null {
  const { court } = design.drill;
  const { objects } = shownStep(design);
  const { object, line } = selectionOf(design);
  if (object && handleAt(court, [turnHandleOf(court, object, touch.zoom)], objects, touch) === 0)
    return { state: 'rotating', objectId: object.id };
  if (!line) return null;
  const index = handleAt(
    court,
    line.points.map((point) => toCanvas(court, point)),
    objects,
    touch,
  );
  if (index >= 0) return { state: 'reshaping', line, index };
  const isOnLine = itemAt(court, { objects, lines: [line] }, touch) === line;
  return isOnLine ? { state: 'reshaping', ...grabLine(court, line, touch.at) } : null;
}

function startDrag(design: Design, touch: Touch, id: string): Design {
  const { court } = design.drill;
  const { tool, selectedId } = design.editor;
  const step = shownStep(design);
  const begin = (activity: Activity, selected: string | null): Design =>
    withEditor(design, { activity, selectedId: selected });

  const byHandle = handleActivity(design, touch);
  if (byHandle) return begin(byHandle, selectedId);
  if (tool.name === 'line') return begin({ state: 'drawing', kind: tool.kind }, null);
  const item = tool.name === 'object' ? objectAt(court, step.objects, touch) : itemAt(court, step, touch);
  if (item && 'points' in item)
    return begin({ state: 'reshaping', ...grabLine(court, item, touch.at) }, item.id);
  if (item) return begin({ state: 'dragging', objectId: item.id }, item.id);
  if (tool.name !== 'object') return begin(IDLE, null);
  return begin({ state: 'placing', object: newObject(court, step, tool.type, touch.at, id) }, null);
}

function endDrag(
  design: Design,
  activity: Activity,
  stroke: { trail: readonly Point[]; zoom: number },
  id: string,
): Design {
  const { court } = design.drill;
  const step = shownStep(design);
  const travel = travelOf(stroke.trail);
  switch (activity.state) {
    case 'placing':
      return place(design, activity.object.type, shifted(toCanvas(court, activity.object), travel), id);
    case 'drawing': {
      const line = lineFromStroke(court, step, stroke, activity.kind, id);
      return line ? addLine(design, line) : design;
    }
    case 'reshaping': {
      const { line, index } = activity;
      const at = shifted(toCanvas(court, line.points[index]!), travel);
      return withSteps(design, [
        withLine(step, movePoint(court, step, line, index, { at, zoom: stroke.zoom })),
      ]);
    }
    case 'dragging':
    case 'rotating': {
      // Another coach may have deleted it while the finger was down.
      const object = step.objects.find((candidate) => candidate.id === activity.objectId);
      if (!object) return design;
      if (activity.state === 'dragging') return withSteps(design, [moveObject(court, step, object, travel)]);
      return withSteps(design, [
        withObject(step, turnedBy(object, sweepOf(stroke.trail, toCanvas(court, object)))),
      ]);
    }
    default:
      return design;
  }
}

/** `design` is already at rest, and `interrupted` is what the coach was doing until this action. */
export function applyGesture(
  design: Design,
  interrupted: Activity,
  action: GestureAction,
  id: string,
): Design {
  switch (action.type) {
    case 'tap':
      return interrupted.state === 'playing' ? design : tap(design, action, id);
    case 'dragStart':
      return startDrag(design, action, id);
    case 'dragEnd':
      return endDrag(design, interrupted, action, id);
    case 'drop':
      return place(withEditor(design, { tool: SELECT_TOOL }), action.objectType, action.at, id);
  }
}
