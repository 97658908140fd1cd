import { Text as NativeText } from 'react-native';
import { TEXT_VARIANTS } from '../constants/theme';
import { useTheme } from '../contexts/useTheme';

/** Large type grows less with the system's text size, so that a total stays on its line. */
const MAX_FONT_SCALES = { figure: 1.2, title: 1.2 };
const DEFAULT_MAX_FONT_SCALE = 1.6;
const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

/** variant is a key of TEXT_VARIANTS and color a key of the theme's colors. */
export function Text({ variant = 'body', color = 'text', isNumeric, align, style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        isNumeric && TABULAR_FIGURES,
        style,
      ]}
      {...props}
    />
  );
}
