import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MARKER } from '@/constants/diagram';
import { toCanvas } from '@/utils/diagram/canvas';
import { stepDrawing } from '@/utils/diagram/drawing';
import { distanceToLine, pointAlong } from '@/utils/diagram/line-geometry';
import { linePrimitives } from '@/utils/diagram/line-primitives';
import type { Scene } from '@/utils/diagram/scene';
import { diagramSvg, legendHtml } from '@/utils/diagram/svg-text';
import { distance } from '@/utils/diagram/vectors';
import { lineKindsOf, objectWord } from '@/utils/diagram/vocabulary';
import { anyCourt, anyScene, FULL_COURT, HALF_COURT, sceneOf, SEEDED } from './scenes';

const inkOf = (scene: Scene, index: number) =>
  [
    ...JSON.stringify(linePrimitives(HALF_COURT, scene.lines[index]!, scene)).matchAll(
      /[ML]([\d.]+) ([\d.]+)/g,
    ),
  ].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));

it('stops a line just short of the players it names', () => {
  const scene = sceneOf('A1 at top | A2 at left-wing | A1 pass A2');
  for (const player of scene.objects) {
    const nearest = Math.min(
      ...inkOf(scene, 0).map((point) => distance(point, toCanvas(HALF_COURT, player))),
    );
    expect(nearest).toBeGreaterThan(MARKER.playerRadius);
    expect(nearest).toBeLessThan(2 * MARKER.playerRadius);
  }
});

it('draws a pass and its return side by side', () => {
  const scene = sceneOf('A1 at 20,50 | A2 at 80,50 | A1 pass A2 | A2 pass A1');
  expect(Math.abs(inkOf(scene, 0)[0]!.y - inkOf(scene, 1)[0]!.y)).toBeGreaterThan(6);
});

it('finds points along a straight line, and distances from it', () => {
  const line = sceneOf('A1 at 20,50 | A1 run 60,50').lines[0]!;
  expect(pointAlong(HALF_COURT, line, 0.25)).toEqual({ x: 0.3, y: 0.5 });
  expect(distanceToLine(HALF_COURT, line, { x: 0.7, y: 0.5 })).toBeCloseTo(36);
});

it('keeps a coach’s words as text', () => {
  const svg = diagramSvg(HALF_COURT, sceneOf('text "<b>1 & 2</b>" at top'), { label: 'The "A" play' });
  expect(svg).toContain('&lt;b&gt;1 &amp; 2&lt;/b&gt;');
  expect(svg).toContain('aria-label="The &quot;A&quot; play"');
});

it('keeps labels upright on a court that lies on its side', () => {
  const svg = diagramSvg(FULL_COURT, sceneOf('A7 at top', FULL_COURT), { isSideways: true });
  expect(svg).toMatch(/viewBox="0 0 540 .*rotate\(-90\).*rotate\(90\)"><text[^>]*>7</);
});

it('uses each sport’s own lines and words', () => {
  const scene = sceneOf('A1 at top | A1 dribble paint | A1 run top');
  expect(legendHtml('iceHockey', [scene]).match(/\w+(?=<\/span>)/g)).toEqual(['Skate', 'Carry']);
  expect(lineKindsOf('soccer')).toEqual(['run', 'pass', 'dribble', 'shoot']);
  expect(lineKindsOf('iceHockey')).toContain('backward');
  expect(objectWord('iceHockey', 'ball')).toBe('Puck');
});

it('draws any scene as plain JSON with finite numbers, and in greys for print', () => {
  fc.assert(
    fc.property(anyCourt, anyScene, (court, scene) => {
      const drawing = stepDrawing(court, scene);
      expect(JSON.parse(JSON.stringify(drawing))).toEqual(drawing);
      expect(diagramSvg(court, scene, { isPrint: true })).not.toMatch(
        /NaN|Infinity|undefined|="#(?!(..)\1\1")/,
      );
    }),
    SEEDED,
  );
});

it('runs any curve through all of its points', () => {
  fc.assert(
    fc.property(anyCourt, anyScene, (court, { lines }) => {
      for (const line of lines) {
        expect([pointAlong(court, line, 0), pointAlong(court, line, 1)]).toEqual([
          line.points[0],
          line.points.at(-1),
        ]);
        for (const point of line.points) expect(distanceToLine(court, line, point)).toBeCloseTo(0);
      }
    }),
    SEEDED,
  );
});
