import type { Surface } from '@/constants/sports';

type Range = readonly [min: number, max: number];

export interface PracticeLengths {
  /** Who gives the advice, as it reads inside a sentence. */
  readonly body: string;
  readonly bands: readonly { readonly ages: Range; readonly minutes: Range }[];
}

/** The one table that covers every youth age, so it stands in where a sport has none. */
export const BASKETBALL_LENGTHS: PracticeLengths = {
  body: 'the NBA and USA Basketball',
  bands: [
    { ages: [6, 8], minutes: [30, 60] },
    { ages: [9, 11], minutes: [45, 75] },
    { ages: [12, 14], minutes: [60, 90] },
    { ages: [15, 19], minutes: [90, 120] },
  ],
};

export const PRACTICE_LENGTHS: Partial<Record<Surface, PracticeLengths>> = {
  basketball: BASKETBALL_LENGTHS,
  soccer: {
    body: 'US Youth Soccer',
    bands: [
      { ages: [6, 6], minutes: [45, 45] },
      { ages: [7, 8], minutes: [45, 60] },
      { ages: [9, 12], minutes: [60, 75] },
      { ages: [13, 14], minutes: [75, 90] },
      { ages: [15, 19], minutes: [90, 90] },
    ],
  },
  // For 12U it gives only a floor.
  iceHockey: { body: 'USA Hockey', bands: [{ ages: [13, 16], minutes: [80, 80] }] },
};

export const HEADING = { fromAge: 12, limitedThroughAge: 13, minutesPerWeek: 30 } as const;

export const BODY_CHECKING_FROM_AGE = 13;
