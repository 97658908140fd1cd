import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { RADIUS, SPACING } from '../constants/theme';
import { useStyles } from '../contexts/useTheme';

export const TABS = [
  { name: 'Projects', icon: 'folder' },
  { name: 'Estimate', icon: 'calculator' },
  { name: 'Quotes', icon: 'pricetags' },
  { name: 'Settings', icon: 'settings' },
];

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles(createStyles);
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 6) }]}
      onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}
    >
      {TABS.map(({ name, icon }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'onNavigation' : 'onNavigationMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-label={name}
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => selectTab(state.routes[index])}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
            <Text variant="small" color={color} maxFontSizeMultiplier={1.2}>
              {name}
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
    gap: SPACING.xs,
    padding: 6,
    backgroundColor: colors.navigation,
  },
  tab: {
    flex: 1,
    maxWidth: 160,
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.card,
  },
  selectedTab: { backgroundColor: colors.navigationRaised },
});
