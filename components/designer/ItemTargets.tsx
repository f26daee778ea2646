import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { Stage } from '@/components/designer/MovingObject';
import { colors, radius, TOUCH_TARGET } from '@/constants/theme';
import type { Point } from '@/types/drill';
import { inFrame } from '@/utils/designer/camera';
import type { Dispatch } from '@/utils/designer/editor';
import { lineName, objectName } from '@/utils/designer/item-names';
import { toCanvas } from '@/utils/diagram/canvas';
import { pointAlong } from '@/utils/diagram/line-geometry';
import type { Scene } from '@/utils/diagram/scene';
import { nearestSpot } from '@/utils/diagram/spots';
import { clamp } from '@/utils/diagram/vectors';

interface Props {
  stage: Stage;
  dispatch: Dispatch;
}

const Target = memo(function Target({
  stage: { court, frame, camera },
  dispatch,
  id,
  name,
  x,
  y,
}: Props & Point & { id: string; name: string }): ReactNode {
  const centre = inFrame(frame, camera, toCanvas(court, { x, y }));
  // A browser would scroll the court to reach a target outside the frame.
  const edge = (middle: number, length: number): number =>
    clamp(middle - TOUCH_TARGET / 2, 0, length - TOUCH_TARGET);
  const selectItem = (): void => dispatch({ type: 'select', id });
  return (
    <Pressable
      role="button"
      aria-label={`${name}, near ${nearestSpot(court, { x, y }).replaceAll('-', ' ')}`}
      onPress={selectItem}
      // Without this, VoiceOver synthesizes a touch, which passes through to the canvas and applies the active tool.
      onAccessibilityTap={selectItem}
      style={[styles.target, { left: edge(centre.x, frame.width), top: edge(centre.y, frame.height) }]}
    />
  );
});

/** Unseen buttons by which a keyboard or a screen reader selects things. Fingers go through them. */
export const ItemTargets = memo(function ItemTargets({
  scene,
  ...props
}: Props & { scene: Scene }): ReactNode {
  const { court } = props.stage;
  const targets = [
    ...scene.objects.map((object) => ({
      id: object.id,
      x: object.x,
      y: object.y,
      name: objectName(court, object),
    })),
    ...scene.lines.map((line) => ({
      id: line.id,
      ...pointAlong(court, line, 0.5),
      name: lineName(court, line, scene.objects),
    })),
  ];
  return targets.map((target) => <Target key={target.id} {...props} {...target} />);
});

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.pill,
    outlineColor: colors.onAccent,
    pointerEvents: 'none',
  },
});
