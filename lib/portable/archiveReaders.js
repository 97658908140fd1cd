import { AppError } from '../AppError';
import { MANIFEST_PATH } from './archiveManifest';
import { openZip } from './zip';

// A reader is { hasFile(path), readFile(path, maxSize), getContent(path, maxSize) }. readFile
// resolves to a Uint8Array, and getContent to the content argument of FileStore.put.

/** directory comes from portableFiles.pickImportDirectory. */
export function createDirectoryReader(directory, readBytes) {
  async function getUri(path, maxSize) {
    const { uri, size } = await directory.findFile(path);
    if (size > maxSize)
      throw new AppError('archiveEntryTooLarge', `${path} has size ${size} > ${maxSize}`);
    return uri;
  }
  return {
    hasFile: async (path) => (await directory.findFile(path)) !== null,
    readFile: async (path, maxSize) => readBytes(await getUri(path, maxSize)),
    getContent: async (path, maxSize) => ({ sourceUri: await getUri(path, maxSize) }),
  };
}

/** Also accepts a zip whose files are inside one directory, as a file manager compresses them. */
export async function createZipReader(zipBytes) {
  if (String.fromCharCode(zipBytes[0], zipBytes[1]) !== 'PK')
    throw new AppError('archiveForeign', 'file has no zip signature');
  const zip = await openZip(zipBytes);
  const paths = new Set(zip.paths);
  const manifestPath = zip.paths.find((path) => path.replace(/^[^/]+\//, '') === MANIFEST_PATH);
  const prefix = manifestPath?.slice(0, -MANIFEST_PATH.length) ?? '';
  const readFile = (path, maxSize) => zip.readFile(prefix + path, maxSize);
  return {
    hasFile: async (path) => paths.has(prefix + path),
    readFile,
    getContent: async (path, maxSize) => ({ bytes: await readFile(path, maxSize) }),
  };
}
