import { useMemo } from 'react';
import { type ComposedGesture, Gesture, type GestureTouchEvent } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Viewport } from '@/components/designer/use-viewport';
import { haptics } from '@/components/ui/haptics';
import type { Point } from '@/types/drill';
import { type Camera, pinched, touchAt, WHOLE_COURT } from '@/utils/designer/camera';
import type { Action, Dispatch } from '@/utils/designer/editor';

/** A finger that moves fewer points than this is tapping. */
const TAP_SLOP = 6;
const LONGEST_TAP_MS = 1500;

interface CanvasGestures {
  readonly gesture: ComposedGesture;
  /** The canvas points that the finger has passed through in this drag. */
  readonly trail: SharedValue<Point[]>;
}

/** While a finger moves, only shared values change. React hears of a drag when it starts and when it ends. */
export function useCanvasGestures(
  { frame, workletViewport: { liveCamera }, drawFor }: Viewport,
  dispatch: Dispatch,
): CanvasGestures {
  const trail = useSharedValue<Point[]>([]);
  const touchedDownAt = useSharedValue<Point>({ x: 0, y: 0 });
  const focus = useSharedValue<Point>({ x: 0, y: 0 });
  const pinchStart = useSharedValue<{ camera: Camera; focus: Point } | null>(null);

  const gesture = useMemo(() => {
    function release(action: Action): void {
      dispatch(action);
      haptics.drop();
    }

    const tap = Gesture.Tap()
      .maxDistance(TAP_SLOP)
      .maxDuration(LONGEST_TAP_MS)
      .onEnd((event, isTap) => {
        'worklet';
        if (isTap) scheduleOnRN(release, { type: 'tap', ...touchAt(frame, liveCamera.get(), event) });
      });

    // A pan's own translation starts where it activates, so the trail is built from positions.
    const drag = Gesture.Pan()
      .minDistance(TAP_SLOP)
      .maxPointers(1)
      .onBegin(({ x, y }) => {
        'worklet';
        touchedDownAt.set({ x, y });
      })
      .onStart((event) => {
        'worklet';
        if (pinchStart.get()) return;
        const start = touchAt(frame, liveCamera.get(), touchedDownAt.get());
        trail.set([start.at, touchAt(frame, liveCamera.get(), event).at]);
        scheduleOnRN(dispatch, { type: 'dragStart', ...start });
      })
      .onUpdate((event) => {
        'worklet';
        trail.get().push(touchAt(frame, liveCamera.get(), event).at);
        trail.modify();
      })
      .onEnd((event, isReleased) => {
        'worklet';
        const { zoom } = touchAt(frame, liveCamera.get(), event);
        if (isReleased) scheduleOnRN(release, { type: 'dragEnd', trail: trail.get().slice(), zoom });
        else scheduleOnRN(dispatch, { type: 'stop' });
      });

    const followFingers = ({ allTouches: [first, second] }: GestureTouchEvent): void => {
      'worklet';
      if (first && second) focus.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
    };

    const pinch = Gesture.Pinch()
      // A pinch's own focal point is measured from the window on the web, and from the view on phones.
      .onTouchesDown(followFingers)
      .onTouchesMove(followFingers)
      .onStart(() => {
        'worklet';
        pinchStart.set({ camera: liveCamera.get(), focus: focus.get() });
        // On iOS a second finger doesn't cancel the first one's drag.
        scheduleOnRN(dispatch, { type: 'stop' });
        // Any part of the court may come into view, so all of it is drawn.
        scheduleOnRN(drawFor, WHOLE_COURT);
      })
      .onUpdate(({ scale, numberOfPointers }) => {
        'worklet';
        const start = pinchStart.get();
        if (!start || numberOfPointers < 2) return;
        liveCamera.set(pinched(frame, start.camera, start.focus, focus.get(), scale));
      })
      .onEnd(() => {
        'worklet';
        pinchStart.set(null);
        scheduleOnRN(drawFor, liveCamera.get());
      });

    // `drag` is last: on the web each gesture measures the view, which forces a layout once `drag` has moved an object.
    return Gesture.Race(tap, Gesture.Simultaneous(pinch, drag));
  }, [dispatch, drawFor, focus, frame, liveCamera, pinchStart, touchedDownAt, trail]);

  return { gesture, trail };
}
