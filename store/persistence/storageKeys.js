const MANIFEST_KEY = /^project\/([^/]+)\/manifest\/[01]$/;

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

export function listProjectIds(storageKeys) {
  return [...new Set(storageKeys.map((key) => key.match(MANIFEST_KEY)?.[1]).filter(Boolean))];
}
