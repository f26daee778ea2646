import { expect, it } from 'vitest';
import { after, designWith, lineTool, objectTool, select } from '@/test/unit/designer/designs';
import { selectionOf, shownStep } from '@/utils/designer/editor';

const ADD_ITEM = { type: 'addItem' };

it("adds the active tool's object at the center and selects it", () => {
  const design = after(designWith(), objectTool('cone'), ADD_ITEM);
  expect(selectionOf(design).object).toMatchObject({ type: 'cone', x: 0.5, y: 0.5 });
});

it('adds nothing with the select tool', () => {
  const design = designWith();
  expect(after(design, ADD_ITEM).drill).toEqual(design.drill);
});

it('joins two objects that are selected in turn with a line tool', () => {
  const design = after(designWith(), objectTool('playerA'), ADD_ITEM);
  const receiverId = design.editor.selectedId;
  const joined = after(design, lineTool('pass'), select('a1'), select(receiverId));
  expect(shownStep(joined).lines).toMatchObject([{ kind: 'pass', fromId: 'a1', toId: receiverId }]);
});

it('draws no line from an object to itself', () => {
  expect(shownStep(after(designWith(), lineTool('pass'), select('a1'), select('a1'))).lines).toEqual([]);
});

it('adds a line from the selected object to empty space and selects it', () => {
  const design = after(designWith(), lineTool('run'), select('a1'), ADD_ITEM);
  expect(selectionOf(design).line).toMatchObject({ kind: 'run', fromId: 'a1', toId: null });
});

it('adds no line without a selected object', () => {
  expect(shownStep(after(designWith(), lineTool('run'), ADD_ITEM)).lines).toEqual([]);
});

it("a nudge moves only the selected line's end", () => {
  const design = after(designWith(), lineTool('run'), select('a1'), ADD_ITEM);
  const [start, end] = selectionOf(design).line.points;
  const { points } = selectionOf(after(design, { type: 'nudge', by: { x: 20, y: 0 } })).line;
  expect(points[0]).toEqual(start);
  expect(points[1].x).toBeGreaterThan(end.x);
});
