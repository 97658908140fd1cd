import { ProjectsScreen } from './screens/ProjectsScreen';

export const projectsFeature = {
  routes: [{ name: 'Projects', getComponent: () => ProjectsScreen }],
};
