import { ScrollView, useWindowDimensions } from 'react-native';
import { SPACING, TOUCH_TARGET } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const NARROW_LAYOUT_MAX_WIDTH = 360;

/** options is [{ value, label }]. */
export function UnderlineTabs({ options, value, onChange }) {
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const gap = width / fontScale <= NARROW_LAYOUT_MAX_WIDTH ? SPACING.gutter : SPACING.lg;
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={[styles.tabs, { gap }]}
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
            <Text
              variant="bodyMedium"
              color={isSelected ? 'text' : 'muted'}
              maxFontSizeMultiplier={1.3}
            >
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
  tabs: { paddingHorizontal: SPACING.gutter },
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
