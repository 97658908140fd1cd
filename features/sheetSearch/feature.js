import { SheetSearchScreen } from './screens/SheetSearchScreen';

export const sheetSearchFeature = {
  routes: [{ name: 'SheetSearch', getComponent: () => SheetSearchScreen, needsProject: true }],
};
