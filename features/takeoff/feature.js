import { SheetViewerScreen } from './screens/SheetViewerScreen';

export const takeoffFeature = {
  routes: [
    {
      name: 'SheetViewer',
      getComponent: () => SheetViewerScreen,
      needsProject: true,
      isFullScreen: true,
    },
  ],
};
