import { memo, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { measure, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ToolButton } from '@/components/designer/ToolButton';
import type { WorkletViewport } from '@/components/designer/use-viewport';
import { MarkerView } from '@/components/diagram/MarkerView';
import { Deferred } from '@/components/ui/Deferred';
import { haptics } from '@/components/ui/haptics';
import type { Surface } from '@/constants/sports';
import type { ObjectType, Point } from '@/types/drill';
import { touchAt } from '@/utils/designer/camera';
import type { Dispatch, Touch } from '@/utils/designer/editor';
import { halfSizeOf, objectPrimitives } from '@/utils/diagram/object-primitives';
import { objectWord } from '@/utils/diagram/vocabulary';

interface Props {
  surface: Surface;
  type: ObjectType;
  chosen: boolean;
  viewport: WorkletViewport;
  dispatch: Dispatch;
}

/** A thumb that slips less than this is still tapping the tool. */
const DRAG_START = 12;
const PICTURE_SIZE = 40;
/** Large enough to show round a fingertip. */
const GHOST_SIZE = 80;
/** In canvas units. The same room round every marker draws small ones larger and long ones smaller. */
const PICTURE_MARGIN = 9;
const TEAM_LETTERS: Partial<Record<ObjectType, string>> = { playerA: 'A', playerB: 'B' };

/** Tapped, it becomes the tool in hand. Dragged onto the court, it puts one object there. */
export const ObjectTool = memo(function ObjectTool({
  surface,
  type,
  chosen,
  viewport,
  dispatch,
}: Props): ReactNode {
  const { frameRef, liveFrame, liveCamera } = viewport;
  const finger = useSharedValue<Point | null>(null);
  const wasDragged = useSharedValue(false);

  const drag = useMemo(() => {
    function drop(touch: Touch): void {
      dispatch({ type: 'drop', objectType: type, ...touch });
      haptics.drop();
    }
    return Gesture.Pan()
      .minDistance(DRAG_START)
      .onBegin(() => {
        'worklet';
        wasDragged.set(false);
      })
      .onUpdate(({ x, y }) => {
        'worklet';
        wasDragged.set(true);
        finger.set({ x, y });
      })
      .onEnd(({ absoluteX, absoluteY }, isReleased) => {
        'worklet';
        finger.set(null);
        const box = measure(frameRef);
        if (!box || !isReleased) return;
        const x = absoluteX - box.pageX;
        const y = absoluteY - box.pageY;
        if (Math.min(x, y, box.width - x, box.height - y) >= 0)
          scheduleOnRN(drop, touchAt(liveFrame.get(), liveCamera.get(), { x, y }));
      });
  }, [dispatch, finger, frameRef, liveCamera, liveFrame, type, wasDragged]);

  const underFinger = useAnimatedStyle(() => {
    const at = finger.get();
    return { opacity: at ? 1 : 0, transform: [{ translateX: at?.x ?? 0 }, { translateY: at?.y ?? 0 }] };
  });

  function choose(): void {
    // A browser ends a mouse drag with a click on the button where it began.
    if (!wasDragged.get()) dispatch({ type: 'tool', tool: { name: 'object', type } });
    wasDragged.set(false);
  }

  const picture = useMemo(() => {
    const marker = { type, rotation: 0, label: type === 'text' ? 'Aa' : (TEAM_LETTERS[type] ?? '') };
    return { primitives: objectPrimitives(surface, marker), reach: halfSizeOf(marker).x + PICTURE_MARGIN };
  }, [surface, type]);
  const name = objectWord(surface, type);
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={styles.slot}>
        <ToolButton
          word={type in TEAM_LETTERS ? 'Player' : name}
          label={name}
          chosen={chosen}
          onPress={choose}
        >
          <View>
            <MarkerView {...picture} size={PICTURE_SIZE} />
          </View>
        </ToolButton>
        <Deferred>
          <Animated.View style={[styles.ghost, underFinger]}>
            <MarkerView {...picture} size={GHOST_SIZE} />
          </Animated.View>
        </Deferred>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  slot: { flex: 1 },
  ghost: { position: 'absolute', top: -GHOST_SIZE / 2, left: -GHOST_SIZE / 2, pointerEvents: 'none' },
});
