import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { PrimitiveShapes } from '@/components/diagram/PrimitiveShapes';
import { Deferred } from '@/components/ui/Deferred';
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
  /** Renders the SVG after the screen's first frame. For thumbnails. */
  readonly isDeferred?: boolean;
}

/** A still picture of one step, as large as fits its box. */
export const DiagramView = memo(function DiagramView({
  court,
  step,
  maxWidth,
  maxHeight = Infinity,
  mayTurn = false,
  label = 'Drill diagram',
  isDeferred = false,
}: Props): ReactElement {
  const { zoom, isSideways } = fitCanvas(court, maxWidth, maxHeight, mayTurn);
  const { width, height, primitives } = stepDrawing(court, step, isSideways);
  const size = { width: width * zoom, height: height * zoom };
  const svg = (
    <Svg {...size} viewBox={`0 0 ${width} ${height}`}>
      <PrimitiveShapes primitives={primitives} />
    </Svg>
  );
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, size]}>
      {isDeferred ? <Deferred>{svg}</Deferred> : svg}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: radius.cell, overflow: 'hidden', pointerEvents: 'none' },
});
