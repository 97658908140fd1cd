import { z } from 'zod';
import { AppError } from '../../lib/AppError';
import { createId } from '../../lib/createId';
import { decodeJson, encodeJson } from '../../lib/portable/jsonBytes';
import { concatenateBytes, openZip, writeZip } from '../../lib/portable/zip';
import { getEstimateTotals } from '../estimate/selectors';
import { idSchema, instantSchema, withNullDefault } from '../fields';
import { assertSupportedVersion, SCHEMA_VERSION } from '../migrations/schemaVersion';
import { listFileKeys } from '../persistence/listFileKeys';
import { decodeRecordFiles, encodeRecordFiles } from '../portable/recordFiles';
import { countContents } from './countContents';

// A checkpoint is a zip of record files and a small JSON descriptor, which is written last. Both
// are in the FileStore, so they outlive damage to AsyncStorage.

const ROOT_KEY = 'checkpoints';

const checkpointSchema = z.object({
  schemaVersion: z.int().positive(),
  id: idSchema,
  projectId: idSchema,
  /** Orders the checkpoints of a project, whatever the clock does. */
  sequence: z.int(),
  createdAt: instantSchema,
  reason: z.string(),
  archiveUri: z.string(),
  counts: z.record(z.string(), z.int()),
  /** A decimal string, or null without an estimate. */
  bidTotal: withNullDefault(z.string()),
  fileKeys: z.array(z.string()),
});

export function getCheckpointDirectoryKey(projectId) {
  return `${ROOT_KEY}/${projectId}`;
}

function getDescriptorKey({ projectId, id }) {
  return `${getCheckpointDirectoryKey(projectId)}/${id}.json`;
}

function parseDescriptor(bytes) {
  try {
    return checkpointSchema.parse(decodeJson(bytes));
  } catch {
    return null;
  }
}

async function readDescriptors(fileStore, directoryKey) {
  const files = (await fileStore.list(directoryKey)).filter(({ key }) => key.endsWith('.json'));
  const contents = await Promise.all(files.map(({ key }) => fileStore.get(key)));
  return contents.map(parseDescriptor).filter(Boolean);
}

/** Resolves to the readable checkpoints of a project, newest first. */
export async function listCheckpoints(fileStore, projectId) {
  const checkpoints = await readDescriptors(fileStore, getCheckpointDirectoryKey(projectId));
  return checkpoints.sort((first, second) => second.sequence - first.sequence);
}

/** Resolves to the file keys that the checkpoints of all projects refer to. */
export async function listCheckpointFileKeys(fileStore) {
  return (await readDescriptors(fileStore, ROOT_KEY)).flatMap(({ fileKeys }) => fileKeys);
}

export async function writeCheckpoint(fileStore, project, { reason, sequence, signal }) {
  const id = createId();
  const checkpoint = {
    schemaVersion: SCHEMA_VERSION,
    id,
    projectId: project.info.id,
    sequence,
    createdAt: new Date().toISOString(),
    reason,
    archiveUri: `${getCheckpointDirectoryKey(project.info.id)}/${id}.zip`,
    counts: countContents(project),
    bidTotal: getEstimateTotals(project)?.bidTotal ?? null,
    fileKeys: listFileKeys(project),
  };
  const parts = [];
  await writeZip(await encodeRecordFiles(project, signal), (bytes) => parts.push(bytes), signal);
  await fileStore.put(checkpoint.archiveUri, { bytes: concatenateBytes(parts) });
  await fileStore.put(getDescriptorKey(checkpoint), { bytes: encodeJson(checkpoint) });
  return checkpoint;
}

/** Resolves to the project that checkpoint holds. Rejects with checkpointDamaged. */
export async function readCheckpoint(fileStore, { archiveUri, schemaVersion }) {
  assertSupportedVersion(schemaVersion);
  try {
    const zip = await openZip(await fileStore.get(archiveUri), { checkCRC32: true });
    return await decodeRecordFiles({ ...zip, schemaVersion });
  } catch (error) {
    throw new AppError('checkpointDamaged', `checkpoint ${archiveUri}: ${error.message}`);
  }
}

export async function deleteCheckpoint(fileStore, checkpoint) {
  await fileStore.delete(getDescriptorKey(checkpoint));
  await fileStore.delete(checkpoint.archiveUri);
}

export async function deleteProjectCheckpoints(fileStore, projectId) {
  for (const { key } of await fileStore.list(getCheckpointDirectoryKey(projectId)))
    await fileStore.delete(key);
}
