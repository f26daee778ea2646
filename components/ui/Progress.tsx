import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { Circle, Svg } from 'react-native-svg';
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

const RING_STROKE_WIDTH = 3;

/** react-native-progress's `Circle` passes `collapsable` to the DOM, which React reports as an error. */
export function ProgressRing({
  progress,
  label,
  color = 'accent',
  size = 60,
  children,
}: Props & { size?: number; children?: ReactNode }): ReactNode {
  const center = size / 2;
  const ring = {
    cx: center,
    cy: center,
    r: center - RING_STROKE_WIDTH / 2,
    strokeWidth: RING_STROKE_WIDTH,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * ring.r;
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, height: size }}>
      <Svg width={size} height={size}>
        <Circle {...ring} stroke={colors.border} />
        {progress > 0 && (
          <Circle
            {...ring}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={`${progress * circumference} ${circumference}`}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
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
