import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Svg } from 'react-native-svg';
import type { Stage } from '@/components/designer/MovingObject';
import { inFrame } from '@/utils/designer/camera';
import { pageTurnOf } from '@/utils/diagram/drawing';

/** One SVG in canvas units. A phone redraws a whole SVG when any of its nodes changes, so animated ones get their own. */
export function CanvasLayer({
  stage: { frame, camera },
  children,
}: {
  stage: Stage;
  children: ReactNode;
}): ReactNode {
  const origin = inFrame(frame, camera, { x: 0, y: 0 });
  const scale = frame.zoom * camera.scale;
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={frame.width} height={frame.height}>
        <G
          transform={`translate(${origin.x} ${origin.y}) rotate(${pageTurnOf(frame.isSideways)}) scale(${scale})`}
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}
