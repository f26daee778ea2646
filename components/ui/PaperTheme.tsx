import { type ReactNode, useMemo } from 'react';
import { Platform } from 'react-native';
import { configureFonts, type MD3Theme, PaperProvider, useTheme } from 'react-native-paper';
import { colors } from '@/constants/theme';

const fontFamily = Platform.OS === 'android' ? 'sans-serif' : 'System';

function inOurColors(base: MD3Theme): MD3Theme {
  return {
    ...base,
    dark: true,
    fonts: configureFonts({ config: { fontFamily, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.accent,
      onPrimary: colors.onAccent,
      primaryContainer: colors.accent,
      onPrimaryContainer: colors.onAccent,
      tertiaryContainer: colors.accent,
      onTertiaryContainer: colors.onAccent,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.raised,
      onSurfaceVariant: colors.textSoft,
      surfaceDisabled: colors.raised,
      onSurfaceDisabled: colors.textFaint,
      outline: colors.border,
      outlineVariant: colors.border,
      error: colors.bad,
      backdrop: colors.scrim,
      elevation: { ...base.colors.elevation, level3: colors.card },
    },
  };
}

/** Builds on the default theme, since importing `MD3DarkTheme` makes Paper's Babel plugin bundle all of Paper. */
export function PaperTheme({ children }: { children: ReactNode }): ReactNode {
  const base = useTheme();
  return <PaperProvider theme={useMemo(() => inOurColors(base), [base])}>{children}</PaperProvider>;
}
