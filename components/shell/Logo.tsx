import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { LOGO } from '@/constants/logo';
import { colors } from '@/constants/theme';

export function Logo({ size }: { size: number }): ReactNode {
  return (
    <View accessible role="img" aria-label="Drillwright">
      <Svg width={size} height={size} viewBox={LOGO.viewBox}>
        <Path
          d={LOGO.path}
          fill="none"
          stroke={colors.accent}
          strokeWidth={LOGO.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
