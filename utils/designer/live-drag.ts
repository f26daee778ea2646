import type { Point } from '@/types/drill';

// These run on a phone's UI thread at every move of a finger, so they are worklets and import no code.

/** A point of a guide line, which either stays put or goes along with the finger. */
export interface Knot extends Point {
  readonly follows: boolean;
}

/** From where a drag began to where the finger is now. */
export function travelOf(trail: readonly Point[]): Point {
  'worklet';
  const start = trail[0];
  const end = trail[trail.length - 1];
  return start && end ? { x: end.x - start.x, y: end.y - start.y } : { x: 0, y: 0 };
}

/** How many degrees clockwise a drag has gone round a centre. */
export function sweepOf(trail: readonly Point[], centre: Point): number {
  'worklet';
  const start = trail[0] ?? centre;
  const end = trail[trail.length - 1] ?? centre;
  const radians =
    Math.atan2(end.y - centre.y, end.x - centre.x) - Math.atan2(start.y - centre.y, start.x - centre.x);
  return (radians * 180) / Math.PI;
}

export function trailPath(trail: readonly Point[]): string {
  'worklet';
  return `M${trail.map(({ x, y }) => `${x} ${y}`).join('L') || '0 0'}`;
}

/** Smooth curves through each guide's knots, which stand in for the real lines during a drag. */
export function guidePath(guides: readonly (readonly Knot[])[], travel: Point): string {
  'worklet';
  const curves = guides.map((knots) => {
    const points = knots.map(({ x, y, follows }) =>
      follows ? { x: x + travel.x, y: y + travel.y } : { x, y },
    );
    const spans = points.map((to, index) => {
      const from = points[index - 1];
      if (!from) return `M${to.x} ${to.y}`;
      const before = points[index - 2] ?? from;
      const after = points[index + 1] ?? to;
      const leaving = `${from.x + (to.x - before.x) / 6} ${from.y + (to.y - before.y) / 6}`;
      const arriving = `${to.x - (after.x - from.x) / 6} ${to.y - (after.y - from.y) / 6}`;
      return `C${leaving} ${arriving} ${to.x} ${to.y}`;
    });
    return spans.join('');
  });
  return curves.join('') || 'M0 0';
}
