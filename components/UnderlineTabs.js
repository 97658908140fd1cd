import { ScrollView } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** options is [{ value, label }]. */
export function UnderlineTabs({ options, value, onChange }) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text variant="bodyMedium" color={isSelected ? 'text' : 'muted'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const createStyles = (colors) => ({
  bar: { flexGrow: 0, flexShrink: 0 },
  tabs: { gap: SPACING.lg, paddingHorizontal: SPACING.gutter },
  tab: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedTab: { borderBottomColor: colors.accent },
});
