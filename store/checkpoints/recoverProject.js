import { createId } from '../../lib/createId';
import { createProjectStore } from '../createProjectStore';
import { getStore } from '../getStore';
import { readManifests } from '../persistence/manifests';
import { readManifestProject } from '../persistence/projectStorage';
import { getProjectKeyPrefix } from '../persistence/storageKeys';
import { toStorageError } from '../persistence/toStorageError';
import { getCheckpointDirectoryKey, listCheckpoints } from './checkpointFiles';

async function findLastGoodSave(keyValueStore, projectId) {
  for (const manifest of (await readManifests(keyValueStore, projectId)).manifests) {
    const savedState = await readManifestProject(keyValueStore, manifest).catch(() => null);
    if (savedState) return savedState.project;
  }
  return null;
}

/** Resolves to { lastGoodSave, checkpoints }. lastGoodSave is a project or null. Writes nothing. */
export async function listRecoveryOptions({ keyValueStore, fileStore }, projectId) {
  return {
    lastGoodSave: await findLastGoodSave(keyValueStore, projectId),
    checkpoints: await listCheckpoints(fileStore, projectId),
  };
}

/** Copies the project's raw entries to a file, which stays until the project is purged. */
async function backUpDamagedEntries({ keyValueStore, fileStore }, projectId) {
  const keys = (await keyValueStore.getAllKeys()).filter((key) =>
    key.startsWith(getProjectKeyPrefix(projectId)),
  );
  const entries = [];
  for (const key of keys) entries.push([key, await keyValueStore.getItem(key).catch(() => null)]);
  await fileStore.put(`${getCheckpointDirectoryKey(projectId)}/${createId()}.damaged`, {
    text: JSON.stringify(entries),
  });
}

/** Stores project, an earlier state of a damaged project, in its place and outside Trash. */
export async function recoverProject(services, project) {
  try {
    await backUpDamagedEntries(services, project.info.id);
    await getStore(services, createProjectStore).actions.repairProject({
      ...project,
      info: { ...project.info, deletedAt: null },
    });
  } catch (error) {
    throw toStorageError(error);
  }
}
