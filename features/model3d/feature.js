import { ModelComparisonScreen } from './screens/ModelComparisonScreen';
import { ModelScreen } from './screens/ModelScreen';
import { ModelVersionsScreen } from './screens/ModelVersionsScreen';

const ROUTE_OPTIONS = { needsProject: true, isFullScreen: true };

export const model3dFeature = {
  routes: [
    { name: 'Model', getComponent: () => ModelScreen, ...ROUTE_OPTIONS },
    { name: 'ModelVersions', getComponent: () => ModelVersionsScreen, needsProject: true },
    { name: 'ModelComparison', getComponent: () => ModelComparisonScreen, ...ROUTE_OPTIONS },
  ],
};
