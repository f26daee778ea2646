import type { Court, DiagramObject, Line } from '@/types/drill';
import {
  type Design,
  type SelectionAction,
  selectionOf,
  shownStep,
  withEditor,
  withSteps,
} from '@/utils/designer/editor';
import { moveLineEnd, withEndsMended, withLine } from '@/utils/designer/lines';
import { duplicateOf, moveObject, turnedBy, withObject } from '@/utils/designer/objects';
import { isPerson, rotationOf } from '@/utils/diagram/scene';

const TURN_BY_BUTTON = 45;

function withoutSelection(design: Design): Design {
  const step = shownStep(design);
  const stays = ({ id }: { id: string }): boolean => id !== design.editor.selectedId;
  const rest = withEndsMended({
    ...step,
    objects: step.objects.filter(stays),
    lines: step.lines.filter(stays),
  });
  return withEditor(withSteps(design, [rest]), { selectedId: null });
}

/** The label changes in every step where the object wears it. */
function relabel(design: Design, object: DiagramObject, label: string): Design {
  const steps = Object.values(design.drill.steps).flatMap((step) => {
    const same = step.objects.find((other) => other.id === object.id && other.label === object.label);
    return same ? withObject(step, { ...same, label }) : [];
  });
  // A text says something about one step, so each step keeps its own words.
  return withSteps(
    design,
    object.type === 'text' ? [withObject(shownStep(design), { ...object, label })] : steps,
  );
}

function applyToObject(design: Design, object: DiagramObject, action: SelectionAction, id: string): Design {
  const { court } = design.drill;
  const step = shownStep(design);
  switch (action.type) {
    case 'nudge':
      return withSteps(design, [moveObject(court, step, object, action.by)]);
    case 'turn': {
      // After a full circle a person's pointer goes away again.
      const isFullCircle = isPerson(object) && object.rotation === rotationOf(object, 0);
      return withSteps(design, [
        withObject(step, isFullCircle ? { ...object, rotation: 0 } : turnedBy(object, TURN_BY_BUTTON)),
      ]);
    }
    case 'duplicate': {
      const objects = [...step.objects, duplicateOf(court, step, object, id)];
      return withEditor(withSteps(design, [{ ...step, objects }]), { selectedId: id });
    }
    case 'startLabel':
      return withEditor(design, { activity: { state: 'labelling' } });
    case 'label':
      return withEditor(relabel(design, object, action.label), { activity: { state: 'labelling' } });
    case 'endLabel':
      return object.type === 'text' && !object.label.trim() ? withoutSelection(design) : design;
    default:
      return design;
  }
}

function applyToLine(court: Court, line: Line, action: SelectionAction): Line {
  if (action.type === 'nudge') return moveLineEnd(court, line, action.by);
  if (action.type === 'restyle') return { ...line, kind: action.kind };
  return action.type === 'straighten' ? { ...line, points: [line.points[0]!, line.points.at(-1)!] } : line;
}

export function applyToSelection(design: Design, action: SelectionAction, id: string): Design {
  const { object, line } = selectionOf(design);
  if (action.type === 'delete' && (object ?? line)) return withoutSelection(design);
  if (object) return applyToObject(design, object, action, id);
  if (!line) return design;
  return withSteps(design, [withLine(shownStep(design), applyToLine(design.drill.court, line, action))]);
}
