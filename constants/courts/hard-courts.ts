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

/** Drawn as a band of mesh, since a plain bar would pass for a shot. */
function net(postX: number, halfDepth: number): Layer {
  const strands = series(-postX, postX, postX / 24).map((x) => segment(x, -halfDepth, x, halfDepth));
  const posts = bothSides(circle(postX + 1.5 * halfDepth, 0, 1.5 * halfDepth));
  return fixtures(box(postX, halfDepth), ...strands, ...posts);
}

export const basketball: CourtPlan = {
  area: [7.5, 14],
  views: { full: [8.9, -15.5, 15.5], half: [8.9, -15.5, 2.4] },
  apron: 'mapleDeep',
  layers: [
    filled('maple', box(7.5, 14)),
    filled('paint', circle(0, 0, 1.8), ...bothEnds(14, box(2.45, 0, 5.8))),
    lined(
      'markingOnWood',
      box(7.5, 14),
      across(7.5, 0),
      circle(0, 0, 1.8),
      ...bothEnds(
        14,
        box(2.45, 0, 5.8),
        [[0, 5.8, 1.8, 0, 180]],
        [
          [6.6, 0],
          [0, 1.575, 6.75, 12.1, 167.9],
          [-6.6, 0],
        ],
        [[0, 1.575, 1.25, 0, 180]],
        ...bothSides(...[1.75, 2.85, 3.9, 4.8].map((y) => segment(2.45, y, 2.68, y))),
      ),
    ),
    { ...lined('fixture', ...bothEnds(14, across(0.9, 1.2))), width: 2.5 },
    lined('rim', ...bothEnds(14, circle(0, 1.575, 0.24))),
  ],
};

export const volleyball: CourtPlan = {
  area: [4.5, 9],
  // The half view keeps the far front zone, where blockers and a feeding coach stand.
  views: { full: [6.5, -11.4, 11.4], half: [6.5, -3.6, 11.4] },
  apron: 'blueFloor',
  layers: [
    filled('paint', box(4.5, 9)),
    lined('marking', box(4.5, 9), across(4.5, -3), across(4.5, 3)),
    dashed(...bothEnds(9, ...bothSides(segment(4.5, 6, 6.25, 6)))),
    net(5.2, 0.09),
  ],
};

export const futsal: CourtPlan = {
  area: [10, 20],
  views: { full: [12, -22.2, 22.2], half: [12, -22.2, 3.6] },
  apron: 'blueFloorDeep',
  layers: [
    filled('blueFloor', box(10, 20)),
    lined('marking', box(10, 20), across(10, 0), circle(0, 0, 3), ...bothEnds(20, goalArc(1.58, 6))),
    filled('marking', circle(0, 0, 0.16), ...bothEnds(20, circle(0, 6, 0.2), circle(0, 10, 0.16))),
    fixtures(...bothEnds(20, box(1.5, -1, 0))),
  ],
};

export const handball: CourtPlan = {
  ...futsal,
  layers: [
    filled('blueFloor', box(10, 20)),
    filled('paint', ...bothEnds(20, goalArc(1.5, 6))),
    lined(
      'marking',
      box(10, 20),
      across(10, 0),
      ...bothEnds(20, goalArc(1.5, 6), across(0.5, 7), across(0.15, 4)),
    ),
    dashed(...bothEnds(20, goalArc(1.5, 9, 19.2))),
    fixtures(...bothEnds(20, box(1.5, -1, 0))),
  ],
};

/** In feet. */
export const tennis: CourtPlan = {
  area: [18, 39],
  views: { full: [25, -49, 49], half: [25, -10, 49] },
  apron: 'grass',
  layers: [
    filled('blueFloorDeep', box(18, 39)),
    lined(
      'marking',
      box(18, 39),
      box(13.5, 39),
      segment(0, -21, 0, 21),
      ...bothEnds(39, across(13.5, 18), segment(0, 0, 0, 0.8)),
    ),
    net(21, 0.4),
  ],
};

export const netball: CourtPlan = {
  area: [7.625, 15.25],
  views: { full: [9.1, -16.8, 16.8], half: [9.1, -16.8, 2] },
  apron: 'blueFloorDeep',
  layers: [
    filled('blueFloor', box(7.625, 15.25)),
    filled('paint', ...bothEnds(15.25, goalArc(0, 4.9))),
    lined(
      'marking',
      box(7.625, 15.25),
      circle(0, 0, 0.45),
      ...bothEnds(15.25, across(7.625, 30.5 / 3), goalArc(0, 4.9)),
    ),
    lined('fixture', ...bothEnds(15.25, circle(0, 0.34, 0.19), segment(0, -0.1, 0, 0.15))),
  ],
};
