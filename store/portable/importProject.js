import { BYTES_PER_MB } from '../../constants/limits';
import { AppError } from '../../lib/AppError';
import { assertNotCancelled } from '../../lib/cancellation';
import {
  assertZipSize,
  decodeManifest,
  isRecordPath,
  MANIFEST_PATH,
  MAX_MANIFEST_BYTES,
} from '../../lib/portable/archiveManifest';
import { createDirectoryReader, createZipReader } from '../../lib/portable/archiveReaders';
import {
  computeBytesChecksum,
  computeFileChecksum,
  createByteProgress,
} from '../../lib/portable/checksums';
import { sumSizes } from '../../lib/portable/formatSize';
import { COLLECTIONS } from '../collections';
import { assertSupportedVersion } from '../migrations/schemaVersion';
import { listFileKeys } from '../persistence/listFileKeys';
import { findRecord, listAllRecords } from '../records';
import { addProjectCopy } from './addProjectCopy';
import { decodeRecordFiles } from './recordFiles';

// task is { signal, onProgress }, both optional. Each import resolves to the new project.

/** The export limit applies to a zip's contents. Its headers and manifest come on top. */
const ZIP_OVERHEAD_BYTES = 2 * BYTES_PER_MB;

function throwAsDamage(error) {
  if (error instanceof AppError && error.code !== 'invalidRecord') throw error;
  throw new AppError('archiveDamaged', error.message);
}

function assertChecksum(entry, sha256) {
  if (sha256.join() !== entry.sha256.join())
    throw new AppError('archiveDamaged', `${entry.path} does not match its checksum`);
}

function assertParentsExist(project) {
  for (const { name, parent } of COLLECTIONS.filter((collection) => collection.parent)) {
    for (const parentId of new Set(
      listAllRecords(project, name).map((record) => record[parent.field]),
    )) {
      if (parentId && !findRecord(project, parent.collectionName, parentId))
        throw new AppError(
          'archiveDamaged',
          `${name} refers to the missing ${parent.field} ${parentId}`,
        );
    }
  }
}

/** Verifies everything but the stored files' contents. Resolves to { project, entriesByPath }. */
async function readArchive({ portableFiles }, reader, { signal, onProgress }) {
  if (!(await reader.hasFile(MANIFEST_PATH)))
    throw new AppError('archiveForeign', `archive has no ${MANIFEST_PATH}`);
  const { schemaVersion, files } = await decodeManifest(
    await reader.readFile(MANIFEST_PATH, MAX_MANIFEST_BYTES),
    {
      computeDigest: portableFiles.computeDigest,
      assertVersion: assertSupportedVersion,
    },
  );
  for (const { path } of files) {
    if (!(await reader.hasFile(path)))
      throw new AppError('archiveDamaged', `archive has no ${path}`);
  }

  const entriesByPath = new Map(files.map((entry) => [entry.path, entry]));
  const onRead = createByteProgress(
    sumSizes(files.filter(({ path }) => isRecordPath(path))),
    'Checking the project',
    onProgress,
  );
  async function readFile(path) {
    assertNotCancelled(signal);
    const entry = entriesByPath.get(path);
    const bytes = await reader.readFile(path, entry.size);
    assertChecksum(entry, await computeBytesChecksum(portableFiles, bytes));
    onRead(bytes.length);
    return bytes;
  }
  const project = await decodeRecordFiles({
    paths: [...entriesByPath.keys()],
    readFile,
    schemaVersion,
  });
  assertParentsExist(project);
  return { project, entriesByPath };
}

async function importArchive(services, reader, task) {
  const { fileStore, portableFiles } = services;
  const { project, entriesByPath } = await readArchive(services, reader, task).catch(throwAsDamage);
  const fileKeys = listFileKeys(project);
  const totalSize = sumSizes(fileKeys.map((key) => entriesByPath.get(key)).filter(Boolean));
  const onBlock = createByteProgress(totalSize, 'Copying source files', task.onProgress);

  // The checksum is taken from the copy, because a document provider may not allow ranged reads.
  async function copyFile(fileKey, newFileKey) {
    const entry = entriesByPath.get(fileKey);
    if (!entry) return;
    onBlock(0);
    await fileStore.put(
      newFileKey,
      await reader.getContent(fileKey, entry.size).catch(throwAsDamage),
    );
    const file = { uri: await fileStore.getUri(newFileKey), size: entry.size };
    assertChecksum(
      entry,
      await computeFileChecksum(portableFiles, file, { signal: task.signal, onBlock }),
    );
  }
  return addProjectCopy(services, project, { fileKeys, copyFile, signal: task.signal });
}

/** directory comes from portableFiles.pickImportDirectory. */
export function importDirectory(services, directory, task = {}) {
  return importArchive(
    services,
    createDirectoryReader(directory, services.filePicker.readBytes),
    task,
  );
}

/** file is the { uri, size } of a picked document. */
export async function importZip(services, file, task = {}) {
  assertZipSize(file.size - ZIP_OVERHEAD_BYTES);
  const reader = await createZipReader(await services.filePicker.readBytes(file.uri)).catch(
    throwAsDamage,
  );
  return importArchive(services, reader, task);
}
