import { Text as NativeText } from 'react-native';
import { TEXT_VARIANTS } from '../constants/theme';
import { useTheme } from '../contexts/useTheme';

const TABULAR_FIGURES = { fontVariant: ['tabular-nums'] };

/** variant is a key of TEXT_VARIANTS and color a key of the theme's colors. */
export function Text({ variant = 'body', color = 'text', isNumeric, align, style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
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
