import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { CanvasLayer } from '@/components/designer/CanvasLayer';
import { HeldObject, WetInk } from '@/components/designer/DragFeedback';
import { ItemTargets } from '@/components/designer/ItemTargets';
import { SelectionHalo, SelectionHandles } from '@/components/designer/SelectionMarks';
import { StepPlayer } from '@/components/designer/StepPlayer';
import { StillScene } from '@/components/designer/StillScene';
import { useCanvasGestures } from '@/components/designer/use-canvas-gestures';
import type { Viewport } from '@/components/designer/use-viewport';
import { PrimitiveShapes } from '@/components/diagram/PrimitiveShapes';
import { IconButton } from '@/components/ui/Button';
import { Deferred } from '@/components/ui/Deferred';
import { radius, space } from '@/constants/theme';
import { type Design, type Dispatch, selectionOf, shownStep } from '@/utils/designer/editor';
import { liftedBy } from '@/utils/designer/lifted';
import { stepMotion } from '@/utils/designer/step-motion';
import { courtPrimitives } from '@/utils/diagram/court-primitives';
import { inOrder } from '@/utils/edits/ordered-items';

interface Props {
  design: Design;
  viewport: Viewport;
  dispatch: Dispatch;
}

export function DesignerCanvas({ design, viewport, dispatch }: Props): ReactNode {
  const { court, steps } = design.drill;
  const { activity } = design.editor;
  const { frame, camera } = viewport;
  const { frameRef, liveCamera } = viewport.workletViewport;
  const { gesture, trail } = useCanvasGestures(viewport, dispatch);
  const stage = useMemo(() => ({ court, frame, camera }), [court, frame, camera]);
  const step = shownStep(design);
  const lifted = liftedBy(court, step, activity);
  const ordered = inOrder(steps);
  const motion = activity.state === 'playing' && stepMotion(court, step, ordered[ordered.indexOf(step) + 1]);
  const moving = motion ? motion.movers.map(({ object }) => object) : [...lifted.objects, ...lifted.guides];

  const zoom = frame.zoom * camera.scale;
  const selection = { court, zoom, ...(moving.length === 0 && selectionOf(design)) };
  const isDrawing = activity.state === 'drawing';

  // At rest these two cancel out. Each is applied with its own source, so the picture never jumps between them.
  const pinching = useAnimatedStyle(() => {
    const { x, y, scale } = liveCamera.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const alreadyDrawn = {
    transform: [{ scale: 1 / camera.scale }, { translateX: -camera.x }, { translateY: -camera.y }],
  };

  return (
    <View
      ref={frameRef}
      role="group"
      aria-label="Court"
      collapsable={false}
      style={[styles.frame, { width: frame.width, height: frame.height }]}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View aria-hidden style={[styles.layer, pinching]}>
            <View style={[styles.layer, alreadyDrawn]}>
              <CanvasLayer stage={stage}>
                <PrimitiveShapes primitives={courtPrimitives(court)} />
                <SelectionHalo {...selection} />
              </CanvasLayer>
              {(isDrawing || lifted.guides.length > 0) && (
                <CanvasLayer stage={stage}>
                  <WetInk trail={trail} guides={isDrawing ? null : lifted.guides.map(({ knots }) => knots)} />
                </CanvasLayer>
              )}
              <CanvasLayer stage={stage}>
                <StillScene
                  court={court}
                  scene={step}
                  isSideways={frame.isSideways}
                  movingIds={moving.map(({ id }) => id)}
                />
                <SelectionHandles {...selection} />
              </CanvasLayer>
              {lifted.objects.map((object) => (
                <HeldObject
                  key={object.id}
                  stage={stage}
                  object={object}
                  trail={trail}
                  isTurning={activity.state === 'rotating'}
                />
              ))}
              {motion && <StepPlayer key={step.id} stage={stage} motion={motion} dispatch={dispatch} />}
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      {/* Outside the detector, which would take their Enter key for a tap on the court. */}
      <Deferred>
        <ItemTargets stage={stage} scene={step} dispatch={dispatch} />
      </Deferred>
      {camera.scale > 1 && (
        <View style={styles.zoomOut}>
          <IconButton label="Show whole court" icon="zoom-out" onPress={viewport.showWholeCourt} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.option, overflow: 'hidden' },
  layer: { flex: 1, transformOrigin: 'left top', pointerEvents: 'none' },
  zoomOut: { position: 'absolute', top: space.sm, right: space.sm },
});
