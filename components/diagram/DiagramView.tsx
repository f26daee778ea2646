import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { PrimitiveShapes } from '@/components/diagram/PrimitiveShapes';
import { radius } from '@/constants/theme';
import type { Court } from '@/types/drill';
import { fitCanvas } from '@/utils/diagram/canvas';
import { stepDrawing } from '@/utils/diagram/drawing';
import type { Scene } from '@/utils/diagram/scene';

interface Props {
  readonly court: Court;
  /** Left out, the court is empty. */
  readonly step?: Scene;
  readonly maxWidth: number;
  readonly maxHeight?: number;
  /** Lets the court lie on its side where that draws it larger. */
  readonly mayTurn?: boolean;
  readonly label?: string;
}

/** A still picture of one step, as large as fits its box. */
export const DiagramView = memo(function DiagramView({
  court,
  step,
  maxWidth,
  maxHeight = Infinity,
  mayTurn = false,
  label = 'Drill diagram',
}: Props): ReactElement {
  const { zoom, isSideways } = fitCanvas(court, maxWidth, maxHeight, mayTurn);
  const { width, height, primitives } = stepDrawing(court, step, isSideways);
  const size = { width: width * zoom, height: height * zoom };
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, size]}>
      <Svg {...size} viewBox={`0 0 ${width} ${height}`}>
        <PrimitiveShapes primitives={primitives} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: radius.cell, overflow: 'hidden', pointerEvents: 'none' },
});
