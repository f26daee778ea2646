import {
  across,
  bothEnds,
  bothSides,
  box,
  circle,
  type CourtPlan,
  dashed,
  filled,
  fixtures,
  goalArc,
  type Layer,
  lined,
  segment,
  series,
} from '@/constants/courts/shapes';

/** Grass mown in an even number of stripes. */
function turf(halfWidth: number, halfLength: number, stripes: number): Layer[] {
  const depth = (2 * halfLength) / stripes;
  const tops = series(-halfLength, halfLength - 2 * depth, 2 * depth);
  return [
    filled('grass', box(halfWidth, halfLength)),
    filled('grassLight', ...tops.map((top) => box(halfWidth, top, top + depth))),
  ];
}

export const soccer: CourtPlan = {
  area: [34, 52.5],
  views: { full: [38, -57, 57], half: [38, -57, 11] },
  apron: 'grassDeep',
  layers: [
    ...turf(34, 52.5, 14),
    lined(
      'marking',
      box(34, 52.5),
      across(34, 0),
      circle(0, 0, 9.15),
      ...bothEnds(
        52.5,
        box(20.16, 0, 16.5),
        box(9.16, 0, 5.5),
        [[0, 11, 9.15, 37, 143]],
        ...bothSides([[34, 0, 1, 90, 180]]),
      ),
    ),
    filled('marking', circle(0, 0, 0.45), ...bothEnds(52.5, circle(0, 11, 0.4))),
    fixtures(...bothEnds(52.5, box(3.66, -2.2, 0))),
  ],
};

export const fieldHockey: CourtPlan = {
  area: [27.5, 45.7],
  views: { full: [31, -49.7, 49.7], half: [31, -49.7, 6] },
  apron: 'grassDeep',
  layers: [
    filled('grass', box(27.5, 45.7)),
    lined(
      'marking',
      box(27.5, 45.7),
      across(27.5, 0),
      ...bothEnds(45.7, across(27.5, 22.9), goalArc(1.83, 14.63)),
    ),
    dashed(...bothEnds(45.7, goalArc(1.83, 19.63))),
    filled('marking', ...bothEnds(45.7, circle(0, 6.475, 0.35))),
    fixtures(...bothEnds(45.7, box(1.83, -1.4, 0))),
  ],
};

/** In yards. */
export const lacrosse: CourtPlan = {
  area: [30, 55],
  views: { full: [34, -59, 59], half: [34, -59, 6] },
  apron: 'grassDeep',
  layers: [
    ...turf(30, 55, 22),
    lined(
      'marking',
      box(30, 55),
      across(30, 0),
      ...bothSides(segment(20, -10, 20, 10), segment(-0.8, -0.8, 0.8, 0.8)),
      ...bothEnds(55, across(30, 35), circle(0, 15, 3), ...bothSides(segment(20, 0, 20, 35))),
    ),
    fixtures(...bothEnds(55, [...across(1, 15), [0, 12.8], [-1, 15]])),
  ],
};

const YARD_MARKS = series(-49, 49, 1)
  .filter((y) => y % 5 !== 0)
  .flatMap((y) => bothSides(segment(8.89, y, 9.56, y)));

/** In yards. */
export const americanFootball: CourtPlan = {
  area: [26.67, 60],
  views: { full: [30, -63, 63], half: [30, -63, 4] },
  apron: 'grassDeep',
  layers: [
    filled('blueFloorDeep', box(26.67, 60)),
    ...turf(26.67, 50, 20),
    lined('marking', box(26.67, 60), box(26.67, 50)),
    { ...lined('marking', ...series(-45, 45, 5).map((y) => across(26.67, y)), ...YARD_MARKS), width: 0.8 },
  ],
  numbers: series(-40, 40, 10).flatMap((y) =>
    [-1, 1].map((side) => ({ x: 18.5 * side, y, rotation: -90 * side, text: `${5 - Math.abs(y) / 10} 0` })),
  ),
};

export const rugby: CourtPlan = {
  area: [35, 50],
  views: { full: [38.5, -63, 63], half: [38.5, -63, 6] },
  apron: 'grassDeep',
  layers: [
    ...turf(35, 50, 10),
    lined('marking', box(35, 60), across(35, 0), ...bothEnds(50, across(35, 0), across(35, 22))),
    dashed(
      ...bothEnds(50, across(30, 5), across(35, 40)),
      ...bothSides(segment(30, -45, 30, 45), segment(20, -45, 20, 45)),
    ),
    lined('fixture', ...bothEnds(50, across(2.8, -2.5), ...bothSides(segment(2.8, 0, 2.8, -7)))),
  ],
};

/** In squares, which have no fixed size: a drill's set-up says how big its area is. */
export const grid: CourtPlan = {
  area: [4, 6],
  views: { full: [5, -7, 7], half: [5, -7, 3] },
  apron: 'grass',
  layers: [
    ...turf(5, 8, 8),
    {
      ...lined(
        'markingFaint',
        ...series(-6, 6, 1).map((y) => across(5, y)),
        ...series(-4, 4, 1).map((x) => segment(x, -7, x, 7)),
      ),
      width: 0.7,
    },
  ],
};
