import { describe, expect, it } from 'vitest';
import { COURT_PLANS } from '@/constants/courts';
import { CANVAS_BOX } from '@/constants/diagram';
import { canvasOf, fitCanvas } from '@/utils/diagram/canvas';
import { courtPrimitives } from '@/utils/diagram/court-primitives';
import { diagramProblems } from '@/utils/diagram/problems';
import { spotsOf } from '@/utils/diagram/spots';
import { COURTS, FULL_COURT, gap, HALF_COURT, sceneOf, spot } from './scenes';

describe.each(COURTS)('$surface $view', (court) => {
  it('fills the canvas box one way', () => {
    const { width, height } = canvasOf(court);
    expect(Math.max(width / CANVAS_BOX.width, height / CANVAS_BOX.height)).toBeCloseTo(1);
  });

  it('is a few paths, built once', () => {
    expect(courtPrimitives(court).filter(({ kind }) => kind === 'path').length).toBeLessThanOrEqual(8);
    expect(courtPrimitives({ ...court })).toBe(courtPrimitives(court));
  });

  it('has room for a player and ball on every spot', () => {
    const names = [...spotsOf(court).keys()];
    expect(names.length).toBeGreaterThanOrEqual(10);
    expect(
      names.flatMap((name) => diagramProblems(court, sceneOf(`A1 at ${name} with ball`, court))),
    ).toEqual([]);
  });
});

it('keeps the views that saved points are fractions of', () => {
  const views = Object.entries(COURT_PLANS).map(
    ([surface, plan]) => `${surface} ${plan.views.full} ${plan.views.half}`,
  );
  expect(views).toMatchInlineSnapshot(`
    [
      "basketball 8.9,-15.5,15.5 8.9,-15.5,2.4",
      "volleyball 6.5,-11.4,11.4 6.5,-3.6,11.4",
      "iceHockey 45,-102.5,102.5 45,-102.5,-15.5",
      "soccer 38,-57,57 38,-57,11",
      "futsal 12,-22.2,22.2 12,-22.2,3.6",
      "handball 12,-22.2,22.2 12,-22.2,3.6",
      "fieldHockey 31,-49.7,49.7 31,-49.7,6",
      "lacrosse 34,-59,59 34,-59,6",
      "americanFootball 30,-63,63 30,-63,4",
      "baseball 222,-364,50 105,-175,35",
      "tennis 25,-49,49 25,-10,49",
      "netball 9.1,-16.8,16.8 9.1,-16.8,2",
      "rugby 38.5,-63,63 38.5,-63,6",
      "grid 5,-7,7 5,-7,3",
    ]
  `);
});

it('puts basketball’s perimeter spots behind the three-point line', () => {
  const metresOut = (name: string) => gap(spot(name), spot('basket')) / canvasOf(HALF_COURT).scale;
  expect(Math.min(...['top', 'left-wing', 'right-slot', 'left-corner'].map(metresOut))).toBeGreaterThan(6.75);
});

it('numbers volleyball’s far zones from that team’s side, and keeps left as on the page', () => {
  const court = { surface: 'volleyball', view: 'full' } as const;
  expect(spot('far-zone-2', court).x).toBe(spot('zone-4', court).x);
  expect(spot('far-left-pin', court).x).toBe(spot('left-pin', court).x);
});

it('turns a long court in a wide box, but only when allowed', () => {
  expect(fitCanvas(FULL_COURT, 270, 160, true)).toEqual({ zoom: 0.5, isSideways: true });
  expect(fitCanvas(FULL_COURT, 270, 160).isSideways).toBe(false);
  expect(fitCanvas(HALF_COURT, 270, 160, true).isSideways).toBe(false);
});
