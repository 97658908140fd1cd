import { freeze } from 'immer';
import { AppError } from '../../lib/AppError';
import { COLLECTIONS_BY_NAME } from '../collections';
import { diffProjects } from '../diffProjects';
import { createEmptyProject, parseRecord, putRecord } from '../records';
import {
  createManifest,
  listManifestChunkKeys,
  listManifestChunks,
  readManifests,
  toDamageError,
} from './manifests';
import { getPartitionKey, planChunks } from './planChunks';
import { getChunkKeyPrefix, getManifestKey, listChunkKeys, listProjectIds } from './storageKeys';

// A saved state is { project, manifest, previousManifest, chunks }: what storage holds.

const CHUNKS_PER_READ = 8;

async function removeUnnamedChunks(keyValueStore, candidateKeys, manifests) {
  const namedKeys = new Set(manifests.flatMap(listManifestChunkKeys));
  const unnamedKeys = candidateKeys.filter((key) => !namedKeys.has(key));
  if (unnamedKeys.length === 0) return;
  // The save is already committed. Keys that remain are removed when the project next loads.
  await keyValueStore.multiRemove(unnamedKeys).catch(() => {});
}

/**
 * Writes project's new chunks and then its manifest, which commits the save. savedState is null
 * for a new project. Returns the next saved state.
 */
export async function saveProject(keyValueStore, savedState, project) {
  const projectId = project.info.id;
  const sequence = savedState ? savedState.manifest.sequence + 1 : 0;
  const changes = diffProjects(savedState?.project ?? null, project);
  const { chunks, writes } = planChunks(savedState?.chunks ?? [], changes, sequence);
  const manifest = createManifest(project, sequence, chunks);

  const entries = writes.flatMap(({ chunk, parts }) =>
    listChunkKeys(projectId, chunk).map((key, partIndex) => [key, parts[partIndex]]),
  );
  if (entries.length > 0) await keyValueStore.multiSet(entries);
  await keyValueStore.setItem(getManifestKey(projectId, sequence), JSON.stringify(manifest));

  if (savedState?.previousManifest) {
    const candidateKeys = listManifestChunkKeys(savedState.previousManifest);
    await removeUnnamedChunks(keyValueStore, candidateKeys, [manifest, savedState.manifest]);
  }
  return { project, manifest, previousManifest: savedState?.manifest ?? null, chunks };
}

function parseChunk(projectId, chunk, textsByKey) {
  try {
    const collection = COLLECTIONS_BY_NAME[chunk.collectionName];
    const parts = listChunkKeys(projectId, chunk).map((key) => textsByKey.get(key));
    const records = JSON.parse(parts.join('')).map((value) =>
      parseRecord(collection.schema, value),
    );
    return {
      ...chunk,
      partitionKey: getPartitionKey(collection, records[0]),
      records: new Map(records.map((record) => [record.id, freeze(record)])),
    };
  } catch (error) {
    throw toDamageError(projectId, error);
  }
}

/** Returns { project, chunks } as manifest names them. Writes nothing. */
export async function readManifestProject(keyValueStore, manifest) {
  const projectId = manifest.info.id;
  const project = createEmptyProject(manifest.info);
  const namedChunks = listManifestChunks(manifest);
  const chunks = [];
  for (let start = 0; start < namedChunks.length; start += CHUNKS_PER_READ) {
    const batch = namedChunks.slice(start, start + CHUNKS_PER_READ);
    const keys = batch.flatMap((chunk) => listChunkKeys(projectId, chunk));
    const textsByKey = new Map(await keyValueStore.multiGet(keys));
    chunks.push(...batch.map((chunk) => parseChunk(projectId, chunk, textsByKey)));
  }
  for (const { collectionName, records } of chunks) {
    for (const record of records.values()) putRecord(project, collectionName, record);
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
  await removeUnnamedChunks(keyValueStore, chunkKeys, manifests);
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
