import { createId } from '../../lib/createId';
import { listCheckpointFileKeys, deleteProjectCheckpoints } from '../checkpoints/checkpointFiles';
import { createProjectStore } from '../createProjectStore';
import { getStore } from '../getStore';
import { listFileKeys } from '../persistence/listFileKeys';
import { readManifests } from '../persistence/manifests';
import {
  getCleanupKey,
  getProjectKeyPrefix,
  listCleanupIds,
  listProjectIds,
} from '../persistence/storageKeys';

// A cleanup entry is a journal record: "delete the project with this id, if there is one, and each
// of these file keys that nothing refers to". It makes imports and purges atomic across a crash.

export function scheduleCleanup({ keyValueStore }, id, fileKeys) {
  return keyValueStore.setItem(getCleanupKey(id), JSON.stringify(fileKeys));
}

export function cancelCleanup({ keyValueStore }, id) {
  return keyValueStore.removeItem(getCleanupKey(id));
}

/** Resolves to a Set. Rejects when a project's references cannot be read. */
async function listReferencedFileKeys(services) {
  const { keyValueStore, fileStore } = services;
  const { project } = getStore(services, createProjectStore).getState();
  const keyLists = [project ? listFileKeys(project) : [], await listCheckpointFileKeys(fileStore)];
  for (const projectId of listProjectIds(await keyValueStore.getAllKeys())) {
    const { manifests, error } = await readManifests(keyValueStore, projectId);
    if (error) throw error;
    keyLists.push(manifests[0].fileKeys);
  }
  return new Set(keyLists.flat());
}

async function deleteProjectData({ keyValueStore, fileStore }, projectId) {
  const storageKeys = await keyValueStore.getAllKeys();
  const projectKeys = storageKeys.filter((key) => key.startsWith(getProjectKeyPrefix(projectId)));
  if (projectKeys.length > 0) await keyValueStore.multiRemove(projectKeys);
  await deleteProjectCheckpoints(fileStore, projectId);
}

/** Carries out the cleanup entry id. Never rejects: after a failure the entry stays for a retry. */
export async function runCleanup(services, id) {
  try {
    const text = await services.keyValueStore.getItem(getCleanupKey(id));
    if (text === null) return;
    await deleteProjectData(services, id);
    const referencedKeys = await listReferencedFileKeys(services);
    for (const fileKey of JSON.parse(text)) {
      if (!referencedKeys.has(fileKey)) await services.sheetDocuments.deleteFile(fileKey);
    }
    await cancelCleanup(services, id);
  } catch {
    // resumeCleanups retries at the next launch.
  }
}

/** Call it once at launch, before any import starts. */
export async function resumeCleanups(services) {
  for (const id of listCleanupIds(await services.keyValueStore.getAllKeys()))
    await runCleanup(services, id);
}

/** Runs removeReferences(), then deletes each of fileKeys that nothing refers to any more. */
export async function releaseFiles(services, fileKeys, removeReferences) {
  const id = createId();
  if (fileKeys.length > 0) await scheduleCleanup(services, id, fileKeys);
  await removeReferences();
  await runCleanup(services, id);
}
