import isEqual from 'fast-deep-equal';
import { memo, type ReactNode, useMemo } from 'react';
import { PrimitiveShapes } from '@/components/diagram/PrimitiveShapes';
import type { Court, DiagramObject } from '@/types/drill';
import { inPaintOrder, placedObject } from '@/utils/diagram/drawing';
import { linePrimitives } from '@/utils/diagram/line-primitives';
import type { Primitive } from '@/utils/diagram/primitives';
import type { Scene } from '@/utils/diagram/scene';

interface ObjectProps {
  court: Court;
  object: DiagramObject;
  isSideways: boolean;
}

// Both compare by value, so that a change to one object or line draws no other again.
const StillObject = memo(function StillObject({ court, object, isSideways }: ObjectProps): ReactNode {
  return <PrimitiveShapes primitives={[placedObject(court, object, isSideways)]} />;
}, isEqual);

const StillLine = memo(function StillLine({ primitives }: { primitives: Primitive[] }): ReactNode {
  return <PrimitiveShapes primitives={primitives} />;
}, isEqual);

interface Props extends Omit<ObjectProps, 'object'> {
  scene: Scene;
  /** Objects and lines that are being drawn in motion. */
  movingIds: readonly string[];
}

/** The lines and objects that aren't moving, in canvas units. */
export function StillScene({ court, scene, isSideways, movingIds }: Props): ReactNode {
  const lines = useMemo(
    () => scene.lines.map((line) => ({ id: line.id, primitives: linePrimitives(court, line, scene) })),
    [court, scene],
  );
  const isStill = ({ id }: { id: string }): boolean => !movingIds.includes(id);
  return (
    <>
      {lines.filter(isStill).map(({ id, primitives }) => (
        <StillLine key={id} primitives={primitives} />
      ))}
      {inPaintOrder(scene.objects.filter(isStill)).map((object) => (
        <StillObject key={object.id} court={court} object={object} isSideways={isSideways} />
      ))}
    </>
  );
}
