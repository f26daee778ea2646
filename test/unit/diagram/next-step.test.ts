import fc from 'fast-check';
import { expect, it } from 'vitest';
import { toCanvas } from '@/utils/diagram/canvas';
import { playOut } from '@/utils/diagram/moves';
import { nextStep } from '@/utils/diagram/next-step';
import { stepPlayback } from '@/utils/diagram/playback';
import { holderOf } from '@/utils/diagram/possession';
import { diagramProblems } from '@/utils/diagram/problems';
import type { Scene } from '@/utils/diagram/scene';
import { distance } from '@/utils/diagram/vectors';
import { anyCourt, anyScene, gap, HALF_COURT, objectIn, sceneOf, schemaIssues, SEEDED, spot } from './scenes';

const play = (actions: string) =>
  sceneOf(`A1 at top with ball | A2 at left-wing | A3 at right-wing | ${actions}`);
const after = (actions: string) => nextStep(HALF_COURT, play(actions));
const holderIn = (scene: Scene, ballId = 'ball1') =>
  holderOf(HALF_COURT, scene.objects, objectIn(scene, ballId))?.id;

it('moves a runner to the end of the line, and nobody else', () => {
  const scene = after('A2 run left-corner');
  expect(objectIn(scene, 'A2')).toMatchObject(spot('left-corner'));
  expect(objectIn(scene, 'A3')).toMatchObject(spot('right-wing'));
  expect(scene.lines).toEqual([]);
});

it.each([
  ['A1 dribble paint', 'A1'],
  ['A1 run paint', undefined],
  ['A1 pass A2', 'A2'],
  ['A1 pass A2 | A2 pass A3', 'A3'],
  ['A1 pass A2 | A2 run paint', 'A2'],
  ['A2 run paint | A1 pass A2', 'A2'],
  ['A1 pass paint | A2 run paint', 'A2'],
  ['A1 pass A2 | A1 run paint | A2 pass A1', 'A1'],
  ['A1 pass A2 | A1 run A2 | A2 pass A3 | A2 run A3', 'A3'],
  ['A1 dribble paint | A1 run top', undefined],
  ['A1 shoot basket | A2 run basket | A2 pass A3', 'A3'],
])('after "%s" the ball is with %s', (actions, holder) => {
  expect(holderIn(after(actions))).toBe(holder);
  expect(diagramProblems(HALF_COURT, after(actions))).toEqual([]);
});

it.each([
  ['A1 pass A2 | A2 pass A3', 'A3'],
  ['A1 pass A2 | A2 dribble paint', 'A2'],
  ['A1 pass A2 | A1 run paint | A2 pass A1', 'A1'],
])('understands "%s" drawn in reverse order', (actions, holder) => {
  const { objects, lines } = play(actions);
  expect(holderIn(nextStep(HALF_COURT, { objects, lines: lines.reverse() }))).toBe(holder);
});

it('leaves a shot in the basket and the shooter where the dribble ended', () => {
  const scene = after('A1 dribble right-elbow | A1 shoot basket');
  expect(objectIn(scene, 'ball1')).toMatchObject(spot('basket'));
  expect(objectIn(scene, 'A1')).toMatchObject(spot('right-elbow'));
});

it('swaps two balls passed at once', () => {
  const scene = after('ball with A2 | A1 pass A2 | A2 pass A1');
  expect([holderIn(scene, 'ball1'), holderIn(scene, 'ball2')]).toEqual(['A2', 'A1']);
});

it('stops a screener beside the defender', () => {
  const scene = after('B1 at paint | A2 screen B1');
  expect(gap(objectIn(scene, 'A2'), spot('paint'))).toBeLessThan(26);
  expect(diagramProblems(HALF_COURT, scene)).toEqual([]);
});

it('sends the ball, not the setter, along a volleyball set', () => {
  const court = { surface: 'volleyball', view: 'half' } as const;
  const scene = nextStep(court, sceneOf('AS at target with ball | AS set left-pin', court));
  expect(objectIn(scene, 'AS')).toMatchObject(spot('target', court));
  expect(objectIn(scene, 'ball1')).toMatchObject(spot('left-pin', court));
});

it('times a pass to meet its runner, and the shot after it', () => {
  const scene = play('A2 run paint | A1 pass A2 | A2 shoot basket');
  expect(playOut(HALF_COURT, scene).moves.map(({ beat }) => beat)).toEqual([0, 0, 1]);
  expect(Object.keys(stepPlayback(HALF_COURT, scene).tracks)).toEqual(['ball1', 'A2']);
});

it('gives a valid next step for any scene, which playback runs into with no jump', () => {
  fc.assert(
    fc.property(anyCourt, anyScene, (court, scene) => {
      const next = nextStep(court, scene);
      const { tracks } = stepPlayback(court, scene);
      expect(schemaIssues([next])).toEqual([]);
      for (const object of scene.objects) {
        const track = tracks[object.id] ?? [toCanvas(court, object)];
        expect(distance(track[0]!, toCanvas(court, object))).toBeCloseTo(0);
        expect(distance(track.at(-1)!, toCanvas(court, objectIn(next, object.id)))).toBeCloseTo(0);
      }
    }),
    SEEDED,
  );
});
