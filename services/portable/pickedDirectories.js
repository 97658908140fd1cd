import { Directory, File } from 'expo-file-system';
import { AppError } from '../../lib/AppError';
import { createCancellationError } from '../../lib/cancellation';

// On Android a picked directory is a content:// tree. A child's URI cannot be built from its name,
// and create() throws there, so children come only from list(), createDirectory() and createFile().
// A path is "<file>" or "<directory>/<file>". Each pick rejects with `cancelled` when dismissed.

const CANCELLATION_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];
/** With any other type, an Android provider may append an extension to the name. */
const BINARY_MIME_TYPE = 'application/octet-stream';

async function pickDirectory() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (CANCELLATION_CODES.includes(error.code)) throw createCancellationError();
    throw new AppError('accessDenied', `pickDirectoryAsync failed: ${error.message}`);
  }
}

function splitPath(path) {
  const [fileName, directoryName] = path.split('/').reverse();
  return { fileName, directoryName };
}

function createOutputDirectory(parentDirectory, name) {
  try {
    return parentDirectory.createDirectory(name);
  } catch (error) {
    throw new AppError('exportWriteFailed', `createDirectory("${name}") failed: ${error.message}`);
  }
}

/** Creates the directory name inside the one that the user picks, and resolves to a writer. */
export async function pickExportDirectory(name) {
  const rootDirectory = createOutputDirectory(await pickDirectory(), name);
  const directoriesByName = new Map();

  function getParentDirectory(path) {
    const { directoryName } = splitPath(path);
    if (!directoryName) return rootDirectory;
    if (!directoriesByName.has(directoryName))
      directoriesByName.set(directoryName, rootDirectory.createDirectory(directoryName));
    return directoriesByName.get(directoryName);
  }

  return {
    async writeFile(path, bytes) {
      getParentDirectory(path).createFile(splitPath(path).fileName, BINARY_MIME_TYPE).write(bytes);
    },
    /**
     * Copies natively. The destination has to be a directory, because Android deletes a content://
     * file before it copies over it, so sourceUri must end in the file name of path.
     */
    copyFile: async (path, sourceUri) => new File(sourceUri).copy(getParentDirectory(path)),
    delete: async () => rootDirectory.delete(),
  };
}

/** A content:// URI may end in an opaque id. info() has the display names, in the order of list(). */
function listEntriesByName(directory) {
  const entries = directory.list();
  const names = directory.uri.startsWith('content:')
    ? directory.info().files
    : entries.map((entry) => entry.name);
  return new Map(entries.map((entry, index) => [names[index], entry]));
}

/** Resolves to { findFile(path) }, which resolves to { uri, size } or null. */
export async function pickImportDirectory() {
  const rootDirectory = await pickDirectory();
  const listingsByUri = new Map();

  function findEntry(directory, name) {
    if (!listingsByUri.has(directory.uri))
      listingsByUri.set(directory.uri, listEntriesByName(directory));
    return listingsByUri.get(directory.uri).get(name);
  }

  return {
    async findFile(path) {
      const { fileName, directoryName } = splitPath(path);
      const directory = directoryName ? findEntry(rootDirectory, directoryName) : rootDirectory;
      if (!directory || directory instanceof File) return null;
      const file = findEntry(directory, fileName);
      return file instanceof File ? { uri: file.uri, size: file.size } : null;
    },
  };
}
