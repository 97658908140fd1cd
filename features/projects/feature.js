import { TitleBlockHost } from './components/TitleBlockHost';
import { ProjectHomeScreen } from './screens/ProjectHomeScreen';
import { ProjectsScreen } from './screens/ProjectsScreen';
import { ReorderSheetsScreen } from './screens/ReorderSheetsScreen';

export const projectsFeature = {
  routes: [
    { name: 'Projects', getComponent: () => ProjectsScreen },
    { name: 'ProjectHome', getComponent: () => ProjectHomeScreen, needsProject: true },
    { name: 'ReorderSheets', getComponent: () => ReorderSheetsScreen, needsProject: true },
  ],
  Host: TitleBlockHost,
};
