import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SURFACES } from '@/constants/sports';
import { changeCourt } from '@/utils/diagram/change-court';
import { holderOf } from '@/utils/diagram/possession';
import { diagramProblems } from '@/utils/diagram/problems';
import {
  anyCourt,
  anyScene,
  detachedLines,
  FULL_COURT,
  gap,
  HALF_COURT,
  objectIn,
  sceneOf,
  schemaIssues,
  SEEDED,
  spot,
} from './scenes';

it('keeps real positions from half to full', () => {
  const [step] = changeCourt([sceneOf('A1 at left-elbow')], HALF_COURT, FULL_COURT);
  expect(gap(objectIn(step!, 'A1'), spot('left-elbow', FULL_COURT), FULL_COURT)).toBeLessThan(1);
});

it.each(SURFACES)('returns a %s drill to its place after half, full, half', (surface) => {
  const [half, full] = [
    { surface, view: 'half' },
    { surface, view: 'full' },
  ] as const;
  const before = sceneOf('A1 at 30,40 with ball | A1 run 80,100', half);
  const [after] = changeCourt(changeCourt([before], half, full), full, half);
  expect(gap(objectIn(after!, 'A1'), objectIn(before, 'A1'), half)).toBeLessThan(1);
  expect(gap(after!.lines[0]!.points[1]!, { x: 0.8, y: 1 }, half)).toBeLessThan(1);
  expect(holderOf(half, after!.objects, objectIn(after!, 'ball1'))?.id).toBe('A1');
});

it('turns a drill at the far end round', () => {
  const [step] = changeCourt(
    [sceneOf('A1 at far-left-wing facing right', FULL_COURT)],
    FULL_COURT,
    HALF_COURT,
  );
  expect(gap(objectIn(step!, 'A1'), spot('right-wing'))).toBeLessThan(1);
  expect(objectIn(step!, 'A1').rotation).toBe(270);
});

it('squeezes every step alike when one of them needs both halves', () => {
  const steps = [sceneOf('A1 at top', FULL_COURT), sceneOf('A1 at top | A1 run far-basket', FULL_COURT)];
  expect(changeCourt(steps, FULL_COURT, HALF_COURT)).toEqual(steps);
});

it('brings what stood on an apron inside a rink’s boards', () => {
  const rink = { surface: 'iceHockey', view: 'full' } as const;
  const [step] = changeCourt([sceneOf('A1 at 4,4 | A1 run 99,99')], HALF_COURT, rink);
  expect(diagramProblems(rink, step!)).toEqual([]);
});

it('loses and detaches nothing between any two courts', () => {
  fc.assert(
    fc.property(anyScene, anyCourt, anyCourt, (scene, from, to) => {
      const changed = changeCourt([scene], from, to)[0]!;
      expect(schemaIssues([changed])).toEqual([]);
      expect(changed.objects.map(({ id }) => id)).toEqual(scene.objects.map(({ id }) => id));
      expect(changed.lines.map(({ points }) => points.length)).toEqual(
        scene.lines.map(({ points }) => points.length),
      );
      expect(detachedLines(changed)).toEqual([]);
    }),
    SEEDED,
  );
});
