import { ApplyScaleScreen } from './screens/ApplyScaleScreen';
import { CalibrateScreen } from './screens/CalibrateScreen';

export const scaleFeature = {
  routes: [
    {
      name: 'Calibrate',
      getComponent: () => CalibrateScreen,
      needsProject: true,
      isFullScreen: true,
    },
    {
      name: 'ApplyScale',
      getComponent: () => ApplyScaleScreen,
      needsProject: true,
      isFullScreen: true,
    },
  ],
};
