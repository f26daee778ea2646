import { COURT_PLANS } from '@/constants/courts';
import { series } from '@/constants/courts/shapes';
import { COURT_SPOTS, type SpotTable } from '@/constants/courts/spots';
import { MARKER } from '@/constants/diagram';
import type { Court, Point } from '@/types/drill';
import { isInView, realToCanvas, toCanvas } from '@/utils/diagram/canvas';
import { bearing, distance, lowest, shifted } from '@/utils/diagram/vectors';

type Spot = readonly [name: string, at: Point];

const ROWS = ['top', 'upper', 'middle', 'lower', 'bottom'];
const COLUMNS = ['left', 'midleft', 'center', 'midright', 'right'];

function expand(table: SpotTable, line: number): Spot[] {
  return Object.entries(table).flatMap(([name, [x, fromLine]]): Spot[] => {
    const y = line + fromLine;
    if (!name.includes('*')) return [[name, { x, y }]];
    return [
      [name.replace('*', 'left'), { x: -x, y }],
      [name.replace('*', 'right'), { x, y }],
    ];
  });
}

/** Left and right stay as on the page; a spot such as a volleyball zone turns with the far team. */
const farTwin = ([name, { x, y }]: Spot): Spot => [
  `far-${name}`,
  { x: /left|right/.test(name) ? x : -x, y: -y },
];

/** Five rows and columns over the playing area in view, and on the grid a clock face for circle drills. */
function genericSpots({ surface, view }: Court): Spot[] {
  const {
    area: [halfWidth, halfLength],
  } = COURT_PLANS[surface];
  const halfViewLength = surface === 'grid' ? 2 * halfWidth : halfLength;
  const length = view === 'full' ? 2 * halfLength : halfViewLength;
  const at = (column: number, row: number): Point => ({
    x: (column / 2 - 1) * halfWidth,
    y: (row / 4) * length - halfLength,
  });
  const hours = surface === 'grid' ? series(1, 12, 1) : [];
  return [
    ['center', at(2, 2)],
    ...ROWS.flatMap((rowName, row) =>
      COLUMNS.map((name, column): Spot => [`${rowName}-${name}`, at(column, row)]),
    ),
    ...hours.map((hour): Spot => [`clock-${hour}`, shifted(at(2, 2), bearing(hour * 30), 0.8 * halfWidth)]),
  ];
}

/** The named spots where a player can stand in this view, on its canvas. */
export function spotsOf(court: Court): Map<string, Point> {
  const { end, middle = {}, isComplete } = COURT_SPOTS[court.surface];
  const near = end ? expand(end.spots, end.line) : [];
  const spots = [
    ...near,
    ...expand(middle, 0),
    ...near.map(farTwin),
    ...(isComplete ? [] : genericSpots(court)),
  ];
  return new Map(
    spots
      .map(([name, real]): Spot => [name, realToCanvas(court, real)])
      .filter(([, at]) => isInView(court, at, MARKER.playerRadius)),
  );
}

export function nearestSpot(court: Court, stored: Point): string {
  const point = toCanvas(court, stored);
  return lowest([...spotsOf(court)], ([, at]) => distance(at, point))![0];
}
