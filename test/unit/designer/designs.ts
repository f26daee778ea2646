import { asRecord, make } from '@/test/support/records';
import { HALF_COURT } from '@/test/unit/diagram/scenes';
import { FIRST_EDITOR, shownStep } from '@/utils/designer/editor';
import { reduce } from '@/utils/designer/reducer';
import { toCanvas } from '@/utils/diagram/canvas';
import { parseDiagram } from '@/utils/diagram/notation/parse';
import { blend } from '@/utils/diagram/vectors';
import { keyedInOrder } from '@/utils/edits/ordered-items';

export const designWith = (fields) => ({
  drill: asRecord(make('drills', 'drill', fields)),
  editor: FIRST_EDITOR,
});

/** A half court, from notation whose statements are separated by bars. */
export const designOf = (statements) =>
  designWith({ steps: keyedInOrder(parseDiagram(HALF_COURT, `step\n${statements.replaceAll('|', '\n')}`)) });

let idCount = 0;
export const after = (design, ...actions) =>
  actions.flat().reduce((current, action) => reduce(current, action, `new${(idCount += 1)}`), design);

export const point = (x, y) => ({ x, y });
export const tap = (at, zoom = 1) => ({ type: 'tap', at, zoom });
export const select = (id) => ({ type: 'select', id });
export const objectTool = (type) => ({ type: 'tool', tool: { name: 'object', type } });
export const lineTool = (kind) => ({ type: 'tool', tool: { name: 'line', kind } });
export const UNDO = { type: 'undo' };
export const REDO = { type: 'redo' };

export function drag(...corners) {
  const trail = corners.flatMap((to, index) =>
    index ? [0.25, 0.5, 0.75, 1].map((share) => blend(corners[index - 1], to, share)) : to,
  );
  return [
    { type: 'dragStart', at: corners[0], zoom: 1 },
    { type: 'dragEnd', trail, zoom: 1 },
  ];
}

export const placeOf = (design, id) =>
  toCanvas(
    design.drill.court,
    shownStep(design).objects.find((object) => object.id === id),
  );
