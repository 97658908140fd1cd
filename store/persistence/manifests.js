import { z } from 'zod';
import { AppError } from '../../lib/AppError';
import { assertSupportedVersion, SCHEMA_VERSION } from '../migrations/schemaVersion';
import { projectInfoSchema } from '../project/schema';
import { summarizeProject } from '../project/summary';
import { getManifestKey, listChunkKeys } from './storageKeys';

const manifestSchema = z.object({
  schemaVersion: z.int().positive(),
  sequence: z.int().nonnegative(),
  info: projectInfoSchema,
  summary: z.looseObject({ sheetCount: z.int() }),
  chunks: z.array(z.tuple([z.string(), z.string(), z.int().positive()])),
});

/** chunks is [{ collectionName, chunkId, partCount }]. */
export function createManifest(project, sequence, chunks) {
  return {
    schemaVersion: SCHEMA_VERSION,
    sequence,
    info: project.info,
    summary: summarizeProject(project),
    chunks: chunks.map((chunk) => [chunk.collectionName, chunk.chunkId, chunk.partCount]),
  };
}

export function listManifestChunks(manifest) {
  return manifest.chunks.map(([collectionName, chunkId, partCount]) => ({
    collectionName,
    chunkId,
    partCount,
  }));
}

export function listManifestChunkKeys(manifest) {
  return listManifestChunks(manifest).flatMap((chunk) => listChunkKeys(manifest.info.id, chunk));
}

function parseManifest(text) {
  const manifest = JSON.parse(text);
  assertSupportedVersion(manifest.schemaVersion);
  return manifestSchema.parse(manifest);
}

export function toDamageError(projectId, error) {
  if (error.code === 'newerSchemaVersion') return error;
  return new AppError('projectDamaged', `project ${projectId}: ${error.message}`, { projectId });
}

/** Returns { manifests, error }: the readable manifests, newest first, and why one is not. */
export async function readManifests(keyValueStore, projectId) {
  const entries = await keyValueStore.multiGet(
    [0, 1].map((slot) => getManifestKey(projectId, slot)),
  );
  const manifests = [];
  let error = null;
  for (const [, text] of entries) {
    try {
      if (text !== null) manifests.push(parseManifest(text));
    } catch (parseError) {
      error = toDamageError(projectId, parseError);
    }
  }
  return { manifests: manifests.sort((first, second) => second.sequence - first.sequence), error };
}
