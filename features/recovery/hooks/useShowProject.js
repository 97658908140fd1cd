import { useNavigation } from '@react-navigation/native';
import { useToast } from '../../../components/useToast';
import { useProjectStore } from '../../../contexts/useProject';

function createRootState(routeNames) {
  const state = { routes: routeNames.map((name) => ({ name })) };
  return { routes: [{ name: 'Tabs', state: { routes: [{ name: 'ProjectsTab', state }] } }] };
}

/** Returns showProject(projectId, ...routeNames), which opens a project and stacks them on its home. */
export function useShowProject() {
  const navigation = useNavigation();
  const { actions } = useProjectStore();
  const { showError } = useToast();
  return async function showProject(projectId, ...routeNames) {
    let rootNavigation = navigation;
    while (rootNavigation.getParent()) rootNavigation = rootNavigation.getParent();
    try {
      await actions.openProject(projectId);
      rootNavigation.reset(createRootState(['Projects', 'ProjectHome', ...routeNames]));
    } catch (error) {
      showError(error);
    }
  };
}
