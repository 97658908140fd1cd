import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { FONTS } from '../constants/theme';

export function createNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const { accent, background, surface, text, border } = colors;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: accent, background, card: surface, text, border },
  };
}

export function createPaperTheme({ isDark, colors }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: FONTS.regular } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.accentFill,
      onPrimary: colors.onAccent,
      primaryContainer: colors.infoBackground,
      secondary: colors.secondary,
      secondaryContainer: colors.section,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.section,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondary,
      outline: colors.inputBorder,
      outlineVariant: colors.border,
      error: colors.danger,
    },
  };
}
