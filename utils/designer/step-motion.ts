import { series } from '@/constants/courts/shapes';
import type { Court, DiagramObject, Point } from '@/types/drill';
import { toCanvas } from '@/utils/diagram/canvas';
import { inPaintOrder } from '@/utils/diagram/drawing';
import { FRAMES_PER_BEAT, stepPlayback } from '@/utils/diagram/playback';
import type { Scene } from '@/utils/diagram/scene';
import { blend, distance } from '@/utils/diagram/vectors';

const BEAT_MS = 1000;
const GLIDE_FRAMES = FRAMES_PER_BEAT / 2;

export interface StepMotion {
  readonly milliseconds: number;
  /** Each track is canvas points at even intervals. */
  readonly movers: readonly { readonly object: DiagramObject; readonly track: readonly Point[] }[];
}

/** Objects follow their lines, and then glide to wherever the following step has them. */
export function stepMotion(court: Court, scene: Scene, following?: Scene): StepMotion {
  const { beats, tracks } = stepPlayback(court, scene);
  const journeys = inPaintOrder(scene.objects).map((object) => {
    const played =
      tracks[object.id] ?? Array<Point>(beats * FRAMES_PER_BEAT + 1).fill(toCanvas(court, object));
    const later = following?.objects.find(({ id }) => id === object.id);
    const end = played.at(-1)!;
    const goal = later ? toCanvas(court, later) : end;
    return { object, played, end, goal, glides: distance(end, goal) > 1 };
  });
  const glideFrames = journeys.some(({ glides }) => glides) ? GLIDE_FRAMES : 0;
  const movers = journeys
    .filter(({ object, glides }) => glides || tracks[object.id])
    .map(({ object, played, end, goal }) => ({
      object,
      track: [...played, ...series(1, glideFrames, 1).map((frame) => blend(end, goal, frame / glideFrames))],
    }));
  return { movers, milliseconds: (beats + glideFrames / FRAMES_PER_BEAT) * BEAT_MS };
}

/** `progress` runs from 0 to 1. */
export function pointOnTrack(track: readonly Point[], progress: number): Point {
  'worklet';
  const frame = progress * (track.length - 1);
  const from = track[Math.floor(frame)]!;
  const to = track[Math.ceil(frame)]!;
  return { x: from.x + (to.x - from.x) * (frame % 1), y: from.y + (to.y - from.y) * (frame % 1) };
}
