import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useProjectStore } from '../../../contexts/useProject';

const subscribeToNothing = () => () => {};

/**
 * Like useProject, but subscribed only while the screen has focus. The Estimate tab stays mounted
 * under other screens, and an expensive selector must not slow down their edits.
 */
export function useFocusedProject(selector) {
  const store = useProjectStore();
  return useSyncExternalStore(useIsFocused() ? store.subscribe : subscribeToNothing, () => {
    const { project } = store.getState();
    return project && selector(project);
  });
}
