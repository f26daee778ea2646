import type { Court, DiagramObject, Line } from '@/types/drill';
import type { Activity } from '@/utils/designer/editor';
import type { Knot } from '@/utils/designer/live-drag';
import { movedTogether } from '@/utils/designer/objects';
import { toCanvas } from '@/utils/diagram/canvas';
import { inPaintOrder } from '@/utils/diagram/drawing';
import type { Scene } from '@/utils/diagram/scene';

/** What a drag takes out of the still picture, to be drawn under the finger. */
export interface Lifted {
  readonly objects: readonly DiagramObject[];
  readonly guides: readonly { readonly id: string; readonly knots: readonly Knot[] }[];
}

export function liftedBy(court: Court, scene: Scene, activity: Activity): Lifted {
  const guideOf = ({ id, points }: Line, follows: (index: number) => boolean): Lifted['guides'][number] => ({
    id,
    knots: points.map((point, index) => ({ ...toCanvas(court, point), follows: follows(index) })),
  });
  switch (activity.state) {
    case 'placing':
      return { objects: [activity.object], guides: [] };
    case 'rotating':
      return { objects: scene.objects.filter(({ id }) => id === activity.objectId), guides: [] };
    case 'reshaping':
      return { objects: [], guides: [guideOf(activity.line, (index) => index === activity.index)] };
    case 'dragging': {
      const objects = inPaintOrder(movedTogether(court, scene, activity.objectId));
      const isMoved = (id: string | null): boolean => objects.some((object) => object.id === id);
      const guides = scene.lines
        .filter(({ fromId, toId }) => isMoved(fromId) || isMoved(toId))
        .map((line) =>
          guideOf(line, (index) =>
            index === 0 ? isMoved(line.fromId) : index === line.points.length - 1 && isMoved(line.toId),
          ),
        );
      return { objects, guides };
    }
    default:
      return { objects: [], guides: [] };
  }
}
