import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { MARKER } from '@/constants/diagram';
import { colors } from '@/constants/theme';
import type { Court, DiagramObject, Line, Point } from '@/types/drill';
import { turnHandleOf } from '@/utils/designer/hit-test';
import { toCanvas } from '@/utils/diagram/canvas';
import { pointAlong } from '@/utils/diagram/line-geometry';
import { routeOf } from '@/utils/diagram/line-route';
import { halfSizeOf } from '@/utils/diagram/object-primitives';
import { coordinates, polyline } from '@/utils/diagram/primitives';

interface Props {
  court: Court;
  object?: DiagramObject;
  line?: Line;
  /** Handles keep one size on screen. */
  zoom: number;
}

const HALO = 5;
const TURN_ARROW = 'M4.2 1.6A4.5 4.5 0 1 1 3.4-3M4.2-5.4V-2.2H1';

/** The glow under the selection. It is edged in black, since gold alone is lost on maple. */
export function SelectionHalo({ court, object, line, zoom }: Props): ReactNode {
  if (line) {
    const course = polyline(routeOf(court, line).points);
    return (
      <Path
        d={course}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2 * HALO}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  }
  if (!object) return null;
  const centre = toCanvas(court, object);
  const { x, y } = halfSizeOf(object);
  return (
    <G stroke={colors.onAccent} strokeWidth={1 / zoom}>
      <Path d={polyline([centre, turnHandleOf(court, object, zoom)])} />
      <Rect
        transform={`translate(${coordinates(centre)}) rotate(${object.rotation})`}
        x={-x - HALO}
        y={-y - HALO}
        width={2 * (x + HALO)}
        height={2 * (y + HALO)}
        rx={y + HALO}
        fill={colors.accent}
      />
    </G>
  );
}

export function SelectionHandles({ court, object, line, zoom }: Props): ReactNode {
  const onScreenAt = (at: Point): string => `translate(${coordinates(at)}) scale(${1 / zoom})`;
  if (object) {
    return (
      <G transform={onScreenAt(turnHandleOf(court, object, zoom))}>
        <Circle r={11} fill={colors.card} />
        <Path d={TURN_ARROW} fill="none" stroke={colors.accent} strokeWidth={1.6} strokeLinecap="round" />
      </G>
    );
  }
  if (!line) return null;
  // A straight line shows a handle in its middle, to say that it can be bent.
  const points = line.points.length === 2 ? [...line.points, pointAlong(court, line, 0.5)] : line.points;
  // An end that is on an object is a ring, which leaves the number readable.
  const isOnObject = (index: number): boolean =>
    Boolean(index === 0 ? line.fromId : index === line.points.length - 1 && line.toId);
  return points.map((point, index) => {
    const at = toCanvas(court, point);
    return isOnObject(index) ? (
      <Circle
        key={index}
        cx={at.x}
        cy={at.y}
        r={MARKER.playerRadius + HALO / 2}
        fill="none"
        stroke={colors.accent}
        strokeWidth={HALO - 1}
      />
    ) : (
      <Circle
        key={index}
        transform={onScreenAt(at)}
        r={6}
        fill={colors.accent}
        stroke={colors.onAccent}
        strokeWidth={1.5}
      />
    );
  });
}
