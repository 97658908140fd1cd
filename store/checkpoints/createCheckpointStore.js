import { createStore } from 'zustand/vanilla';
import { AppError } from '../../lib/AppError';
import { createProjectStore } from '../createProjectStore';
import { getStore } from '../getStore';
import { createTaskQueue } from '../persistence/createTaskQueue';
import { toStorageError } from '../persistence/toStorageError';
import { addProjectCopy } from '../portable/addProjectCopy';
import { releaseFiles } from '../trash/cleanup';
import {
  deleteCheckpoint,
  listCheckpoints,
  readCheckpoint,
  writeCheckpoint,
} from './checkpointFiles';

export const MAX_CHECKPOINT_COUNT = 20;

const UNLOADED_STATE = { checkpoints: [], isLoaded: false, error: null };

/** Takes the store's state. Returns the instant of the open project's latest checkpoint, or null. */
export function getLatestCheckpointTime({ checkpoints }) {
  return checkpoints[0]?.createdAt ?? null;
}

/**
 * Holds the open project's checkpoints, newest first. State: { checkpoints, isLoaded, error }, where
 * error is that of the last read or write.
 */
export function createCheckpointStore(services) {
  const { fileStore } = services;
  const projectStore = getStore(services, createProjectStore);
  const store = createStore(() => UNLOADED_STATE);
  const runExclusive = createTaskQueue();
  const getOpenProject = () => projectStore.getState().project;

  function publishState(projectId, state) {
    if (getOpenProject()?.info.id === projectId)
      store.setState({ isLoaded: true, error: null, ...state });
  }

  async function loadCheckpoints(projectId) {
    try {
      publishState(projectId, { checkpoints: await listCheckpoints(fileStore, projectId) });
    } catch (error) {
      publishState(projectId, { error });
    }
  }

  /** Resolves to the project's checkpoints, with the new one first. */
  async function addCheckpoint(project, reason, signal) {
    const checkpoints = await listCheckpoints(fileStore, project.info.id);
    const sequence = (checkpoints[0]?.sequence ?? 0) + 1;
    return [
      await writeCheckpoint(fileStore, project, { reason, sequence, signal }),
      ...checkpoints,
    ];
  }

  async function pruneCheckpoints(checkpoints) {
    const keptCheckpoints = checkpoints.slice(0, MAX_CHECKPOINT_COUNT);
    const keptFileKeys = new Set(keptCheckpoints.flatMap(({ fileKeys }) => fileKeys));
    publishState(checkpoints[0].projectId, { checkpoints: keptCheckpoints });
    for (const checkpoint of checkpoints.slice(MAX_CHECKPOINT_COUNT)) {
      const fileKeys = checkpoint.fileKeys.filter((fileKey) => !keptFileKeys.has(fileKey));
      // After a failure, the next checkpoint prunes this one.
      await releaseFiles(services, fileKeys, () => deleteCheckpoint(fileStore, checkpoint)).catch(
        () => {},
      );
    }
  }

  /**
   * Saves the project as it is at the time of the call. reason is shown to the user, as in
   * "Before schedule import". Rejects with storageWriteFailed.
   */
  async function createCheckpoint(reason, { project = getOpenProject(), signal } = {}) {
    if (!project) throw new AppError('noOpenProject', 'createCheckpoint needs an open project');
    try {
      await runExclusive(async () =>
        pruneCheckpoints(await addCheckpoint(project, reason, signal)),
      );
    } catch (error) {
      if (!signal?.aborted) publishState(project.info.id, { error });
      throw toStorageError(error);
    }
  }

  async function restoreCheckpoint(checkpoint, signal) {
    const earlierProject = await readCheckpoint(fileStore, checkpoint);
    const checkpoints = await addCheckpoint(getOpenProject(), 'Before restore', signal).catch(
      (error) => {
        throw toStorageError(error);
      },
    );
    projectStore.actions.replaceRecords(earlierProject);
    await projectStore.actions.flush();
    // Pruning comes last, because it may remove the restored checkpoint and release its files.
    await pruneCheckpoints(checkpoints);
  }

  async function copyCheckpoint(checkpoint, signal) {
    return addProjectCopy(services, await readCheckpoint(fileStore, checkpoint), { signal });
  }

  function handleProjectChange({ project }, previousState) {
    if (project?.info.id === previousState?.project?.info.id) return;
    store.setState(UNLOADED_STATE);
    if (project) runExclusive(() => loadCheckpoints(project.info.id));
  }
  projectStore.subscribe(handleProjectChange);
  handleProjectChange(projectStore.getState());

  const actions = {
    createCheckpoint,
    /** Replaces the open project's records, after a checkpoint of its current state. */
    restoreCheckpoint: (checkpoint, signal) =>
      runExclusive(() => restoreCheckpoint(checkpoint, signal)),
    /** Resolves to a new project that shares the checkpoint's source files. */
    copyCheckpoint: (checkpoint, signal) => runExclusive(() => copyCheckpoint(checkpoint, signal)),
    /** Runs task when no checkpoint is being read or written. */
    runExclusive,
  };
  return { ...store, actions };
}
