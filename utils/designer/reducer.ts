import isEqual from 'fast-deep-equal';
import { LIMITS } from '@/constants/limits';
import type { Drill } from '@/types/records';
import {
  type Action,
  type Activity,
  type Design,
  IDLE,
  SELECT_TOOL,
  selectionOf,
  shownStep,
  withEditor,
} from '@/utils/designer/editor';
import { applyGesture } from '@/utils/designer/gestures';
import { remember, travel } from '@/utils/designer/history';
import { addItem, selectItem } from '@/utils/designer/keyboard';
import { applyToSelection } from '@/utils/designer/selection';
import { applyToSteps } from '@/utils/designer/steps';
import { mirror, withDetails } from '@/utils/designer/whole-drill';
import { lineKindsOf } from '@/utils/diagram/vocabulary';

function apply(design: Design, interrupted: Activity, action: Action, id: string): Design {
  switch (action.type) {
    case 'tap':
    case 'dragStart':
    case 'dragEnd':
    case 'drop':
      return applyGesture(design, interrupted, action, id);
    case 'stepPlayed':
      return interrupted.state === 'playing' ? applyToSteps(design, action, id) : design;
    case 'addStep':
    case 'showStep':
    case 'moveStep':
    case 'deleteStep':
    case 'caption':
    case 'play':
      return applyToSteps(design, action, id);
    case 'undo':
    case 'redo':
      return travel(design, action.type);
    case 'mirror':
      return mirror(design);
    case 'details':
      return withDetails(design, action.values);
    case 'select':
      return selectItem(design, action.id, id);
    case 'addItem':
      return addItem(design, id);
    case 'tool': {
      const isForAdding = action.tool.name === 'object' || action.tool.name === 'line';
      return withEditor(design, {
        tool: action.tool,
        selectedId: isForAdding ? null : design.editor.selectedId,
      });
    }
    case 'stop':
      return design;
    default:
      return applyToSelection(design, action, id);
  }
}

/** Asked of every result, so that no way of adding something can miss a limit. */
function limitPassed(drill: Drill): string | undefined {
  const steps = Object.values(drill.steps);
  if (steps.length > LIMITS.stepsPerDrill)
    return `Limit reached: a drill holds up to ${LIMITS.stepsPerDrill} steps.`;
  if (steps.some(({ objects }) => objects.length > LIMITS.objectsPerStep))
    return `Limit reached: a step holds up to ${LIMITS.objectsPerStep} objects.`;
  if (steps.some(({ lines }) => lines.length > LIMITS.linesPerStep))
    return `Limit reached: a step holds up to ${LIMITS.linesPerStep} lines.`;
  return undefined;
}

/** A tool is put down when its object is no longer selected, or the new court has no such line. */
function withUsableTool(design: Design): Design {
  const { tool } = design.editor;
  const isStranded =
    (tool.name === 'move' && !selectionOf(design).object) ||
    (tool.name === 'line' && !lineKindsOf(design.drill.court.surface).includes(tool.kind));
  return isStranded ? withEditor(design, { tool: SELECT_TOOL }) : design;
}

/** All editing goes through here. `id` names whatever the action adds. */
export function reduce(design: Design, action: Action, id: string): Design {
  // Every action ends what the coach was doing, unless it says what comes next.
  const resting = withEditor(design, { activity: IDLE, refusal: null, stepId: shownStep(design).id });
  const next = withUsableTool(apply(resting, design.editor.activity, action, id));
  const refusal = limitPassed(next.drill);
  if (refusal) return withEditor(resting, { refusal });
  if (action.type !== 'undo' && action.type !== 'redo') return remember(design.drill, next, action);

  const isOverruled = next.editor.past !== design.editor.past && isEqual(next.drill, design.drill);
  return isOverruled
    ? withEditor(next, { refusal: `Can't ${action.type} that: it has been changed since.` })
    : next;
}
