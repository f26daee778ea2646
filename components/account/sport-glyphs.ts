import type { Surface } from '@/constants/sports';

const circle = (x: number, y: number, r: number): string =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;

const BALL = circle(12, 12, 10);

/** Outlines on Feather's 24-point grid, which has no sports of its own. */
export const SPORT_GLYPHS: Record<Surface, string> = {
  basketball: `${BALL}M12 2v20M2 12h20M5 5c4 4 4 10 0 14M19 5c-4 4-4 10 0 14`,
  volleyball: `${BALL}M12 12c-1.5-3.5-1-7 1-10M12 12c3.8.5 6.5 2.6 8.2 5.7M12 12c-2.3 3-5.6 4.4-9.1 4.1M11.2 7c4.5.2 8.3 2.2 10.8 5.3M16.7 13.8c-2.4 3.8-6 6.1-10 6.7M8.1 15.2C6 11.2 5.8 6.9 7.3 3.2`,
  iceHockey: 'M20 2 12 17H5a2 2 0 0 0 0 4h7a3 3 0 0 0 2.7-1.7L22.5 3.3M3 9.5c0-2 7-2 7 0v2c0 2-7 2-7 0z',
  soccer: `${BALL}M12 7.5l4.3 3.1-1.7 5H9.4l-1.7-5zM12 7.5V2M16.3 10.6l5.2-1.7M14.6 15.6l3.3 4.5M9.4 15.6l-3.3 4.5M7.7 10.6 2.5 8.9`,
  futsal: `M2 19V5h20v14M6 9h12M6 9v6M18 9v6M2 5l4 4M22 5l-4 4${circle(12, 17, 3)}`,
  handball: `${circle(15.5, 8.5, 6)}M3 15l4-4M3 21l7-7M9 21l4-4M12 3.7c.5 4 4 7.7 8.3 8.3`,
  fieldHockey: `M19 2 11 19a4.2 4.2 0 0 1-7.6-3.6l.6-1.2${circle(18.5, 18.5, 2.5)}`,
  lacrosse:
    'M2 22l9-9M11 13c0-4 2-11 6.5-11A4.5 4.5 0 0 1 22 6.5C22 11 15 13 11 13zM13.5 5l5.5 5.5M11 13l9.5-9.5',
  americanFootball: 'M3 21C1 10 10 1 21 3c2 11-7 20-18 18zM8.5 15.5l7-7M9 12l3 3M12 9l3 3',
  baseball: `${BALL}M5.5 4.5c4 4 4 11 0 15M18.5 4.5c-4 4-4 11 0 15M6.5 9.5l3-.8M6.5 14.5l3 .8M17.5 9.5l-3-.8M17.5 14.5l-3 .8`,
  tennis: `${BALL}M12 2A10 10 0 0 1 2 12M22 12a10 10 0 0 0-10 10`,
  netball: `M5 22V11h14M9 11l1.5 7h6l1.5-7M13.5 11v7${circle(14, 5, 3)}`,
  rugby: 'M6 2v20M18 2v20M6 15h12M9.5 10.5c-.6-3.5 1.5-5.6 5-5 .6 3.5-1.5 5.6-5 5z',
  grid: 'M12 5v14M5 12h14',
};
