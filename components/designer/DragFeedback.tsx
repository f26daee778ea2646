import type { ReactNode } from 'react';
import { createAnimatedComponent, type SharedValue, useAnimatedProps } from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import { MovingObject, type Pose, type Stage } from '@/components/designer/MovingObject';
import { COLOR_PALETTE } from '@/constants/diagram';
import type { DiagramObject, Point } from '@/types/drill';
import { guidePath, type Knot, sweepOf, trailPath, travelOf } from '@/utils/designer/live-drag';
import { toCanvas } from '@/utils/diagram/canvas';

const AnimatedPath = createAnimatedComponent(Path);

interface InkProps {
  trail: SharedValue<Point[]>;
  /** Null shows the finger's own stroke. */
  guides: readonly (readonly Knot[])[] | null;
}

/** The line being drawn, or those being stretched. Render it inside a `CanvasLayer`. */
export function WetInk({ trail, guides }: InkProps): ReactNode {
  const shape = useAnimatedProps(() => ({
    d: guides ? guidePath(guides, travelOf(trail.get())) : trailPath(trail.get()),
  }));
  // The stroke is on the group, because each animated update sets every prop of the path again.
  return (
    <G
      stroke={COLOR_PALETTE.line}
      strokeOpacity={0.7}
      strokeWidth={2}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <AnimatedPath animatedProps={shape} fill="none" />
    </G>
  );
}

interface HeldProps {
  stage: Stage;
  object: DiagramObject;
  trail: SharedValue<Point[]>;
  isTurning: boolean;
}

export function HeldObject({ stage, object, trail, isTurning }: HeldProps): ReactNode {
  const start = toCanvas(stage.court, object);
  const poseAt = (points: Point[]): Pose => {
    'worklet';
    if (isTurning) return { ...start, turn: sweepOf(points, start) };
    const { x, y } = travelOf(points);
    return { x: start.x + x, y: start.y + y };
  };
  return <MovingObject stage={stage} object={object} driver={trail} poseAt={poseAt} />;
}
