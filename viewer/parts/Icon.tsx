/** @jsxImportSource preact */
import type { VNode } from 'preact';

const RING = 'M21.5 12a9.5 9.5 0 1 1-19 0 9.5 9.5 0 0 1 19 0';

/** Drawn here, since the app's icon font alone is larger than the viewer's whole budget. */
const OUTLINES = {
  'alert-circle': `${RING}M12 7.5v5M12 16.5v0`,
  calendar: 'M4 5h16v16H4zM4 10h16M8 3v4M16 3v4',
  check: 'm5 12.5 4.5 4.5L19 7',
  'chevron-down': 'm6 9.5 6 6 6-6',
  'chevron-left': 'm14.5 6-6 6 6 6',
  'chevron-right': 'm9.5 6 6 6-6 6',
  lock: 'M5 11h14v10H5zM8 11V7a4 4 0 0 1 8 0v4',
  pin: 'M12 22c-5-4-8-8-8-12a8 8 0 0 1 16 0c0 4-3 8-8 12M15 10a3 3 0 1 1-6 0 3 3 0 0 1 6 0',
  plus: 'M12 5.5v13M5.5 12h13',
  'wifi-off':
    'm3 3 18 18M2 9q2-2 4-2.7M11 5q6 0 11 4M5.5 13q2-2 5-2.5M16.5 11.5l2 1.5M9 16.5q3-2 6 0M12 20v0',
  x: 'm6.5 6.5 11 11M17.5 6.5l-11 11',
};

export type IconName = keyof typeof OUTLINES;

export function Icon({ name }: { name: IconName }): VNode {
  return (
    <svg className="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={OUTLINES[name]} />
    </svg>
  );
}
