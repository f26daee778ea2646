import { useEffect, useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions, type View } from 'react-native';
import { type AnimatedRef, type SharedValue, useAnimatedRef, useSharedValue } from 'react-native-reanimated';
import type { Court } from '@/types/drill';
import { type Camera, type Frame, frameFor, WHOLE_COURT } from '@/utils/designer/camera';

/** Where the court is on screen, and which part of it shows. */
export interface Viewport {
  readonly frame: Frame;
  readonly frameRef: AnimatedRef<View>;
  /** Follows a pinch on the UI thread. */
  readonly liveCamera: SharedValue<Camera>;
  /** What the picture is drawn for. It catches up when a pinch ends, which makes the picture sharp again. */
  readonly camera: Camera;
  readonly drawFor: (camera: Camera) => void;
  readonly showWholeCourt: () => void;
  /** For the view that the court is to fill. */
  readonly onRoomLayout: (event: LayoutChangeEvent) => void;
}

export function useViewport({ surface, view }: Court): Viewport {
  const window = useWindowDimensions();
  const isLandscape = window.width > window.height;
  const [{ width, height }, setRoom] = useState({ width: 0, height: 0 });
  const frame = useMemo(
    () => frameFor({ surface, view }, { width, height }, isLandscape),
    [surface, view, width, height, isLandscape],
  );
  const frameRef = useAnimatedRef<View>();
  const liveCamera = useSharedValue(WHOLE_COURT);
  const [drawn, setDrawn] = useState({ frame, camera: WHOLE_COURT });

  // A pinch belongs to one frame, so another court or window size starts from the whole court.
  const camera = drawn.frame === frame ? drawn.camera : WHOLE_COURT;
  useEffect(() => liveCamera.set(WHOLE_COURT), [frame, liveCamera]);

  const controls = useMemo(() => {
    const drawFor = (next: Camera): void => setDrawn({ frame, camera: next });
    return {
      drawFor,
      showWholeCourt(): void {
        liveCamera.set(WHOLE_COURT);
        drawFor(WHOLE_COURT);
      },
      onRoomLayout: ({ nativeEvent }: LayoutChangeEvent): void => setRoom(nativeEvent.layout),
    };
  }, [frame, liveCamera]);

  return useMemo(
    () => ({ frame, frameRef, liveCamera, camera, ...controls }),
    [frame, frameRef, liveCamera, camera, controls],
  );
}
