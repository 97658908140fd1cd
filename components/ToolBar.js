import { View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';
import { BarButton } from './BarButton';

/**
 * The navy bar below a canvas, or beside it when isVertical.
 * tools is [{ id, label, icon, isSelected, isDisabled, onPress }].
 */
export function ToolBar({ tools, isVertical }) {
  const styles = useStyles(createStyles);
  return (
    <View role="toolbar" style={isVertical ? styles.rail : styles.bar}>
      {tools.map(({ id, label, icon, isSelected, isDisabled, onPress }) => (
        <BarButton
          key={id}
          label={label}
          icon={icon}
          color={isSelected ? 'onAccent' : 'onNavigationMuted'}
          maxFontSizeMultiplier={1}
          accessibilityState={{ selected: Boolean(isSelected) }}
          isDisabled={isDisabled}
          style={[isVertical && styles.railTool, isSelected && styles.selectedTool]}
          onPress={onPress}
        />
      ))}
    </View>
  );
}

const createStyles = (colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: 6,
    backgroundColor: colors.navigation,
  },
  rail: { width: 72, paddingHorizontal: SPACING.xs, backgroundColor: colors.navigation },
  railTool: { flexDirection: 'column', gap: 0 },
  selectedTool: { backgroundColor: colors.accentFill },
});
