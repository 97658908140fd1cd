import { createProjectStore } from '../createProjectStore';
import { getStore } from '../getStore';
import { createCheckpointStore, getLatestCheckpointTime } from './createCheckpointStore';

const INTERVAL_MS = 15 * 60_000;

/**
 * Checkpoints the open project when it has been edited and its latest checkpoint is INTERVAL_MS
 * old. After onError(error), the next interval retries. Returns a function that stops it.
 */
export function startAutomaticCheckpoints(services, onError) {
  const projectStore = getStore(services, createProjectStore);
  const checkpointStore = getStore(services, createCheckpointStore);
  let timer = null;
  let lastAttemptTime = null;

  function stopTimer() {
    clearTimeout(timer);
    timer = null;
  }

  function saveCheckpoint(project) {
    stopTimer();
    lastAttemptTime = Date.now();
    checkpointStore.actions.createCheckpoint('Automatic', { project }).catch(onError);
  }

  function getDelayMs(project) {
    const state = checkpointStore.getState();
    if (!state.isLoaded) return INTERVAL_MS;
    const latestTime = Date.parse(getLatestCheckpointTime(state) ?? project.info.createdAt);
    const startTime = Math.max(latestTime, lastAttemptTime ?? latestTime);
    // startTime is in the future after the clock is set back.
    return Math.min(INTERVAL_MS, startTime + INTERVAL_MS - Date.now());
  }

  const unsubscribe = projectStore.subscribe(({ project }, { project: previousProject }) => {
    if (project === previousProject) return;
    if (project?.info.id !== previousProject?.info.id) {
      stopTimer();
      lastAttemptTime = null;
      return;
    }
    if (timer !== null) return;
    // The first edit after a pause saves the state before it, which is how the last session ended.
    if (getDelayMs(project) <= 0) saveCheckpoint(previousProject);
    timer = setTimeout(() => saveCheckpoint(projectStore.getState().project), getDelayMs(project));
  });

  return () => {
    unsubscribe();
    stopTimer();
  };
}
