import { SettingsScreen } from './screens/SettingsScreen';

export const settingsFeature = {
  routes: [{ name: 'Settings', getComponent: () => SettingsScreen }],
};
