import { Directory, File } from 'expo-file-system';
import { createId } from '../../lib/createId';

function listFiles(directory, keyPrefix) {
  if (!directory.exists) return [];
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof Directory
        ? listFiles(entry, `${keyPrefix}${entry.name}/`)
        : { key: keyPrefix + entry.name, size: entry.size, modifiedAt: entry.lastModified },
    );
}

async function writeContent(file, { sourceUri, base64, bytes, text }) {
  if (sourceUri) {
    await new File(sourceUri).copy(file);
    return;
  }
  file.create();
  if (base64) file.write(base64, { encoding: 'base64' });
  else file.write(bytes ?? text);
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
