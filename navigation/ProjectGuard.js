import { CommonActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useProject } from '../contexts/useProject';

/** Renders children only for the project that was open on mount, and else removes the route. */
export function ProjectGuard({ navigation, route, children }) {
  const projectId = useProject((project) => project.info.id);
  const [initialProjectId] = useState(projectId);
  const isCurrent = projectId !== null && projectId === initialProjectId;

  useEffect(() => {
    if (isCurrent) return;
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ key }) => key !== route.key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }, [isCurrent, navigation, route.key]);

  return isCurrent ? children : null;
}
