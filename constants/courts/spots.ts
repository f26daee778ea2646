import { BASE_OFFSET } from '@/constants/courts/ballpark';
import type { Surface } from '@/constants/sports';

/** In the court's unit. A name with `*` stands for a pair, `left` and `right` as seen on the page. */
export type SpotTable = Readonly<Record<string, readonly [x: number, y: number]>>;

interface CourtSpots {
  /** How the court lies on the page, for someone who can't see it. */
  readonly layout: string;
  /** The end that the half view shows, with y measured from `line`. The other end has `far-` twins. */
  readonly end?: { readonly line: number; readonly spots: SpotTable };
  readonly middle?: SpotTable;
  /** Its own names cover the court, so the generic rows and columns are left out. */
  readonly isComplete?: boolean;
}

const GOAL_AT_TOP = 'The goal is at the top and is already drawn.';

export const COURT_SPOTS: Readonly<Record<Surface, CourtSpots>> = {
  basketball: {
    layout: 'The basket is at the top and is already drawn. "top" is the top of the key.',
    isComplete: true,
    end: {
      line: -14,
      spots: {
        basket: [0, 1.575],
        paint: [0, 3.9],
        'free-throw': [0, 5.8],
        top: [0, 9.1],
        baseline: [0, -0.7],
        '*-layup': [1.3, 2.3],
        '*-block': [3, 2.6],
        '*-mid-post': [3, 4.2],
        '*-elbow': [2.45, 5.8],
        '*-short-corner': [4.7, 1.2],
        '*-corner': [7, 1],
        '*-wing': [6, 6.3],
        '*-slot': [3, 8.6],
        '*-hash': [7, 8.4],
        '*-deep': [5, 11.5],
        deep: [0, 11.5],
        '*-baseline': [5.5, -0.7],
        '*-inbound': [3, -0.7],
        '*-sideline': [8.2, 8.4],
      },
    },
    middle: { center: [0, 0], '*-half-court': [5.5, 0] },
  },
  volleyball: {
    layout:
      'The net runs across and is already drawn. The home side is below it, with zones 4, 3, 2 at the net and 5, 6, 1 behind, from the left. "far-" spots are over the net.',
    isComplete: true,
    end: {
      line: 0,
      spots: {
        'zone-1': [3, 6.5],
        'zone-2': [3, 1.8],
        'zone-3': [0, 1.8],
        'zone-4': [-3, 1.8],
        'zone-5': [-3, 6.5],
        'zone-6': [0, 6.5],
        target: [1.1, 0.8],
        'middle-net': [0, 0.65],
        '*-net': [2.7, 0.65],
        '*-pin': [3.8, 0.65],
        'middle-approach': [0, 3.3],
        '*-approach': [4.7, 3.6],
        'mid-court': [0, 4.6],
        '*-short': [3, 4.4],
        '*-seam': [1.5, 6.5],
        'middle-deep': [0, 8.2],
        '*-corner': [3.8, 8.2],
        'middle-serve': [0, 9.7],
        '*-serve': [3, 9.7],
        '*-sideline': [5.6, 5],
        '*-post': [5.6, 1],
      },
    },
  },
  iceHockey: {
    layout: 'The goal is at the top and is already drawn: shoot at "goal". Boards enclose the ice.',
    isComplete: true,
    end: {
      line: -100,
      spots: {
        goal: [0, 10],
        crease: [0, 15.5],
        'behind-net': [0, 4.5],
        'net-front': [0, 24.5],
        slot: [0, 33.5],
        'high-slot': [0, 46],
        '*-post': [9, 15],
        '*-corner': [30, 11],
        '*-low-circle': [22, 19],
        '*-dot': [22, 31],
        '*-circle-top': [22, 46],
        '*-half-wall': [37.5, 33],
        '*-high-wall': [37.5, 53],
        '*-point': [28, 69],
        'middle-point': [0, 69],
        'blue-line': [0, 75],
        '*-blue-line': [37.5, 75],
        '*-neutral-dot': [22, 80],
      },
    },
    middle: { center: [0, 0], '*-center': [22, 0], '*-red-line': [37.5, 0] },
  },
  soccer: {
    layout: GOAL_AT_TOP,
    isComplete: true,
    end: {
      line: -52.5,
      spots: {
        goal: [0, -1],
        keeper: [0, 2.6],
        '*-post': [3.2, -0.5],
        '*-six': [6, 5.5],
        'penalty-spot': [0, 11],
        '*-box': [12, 11],
        'box-top': [0, 16.5],
        arc: [0, 21.5],
        '*-box-corner': [20.16, 16.5],
        '*-byline': [23, 3],
        '*-corner': [34, 0],
        '*-cross': [28, 11],
        '*-wing': [28, 26],
        '*-channel': [13, 26],
        attack: [0, 30],
        midfield: [0, 41],
        '*-midfield': [13, 41],
        '*-flank': [28, 41],
        '*-touchline': [35, 26],
      },
    },
    middle: { center: [0, 0], '*-center': [13, 0], '*-halfway': [28, 0] },
  },
  futsal: {
    layout: GOAL_AT_TOP,
    end: { line: -20, spots: { goal: [0, -0.5], keeper: [0, 1.3], 'penalty-spot': [0, 6] } },
  },
  handball: {
    layout: GOAL_AT_TOP,
    end: {
      line: -20,
      spots: { goal: [0, -0.5], keeper: [0, 1.3], pivot: [0, 7], '*-wing': [9, 2], '*-back': [6, 11] },
    },
  },
  fieldHockey: {
    layout: GOAL_AT_TOP,
    end: { line: -45.7, spots: { goal: [0, -0.7], keeper: [0, 2.5], 'circle-top': [0, 14.63] } },
  },
  lacrosse: {
    layout: GOAL_AT_TOP,
    end: { line: -55, spots: { goal: [0, 14], keeper: [0, 17.5], 'behind-goal': [0, 7] } },
  },
  americanFootball: {
    layout: 'The offense plays up the page.',
    end: { line: -50, spots: { 'end-zone': [0, -5], 'ten-yard': [0, 10], 'thirty-yard': [0, 30] } },
  },
  baseball: {
    layout: 'Home plate is at the bottom and the bases are already drawn.',
    isComplete: true,
    middle: {
      home: [0, 0],
      catcher: [0, 18],
      mound: [0, -60.5],
      'first-base': [BASE_OFFSET, -BASE_OFFSET],
      'second-base': [0, -2 * BASE_OFFSET],
      'third-base': [-BASE_OFFSET, -BASE_OFFSET],
      'first-baseman': [64, -90],
      'second-baseman': [34, -128],
      shortstop: [-34, -128],
      'third-baseman': [-64, -90],
      '*-field': [125, -230],
      'center-field': [0, -285],
      '*-cutoff': [75, -180],
    },
  },
  tennis: {
    layout: 'The net runs across and is already drawn. The home side is below it; "far-" spots are over it.',
    isComplete: true,
    end: {
      line: 0,
      spots: {
        '*-net': [7, 6],
        '*-service-box': [7, 14],
        tee: [0, 21],
        '*-alley': [15.75, 21],
        '*-deep': [10, 33],
        baseline: [0, 41.5],
        '*-baseline': [9, 41.5],
      },
    },
  },
  netball: {
    layout: GOAL_AT_TOP,
    end: { line: -15.25, spots: { goal: [0, 0.34], 'circle-top': [0, 4.9], '*-pocket': [6, 1.5] } },
  },
  rugby: {
    layout: 'The attack plays up the page.',
    end: { line: -50, spots: { posts: [0, 0], 'twenty-two': [0, 22] } },
  },
  grid: { layout: 'Open grass with no fixed scale. Mark the area with cones and add any goals.' },
};
