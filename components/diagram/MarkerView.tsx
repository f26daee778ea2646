import type { ReactElement } from 'react';
import { Svg } from 'react-native-svg';
import { PrimitiveShapes } from '@/components/diagram/PrimitiveShapes';
import type { Primitive } from '@/utils/diagram/primitives';

interface Props {
  /** Centred on the origin. */
  readonly primitives: readonly Primitive[];
  /** How far from its centre the picture reaches, in canvas units. */
  readonly reach: number;
  readonly size: number;
}

/** One object on its own, in a square. */
export function MarkerView({ primitives, reach, size }: Props): ReactElement {
  return (
    <Svg width={size} height={size} viewBox={`${-reach} ${-reach} ${2 * reach} ${2 * reach}`} aria-hidden>
      <PrimitiveShapes primitives={primitives} />
    </Svg>
  );
}
