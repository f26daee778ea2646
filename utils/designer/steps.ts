import type { FieldChange } from '@/types/edit';
import type { Drill } from '@/types/records';
import {
  type Design,
  shownStep,
  type StepAction,
  stepsOf,
  withEditor,
  withSteps,
} from '@/utils/designer/editor';
import { nextStep } from '@/utils/diagram/next-step';
import { applyChange } from '@/utils/edits/apply-change';
import { changeRecord } from '@/utils/edits/changes';
import { inOrder, insertItem, moveItem, removeItem } from '@/utils/edits/ordered-items';

function withChanges({ drill, editor }: Design, changes: FieldChange[]): Design {
  const { id, ownerId, updatedBy, updatedAt } = drill;
  const change = changeRecord('drills', id, changes);
  return {
    editor,
    drill: applyChange({ ...drill, steps: stepsOf(drill) }, change, {
      ownerId,
      updatedBy,
      updatedAt,
    }) as Drill,
  };
}

const showing = (design: Design, stepId: string): Design => withEditor(design, { stepId, selectedId: null });
const playing = (design: Design, stepId: string): Design =>
  withEditor(showing(design, stepId), { activity: { state: 'playing' } });

export function applyToSteps(design: Design, action: StepAction, id: string): Design {
  const steps = stepsOf(design.drill);
  const ordered = inOrder(steps);
  const step = shownStep(design);
  const index = ordered.indexOf(step);
  const following = ordered[index + 1];
  switch (action.type) {
    case 'addStep': {
      const blank = { objects: [], lines: [], caption: '' };
      const contents = {
        blank: () => blank,
        copy: () => step,
        outcome: () => nextStep(design.drill.court, step),
      };
      const added = { ...blank, ...contents[action.from](), id };
      return showing(withChanges(design, insertItem('steps', steps, added, index + 1)), id);
    }
    case 'deleteStep': {
      const neighbour = following ?? ordered[index - 1];
      if (!neighbour) return withSteps(design, [{ ...step, objects: [], lines: [], caption: '' }]);
      return showing(withChanges(design, removeItem('steps', step.id)), neighbour.id);
    }
    case 'moveStep':
      return showing(withChanges(design, moveItem('steps', steps, action.id, action.toIndex)), step.id);
    case 'caption':
      return withSteps(design, [{ ...step, caption: action.caption }]);
    case 'showStep':
      return showing(design, action.id);
    case 'play':
      return playing(design, ordered[0]!.id);
    case 'stepPlayed':
      return following ? playing(design, following.id) : design;
  }
}
