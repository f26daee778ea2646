import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MARKER } from '@/constants/diagram';
import { notationGuide } from '@/utils/diagram/notation/guide';
import { parseDiagram } from '@/utils/diagram/notation/parse';
import { NotationError } from '@/utils/diagram/notation/words';
import { holderOf } from '@/utils/diagram/possession';
import { diagramProblems } from '@/utils/diagram/problems';
import { isBall, type Scene } from '@/utils/diagram/scene';
import {
  COURTS,
  detachedLines,
  gap,
  HALF_COURT,
  objectIn,
  sceneOf,
  schemaIssues,
  SEEDED,
  spot,
} from './scenes';

const holdersIn = ({ objects }: Scene) =>
  objects.filter(isBall).map((ball) => holderOf(HALF_COURT, objects, ball)?.id);

it('places named, labelled and turned objects', () => {
  const { objects } = sceneOf(
    'BGK at 25, 40.5 | cones at top, 10,20 | goal at paint facing left | text "Go, go" at deep',
  );
  expect(objects).toMatchObject([
    { id: 'BGK', type: 'playerB', label: 'GK', x: 0.25, y: 0.405 },
    { id: 'cone1', ...spot('top') },
    { id: 'cone2', x: 0.1, y: 0.2 },
    { id: 'goal1', rotation: 90 },
    { id: 'text1', label: 'Go, go' },
  ]);
});

it('measures offsets and queues in paces', () => {
  const scene = sceneOf('B1 at top up 3 left 4 | queue A1 A2 A3 at top going right with balls');
  expect(gap(objectIn(scene, 'B1'), spot('top'))).toBeCloseTo(5 * MARKER.pace, 0);
  expect(gap(objectIn(scene, 'A3'), spot('top'))).toBeCloseTo(2 * MARKER.pace, 0);
  expect(holdersIn(scene)).toEqual(['A1', 'A2', 'A3']);
  expect(diagramProblems(HALF_COURT, scene)).toEqual([]);
});

it('starts and ends lines where players have got to, naming only those who have not moved', () => {
  const { lines } = sceneOf(
    'A1 at top | A2 at left-wing | A1 run to paint via right-elbow | A2 pass A1 | A1 pass A2',
  );
  expect(lines).toMatchObject([
    { id: 'line1', fromId: 'A1', toId: null, points: [spot('top'), spot('right-elbow'), spot('paint')] },
    { fromId: 'A2', toId: null, points: [spot('left-wing'), spot('paint')] },
    { fromId: null, toId: 'A2', points: [spot('paint'), spot('left-wing')] },
  ]);
});

it('reads a sport’s own words', () => {
  const scene = sceneOf('A1 at slot with puck | A1 carry left-dot | A1 skate slot', {
    surface: 'iceHockey',
    view: 'half',
  });
  expect(scene.lines.map(({ kind }) => kind)).toEqual(['dribble', 'run']);
});

it('carries objects into a next step, where they can be moved or removed', () => {
  const scene = sceneOf(
    'A1 at top with ball | A2 at paint | A1 pass A2 | next | A2 at left-wing | remove A1',
  );
  expect(scene.objects.map(({ id }) => id)).toEqual(['ball1', 'A2']);
  expect(holdersIn(scene)).toEqual(['A2']);
});

it('drops a step’s number from its caption, but not a player’s', () => {
  const steps = parseDiagram(HALF_COURT, 'Step 1: Line up\r\n# a note\nstep 2 cuts');
  expect(steps).toMatchObject([
    { id: 'step1', caption: 'Line up' },
    { id: 'step2', caption: '2 cuts' },
  ]);
});

it.each([
  [
    'A1 at weak-wing',
    'Line 2 (A1 at weak-wing): this view has no spot called "weak-wing"; try left-wing, right-wing.',
  ],
  ['A1 at far-basket', 'no spot called "far-basket"'],
  ['A1 at top | A1 pass A2', 'Line 3 (A1 pass A2): "A2" has not been placed'],
  [
    'A1 at top | A1 jogs paint',
    'expected "at" or a verb (run, pass, dribble, shoot, screen), but found "jogs"',
  ],
  ['A1 at 120,5', 'expected a number from 0 to 100, but found "120"'],
  ['A1 at top left', 'but the line ends'],
  ['hoop at top', '"hoop" is not an object'],
  ['A1 at top paint', 'only one place'],
  ['A1 at top | A1 run top', 'already there'],
  ['A1 at top | A1 run paint | A2 at top', 'before the step'],
  [`text "${'x'.repeat(41)}" at top`, 'at most 40 characters'],
  [`cones at ${'top '.repeat(41)}`, 'at most 40 objects'],
  [`A1 at top ${'| A1 pass paint'.repeat(31)}`, 'at most 30 lines'],
  [`A1 at top | A1 run paint via ${'deep '.repeat(19)}`, 'at most 20 points'],
  ['next|'.repeat(12), 'at most 12 steps'],
])('refuses bad text %#', (text, message) => {
  expect(() => sceneOf(text)).toThrow(message);
});

it.each(COURTS)('gives a guide whose example is sound on $surface $view', (court) => {
  const steps = parseDiagram(court, notationGuide(court).split('Example:')[1]!);
  expect(steps.map((step) => diagramProblems(court, step))).toEqual([[], []]);
});

it('gives valid steps or a notation error for any mix of its words', () => {
  const oneOf = (choices: string) => fc.constantFrom(...choices.split('|'));
  const statement = fc.tuple(
    oneOf('A1|A1|B1|ball1|cones|next|remove|queue A1 B1'),
    oneOf('at|at|run|pass|dribble|with|"x" at|'),
    oneOf('top|A1|B1|ball|0,100|paint up 99|constructor'),
    oneOf('|||||via A1 5 5|with ball|facing up|going left|"'),
  );
  let parsedCount = 0;
  fc.assert(
    fc.property(fc.array(statement, { minLength: 1, maxLength: 3 }), (statements) => {
      const text = [
        'step',
        'A1 at deep with ball',
        'B1 at paint',
        ...statements.map((words) => words.join(' ')),
      ].join('\n');
      try {
        const steps = parseDiagram(HALF_COURT, text);
        expect([...schemaIssues(steps), ...steps.flatMap(detachedLines)]).toEqual([]);
        parsedCount += 1;
      } catch (error) {
        if (!(error instanceof NotationError)) throw error;
      }
    }),
    { ...SEEDED, numRuns: 1000 },
  );
  expect(parsedCount).toBeGreaterThan(50);
});
