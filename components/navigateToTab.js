/** Shows the root screen of a tab: 'Projects', 'Estimate', 'Quotes' or 'Settings'. */
export function navigateToTab(navigation, tabName, params) {
  navigation.navigate(
    'Tabs',
    { screen: `${tabName}Tab`, params: { screen: tabName, params, pop: true } },
    { pop: true },
  );
}
