const MANIFEST_KEY = /^project\/([^/]+)\/manifest\/[01]$/;
const CLEANUP_KEY_PREFIX = 'cleanup/';

export function getProjectKeyPrefix(projectId) {
  return `project/${projectId}/`;
}

/** Saves alternate between two slots, so the previous manifest survives each write. */
export function getManifestKey(projectId, sequence) {
  return `${getProjectKeyPrefix(projectId)}manifest/${sequence % 2}`;
}

export function getChunkKeyPrefix(projectId) {
  return `${getProjectKeyPrefix(projectId)}chunk/`;
}

/** A chunk has several parts only when one record exceeds the size of a stored value. */
export function listChunkKeys(projectId, { chunkId, partCount }) {
  return Array.from(
    { length: partCount },
    (_, partIndex) => `${getChunkKeyPrefix(projectId)}${chunkId}/${partIndex}`,
  );
}

export function getCleanupKey(id) {
  return CLEANUP_KEY_PREFIX + id;
}

export function listCleanupIds(storageKeys) {
  return storageKeys
    .filter((key) => key.startsWith(CLEANUP_KEY_PREFIX))
    .map((key) => key.slice(CLEANUP_KEY_PREFIX.length));
}

/** A project with a cleanup entry is partly imported or partly purged, and counts as absent. */
export function listProjectIds(storageKeys) {
  const cleanupIds = listCleanupIds(storageKeys);
  const projectIds = new Set(storageKeys.map((key) => key.match(MANIFEST_KEY)?.[1]));
  return [...projectIds].filter((id) => id && !cleanupIds.includes(id));
}
