import { describe, expect, test } from 'vitest';
import { crowdedStep } from '@/dev/crowded-step';
import {
  after,
  designOf,
  designWith,
  drag,
  lineTool,
  objectTool,
  placeOf,
  point,
  select,
  tap,
} from '@/test/unit/designer/designs';
import { FULL_COURT, HALF_COURT, objectIn } from '@/test/unit/diagram/scenes';
import { frameFor, inFrame, pinched, touchAt, WHOLE_COURT } from '@/utils/designer/camera';
import { shownStep } from '@/utils/designer/editor';
import { turnHandleOf } from '@/utils/designer/hit-test';
import { pointOnTrack, stepMotion } from '@/utils/designer/step-motion';
import { holderOf } from '@/utils/diagram/possession';
import { blend, distance, shifted } from '@/utils/diagram/vectors';
import { inOrder, keyedInOrder } from '@/utils/edits/ordered-items';

const pair = designOf('A1 at 20,70 with ball | A2 at 80,70');
const [A1, A2] = ['A1', 'A2'].map((id) => placeOf(pair, id));
const passing = after(pair, lineTool('pass'), drag(A1, A2), select(null));
const firstLine = (design) => shownStep(design).lines[0];

describe('objects', () => {
  test('each team numbers itself, and a gap is filled first', () => {
    const design = after(
      pair,
      select('A1'),
      { type: 'delete' },
      objectTool('playerA'),
      tap(point(50, 50)),
      tap(point(76, 50)),
      objectTool('playerB'),
      tap(point(150, 50)),
      select('A2'),
      { type: 'duplicate' },
    );
    expect(shownStep(design).objects.map(({ label }) => label)).toEqual(['', '2', '1', '3', '1', '4']);
  });

  test('a dragged player takes their ball and line ends along, in one undo', () => {
    const design = after(passing, drag(A1, point(100, 100)));
    const step = shownStep(design);
    expect(distance(placeOf(design, 'A1'), point(100, 100))).toBeLessThan(1);
    expect(holderOf(HALF_COURT, step.objects, objectIn(step, 'ball1')).id).toBe('A1');
    expect(objectIn(step, 'A1')).toMatchObject(step.lines[0].points[0]);
    expect(design.editor.past).toHaveLength(passing.editor.past.length + 1);
  });

  test('a ball tapped onto a player goes beside them', () => {
    const design = after(pair, objectTool('ball'), tap(A2));
    expect(distance(placeOf(design, shownStep(design).objects.at(-1).id), A2)).toBeCloseTo(16, 0);
  });

  test('the handle turns an object to the nearest 15 degrees', () => {
    const handle = turnHandleOf(HALF_COURT, objectIn(shownStep(pair), 'A2'), 1);
    const design = after(pair, select('A2'), drag(handle, shifted(A2, point(-40, 3))));
    expect(objectIn(shownStep(design), 'A2')).toMatchObject({ rotation: 270, x: 0.8 });
  });

  test("a finger's reach is measured on screen", () => {
    const beside = shifted(A2, point(20, 0));
    expect([1, 3].map((zoom) => after(pair, tap(beside, zoom)).editor.selectedId)).toEqual(['A2', null]);
  });

  test('a text that gets no words leaves nothing, not even an undo', () => {
    const design = after(pair, objectTool('text'), tap(point(50, 50)), { type: 'endLabel' });
    expect(design).toMatchObject({ drill: pair.drill, editor: { past: [] } });
  });

  test('a new label reaches every step', () => {
    const { drill } = after(pair, { type: 'addStep', from: 'copy' }, select('A1'), {
      type: 'label',
      label: 'PG',
    });
    expect(inOrder(drill.steps).map((step) => objectIn(step, 'A1').label)).toEqual(['PG', 'PG']);
  });
});

describe('lines', () => {
  test('a wobbly stroke is straight, and snaps to the ball’s holder and the receiver', () => {
    const stroke = drag(
      placeOf(pair, 'ball1'),
      shifted(blend(A1, A2, 0.5), point(0, 5)),
      shifted(A2, point(-15, 6)),
    );
    expect(firstLine(after(pair, lineTool('pass'), stroke))).toMatchObject({
      fromId: 'A1',
      toId: 'A2',
      points: [point(0.2, 0.7), point(0.8, 0.7)],
    });
  });

  test('a scribble keeps at most 20 points, and a slip draws nothing', () => {
    const scribble = Array.from({ length: 60 }, (_, index) =>
      point(20 + index * 5, 100 + (index % 2) * (20 + index)),
    );
    const { length } = firstLine(after(pair, lineTool('run'), drag(...scribble))).points;
    expect(length).toBeGreaterThan(2);
    expect(length).toBeLessThanOrEqual(20);
    expect(firstLine(after(pair, lineTool('run'), drag(A1, shifted(A1, point(0, 9)))))).toBeUndefined();
  });

  test('a pass to the end of a run finds the runner in the next step', () => {
    const design = after(
      pair,
      lineTool('run'),
      drag(A2, point(200, 100)),
      lineTool('pass'),
      drag(A1, point(193, 106)),
      { type: 'addStep', from: 'outcome' },
    );
    const step = shownStep(design);
    expect(distance(placeOf(design, 'A2'), point(200, 100))).toBeLessThan(1);
    expect(holderOf(HALF_COURT, step.objects, objectIn(step, 'ball1')).id).toBe('A2');
  });

  test('a line is bent, re-aimed, restyled and straightened', () => {
    const bent = after(passing, drag(blend(A1, A2, 0.5), point(180, 150)));
    expect(firstLine(bent).points).toHaveLength(3);
    const changed = after(
      bent,
      drag(A2, point(300, 60)),
      { type: 'restyle', kind: 'shoot' },
      { type: 'straighten' },
    );
    expect(firstLine(changed)).toMatchObject({
      kind: 'shoot',
      fromId: 'A1',
      toId: null,
      points: { length: 2 },
    });
    expect(placeOf(changed, 'A2')).toEqual(A2);
  });

  test('deleting an object frees its lines', () => {
    expect(firstLine(after(passing, select('A2'), { type: 'delete' }))).toMatchObject({
      fromId: 'A1',
      toId: null,
    });
  });
});

test.each([
  ['40 objects', [objectTool('cone'), tap(point(180, 340))]],
  ['40 objects', [objectTool('cone'), ...drag(point(180, 340), point(200, 340))]],
  ['40 objects', [{ type: 'drop', objectType: 'text', at: point(180, 340), zoom: 1 }]],
  ['40 objects', [select('player1'), { type: 'duplicate' }]],
  ['30 lines', [lineTool('run'), ...drag(point(20, 340), point(200, 340))]],
  ...['blank', 'copy', 'outcome'].map((from) => ['12 steps', [{ type: 'addStep', from }]]),
])('one more than %s is refused (%#)', (limit, actions) => {
  const full = designWith({
    steps: keyedInOrder(Array.from({ length: 12 }, (_, index) => crowdedStep(`s${index}`, 40, 30))),
  });
  const { drill, editor } = after(full, actions);
  expect(drill).toBe(full.drill);
  expect(editor).toMatchObject({
    refusal: expect.stringContaining(limit),
    past: [],
    activity: { state: 'idle' },
  });
});

test('mirroring swaps sides and facings, and twice is no change', () => {
  const start = designOf('A1 at 20,70 facing right | A2 at 60,30 facing up | A1 run 30,30');
  const mirrored = after(start, { type: 'mirror' });
  expect(shownStep(mirrored).objects).toMatchObject([
    { x: 0.8, rotation: 270 },
    { x: 0.4, rotation: 1 },
  ]);
  expect(after(mirrored, { type: 'mirror' }).drill).toEqual(start.drill);
});

test('in playback a runner follows the line, and someone moved by hand glides into the next step', () => {
  const design = designOf('A1 at 20,70 | A2 at 80,70 | cone at 50,90 | A1 run 20,30 | next | A2 at 80,30');
  const steps = inOrder(design.drill.steps);
  const { movers, milliseconds } = stepMotion(HALF_COURT, ...steps);
  const second = after(design, { type: 'showStep', id: steps[1].id });
  expect(milliseconds).toBe(1500);
  expect(movers.map(({ object }) => object.id)).toEqual(['A1', 'A2']);
  expect(distance(pointOnTrack(movers[0].track, 1 / 3), blend(A1, placeOf(second, 'A1'), 0.5))).toBeLessThan(
    1,
  );
  for (const { object, track } of movers)
    expect(distance(pointOnTrack(track, 1), placeOf(second, object.id))).toBeLessThan(1);
});

test.each([false, true])('a pinch keeps what is between the fingers there (sideways: %s)', (mayTurn) => {
  const frame = frameFor(FULL_COURT, { width: 900, height: 500 }, mayTurn);
  const [from, to] = [point(120, 200), point(150, 260)];
  const held = touchAt(frame, WHOLE_COURT, from).at;
  expect(frame.isSideways).toBe(mayTurn);
  expect(distance(inFrame(frame, pinched(frame, WHOLE_COURT, from, to, 2.5), held), to)).toBeCloseTo(0);
  expect(pinched(frame, WHOLE_COURT, from, to, 0.5)).toEqual(WHOLE_COURT);
});
