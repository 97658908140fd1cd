import { ScheduleImportScreen } from './screens/ScheduleImportScreen';

export const scheduleFeature = {
  routes: [
    {
      name: 'ScheduleImport',
      getComponent: () => ScheduleImportScreen,
      needsProject: true,
      isFullScreen: true,
    },
  ],
};
