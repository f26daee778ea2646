import { memo, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, fontSize } from '@/constants/theme';

export type ColorName = keyof typeof colors;

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  centered?: boolean;
}

const HEADING_LEVELS: Partial<Record<keyof typeof variants, number>> = {
  page: 1,
  sheet: 2,
  section: 2,
  heading: 2,
};

/** Display sizes scale less than body text, as the system's own titles do, so that a word still fits a line. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof variants, number>> = {
  page: 1.1,
  sheet: 1.3,
  section: 1.6,
  figure: 1.6,
};

export const Text = memo(function Text({
  variant = 'body',
  color,
  centered,
  style,
  ...props
}: Props): ReactNode {
  const level = HEADING_LEVELS[variant];
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[variants[variant], color && { color: colors[color] }, centered && styles.centered, style]}
      {...props}
    />
  );
});

const variants = StyleSheet.create({
  page: { color: colors.text, fontSize: fontSize.page, fontWeight: '700', letterSpacing: -0.5 },
  sheet: { color: colors.text, fontSize: fontSize.sheet, fontWeight: '600', letterSpacing: -0.3 },
  section: { color: colors.text, fontSize: fontSize.section },
  figure: {
    color: colors.text,
    fontSize: fontSize.section,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
  title: { color: colors.text, fontSize: fontSize.title, fontWeight: '600' },
  strong: { color: colors.text, fontSize: fontSize.body, fontWeight: '600' },
  body: { color: colors.text, fontSize: fontSize.body, lineHeight: 22 },
  small: { color: colors.textSoft, fontSize: fontSize.small, lineHeight: 18 },
  label: { color: colors.textSoft, fontSize: fontSize.small, letterSpacing: 0.6, textTransform: 'uppercase' },
  heading: {
    color: colors.accent,
    fontSize: fontSize.small,
    fontWeight: '600',
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  caption: {
    color: colors.textSoft,
    fontSize: fontSize.caption,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
});

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
