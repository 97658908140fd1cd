import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { BarButton } from '../components/BarButton';
import { SPACING } from '../constants/theme';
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
        return (
          <BarButton
            key={name}
            role="tab"
            label={name}
            icon={isSelected ? icon : `${icon}-outline`}
            color={isSelected ? 'onNavigation' : 'onNavigationMuted'}
            maxFontSizeMultiplier={1.2}
            aria-selected={isSelected}
            style={isSelected && styles.selectedTab}
            onPress={() => selectTab(state.routes[index])}
          />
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
  selectedTab: { backgroundColor: colors.navigationRaised },
});
