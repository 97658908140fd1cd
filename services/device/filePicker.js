import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AppError } from '../../lib/AppError';

/** Providers label CSV and zip files inconsistently, so only plans are filtered by type. */
const MIME_TYPES = {
  plans: ['application/pdf', 'image/jpeg', 'image/png', 'image/heic', 'image/heif'],
  table: '*/*',
  archive: '*/*',
};

function throwAccessError(error) {
  throw new AppError('accessDenied', `file access failed: ${error.message}`);
}

/** Each pick resolves to [{ uri, name, size, mimeType? }], which is empty when the user cancels. */
export const filePicker = {
  /** kind is 'plans' (several files), 'table' or 'archive'. */
  async pickDocuments(kind) {
    // Without the cache copy, a file over the size limit is refused before any of it is read.
    const options = {
      type: MIME_TYPES[kind],
      multiple: kind === 'plans',
      copyToCacheDirectory: false,
    };
    const { assets } = await getDocumentAsync(options).catch(throwAccessError);
    return (assets ?? []).map(({ uri, name, size, mimeType }) => ({
      mimeType,
      uri,
      name,
      size: size ?? new File(uri).size,
    }));
  },

  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      quality: 1,
    }).catch(throwAccessError);
    // The picker may transcode, so only the URI's extension gives the format.
    return (assets ?? []).map(({ uri, fileSize }, index) => ({
      uri,
      name: `Photo ${index + 1}${new File(uri).extension}`,
      size: fileSize ?? new File(uri).size,
    }));
  },

  /** Resolves to a Uint8Array. Check the picked file's size first. */
  readBytes: (uri) => new File(uri).bytes().catch(throwAccessError),
};
