import { RADIUS, SPACING, TOUCH_TARGET } from '../constants/theme';
import { useIsShortLayout } from '../contexts/useTheme';
import { Text } from './Text';
import { ToolIcon } from './ToolIcon';
import { Touchable } from './Touchable';

const BUTTON = {
  flex: 1,
  maxWidth: 160,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: RADIUS.card,
};
const ICON_ABOVE_LABEL = { minHeight: 52, gap: 2 };
const ICON_BESIDE_LABEL = { minHeight: TOUCH_TARGET, flexDirection: 'row', gap: SPACING.sm };
const LABEL = { letterSpacing: -0.2 };

/** A button of the tab bar or of a tool bar. color is the key of a theme color. */
export function BarButton({ label, icon, color, maxFontSizeMultiplier, style, ...props }) {
  const arrangement = useIsShortLayout() ? ICON_BESIDE_LABEL : ICON_ABOVE_LABEL;
  return (
    <Touchable aria-label={label} style={[BUTTON, arrangement, style]} {...props}>
      <ToolIcon name={icon} color={color} />
      <Text
        variant="small"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={LABEL}
      >
        {label}
      </Text>
    </Touchable>
  );
}
