/** A letter D as a coach would draw it: a player, a defender, and a run that curls around. */
export const LOGO = {
  viewBox: '0 0 100 100',
  strokeWidth: 7,
  path: 'M31 20a10 10 0 1 0-20 0a10 10 0 1 0 20 0M43 20h13a30 30 0 0 1 0 60H17M28 69 17 80l11 11M14 42l14 14M28 42 14 56',
} as const;
