import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';
import { toHex } from '../../lib/portable/toHex';
import { pickExportDirectory, pickImportDirectory } from './pickedDirectories';

/** uri must name a file of the app's own. */
async function readRange(uri, offset, length) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** The name is fixed, so a file left by a crash is replaced by the next export. */
function createTemporaryFile() {
  const file = new File(Paths.cache, 'export.tmp');
  let handle = null;

  function close() {
    handle?.close();
    handle = null;
    return file.uri;
  }

  return {
    append(bytes) {
      if (!handle) {
        file.create({ overwrite: true });
        handle = file.open(FileMode.WriteOnly);
      }
      handle.writeBytes(bytes);
    },
    /** Returns the file's URI. */
    close,
    delete() {
      close();
      if (file.exists) file.delete();
    },
  };
}

export function createPortableServices() {
  return {
    portableFiles: {
      computeDigest: async (bytes) => toHex(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
      readRange,
      createTemporaryFile,
      pickExportDirectory,
      pickImportDirectory,
    },
  };
}
