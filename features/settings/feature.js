import { AboutScreen } from './screens/AboutScreen';
import { LicensesScreen } from './screens/LicensesScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsFeature = {
  routes: [
    { name: 'Settings', getComponent: () => SettingsScreen },
    { name: 'About', getComponent: () => AboutScreen },
    { name: 'Licenses', getComponent: () => LicensesScreen },
  ],
};
