import { Platform } from 'react-native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';
import { colors } from '@/constants/theme';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: { fontFamily: Platform.OS === 'android' ? 'sans-serif' : 'System', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.accent,
    onPrimary: colors.onAccent,
    primaryContainer: colors.accentDeep,
    onPrimaryContainer: colors.onAccent,
    background: colors.page,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.raised,
    onSurfaceVariant: colors.textSoft,
    outline: colors.border,
    error: colors.bad,
    elevation: { ...MD3DarkTheme.colors.elevation, level3: colors.card },
  },
};
