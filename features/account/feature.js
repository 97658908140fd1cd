import { AccountScreen } from './screens/AccountScreen';
import { EmailProviderScreen } from './screens/EmailProviderScreen';
import { WelcomeScreen } from './screens/WelcomeScreen';

export const accountFeature = {
  routes: [
    { name: 'Welcome', getComponent: () => WelcomeScreen, isFullScreen: true },
    { name: 'Account', getComponent: () => AccountScreen },
    { name: 'EmailProvider', getComponent: () => EmailProviderScreen },
  ],
};
