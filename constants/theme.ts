export const colors = {
  page: '#000000',
  sunken: '#0A0A0A',
  card: '#1A1A1A',
  raised: '#2A2A2A',
  border: '#333333',
  accent: '#FFD700',
  accentDeep: '#B8860B',
  accentWashFaint: 'rgba(255, 215, 0, 0.05)',
  accentWash: 'rgba(255, 215, 0, 0.08)',
  accentWashStrong: 'rgba(255, 215, 0, 0.12)',
  accentOutline: 'rgba(255, 215, 0, 0.15)',
  accentEdge: 'rgba(255, 215, 0, 0.35)',
  onAccent: '#000000',
  text: '#FFFFFF',
  /** Long reading, where pure white glares. */
  prose: '#DEDEDE',
  textSoft: '#A9A9A9',
  textFaint: '#949494',
  good: '#4ADE80',
  goodWash: 'rgba(74, 222, 128, 0.12)',
  bad: '#FF6B6B',
  badWash: 'rgba(255, 107, 107, 0.12)',
  caution: '#FFA500',
  cautionWash: 'rgba(255, 165, 0, 0.12)',
  night: '#001F3F',
  scrim: 'rgba(0, 0, 0, 0.72)',
} as const;

export const blockKindColors = {
  warmup: '#FFA500',
  drill: '#FFD700',
  game: '#4ADE80',
  cooldown: '#7DD3FC',
} as const;

export const eventTypeColors = { practice: '#FFD700', competition: '#7DD3FC', other: '#A9A9A9' } as const;

/** A season's phases take these in turn. */
export const phaseColors = ['#4ADE80', '#FFD700', '#C4B5FD', '#F9A8D4', '#5EEAD4'] as const;

export const fontSize = {
  caption: 11,
  small: 13,
  body: 15,
  title: 17,
  section: 22,
  sheet: 28,
  page: 36,
  countdown: 104,
} as const;

export const space = {
  xs: 4,
  sm: 8,
  snug: 12,
  md: 16,
  gutter: 20,
  lg: 24,
  xl: 32,
  xxl: 48,
  huge: 64,
} as const;

export const radius = { cell: 8, option: 16, row: 20, group: 28, hero: 36, pill: 999 } as const;

/** Values for the `boxShadow` style. */
export const shadow = {
  card: '0 6px 12px rgba(0, 0, 0, 0.5)',
  glow: '0 0 12px rgba(255, 215, 0, 0.4)',
} as const;

export const TOUCH_TARGET = 44;

/** From this width the tab bar is a side rail and editors use two panes. */
export const WIDE_LAYOUT = 900;

export const INPUT_HEIGHT = 52;

/** Safari zooms the page in on an input whose text is smaller. */
export const INPUT_FONT_SIZE = 16;

export const TAB_BAR_HEIGHT = 80;

/** The widest that one column of content, and two side by side, may grow. */
export const contentWidth = { single: 720, double: 1180 } as const;

/** How far beyond the viewport a FlashList renders rows. This is its native default; the web's is twice as far. */
export const LIST_DRAW_DISTANCE = 250;
