import fc from 'fast-check';
import { expect, test } from 'vitest';
import { crowdedStep } from '@/dev/crowded-step';
import {
  after,
  designOf,
  designWith,
  drag,
  lineTool,
  objectTool,
  REDO,
  tap,
  UNDO,
} from '@/test/unit/designer/designs';
import { anyCourt, detachedLines, SEEDED } from '@/test/unit/diagram/scenes';
import { drillChanges } from '@/utils/designer/drill-changes';
import { FIRST_EDITOR, shownStep, stepsOf } from '@/utils/designer/editor';
import { toCanvas } from '@/utils/diagram/canvas';
import { LINE_KINDS, OBJECT_TYPES } from '@/utils/diagram/vocabulary';
import { applyChecked } from '@/utils/edits/apply-change';
import { changeRecord } from '@/utils/edits/changes';
import { inOrder, keyedInOrder } from '@/utils/edits/ordered-items';
import { parseLive } from '@/utils/edits/records';

const SLOW_MACHINE_MS = 60_000;
const nth = (items, index) => items[index % items.length];
const anyPoint = fc.record({ x: fc.integer({ min: -40, max: 400 }), y: fc.integer({ min: -40, max: 580 }) });
const anyWords = fc.string({ maxLength: 6 });
const anyKind = fc.constantFrom(...LINE_KINDS);
const anyType = fc.constantFrom(...OBJECT_TYPES);
const action = (type, fields = {}) => fc.record(fields).map((values) => ({ type, ...values }));
const PLAIN = [
  'undo',
  'redo',
  'mirror',
  'deleteStep',
  'play',
  'stepPlayed',
  'stop',
  'startLabel',
  'endLabel',
];

const onSelection = fc.oneof(
  ...['delete', 'duplicate', 'turn', 'straighten'].map((type) => action(type)),
  action('nudge', { by: anyPoint }),
  action('addItem'),
  action('label', { label: anyWords }),
  action('restyle', { kind: anyKind }),
  anyPoint.map((at) => [{ type: 'tool', tool: { name: 'move' } }, tap(at)]),
);
const anywhere = fc.oneof(
  fc.constantFrom(...PLAIN).map((type) => ({ type })),
  fc.constantFrom(UNDO, REDO),
  onSelection,
  action('addStep', { from: fc.constantFrom('blank', 'copy', 'outcome') }),
  action('caption', { caption: anyWords }),
  action('drop', { objectType: anyType, at: anyPoint, zoom: fc.constant(1) }),
  action('details', {
    values: fc.oneof(
      anyWords.map((name) => ({ name })),
      anyCourt.map((court) => ({ court })),
      fc.constant({ sport: 'Ice hockey' }),
    ),
  }),
  fc.tuple(anyType, anyPoint).map(([type, at]) => [objectTool(type), tap(at)]),
  fc
    .tuple(anyKind, fc.array(anyPoint, { minLength: 2, maxLength: 40, size: 'max' }))
    .map(([kind, corners]) => [lineTool(kind), ...drag(...corners)]),
);

/** A move is a function of the design, so that it can aim at what is there. */
const anyMove = fc.oneof(
  { weight: 6, arbitrary: anywhere.map((actions) => () => actions) },
  {
    weight: 2,
    arbitrary: fc.tuple(fc.nat(), onSelection).map(([index, actions]) => (design) => {
      const { objects, lines } = shownStep(design);
      return [{ type: 'select', id: nth([...objects, ...lines], index)?.id ?? null }, actions];
    }),
  },
  {
    weight: 2,
    arbitrary: fc.tuple(fc.nat(), anyPoint).map(([index, to]) => (design) => {
      const { objects, lines } = shownStep(design);
      const from = nth([...objects, ...lines.flatMap(({ points }) => points)], index);
      return from ? drag(toCanvas(design.drill.court, from), to) : [];
    }),
  },
  {
    weight: 1,
    arbitrary: fc
      .tuple(fc.constantFrom('moveStep', 'showStep'), fc.nat(), fc.nat(12))
      .map(([type, index, toIndex]) => (design) => ({
        type,
        toIndex,
        id: nth(inOrder(stepsOf(design.drill)), index).id,
      })),
  },
);

const nearlyFull = keyedInOrder(
  Array.from({ length: 11 }, (_, index) =>
    index ? crowdedStep(`s${index}`, 1, 0) : crowdedStep('full', 39, 29),
  ),
);
const anyStart = fc.constantFrom(
  designWith({ steps: {} }),
  designOf('A1 at top with ball | A2 at right-wing | A1 pass A2 | next | A2 dribble paint'),
  designWith({ steps: nearlyFull }),
);

/** Also checks that the stored drill, once written and read back, is exactly the one on screen. */
function checkedAfter(design, actions) {
  return [actions].flat(2).reduce((before, next) => {
    const current = after(before, next);
    if (current.drill === before.drill) return current;
    const { ownerId, updatedBy, updatedAt } = before.drill;
    const sent = JSON.parse(
      JSON.stringify(changeRecord('drills', 'drill', drillChanges(before.drill, current.drill))),
    );
    const { record, refusal } = applyChecked(before.drill, sent, { ownerId, updatedBy, updatedAt });
    expect(refusal).toBeUndefined();
    expect(parseLive('drills', JSON.parse(JSON.stringify(record)))).toEqual(current.drill);
    expect(Object.values(current.drill.steps).flatMap(detachedLines)).toEqual([]);
    return current;
  }, design);
}

test(
  'any actions leave a valid drill that saves and loads exactly, and undo back to the start',
  () => {
    const property = fc.property(
      anyStart,
      fc.array(anyMove, { minLength: 10, maxLength: 25 }),
      (start, moves) => {
        const end = moves.reduce((design, move) => checkedAfter(design, move(design)), start);
        const undone = checkedAfter(
          end,
          end.editor.past.map(() => UNDO),
        );
        expect(undone.drill).toEqual(start.drill);
        expect(
          after(
            undone,
            end.editor.past.map(() => REDO),
          ).drill,
        ).toEqual(end.drill);
      },
    );
    fc.assert(property, { ...SEEDED, numRuns: 80 });
  },
  SLOW_MACHINE_MS,
);

test(
  'two coaches who take turns, each with their own undo, keep the drill valid',
  () => {
    const property = fc.property(
      anyStart,
      fc.array(fc.tuple(fc.nat(1), anyMove), { minLength: 10, maxLength: 25 }),
      (start, turns) => {
        const editors = [FIRST_EDITOR, FIRST_EDITOR];
        const undoAll = ({ editor }) => editor.past.map(() => UNDO);
        [...turns, [0, undoAll], [1, undoAll]].reduce((drill, [coach, move]) => {
          const design = { drill, editor: editors[coach] };
          const next = checkedAfter(design, move(design));
          editors[coach] = next.editor;
          return next.drill;
        }, start.drill);
      },
    );
    fc.assert(property, { ...SEEDED, numRuns: 50 });
  },
  SLOW_MACHINE_MS,
);
