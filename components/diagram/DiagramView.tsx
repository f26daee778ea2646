import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg } from 'react-native-svg';
import { PrimitiveShapes } from '@/components/diagram/PrimitiveShapes';
import { Deferred } from '@/components/ui/Deferred';
import { radius } from '@/constants/theme';
import type { Court } from '@/types/drill';
import { type Frame, frameFor } from '@/utils/designer/camera';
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

function DiagramSvg({ court, step, frame }: Pick<Props, 'court' | 'step'> & { frame: Frame }): ReactElement {
  const { width, height, primitives } = stepDrawing(court, step, frame.isSideways);
  return (
    <Svg width={frame.width} height={frame.height} viewBox={`0 0 ${width} ${height}`}>
      <PrimitiveShapes primitives={primitives} />
    </Svg>
  );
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
  const frame = frameFor(court, { width: maxWidth, height: maxHeight }, mayTurn);
  const size = { width: frame.width, height: frame.height };
  const svg = frame.zoom > 0 && <DiagramSvg court={court} step={step} frame={frame} />;
  return (
    <View accessible role="img" aria-label={label} style={[styles.frame, size]}>
      {isDeferred ? <Deferred>{svg}</Deferred> : svg}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { borderRadius: radius.cell, overflow: 'hidden', pointerEvents: 'none' },
});
