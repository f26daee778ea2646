import { memo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { G, Path, Text } from 'react-native-svg';
import { COLOR_PALETTE, type Palette, WEB_DIAGRAM_FONT } from '@/constants/diagram';
import type { Primitive } from '@/utils/diagram/primitives';

interface Props {
  readonly primitives: readonly Primitive[];
  readonly palette?: Palette;
}

// Phones use their system font by default, and browsers a serif.
const fontFamily = Platform.select({ web: WEB_DIAGRAM_FONT });

function paint(primitives: readonly Primitive[], palette: Palette): ReactElement[] {
  return primitives.map((shape, index) => {
    switch (shape.kind) {
      case 'group':
        return (
          <G key={index} transform={shape.transform}>
            {paint(shape.children, palette)}
          </G>
        );
      case 'text':
        return (
          <Text
            key={index}
            y={shape.y}
            fill={palette[shape.fill]}
            fontFamily={fontFamily}
            fontSize={shape.size}
            fontWeight="bold"
            textAnchor="middle"
          >
            {shape.text}
          </Text>
        );
      case 'path':
        return (
          <Path
            key={index}
            d={shape.d}
            fill={shape.fill ? palette[shape.fill] : 'none'}
            stroke={shape.stroke && palette[shape.stroke]}
            strokeWidth={shape.width}
            strokeDasharray={shape.dash}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        );
    }
  });
}

/** Paints primitives inside an `Svg` whose view box is in canvas units. */
export const PrimitiveShapes = memo(function PrimitiveShapes({
  primitives,
  palette = COLOR_PALETTE,
}: Props): ReactElement {
  return <G>{paint(primitives, palette)}</G>;
});
