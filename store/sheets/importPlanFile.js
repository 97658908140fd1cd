import { MAX_PLAN_FILE_BYTES } from '../../constants/limits';
import { AppError } from '../../lib/AppError';
import { assertNotCancelled } from '../../lib/cancellation';
import { createId } from '../../lib/createId';
import { createProjectStore } from '../createProjectStore';
import { getStore } from '../getStore';
import { cancelCleanup, scheduleCleanup } from '../trash/cleanup';

const EXTENSIONS_BY_MIME_TYPE = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
  'image/heif': 'heic',
};
const ACCESS_FAILURE = /permission|denied|not permitted|EACCES/i;

/** Cloud providers may give a name with no extension. */
function getExtension({ name, mimeType }) {
  const extension = name.match(/\.(pdf|jpe?g|png|hei[cf])$/i)?.[1].toLowerCase();
  return extension ?? EXTENSIONS_BY_MIME_TYPE[mimeType] ?? 'pdf';
}

async function convertHeic({ imageConverter }, uri) {
  try {
    return await imageConverter.convertToJpeg(uri);
  } catch (error) {
    throw new AppError('unreadableFile', `HEIC conversion failed: ${error.message}`);
  }
}

async function copyContent({ fileStore }, fileUri, content) {
  try {
    await fileStore.put(fileUri, content);
  } catch (error) {
    throw new AppError(
      ACCESS_FAILURE.test(error.message) ? 'accessDenied' : 'planCopyFailed',
      `cannot store ${fileUri}: ${error.message}`,
    );
  }
}

async function readPages({ sheetDocuments }, file, { signal, requestPassword }) {
  for (let attemptCount = 0; ; attemptCount += 1) {
    try {
      return (
        await sheetDocuments.request('openDocument', file, {}, { signal, priority: 'visible' })
      ).pages;
    } catch (error) {
      if (error.code !== 'passwordRequired' || !requestPassword) throw error;
      await sheetDocuments.setPassword(
        file.fileUri,
        await requestPassword({ fileName: file.fileName, isRetry: attemptCount > 0 }),
      );
    }
  }
}

/**
 * Copies a picked file ({ uri, name, size, mimeType? }) into the FileStore, reads its page sizes
 * and resolves to onStored({ fileUri, fileName, kind, pages }), which must add the records that
 * refer to it. Any failure removes the copy. requestPassword({ fileName, isRetry }) is optional.
 */
export async function importPlanFile(services, pickedFile, { signal, requestPassword, onStored }) {
  if (pickedFile.size > MAX_PLAN_FILE_BYTES)
    throw new AppError('planTooLarge', `size ${pickedFile.size} > ${MAX_PLAN_FILE_BYTES}`);
  const extension = getExtension(pickedFile);
  const isHeic = extension.startsWith('hei');
  const fileId = createId();
  const file = {
    fileUri: `sources/${fileId}.${isHeic ? 'jpg' : extension}`,
    fileName: pickedFile.name,
    kind: extension === 'pdf' ? 'pdf' : 'image',
  };

  // If the app ends before a record refers to the copy, the next launch removes it.
  await scheduleCleanup(services, fileId, [file.fileUri]);
  let result;
  try {
    await copyContent(services, file.fileUri, {
      sourceUri: isHeic ? await convertHeic(services, pickedFile.uri) : pickedFile.uri,
    });
    const pages = await readPages(services, file, { signal, requestPassword });
    assertNotCancelled(signal);
    result = await onStored({ ...file, pages });
  } catch (error) {
    await services.sheetDocuments.deleteFile(file.fileUri);
    await cancelCleanup(services, fileId);
    throw error;
  }
  if (await getStore(services, createProjectStore).actions.flush())
    await cancelCleanup(services, fileId);
  return result;
}
