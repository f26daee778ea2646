import type { Surface } from '@/constants/sports';

export type Stroke =
  'solid' | 'dashed' | 'dotted' | 'thick' | 'double' | 'zigzag' | 'wave' | 'arc' | 'bar' | 'cuts';

export interface LineStyle {
  readonly word: string;
  readonly stroke: Stroke;
  /** The ball travels along the line and the player stays. */
  readonly isFlight: boolean;
}

const move = (word: string, stroke: Stroke): LineStyle => ({ word, stroke, isFlight: false });
const flight = (word: string, stroke: Stroke): LineStyle => ({ word, stroke, isFlight: true });

export const COMMON_LINES = {
  run: move('Run', 'solid'),
  pass: flight('Pass', 'dashed'),
  dribble: move('Dribble', 'zigzag'),
  shoot: flight('Shoot', 'dotted'),
};

/** Offered only where a sport lists them, but drawn anywhere, since a drill can change its surface. */
export const SPECIAL_LINES = { screen: move('Screen', 'bar'), backward: move('Backward', 'cuts') };

export type BallLook =
  'basketball' | 'volleyball' | 'soccer' | 'puck' | 'oval' | 'tennis' | 'baseball' | 'plain';

interface SportStyle {
  readonly ball: BallLook;
  readonly lines?: Partial<Record<keyof typeof COMMON_LINES | keyof typeof SPECIAL_LINES, LineStyle>>;
}

const SOCCER_LINES = {
  run: move('Run', 'dashed'),
  pass: flight('Pass', 'solid'),
  shoot: flight('Shoot', 'thick'),
};
const OVAL_BALL_LINES = { dribble: move('Carry', 'zigzag'), shoot: flight('Kick', 'dotted') };

export const SPORT_STYLES: Readonly<Record<Surface, SportStyle>> = {
  basketball: { ball: 'basketball', lines: { screen: SPECIAL_LINES.screen } },
  volleyball: {
    ball: 'volleyball',
    lines: {
      run: move('Move', 'dashed'),
      pass: flight('Pass', 'solid'),
      dribble: flight('Set', 'arc'),
      shoot: flight('Attack', 'thick'),
    },
  },
  iceHockey: {
    ball: 'puck',
    lines: {
      run: move('Skate', 'solid'),
      dribble: move('Carry', 'wave'),
      shoot: flight('Shoot', 'double'),
      backward: SPECIAL_LINES.backward,
    },
  },
  soccer: { ball: 'soccer', lines: SOCCER_LINES },
  futsal: { ball: 'soccer', lines: SOCCER_LINES },
  handball: { ball: 'soccer' },
  fieldHockey: { ball: 'plain' },
  lacrosse: { ball: 'plain', lines: { dribble: move('Carry', 'zigzag') } },
  americanFootball: { ball: 'oval', lines: { ...OVAL_BALL_LINES, screen: move('Block', 'bar') } },
  baseball: {
    ball: 'baseball',
    lines: {
      pass: flight('Throw', 'dashed'),
      dribble: flight('Grounder', 'zigzag'),
      shoot: flight('Hit', 'dotted'),
    },
  },
  tennis: {
    ball: 'tennis',
    lines: {
      run: move('Move', 'solid'),
      pass: flight('Feed', 'dashed'),
      dribble: flight('Lob', 'arc'),
      shoot: flight('Shot', 'dotted'),
    },
  },
  netball: { ball: 'volleyball', lines: { dribble: move('Dodge', 'zigzag') } },
  rugby: { ball: 'oval', lines: OVAL_BALL_LINES },
  grid: { ball: 'soccer', lines: SOCCER_LINES },
};
