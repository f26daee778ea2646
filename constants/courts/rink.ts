import {
  across,
  bothEnds,
  bothSides,
  circle,
  type CourtPlan,
  filled,
  lined,
  type Outline,
  segment,
} from '@/constants/courts/shapes';

const BOARDS: Outline = [
  [14.5, -72, 28, -90, 0],
  [14.5, 72, 28, 0, 90],
  [-14.5, 72, 28, 90, 180],
  [-14.5, -72, 28, 180, 270],
  [14.5, -100],
];
const CREASE: Outline = [
  [4, 11],
  [0, 11, 6, 48.2, 131.8],
  [-4, 11],
];
const GOAL: Outline = [
  [-3, 11],
  [-1.4, 9.2, 1.6, 180, 270],
  [1.4, 9.2, 1.6, 270, 360],
  [3, 11],
];
const HASH_MARKS = [28.2, 33.8].flatMap((y) => [segment(5.3, y, 7.3, y), segment(36.7, y, 38.7, y)]);

/** In feet. */
export const iceHockey: CourtPlan = {
  area: [42.5, 100],
  views: { full: [45, -102.5, 102.5], half: [45, -102.5, -15.5] },
  boardsRadius: 28,
  apron: 'stands',
  layers: [
    filled('ice', BOARDS),
    filled('crease', ...bothEnds(100, CREASE)),
    {
      ...lined(
        'markingRed',
        ...bothEnds(100, across(36.75, 11), CREASE, ...bothSides(circle(22, 31, 15), ...HASH_MARKS)),
      ),
      width: 1.2,
    },
    {
      ...lined(
        'markingRed',
        across(42, 0),
        ...bothEnds(100, ...bothSides(circle(22, 31, 0.45), circle(22, 80, 0.45))),
      ),
      width: 3.6,
    },
    lined('markingBlue', circle(0, 0, 15)),
    { ...lined('markingBlue', across(42, -25), across(42, 25), circle(0, 0, 0.45)), width: 3.6 },
    { ...lined('fixture', BOARDS, ...bothEnds(100, GOAL)), width: 2 },
  ],
};
