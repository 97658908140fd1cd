import { AlignSheetScreen } from './screens/AlignSheetScreen';
import { ConfirmLocationScreen } from './screens/ConfirmLocationScreen';
import { FieldPositionScreen } from './screens/FieldPositionScreen';
import { LocateFromPlanScreen } from './screens/LocateFromPlanScreen';
import { MapScreen } from './screens/MapScreen';
import { PlacementsScreen } from './screens/PlacementsScreen';

const FULL_SCREEN = { needsProject: true, isFullScreen: true };

export const mapFeature = {
  routes: [
    { name: 'Map', getComponent: () => MapScreen, ...FULL_SCREEN },
    { name: 'LocateFromPlan', getComponent: () => LocateFromPlanScreen, ...FULL_SCREEN },
    { name: 'ConfirmLocation', getComponent: () => ConfirmLocationScreen, ...FULL_SCREEN },
    { name: 'AlignSheet', getComponent: () => AlignSheetScreen, ...FULL_SCREEN },
    { name: 'Placements', getComponent: () => PlacementsScreen, ...FULL_SCREEN },
    { name: 'FieldPosition', getComponent: () => FieldPositionScreen, ...FULL_SCREEN },
  ],
};
