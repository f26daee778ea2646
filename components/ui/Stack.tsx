import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';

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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0 },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});
