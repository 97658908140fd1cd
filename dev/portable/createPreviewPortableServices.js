import { AppError } from '../../lib/AppError';
import { createCancellationError } from '../../lib/cancellation';
import { toHex } from '../../lib/portable/toHex';
import { toBlob } from '../preview/browserStorage';

async function pickDirectory(mode) {
  try {
    return await window.showDirectoryPicker({ mode });
  } catch (error) {
    throw error.name === 'AbortError'
      ? createCancellationError()
      : new AppError('accessDenied', error.message);
  }
}

async function getFileHandle(rootHandle, path, options) {
  const [fileName, directoryName] = path.split('/').reverse();
  const directoryHandle = directoryName
    ? await rootHandle.getDirectoryHandle(directoryName, options)
    : rootHandle;
  return directoryHandle.getFileHandle(fileName, options);
}

async function pickExportDirectory(name) {
  const parentHandle = await pickDirectory('readwrite');
  const rootHandle = await parentHandle.getDirectoryHandle(name, { create: true });
  async function writeFile(path, data) {
    const stream = await (await getFileHandle(rootHandle, path, { create: true })).createWritable();
    await stream.write(data);
    await stream.close();
  }
  return {
    writeFile,
    copyFile: async (path, sourceUri) => writeFile(path, await toBlob({ sourceUri })),
    delete: () => parentHandle.removeEntry(name, { recursive: true }),
  };
}

async function pickImportDirectory() {
  const rootHandle = await pickDirectory('read');
  return {
    async findFile(path) {
      const fileHandle = await getFileHandle(rootHandle, path).catch(() => null);
      const file = await fileHandle?.getFile();
      return file ? { uri: URL.createObjectURL(file), size: file.size } : null;
    },
  };
}

function createTemporaryFile() {
  const parts = [];
  let uri = null;
  return {
    append: (bytes) => parts.push(bytes),
    close() {
      uri = URL.createObjectURL(new Blob(parts));
      return uri;
    },
    delete: () => URL.revokeObjectURL(uri),
  };
}

async function readRange(sourceUri, offset, length) {
  const blob = await toBlob({ sourceUri });
  return new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
}

/** portableFiles on the browser's File System Access API. */
export function createPreviewPortableServices() {
  const computeDigest = async (bytes) => toHex(await crypto.subtle.digest('SHA-256', bytes));
  return {
    portableFiles: {
      computeDigest,
      readRange,
      createTemporaryFile,
      pickExportDirectory,
      pickImportDirectory,
    },
  };
}
