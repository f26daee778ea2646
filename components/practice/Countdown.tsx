import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { useViewSize } from '@/components/ui/use-view-size';
import { colors, fontSize, radius, shadow, space } from '@/constants/theme';
import { formatCountdown } from '@/utils/practice/durations';

const RING = 6;

/** Of the font size, on average over the heavy digits and the colon. */
const CHARACTER_WIDTH = 0.6;

interface Props {
  secondsLeft: number;
  shareLeft: number;
  caption: string;
  isPaused: boolean;
  /** Turns the whole dial gold, to be seen from across the gym. */
  isCalling: boolean;
  height: number;
  /** Otherwise it takes the full width. */
  isRound: boolean;
}

/** Clockwise from the top. It is a circle in a square box, and stretches in a wide one so the digits can be larger. */
function ringAround(width: number, height: number): { d: string; length: number } {
  const bend = (height - RING) / 2;
  const straight = Math.max(0, width - height);
  const turn = (down: number): string => `a${bend} ${bend} 0 0 1 0 ${2 * bend * down}`;
  return {
    d: `M${width / 2} ${RING / 2}h${straight / 2}${turn(1)}h${-straight}${turn(-1)}z`,
    length: 2 * (straight + Math.PI * bend),
  };
}

export function Countdown({
  secondsLeft,
  shareLeft,
  caption,
  isPaused,
  isCalling,
  height,
  isRound,
}: Props): ReactNode {
  const [{ width }, measuredViewProps] = useViewSize();
  const digits = formatCountdown(secondsLeft);
  const { d, length } = ringAround(width, height);
  const fitting = (width - space.huge) / (Math.max(digits.length, '00:00'.length) * CHARACTER_WIDTH);
  const size = width > 0 ? Math.min(fontSize.countdown, fitting) : fontSize.countdown;
  const tint = isPaused ? 'caution' : 'accent';
  return (
    <View
      style={[styles.dial, { height }, isRound && styles.round, isCalling && styles.calling]}
      {...measuredViewProps}
    >
      <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
        <Path d={d} fill="none" stroke={isCalling ? colors.accent : colors.border} strokeWidth={RING} />
        <Path
          d={d}
          fill="none"
          stroke={colors[tint]}
          strokeWidth={RING}
          strokeLinecap="round"
          strokeDasharray={[length * shareLeft, length]}
        />
      </Svg>
      <Text
        role="timer"
        allowFontScaling={false}
        color={isCalling ? 'onAccent' : 'text'}
        style={[styles.digits, { fontSize: size, lineHeight: size }]}
      >
        {digits}
      </Text>
      <Text
        variant="title"
        aria-live="polite"
        maxFontSizeMultiplier={1.3}
        color={isCalling ? 'onAccent' : tint}
      >
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.sunken,
    boxShadow: shadow.glow,
  },
  round: { alignSelf: 'center', aspectRatio: 1 },
  calling: { backgroundColor: colors.accent },
  digits: { fontWeight: '800', fontVariant: ['tabular-nums'], letterSpacing: -3 },
});
