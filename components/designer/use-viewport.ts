import { useEffect, useMemo, useState } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import { type AnimatedRef, type SharedValue, useAnimatedRef, useSharedValue } from 'react-native-reanimated';
import { type MeasuredViewProps, useViewSize } from '@/components/ui/use-view-size';
import type { Court } from '@/types/drill';
import { type Camera, type Frame, frameFor, WHOLE_COURT } from '@/utils/designer/camera';

/** What a worklet needs to map a screen point to the court. Its identity is stable across renders. */
export interface WorkletViewport {
  readonly frameRef: AnimatedRef<View>;
  readonly liveFrame: SharedValue<Frame>;
  /** Follows a pinch on the UI thread. */
  readonly liveCamera: SharedValue<Camera>;
}

/** Where the court is on screen, and which part of it shows. */
export interface Viewport {
  readonly frame: Frame;
  readonly workletViewport: WorkletViewport;
  /** What the picture is drawn for. It catches up when a pinch ends, which makes the picture sharp again. */
  readonly camera: Camera;
  readonly drawFor: (camera: Camera) => void;
  readonly showWholeCourt: () => void;
  /** For the view that the court is to fill. */
  readonly containerProps: MeasuredViewProps;
}

export function useViewport({ surface, view }: Court): Viewport {
  const window = useWindowDimensions();
  const isLandscape = window.width > window.height;
  const [{ width, height }, containerProps] = useViewSize();
  const frame = useMemo(
    () => frameFor({ surface, view }, { width, height }, isLandscape),
    [surface, view, width, height, isLandscape],
  );
  const frameRef = useAnimatedRef<View>();
  const liveFrame = useSharedValue(frame);
  const liveCamera = useSharedValue(WHOLE_COURT);
  const workletViewport = useMemo(
    () => ({ frameRef, liveFrame, liveCamera }),
    [frameRef, liveFrame, liveCamera],
  );
  const [drawn, setDrawn] = useState({ frame, camera: WHOLE_COURT });

  // A pinch belongs to one frame, so another court or window size starts from the whole court.
  const camera = drawn.frame === frame ? drawn.camera : WHOLE_COURT;
  useEffect(() => {
    liveFrame.set(frame);
    liveCamera.set(WHOLE_COURT);
  }, [frame, liveFrame, liveCamera]);

  const controls = useMemo(() => {
    const drawFor = (next: Camera): void => setDrawn({ frame, camera: next });
    return {
      drawFor,
      showWholeCourt(): void {
        liveCamera.set(WHOLE_COURT);
        drawFor(WHOLE_COURT);
      },
    };
  }, [frame, liveCamera]);

  return { frame, workletViewport, camera, containerProps, ...controls };
}
