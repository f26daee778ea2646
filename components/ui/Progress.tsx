import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Bar, Circle } from 'react-native-progress';
import { type ColorName, Text } from '@/components/ui/Text';
import { colors, space } from '@/constants/theme';

interface Props {
  /** From 0 to 1. */
  progress: number;
  /** What a screen reader says, such as "3 of 5 lessons". */
  label: string;
  color?: ColorName;
}

const TRACK = { animated: false, borderWidth: 0, unfilledColor: colors.border };

export function ProgressRing({
  progress,
  label,
  color = 'accent',
  size = 60,
  children,
}: Props & { size?: number; children?: ReactNode }): ReactNode {
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Circle
        {...TRACK}
        progress={progress}
        size={size}
        thickness={3}
        strokeCap={progress > 0 ? 'round' : 'butt'}
        color={colors[color]}
      />
      <View style={[StyleSheet.absoluteFill, styles.centered]}>{children}</View>
    </View>
  );
}

export function ProgressBar({ progress, label, color = 'accent' }: Props): ReactNode {
  return (
    <View accessible role="img" aria-label={label}>
      <Bar {...TRACK} progress={progress} width={null} height={5} color={colors[color]} />
    </View>
  );
}

export function Spinner({ label }: { label: string }): ReactNode {
  return (
    <View role="status" style={[styles.centered, styles.spinner]}>
      <ActivityIndicator aria-label={label} size="large" color={colors.accent} />
      <Text color="textSoft" centered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  spinner: { flexGrow: 1, gap: space.md, padding: space.xl },
});
