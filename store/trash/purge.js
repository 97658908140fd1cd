import { listCheckpoints } from '../checkpoints/checkpointFiles';
import { createCheckpointStore } from '../checkpoints/createCheckpointStore';
import { createProjectStore } from '../createProjectStore';
import { getStore } from '../getStore';
import { readManifests } from '../persistence/manifests';
import { toStorageError } from '../persistence/toStorageError';
import { releaseFiles, runCleanup, scheduleCleanup } from './cleanup';
import { purgeTrashItems } from './commands';

/** A purge is how the user frees a full disk, so the tile cache makes room for its one write. */
async function schedulePurge(services, projectId, fileKeys) {
  try {
    await scheduleCleanup(services, projectId, fileKeys);
  } catch {
    await services.tileCache.clear();
    await scheduleCleanup(services, projectId, fileKeys).catch((error) => {
      throw toStorageError(error);
    });
  }
}

/** Deletes a project with its checkpoints, and the files and tiles that only it refers to. */
export async function purgeProject(services, projectId) {
  const projectStore = getStore(services, createProjectStore);
  if (projectStore.getState().project?.info.id === projectId)
    await projectStore.actions.closeProject();

  await getStore(services, createCheckpointStore).actions.runExclusive(async () => {
    const { manifests } = await readManifests(services.keyValueStore, projectId);
    const checkpoints = await listCheckpoints(services.fileStore, projectId);
    const fileKeys = new Set([...manifests, ...checkpoints].flatMap((owner) => owner.fileKeys));
    await schedulePurge(services, projectId, [...fileKeys]);
    projectStore.actions.removeSummary(projectId);
    await runCleanup(services, projectId);
  });
}

/** Deletes items of listTrashItems from the open project. This clears the undo history. */
export async function purgeRecords(services, items) {
  const { actions, getState } = getStore(services, createProjectStore);
  const projectId = getState().project.info.id;
  const fileKeys = items.flatMap(({ collection, records }) =>
    records.map((record) => record[collection.fileKeyField]),
  );

  async function removeRecords() {
    await actions.updateProject(projectId, purgeTrashItems, { items });
    actions.clearHistory();
  }

  await getStore(services, createCheckpointStore)
    .actions.runExclusive(() =>
      releaseFiles(services, [...new Set(fileKeys.filter(Boolean))], removeRecords),
    )
    .catch((error) => {
      throw toStorageError(error);
    });
}
