import { MAX_NAME_LENGTH } from '../../constants/limits';
import { assertNotCancelled } from '../../lib/cancellation';
import { createId } from '../../lib/createId';
import { createProjectStore } from '../createProjectStore';
import { getStore } from '../getStore';
import { saveProject } from '../persistence/projectStorage';
import { toStorageError } from '../persistence/toStorageError';
import { cancelCleanup, runCleanup, scheduleCleanup } from '../trash/cleanup';
import { remapProject } from './remapIds';

const COPY_SUFFIX = / \(copy( \d+)?\)$/;

function createFileKey(fileKey) {
  return `${fileKey.split('/')[0]}/${createId()}.${fileKey.split('.').at(-1)}`;
}

function getUnusedName(name, summaries) {
  const usedNames = new Set(
    summaries.filter((summary) => !summary.deletedAt).map((summary) => summary.name),
  );
  const baseName = name.replace(COPY_SUFFIX, '');
  let unusedName = name;
  for (let copyNumber = 1; usedNames.has(unusedName); copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' (copy)' : ` (copy ${copyNumber})`;
    unusedName = baseName.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
  }
  return unusedName;
}

/**
 * Stores project as a separate copy, whole or not at all, and resolves to the copy. Each of
 * fileKeys gets a new key, which copyFile(fileKey, newFileKey) fills; other files are shared.
 */
export async function addProjectCopy(services, project, { fileKeys = [], copyFile, signal }) {
  const projectStore = getStore(services, createProjectStore);
  const newFileKeys = new Map(fileKeys.map((fileKey) => [fileKey, createFileKey(fileKey)]));
  const copy = await remapProject(project, newFileKeys);
  copy.info.name = getUnusedName(copy.info.name, projectStore.getState().summaries);

  try {
    await scheduleCleanup(services, copy.info.id, [...newFileKeys.values()]);
    for (const [fileKey, newFileKey] of newFileKeys) {
      assertNotCancelled(signal);
      await copyFile(fileKey, newFileKey);
    }
    assertNotCancelled(signal);
    await saveProject(services.keyValueStore, null, copy);
    await cancelCleanup(services, copy.info.id);
  } catch (error) {
    await runCleanup(services, copy.info.id);
    throw toStorageError(error);
  }
  await projectStore.actions.loadSummaries();
  return copy;
}
