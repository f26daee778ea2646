import { expect, it } from 'vitest';
import { after, designWith, lineTool, objectTool, select } from '@/test/unit/designer/designs';
import { selectionOf, shownStep } from '@/utils/designer/editor';

const ADD_OBJECT = { type: 'addObject' };

it("adds the active tool's object at the center and selects it", () => {
  const design = after(designWith(), objectTool('cone'), ADD_OBJECT);
  expect(selectionOf(design).object).toMatchObject({ type: 'cone', x: 0.5, y: 0.5 });
});

it('adds nothing without an object tool', () => {
  const design = designWith();
  expect(after(design, ADD_OBJECT).drill).toEqual(design.drill);
});

it('joins two objects that are selected in turn with a line tool', () => {
  const design = after(designWith(), objectTool('playerA'), ADD_OBJECT);
  const receiverId = design.editor.selectedId;
  const joined = after(design, lineTool('pass'), select('a1'), select(receiverId));
  expect(shownStep(joined).lines).toMatchObject([{ kind: 'pass', fromId: 'a1', toId: receiverId }]);
});

it('draws no line from an object to itself', () => {
  expect(shownStep(after(designWith(), lineTool('pass'), select('a1'), select('a1'))).lines).toEqual([]);
});
