import { TakeoffListScreen } from './screens/TakeoffListScreen';

export const takeoffListFeature = {
  routes: [{ name: 'TakeoffList', getComponent: () => TakeoffListScreen, needsProject: true }],
};
