import {
  across,
  bothSides,
  circle,
  type CourtPlan,
  filled,
  fixtures,
  lined,
  type Outline,
  segment,
} from '@/constants/courts/shapes';

/** How far first base lies to the right of home plate, and beyond it. */
export const BASE_OFFSET = 90 / Math.SQRT2;

const diamond = (x: number, y: number, reach: number): Outline => [
  ...segment(x, y + reach, x + reach, y),
  ...segment(x, y - reach, x - reach, y),
  [x, y + reach],
];

/** 300 down the lines and 350 to centre field. */
const FENCE: Outline = [[0, -118.2, 231.8, -156.1, -23.9]];
const HOME_PLATE: Outline = [[0, 2.5], [-2.5, 0], ...across(2.5, -2.5), [2.5, 0], [0, 2.5]];

/** In feet, from home plate. The bases are drawn larger than life, or they would not show. */
export const baseball: CourtPlan = {
  area: [212, 350],
  views: { full: [222, -364, 50], half: [105, -175, 35] },
  isOneEnded: true,
  apron: 'grassDeep',
  layers: [
    filled('grassLight', [[0, 0], ...FENCE]),
    filled('clay', [
      [0, 6],
      [0, -60.5, 95, -164.5, -15.5],
    ]),
    filled('grassLight', diamond(0, -BASE_OFFSET, BASE_OFFSET - 6)),
    filled(
      'clay',
      circle(0, 0, 13),
      circle(0, -59, 9),
      circle(0, -2 * BASE_OFFSET, 13),
      ...bothSides(circle(BASE_OFFSET - 3, -BASE_OFFSET, 11)),
    ),
    lined('marking', ...bothSides(segment(0, 0, 212, -212)), across(1.5, -60.5)),
    { ...lined('fixture', FENCE), width: 2.5 },
    fixtures(
      HOME_PLATE,
      diamond(0, -2 * BASE_OFFSET, 3.5),
      ...bothSides(diamond(BASE_OFFSET - 3.5, -BASE_OFFSET, 3.5)),
    ),
  ],
};
