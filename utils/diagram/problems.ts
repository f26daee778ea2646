import type { Court } from '@/types/drill';
import { toCanvas } from '@/utils/diagram/canvas';
import type { Scene } from '@/utils/diagram/scene';
import { playOut } from '@/utils/diagram/moves';
import { footprintOf, isOnSurface, overlaps } from '@/utils/diagram/spacing';
import { nearestSpot } from '@/utils/diagram/spots';
import { distance } from '@/utils/diagram/vectors';

function objectProblems(court: Court, { objects }: Scene): string[] {
  const footprints = objects.map((object) => footprintOf(court, object));
  return footprints.flatMap((footprint, index) => {
    const faults = footprints
      .slice(index + 1)
      .filter((other) => overlaps(footprint, other))
      .map(({ object }) => `overlaps ${object.id}`);
    if (!isOnSurface(court, footprint)) faults.push('is off the surface');
    return faults.map(
      (fault) => `${footprint.object.id} ${fault} near ${nearestSpot(court, footprint.object)}.`,
    );
  });
}

function lineProblems(court: Court, scene: Scene): string[] {
  const played = playOut(court, scene).moves.map(({ line }) => line);
  return scene.lines.flatMap((line) => {
    const start = line.points[0]!;
    const hasOwner =
      scene.objects.some(({ id }) => id === line.fromId) ||
      played.some((other) => other === line || distance(other.points.at(-1)!, start) === 0);
    const faults = hasOwner ? [] : ['starts at no object'];
    const centres = line.points.map((point) => toCanvas(court, point));
    if (!isOnSurface(court, { centres, radius: 0 })) faults.push('leaves the surface');
    return faults.map((fault) => `The ${line.kind} line from near ${nearestSpot(court, start)} ${fault}.`);
  });
}

/** A sentence for each fault. A line may start where another has brought a player or the ball. */
export function diagramProblems(court: Court, scene: Scene): string[] {
  return [...objectProblems(court, scene), ...lineProblems(court, scene)];
}
