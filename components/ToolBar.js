import { View } from 'react-native';
import { RADIUS, SPACING } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';
import { Text } from './Text';
import { ToolIcon } from './ToolIcon';
import { Touchable } from './Touchable';

/** The navy bar below a canvas. tools is [{ id, label, icon, isSelected, isDisabled, onPress }]. */
export function ToolBar({ tools }) {
  const styles = useStyles(createStyles);
  return (
    <View role="toolbar" style={styles.bar}>
      {tools.map(({ id, label, icon, isSelected, isDisabled, onPress }) => {
        const color = isSelected ? 'onAccent' : 'onNavigationMuted';
        return (
          <Touchable
            key={id}
            aria-label={label}
            accessibilityState={{ selected: Boolean(isSelected) }}
            isDisabled={isDisabled}
            style={[styles.tool, isSelected && styles.selectedTool]}
            onPress={onPress}
          >
            <ToolIcon name={icon} color={color} />
            <Text
              variant="small"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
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
  tool: {
    flex: 1,
    maxWidth: 104,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.card,
  },
  selectedTool: { backgroundColor: colors.accentFill },
  label: { letterSpacing: -0.2 },
});
