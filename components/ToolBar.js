import { View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';
import { BarButton } from './BarButton';

/** The navy bar below a canvas. tools is [{ id, label, icon, isSelected, isDisabled, onPress }]. */
export function ToolBar({ tools }) {
  const styles = useStyles(createStyles);
  return (
    <View role="toolbar" style={styles.bar}>
      {tools.map(({ id, label, icon, isSelected, isDisabled, onPress }) => (
        <BarButton
          key={id}
          label={label}
          icon={icon}
          color={isSelected ? 'onAccent' : 'onNavigationMuted'}
          maxFontSizeMultiplier={1}
          accessibilityState={{ selected: Boolean(isSelected) }}
          isDisabled={isDisabled}
          style={isSelected && styles.selectedTool}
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
  selectedTool: { backgroundColor: colors.accentFill },
});
