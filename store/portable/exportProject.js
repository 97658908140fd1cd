import { format } from 'date-fns';
import { AppError } from '../../lib/AppError';
import { assertNotCancelled } from '../../lib/cancellation';
import { assertZipSize, encodeManifest, MANIFEST_PATH } from '../../lib/portable/archiveManifest';
import {
  computeBytesChecksum,
  computeFileChecksum,
  createByteProgress,
} from '../../lib/portable/checksums';
import { sumSizes } from '../../lib/portable/formatSize';
import { writeZip } from '../../lib/portable/zip';
import { yieldToEventLoop } from '../../lib/yieldToEventLoop';
import { SCHEMA_VERSION } from '../migrations/schemaVersion';
import { toStorageError } from '../persistence/toStorageError';
import { assertExportable, listExportedFiles, selectExportedRecords } from './exportContents';
import { encodeRecordFiles } from './recordFiles';

// categories is { sources, estimates, history, resourceLibrary }, each a boolean.
// task is { signal, onProgress }, both optional.

const MAX_BASE_NAME_LENGTH = 60;

/** Returns a name such as "Warehouse-A-2027-01-10-143000", which any file system accepts. */
function getExportName(project) {
  const words = project.info.name.match(/[^\\/:*?"<>|#%[\]{}^`.\s-]+/g) ?? ['Project'];
  const baseName = Array.from(words.join('-')).slice(0, MAX_BASE_NAME_LENGTH).join('');
  return `${baseName}-${format(new Date(), 'yyyy-MM-dd-HHmmss')}`;
}

/** Resolves to the { recordFiles, storedFiles } to write. */
async function listArchiveFiles({ fileStore }, project, categories, { signal }) {
  return {
    recordFiles: await encodeRecordFiles(selectExportedRecords(project, categories), signal),
    storedFiles: await listExportedFiles(fileStore, project, categories),
  };
}

async function createManifestFile(
  { portableFiles },
  { recordFiles, storedFiles },
  { signal, onProgress },
) {
  const onBlock = createByteProgress(sumSizes(storedFiles), 'Checking source files', onProgress);
  const files = [];
  for (const { path, bytes } of recordFiles)
    files.push({
      path,
      size: bytes.length,
      sha256: await computeBytesChecksum(portableFiles, bytes),
    });
  for (const file of storedFiles)
    files.push({
      path: file.key,
      size: file.size,
      sha256: await computeFileChecksum(portableFiles, file, { signal, onBlock }),
    });
  const bytes = await encodeManifest(
    { schemaVersion: SCHEMA_VERSION, files },
    portableFiles.computeDigest,
  );
  return { path: MANIFEST_PATH, bytes };
}

async function writeDirectory(services, outputDirectory, archive, task) {
  const manifestFile = await createManifestFile(services, archive, task);
  const onCopied = createByteProgress(
    sumSizes(archive.storedFiles),
    'Copying source files',
    task.onProgress,
  );
  for (const { key, uri, size } of archive.storedFiles) {
    assertNotCancelled(task.signal);
    onCopied(0);
    await outputDirectory.copyFile(key, uri);
    onCopied(size);
  }
  // The manifest is last, so an interrupted export never looks complete.
  for (const { path, bytes } of [...archive.recordFiles, manifestFile]) {
    await yieldToEventLoop();
    assertNotCancelled(task.signal);
    await outputDirectory.writeFile(path, bytes);
  }
}

/** Writes project to a new directory inside one that the user picks, and resolves to its name. */
export async function exportToDirectory(services, project, categories, task = {}) {
  assertExportable(project);
  const name = getExportName(project);
  const outputDirectory = await services.portableFiles.pickExportDirectory(name);
  try {
    await writeDirectory(
      services,
      outputDirectory,
      await listArchiveFiles(services, project, categories, task),
      task,
    );
    return name;
  } catch (error) {
    // A directory that cannot be deleted has no manifest, so an import refuses it.
    await outputDirectory.delete().catch(() => {});
    throw error instanceof AppError ? error : new AppError('exportWriteFailed', error.message);
  }
}

/** Writes project as one zip, opens the share sheet and resolves to the zip's name. */
export async function exportToZip(services, project, categories, task = {}) {
  assertExportable(project);
  const archive = await listArchiveFiles(services, project, categories, task);
  assertZipSize(
    archive.recordFiles.reduce(
      (total, { bytes }) => total + bytes.length,
      sumSizes(archive.storedFiles),
    ),
  );
  const files = [await createManifestFile(services, archive, task), ...archive.recordFiles];
  for (const { key } of archive.storedFiles)
    files.push({ path: key, bytes: await services.fileStore.get(key) });

  const fileName = `${getExportName(project)}.zip`;
  const zipFile = services.portableFiles.createTemporaryFile();
  let reportedFraction = -1;
  function appendPart(bytes, fraction) {
    zipFile.append(bytes);
    if (fraction - reportedFraction < 0.01) return;
    reportedFraction = fraction;
    task.onProgress?.({ message: 'Writing the zip', fraction });
  }
  try {
    await writeZip(files, appendPart, task.signal);
    await services.sharing.shareFile({
      fileName,
      mimeType: 'application/zip',
      content: { sourceUri: zipFile.close() },
    });
    return fileName;
  } catch (error) {
    throw toStorageError(error);
  } finally {
    zipFile.delete();
  }
}
