import { Directory, File } from 'expo-file-system';
import { createId } from '../../lib/createId';
import { yieldToEventLoop } from '../../lib/yieldToEventLoop';
import { writeContent } from './writeContent';

/** Each entry costs synchronous native calls, so the UI runs between directories. */
async function listFiles(directory, keyPrefix) {
  const files = [];
  for (const entry of directory.exists ? directory.list() : []) {
    const key = keyPrefix + entry.name;
    if (entry instanceof Directory) {
      await yieldToEventLoop();
      files.push(...(await listFiles(entry, `${key}/`)));
    } else if (entry.exists) {
      files.push({ key, size: entry.size, modifiedAt: entry.lastModified });
    }
  }
  return files;
}

/**
 * The FileStore on the device. A key is a relative path such as "sources/<uuid>.pdf".
 * Writes go through stagingDirectory, so a key never names a partly written file.
 */
export function createFileStore(rootDirectory, stagingDirectory) {
  const getFile = (key) => new File(rootDirectory, key);
  return {
    /** content is { sourceUri } (copied natively), { base64 }, { bytes } or { text }. */
    async put(key, content) {
      const stagedFile = new File(stagingDirectory, createId());
      const file = getFile(key);
      stagingDirectory.create({ intermediates: true, idempotent: true });
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      try {
        await writeContent(stagedFile, content);
        await stagedFile.move(file, { overwrite: true });
      } catch (error) {
        if (stagedFile.exists) stagedFile.delete();
        throw error;
      }
    },

    /** Resolves to a Uint8Array, or null. */
    async get(key) {
      const file = getFile(key);
      return file.exists ? file.bytes() : null;
    },

    async getUri(key) {
      const file = getFile(key);
      return file.exists ? file.uri : null;
    },

    async delete(key) {
      const file = getFile(key);
      if (file.exists) file.delete();
    },

    /** Resolves to [{ key, size, modifiedAt }] under directoryKey, or of all files. */
    async list(directoryKey) {
      return directoryKey
        ? listFiles(new Directory(rootDirectory, directoryKey), `${directoryKey}/`)
        : listFiles(rootDirectory, '');
    },
  };
}
