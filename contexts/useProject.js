import { createProjectStore } from '../store/createProjectStore';
import { useAppState, useAppStore } from './useAppStore';

/**
 * Subscribes to selector(project) of the open project, or returns null when none is open.
 * The selector must return a primitive or a stable reference (see memoizeByReference).
 */
export function useProject(selector) {
  return useAppState(createProjectStore, ({ project }) => (project ? selector(project) : null));
}

/** Subscribes to selector({ summaries, project, history, saveError }). */
export function useProjectState(selector) {
  return useAppState(createProjectStore, selector);
}

/** Returns the store, for getState() in event handlers and for its actions. */
export function useProjectStore() {
  return useAppStore(createProjectStore);
}
