import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';

const NARROWEST_FIELD = 150;

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that its neighbours leave. */
  fill?: boolean;
}

const gapStyle = (gap: NonNullable<Props['gap']>): { gap: number } => ({
  gap: gap === 'none' ? 0 : space[gap],
});

export function Column({ gap = 'md', fill, style, ...props }: Props): ReactNode {
  return <View style={[gapStyle(gap), fill && styles.fill, style]} {...props} />;
}

export function Row({
  gap = 'sm',
  fill,
  wrap,
  top,
  style,
  ...props
}: Props & { wrap?: boolean; top?: boolean }): ReactNode {
  return (
    <View
      style={[styles.row, gapStyle(gap), fill && styles.fill, wrap && styles.wrap, top && styles.top, style]}
      {...props}
    />
  );
}

/** Two fields side by side, or one above the other where there is no room. */
export function Pair({ children: [first, second] }: { children: [ReactNode, ReactNode] }): ReactNode {
  const half = [styles.half, { flexBasis: NARROWEST_FIELD * useWindowDimensions().fontScale }];
  return (
    <Row top wrap gap="snug">
      <View style={half}>{first}</View>
      <View style={half}>{second}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
  half: { flexGrow: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
