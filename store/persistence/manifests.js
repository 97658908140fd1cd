import { z } from 'zod';
import { AppError } from '../../lib/AppError';
import { assertSupportedVersion, SCHEMA_VERSION } from '../migrations/schemaVersion';
import { summarizeProject } from '../project/summary';
import { listFileKeys } from './listFileKeys';
import { getManifestKey, listChunkKeys } from './storageKeys';
import { parseStoredInfo } from './storedRecords';

const manifestSchema = z.object({
  schemaVersion: z.int().positive(),
  sequence: z.int().nonnegative(),
  info: z.unknown(),
  summary: z.looseObject({ sheetCount: z.int() }),
  fileKeys: z.array(z.string()),
  chunks: z.array(z.tuple([z.string(), z.string(), z.int().positive(), z.string()])),
});

/** chunks is [{ collectionName, chunkId, partCount, signature }]. */
export function createManifest(project, sequence, chunks) {
  return {
    schemaVersion: SCHEMA_VERSION,
    sequence,
    info: project.info,
    summary: summarizeProject(project),
    fileKeys: listFileKeys(project),
    chunks: chunks.map((chunk) => [
      chunk.collectionName,
      chunk.chunkId,
      chunk.partCount,
      chunk.signature,
    ]),
  };
}

export function listManifestChunks(manifest) {
  return manifest.chunks.map(([collectionName, chunkId, partCount, signature]) => ({
    collectionName,
    chunkId,
    partCount,
    signature,
  }));
}

export function listManifestChunkKeys(manifest) {
  return listManifestChunks(manifest).flatMap((chunk) => listChunkKeys(manifest.info.id, chunk));
}

/** Returns the keys of the chunks that manifest names and nextManifest does not. */
export function listDroppedChunkKeys(manifest, nextManifest) {
  const keptIds = new Set(listManifestChunks(nextManifest).map(({ chunkId }) => chunkId));
  return listManifestChunks(manifest)
    .filter(({ chunkId }) => !keptIds.has(chunkId))
    .flatMap((chunk) => listChunkKeys(manifest.info.id, chunk));
}

function parseManifest(text) {
  const value = JSON.parse(text);
  assertSupportedVersion(value.schemaVersion);
  const manifest = manifestSchema.parse(value);
  return { ...manifest, info: parseStoredInfo(manifest.info, manifest.schemaVersion) };
}

export function toDamageError(projectId, error) {
  if (error.code === 'newerSchemaVersion') return error;
  return new AppError('projectDamaged', `project ${projectId}: ${error.message}`, { projectId });
}

/** Returns { manifests, error }: the readable manifests, newest first, and why one is not. */
export async function readManifests(keyValueStore, projectId) {
  const manifests = [];
  let error = null;
  for (const slot of [0, 1]) {
    try {
      const text = await keyValueStore.getItem(getManifestKey(projectId, slot));
      if (text !== null) manifests.push(parseManifest(text));
    } catch (readError) {
      error = toDamageError(projectId, readError);
    }
  }
  return { manifests: manifests.sort((first, second) => second.sequence - first.sequence), error };
}
