import { type ReactNode, useEffect } from 'react';
import { Easing, ReduceMotion, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';
import { MovingObject, type Stage } from '@/components/designer/MovingObject';
import type { Dispatch } from '@/utils/designer/editor';
import { pointOnTrack, type StepMotion } from '@/utils/designer/step-motion';

/** Time to take in the picture before it moves, and after. */
const PAUSE_MS = 450;

interface Props {
  stage: Stage;
  motion: StepMotion;
  dispatch: Dispatch;
}

/** Plays one step, once. */
export function StepPlayer({ stage, motion: { movers, milliseconds }, dispatch }: Props): ReactNode {
  const progress = useSharedValue(0);
  useEffect(() => {
    // Here the motion is what the coach asked to see, so a preference for less of it doesn't apply.
    const timing = { duration: milliseconds, easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    progress.set(withDelay(PAUSE_MS, withTiming(1, timing), ReduceMotion.Never));
    const timer = setTimeout(() => dispatch({ type: 'stepPlayed' }), milliseconds + 2 * PAUSE_MS);
    return () => clearTimeout(timer);
  }, [dispatch, milliseconds, progress]);

  return movers.map(({ object, track }) => (
    <MovingObject
      key={object.id}
      stage={stage}
      object={object}
      driver={progress}
      poseAt={(share) => {
        'worklet';
        return pointOnTrack(track, share);
      }}
    />
  ));
}
