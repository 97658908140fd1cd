import { EstimateScreen } from './screens/EstimateScreen';

export const estimateFeature = {
  routes: [{ name: 'Estimate', getComponent: () => EstimateScreen }],
};
