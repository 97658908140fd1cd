import { freeze } from 'immer';
import { AppError } from '../../lib/AppError';
import { COLLECTIONS_BY_NAME } from '../collections';
import { diffProjects } from '../diffProjects';
import { SCHEMA_VERSION } from '../migrations/schemaVersion';
import { createEmptyProject, putRecord } from '../records';
import {
  createManifest,
  listDroppedChunkKeys,
  listManifestChunkKeys,
  listManifestChunks,
  readManifests,
  toDamageError,
} from './manifests';
import { getPartitionKey, planChunks } from './planChunks';
import { getChunkKeyPrefix, getManifestKey, listChunkKeys, listProjectIds } from './storageKeys';
import { parseChunkText } from './storedRecords';

// A saved state is { project, manifest, previousManifest, chunks }: what storage holds.

const CHUNKS_PER_READ = 8;
const VALUES_PER_WRITE = 4;

async function removeKeys(keyValueStore, keys) {
  // Keys that remain after a failure are removed when the project next loads.
  if (keys.length > 0) await keyValueStore.multiRemove(keys).catch(() => {});
}

/**
 * Stores the result of planChunks and returns its chunks. Awaiting each batch leaves the UI
 * responsive during a large save without a timer, which would stop in the background.
 */
async function writeChunks(keyValueStore, projectId, plannedChunks) {
  const chunks = [];
  const newKeys = [];
  const entries = [];
  try {
    for (const { chunk, parts } of plannedChunks) {
      chunks.push(chunk);
      if (parts.length === 0) continue;
      const keys = listChunkKeys(projectId, chunk);
      newKeys.push(...keys);
      entries.push(...keys.map((key, partIndex) => [key, parts[partIndex]]));
      if (entries.length >= VALUES_PER_WRITE) await keyValueStore.multiSet(entries.splice(0));
    }
    if (entries.length > 0) await keyValueStore.multiSet(entries);
  } catch (error) {
    // multiSet is not atomic on iOS, and each retry would leave more partial output on a full disk.
    await removeKeys(keyValueStore, newKeys);
    throw error;
  }
  return chunks;
}

function writeManifest(keyValueStore, manifest) {
  return keyValueStore.setItem(
    getManifestKey(manifest.info.id, manifest.sequence),
    JSON.stringify(manifest),
  );
}

/**
 * Writes project's new chunks and then its manifest, which commits the save. savedState is null
 * for a new project. Returns the next saved state.
 */
export async function saveProject(keyValueStore, savedState, project) {
  const sequence = savedState ? savedState.manifest.sequence + 1 : 0;
  // A manifest has one schemaVersion, so the first save after a migration rewrites every chunk.
  const baseState = savedState?.manifest.schemaVersion === SCHEMA_VERSION ? savedState : null;
  const changes = diffProjects(baseState?.project ?? null, project);
  const plannedChunks = planChunks(baseState?.chunks ?? [], changes, sequence);
  const chunks = await writeChunks(keyValueStore, project.info.id, plannedChunks);
  const manifest = createManifest(project, sequence, chunks);
  await writeManifest(keyValueStore, manifest);

  if (savedState?.previousManifest) {
    // A chunk that the last save dropped is in no later manifest.
    await removeKeys(
      keyValueStore,
      listDroppedChunkKeys(savedState.previousManifest, savedState.manifest),
    );
  }
  return { project, manifest, previousManifest: savedState?.manifest ?? null, chunks };
}

/** Stores project in place of damaged data, in both manifest slots. Returns the last manifest. */
export async function overwriteProject(keyValueStore, project) {
  const { manifests } = await readManifests(keyValueStore, project.info.id);
  const sequence = (manifests[0]?.sequence ?? 0) + 1;
  const plannedChunks = planChunks([], diffProjects(null, project), sequence);
  const chunks = await writeChunks(keyValueStore, project.info.id, plannedChunks);
  const manifest = createManifest(project, sequence + 1, chunks);
  await writeManifest(keyValueStore, { ...manifest, sequence });
  await writeManifest(keyValueStore, manifest);
  return manifest;
}

function parseChunk({ info, schemaVersion }, chunk, textsByKey) {
  const { collectionName } = chunk;
  const text = listChunkKeys(info.id, chunk)
    .map((key) => textsByKey.get(key))
    .join('');
  const records = parseChunkText(text, chunk, schemaVersion);
  const recordsById = new Map();
  for (const record of records) recordsById.set(record.id, Object.freeze(record));
  const partitionKey = getPartitionKey(COLLECTIONS_BY_NAME[collectionName], records[0]);
  return { ...chunk, partitionKey, records: recordsById };
}

async function readChunks(keyValueStore, manifest, chunks) {
  try {
    const keys = chunks.flatMap((chunk) => listChunkKeys(manifest.info.id, chunk));
    const textsByKey = new Map(await keyValueStore.multiGet(keys));
    return chunks.map((chunk) => parseChunk(manifest, chunk, textsByKey));
  } catch (error) {
    throw toDamageError(manifest.info.id, error);
  }
}

/** Returns { project, chunks } as manifest names them. Writes nothing. */
export async function readManifestProject(keyValueStore, manifest) {
  const project = createEmptyProject(manifest.info);
  const namedChunks = listManifestChunks(manifest);
  const chunks = [];
  for (let start = 0; start < namedChunks.length; start += CHUNKS_PER_READ) {
    const batch = namedChunks.slice(start, start + CHUNKS_PER_READ);
    for (const chunk of await readChunks(keyValueStore, manifest, batch)) {
      chunks.push(chunk);
      for (const record of chunk.records.values()) putRecord(project, chunk.collectionName, record);
    }
  }
  return { project: freeze(project, true), chunks };
}

/** Returns the saved state of a project. Throws projectDamaged without changing storage. */
export async function loadProject(keyValueStore, projectId) {
  const { manifests, error } = await readManifests(keyValueStore, projectId);
  if (error) throw error;
  const [manifest, previousManifest = null] = manifests;
  if (!manifest) throw new AppError('projectNotFound', `project ${projectId} has no manifest`);

  const { project, chunks } = await readManifestProject(keyValueStore, manifest);
  const storedKeys = await keyValueStore.getAllKeys();
  const chunkKeys = storedKeys.filter((key) => key.startsWith(getChunkKeyPrefix(projectId)));
  const namedKeys = new Set(manifests.flatMap(listManifestChunkKeys));
  await removeKeys(
    keyValueStore,
    chunkKeys.filter((key) => !namedKeys.has(key)),
  );
  return { project, manifest, previousManifest, chunks };
}

export function toProjectSummary(manifest) {
  return { ...manifest.info, ...manifest.summary, errorCode: null };
}

/** Returns one summary for each stored project, read from the manifests alone. */
export async function listProjectSummaries(keyValueStore) {
  const projectIds = listProjectIds(await keyValueStore.getAllKeys());
  return Promise.all(
    projectIds.map(async (id) => {
      const { manifests, error } = await readManifests(keyValueStore, id);
      const summary = manifests[0] ? toProjectSummary(manifests[0]) : { id, name: null };
      return { ...summary, errorCode: error?.code ?? null };
    }),
  );
}
