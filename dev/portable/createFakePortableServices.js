import { createHash } from 'node:crypto';
import { concatenateBytes } from '../../lib/portable/zip';

const TEMPORARY_URI = 'memory://temporary/export.zip';

/** portableFiles in memory. An import picks exportedFiles: the last export, as a Map by path. */
export function createFakePortableServices({ bytesByUri }) {
  const exportedFiles = new Map();
  const portableFiles = {
    exportedFiles,
    computeDigest: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
    readRange: async (uri, offset, length) => bytesByUri.get(uri).slice(offset, offset + length),
    createTemporaryFile() {
      const parts = [];
      return {
        append: (bytes) => parts.push(bytes),
        close() {
          bytesByUri.set(TEMPORARY_URI, concatenateBytes(parts));
          return TEMPORARY_URI;
        },
        // The bytes stay readable, because the fake share sheet records only their URI.
        delete: () => parts.splice(0),
      };
    },
    async pickExportDirectory() {
      exportedFiles.clear();
      return {
        writeFile: async (path, bytes) => void exportedFiles.set(path, bytes),
        copyFile: async (path, sourceUri) =>
          void exportedFiles.set(path, bytesByUri.get(sourceUri)),
        delete: async () => exportedFiles.clear(),
      };
    },
    pickImportDirectory: async () => ({
      async findFile(path) {
        if (!exportedFiles.has(path)) return null;
        const uri = `memory://picked/${path}`;
        bytesByUri.set(uri, exportedFiles.get(path));
        return { uri, size: exportedFiles.get(path).length };
      },
    }),
  };
  return { portableFiles };
}
