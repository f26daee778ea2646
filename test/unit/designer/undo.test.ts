import { expect, test } from 'vitest';
import { crowdedStep } from '@/dev/crowded-step';
import {
  after,
  designOf,
  designWith,
  drag,
  objectTool,
  placeOf,
  point,
  REDO,
  select,
  tap,
  UNDO,
} from '@/test/unit/designer/designs';
import { drillChanges } from '@/utils/designer/drill-changes';
import { FIRST_EDITOR, shownStep } from '@/utils/designer/editor';
import { keyedInOrder } from '@/utils/edits/ordered-items';

const start = designOf('A1 at 20,70 | A2 at 80,70');
const named = (name) => ({ type: 'details', values: { name } });
const addCone = [objectTool('cone'), tap(point(180, 340))];

function afterAnotherCoach({ drill, editor }, ...actions) {
  return {
    editor,
    drill: after({ drill, editor: { ...FIRST_EDITOR, stepId: editor.stepId } }, ...actions).drill,
  };
}

test("undo and redo leave another coach's changes, even to the same step", () => {
  const mine = after(start, drag(placeOf(start, 'A1'), point(50, 50)));
  const merged = afterAnotherCoach(mine, addCone, named('Theirs'));
  const undone = after(merged, UNDO);
  expect(placeOf(undone, 'A1')).toEqual(placeOf(start, 'A1'));
  expect(undone.drill.name).toBe('Theirs');
  expect(shownStep(undone).objects).toHaveLength(3);
  expect(after(undone, REDO).drill).toEqual(merged.drill);
});

test('a step that another coach has drawn on is not undone away', () => {
  const merged = afterAnotherCoach(after(start, { type: 'addStep', from: 'copy' }), addCone);
  expect(after(merged, UNDO)).toMatchObject({
    drill: merged.drill,
    editor: { past: [], refusal: expect.stringContaining('changed since') },
  });
});

test('an undo that would pass a limit is refused, and stays available', () => {
  const full = designWith({ steps: keyedInOrder([crowdedStep('full', 40, 0)]) });
  const merged = afterAnotherCoach(after(full, select('player1'), { type: 'delete' }), addCone);
  expect(after(merged, UNDO)).toMatchObject({
    drill: merged.drill,
    editor: { past: { length: 1 }, refusal: expect.stringContaining('40 objects') },
  });
});

test("typing is one undo, which doesn't take in what another coach did meanwhile", () => {
  const typed = after(afterAnotherCoach(after(start, named('W')), addCone), named('We'), named('Weave'));
  expect(typed.editor.past).toHaveLength(1);
  expect(after(typed, UNDO).drill).toEqual({ ...typed.drill, name: start.drill.name });
});

test('undo shows the step that it changes', () => {
  const two = designOf('A1 at 20,70 | next');
  const elsewhere = after(two, addCone, { type: 'showStep', id: 'step2' });
  expect(shownStep(after(elsewhere, UNDO)).id).toBe('step1');
  expect(shownStep(after(elsewhere, { type: 'mirror' }, UNDO)).id).toBe('step2');
  expect(shownStep(after(elsewhere, { type: 'addStep', from: 'copy' }, UNDO)).id).toBe('step2');
  expect(shownStep(after(elsewhere, { type: 'deleteStep' }, UNDO)).id).toBe('step2');
});

test('only the fields that changed are written', () => {
  const { drill } = after(start, addCone, named('Weave'));
  expect(drillChanges(start.drill, drill).map(({ path }) => path.join('.'))).toEqual([
    'name',
    'steps.step1.objects',
  ]);
});
