/** Every view is scaled to fit this box, so one canvas unit is about one point on a phone. */
export const CANVAS_BOX = { width: 360, height: 540 } as const;

/** In canvas units. Markers keep one size on every court, so that they stay readable. */
export const MARKER = {
  playerRadius: 11,
  pointerReach: 18,
  coneRadius: 6,
  ballRadius: 5.5,
  goalHalfWidth: 22,
  goalHalfDepth: 6,
  netHalfWidth: 36,
  netHalfDepth: 3,
  textHalfHeight: 8,
  textSize: 11,
  /** From a player's centre to the centre of the ball they hold. */
  ballOffset: 16,
  /** A ball or a line's end this near to a player's centre is theirs. */
  reach: 25,
  /** Between players in a queue, and one unit of an offset in the notation. */
  pace: 26,
} as const;

export const COLOR_PALETTE = {
  maple: '#F0CE98',
  mapleDeep: '#DDB072',
  paint: '#EBA468',
  grass: '#62BA5E',
  grassLight: '#6EC469',
  grassDeep: '#52A851',
  clay: '#E2AE78',
  blueFloor: '#7DBDEB',
  blueFloorDeep: '#5AA2DA',
  ice: '#F6FBFF',
  crease: '#BFE3FA',
  stands: '#C5D3E0',
  marking: '#FFFFFF',
  markingFaint: '#93D58E',
  markingOnWood: '#8A5526',
  markingRed: '#E5626A',
  markingBlue: '#3F7FDB',
  fixture: '#3B4654',
  rim: '#C93C0B',
  line: '#14181F',
  paper: '#FFFFFF',
  teamA: '#1652C9',
  onTeamA: '#FFFFFF',
  teamB: '#C81E2B',
  coach: '#FFD700',
  cone: '#FF7A1A',
  orangeBall: '#F2801F',
  yellowBall: '#EEF23F',
  leatherBall: '#B4682F',
} as const;

export type Ink = keyof typeof COLOR_PALETTE;
export type Palette = Readonly<Record<Ink, string>>;

const WHITE = '#FFFFFF';
const TINT = '#EEEEEE';
const GREY = '#8C8C8C';
const BLACK = '#000000';

/** Markings are grey, so that a drill's black lines stand out from them. */
export const PRINT_PALETTE: Palette = {
  maple: WHITE,
  mapleDeep: WHITE,
  paint: WHITE,
  grass: WHITE,
  grassLight: WHITE,
  grassDeep: WHITE,
  clay: TINT,
  blueFloor: WHITE,
  blueFloorDeep: WHITE,
  ice: WHITE,
  crease: TINT,
  stands: WHITE,
  marking: GREY,
  markingFaint: TINT,
  markingOnWood: GREY,
  markingRed: GREY,
  markingBlue: GREY,
  fixture: BLACK,
  rim: BLACK,
  line: BLACK,
  paper: WHITE,
  teamA: WHITE,
  onTeamA: BLACK,
  teamB: BLACK,
  coach: TINT,
  cone: WHITE,
  orangeBall: WHITE,
  yellowBall: WHITE,
  leatherBall: WHITE,
};

/** For a line drawn off the court, in the colour of the text around it. */
export const LEGEND_PALETTE: Palette = { ...COLOR_PALETTE, line: 'currentColor' };

export const WEB_DIAGRAM_FONT = '-apple-system,Roboto,Arial,sans-serif';
