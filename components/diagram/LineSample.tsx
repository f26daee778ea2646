import { memo, type ReactElement } from 'react';
import { Svg } from 'react-native-svg';
import { PrimitiveShapes } from '@/components/diagram/PrimitiveShapes';
import { LEGEND_PALETTE } from '@/constants/diagram';
import type { Surface } from '@/constants/sports';
import { colors } from '@/constants/theme';
import type { LineKind } from '@/types/drill';
import { lineSample } from '@/utils/diagram/line-primitives';

interface Props {
  readonly surface: Surface;
  readonly kind: LineKind;
  readonly color?: string;
}

export const LineSample = memo(function LineSample({
  surface,
  kind,
  color = colors.text,
}: Props): ReactElement {
  const { width, height, primitives } = lineSample(surface, kind);
  return (
    <Svg width={width} height={height} color={color} aria-hidden>
      <PrimitiveShapes primitives={primitives} palette={LEGEND_PALETTE} />
    </Svg>
  );
});
