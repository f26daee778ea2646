import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { MarkerView } from '@/components/diagram/MarkerView';
import { MARKER } from '@/constants/diagram';
import type { Court, DiagramObject, Point } from '@/types/drill';
import { type Camera, type Frame, inFrame } from '@/utils/designer/camera';
import { pageTurnOf } from '@/utils/diagram/drawing';
import { halfSizeOf, objectPrimitives } from '@/utils/diagram/object-primitives';

/** How the court is being shown. */
export interface Stage {
  readonly court: Court;
  readonly frame: Frame;
  readonly camera: Camera;
}

export interface Pose extends Point {
  /** Degrees beyond the object's stored rotation. */
  readonly turn?: number;
}

interface Props<Value> {
  stage: Stage;
  object: DiagramObject;
  driver: SharedValue<Value>;
  /** A worklet that gives the object's place on the canvas. */
  poseAt: (value: Value) => Pose;
}

/** An object in a view of its own, which the UI thread can move without React. */
export function MovingObject<Value>({ stage, object, driver, poseAt }: Props<Value>): ReactNode {
  const { court, frame, camera } = stage;
  const reach = MARKER.pace + Math.max(halfSizeOf(object).x, halfSizeOf({ ...object, type: 'text' }).x);
  const half = reach * frame.zoom * camera.scale;
  const motion = useAnimatedStyle(() => {
    const pose = poseAt(driver.get());
    const { x, y } = inFrame(frame, camera, pose);
    return {
      transform: [{ translateX: x - half }, { translateY: y - half }, { rotate: `${pose.turn ?? 0}deg` }],
    };
  });
  return (
    <Animated.View testID="moving-object" style={[styles.sprite, motion]}>
      <MarkerView
        primitives={objectPrimitives(court.surface, object, pageTurnOf(frame.isSideways))}
        reach={reach}
        size={2 * half}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ sprite: { position: 'absolute', top: 0, left: 0 } });
