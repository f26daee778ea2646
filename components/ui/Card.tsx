import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radius, space } from '@/constants/theme';

interface Props extends ViewProps {
  /** The large card that leads a screen. */
  hero?: boolean;
  /** Edged in gold. */
  featured?: boolean;
}

export function Card({ hero, featured, style, ...props }: Props): ReactNode {
  return <View style={[styles.card, hero && styles.hero, featured && styles.featured, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.row, padding: space.md, gap: space.snug },
  hero: {
    borderRadius: radius.hero,
    padding: space.lg,
    gap: space.md,
    borderWidth: 1,
    borderColor: colors.border,
  },
  featured: {
    borderWidth: 1,
    borderColor: colors.accentEdge,
    boxShadow: `0 0 24px ${colors.accentWashStrong}`,
  },
});
