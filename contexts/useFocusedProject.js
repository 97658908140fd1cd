import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useProjectState, useProjectStore } from './useProject';

/**
 * Returns the open project, and keeps returning the last one seen while the screen is covered.
 * An overview that derives much from the project then costs nothing during edits elsewhere.
 */
export function useFocusedProject() {
  const isFocused = useIsFocused();
  const store = useProjectStore();
  const focusedProject = useProjectState(({ project }) => (isFocused ? project : null));
  const [lastProject, setLastProject] = useState(() => store.getState().project);
  if (focusedProject && focusedProject !== lastProject) setLastProject(focusedProject);
  return focusedProject ?? lastProject;
}
