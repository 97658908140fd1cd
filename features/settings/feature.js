import { AboutScreen } from './screens/AboutScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsFeature = {
  routes: [
    { name: 'Settings', getComponent: () => SettingsScreen },
    { name: 'About', getComponent: () => AboutScreen },
  ],
};
