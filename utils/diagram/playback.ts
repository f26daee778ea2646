import type { Court, DiagramObject, Point } from '@/types/drill';
import { toCanvas } from '@/utils/diagram/canvas';
import { pointOnRoute, routeOf } from '@/utils/diagram/line-route';
import { journeyOf, type Move, playOut } from '@/utils/diagram/moves';
import { nextStep } from '@/utils/diagram/next-step';
import type { Scene } from '@/utils/diagram/scene';
import { between, blend, clamp, shifted } from '@/utils/diagram/vectors';

export const FRAMES_PER_BEAT = 20;

interface Playback {
  /** How many moves happen one after another. */
  readonly beats: number;
  /** For each object that moves, its canvas points at even intervals from the step's start to its end. */
  readonly tracks: Readonly<Record<string, Point[]>>;
}

/** Each track ends where `nextStep` puts its object, so that one step runs into the next with no jump. */
export function stepPlayback(court: Court, scene: Scene): Playback {
  const { moves } = playOut(court, scene);
  const beats = Math.max(0, ...moves.map(({ beat }) => beat + 1));
  const ends = nextStep(court, scene).objects;

  const trackOf = (journey: readonly Move[], from: DiagramObject, to: DiagramObject): Point[] => {
    const routes = journey.map(({ line }) => routeOf(court, line));
    const startOffset = between(routes[0]!.points[0]!, toCanvas(court, from));
    const endOffset = between(routes.at(-1)!.points.at(-1)!, toCanvas(court, to));
    return Array.from({ length: beats * FRAMES_PER_BEAT + 1 }, (_, frame) => {
      const time = frame / FRAMES_PER_BEAT;
      const leg = Math.max(
        0,
        journey.findLastIndex(({ beat }) => beat <= time),
      );
      const progress = clamp(time - journey[leg]!.beat, 0, 1);
      const route = routes[leg]!;
      return shifted(
        pointOnRoute(route, progress * route.length),
        blend(startOffset, endOffset, (leg + progress) / journey.length),
      );
    });
  };

  const tracks = scene.objects.flatMap((object, index) => {
    const journey = journeyOf(moves, object.id);
    return journey.length ? [[object.id, trackOf(journey, object, ends[index]!)] as const] : [];
  });
  return { beats, tracks: Object.fromEntries(tracks) };
}
