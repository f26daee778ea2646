import type { DiagramObject, Point } from '@/types/drill';
import { type Design, type DetailValues, withSteps } from '@/utils/designer/editor';
import { changeCourt } from '@/utils/diagram/change-court';
import { rotationOf } from '@/utils/diagram/scene';
import { surfaceOf } from '@/utils/sport';

const acrossFrom = ({ x, y }: Point): Point => ({ x: Math.round((1 - x) * 1000) / 1000, y });

function mirrorObject(object: DiagramObject): DiagramObject {
  const isUpright = object.rotation <= rotationOf(object, 0);
  return { ...object, ...acrossFrom(object), rotation: isUpright ? object.rotation : 360 - object.rotation };
}

/** The same drill, run from the other side. */
export function mirror(design: Design): Design {
  const steps = Object.values(design.drill.steps).map((step) => ({
    ...step,
    objects: step.objects.map(mirrorObject),
    lines: step.lines.map((line) => ({ ...line, points: line.points.map(acrossFrom) })),
  }));
  return withSteps(design, steps);
}

/** A drill that is on its sport's own court moves to the new sport's. The diagram follows any change of court. */
export function withDetails(design: Design, values: DetailValues): Design {
  const { court: from, sport, steps } = design.drill;
  const surface = values.sport && from.surface === surfaceOf(sport) ? surfaceOf(values.sport) : from.surface;
  const court = values.court ?? { ...from, surface };
  const { drill, editor } = withSteps(design, changeCourt(Object.values(steps), from, court));
  return { drill: { ...drill, ...values, court }, editor };
}
