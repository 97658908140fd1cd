import { CompanyDetailsScreen } from './screens/CompanyDetailsScreen';
import { ReportsScreen } from './screens/ReportsScreen';

export const reportsFeature = {
  routes: [
    { name: 'Reports', getComponent: () => ReportsScreen, needsProject: true },
    { name: 'CompanyDetails', getComponent: () => CompanyDetailsScreen },
  ],
};
