import { printToFileAsync } from 'expo-print';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { AppError } from '../../lib/AppError';

const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };
const MAX_FILE_NAME_LENGTH = 80;

function toSafeFileName(fileName) {
  const extensionIndex = fileName.lastIndexOf('.');
  const baseName = fileName
    .slice(0, extensionIndex)
    .replace(/[\\/:*?"<>|#%[\]{}^`\s]+/g, ' ')
    .replace(/^[. ]+/, '');
  return (
    Array.from(baseName).slice(0, MAX_FILE_NAME_LENGTH).join('').trim() +
    fileName.slice(extensionIndex)
  );
}

/** outboxStore is a FileStore for the files handed to the share sheet. */
export function createSharing(outboxStore) {
  /** content is what FileStore.put takes. */
  async function shareFile({ fileName, mimeType, content }) {
    if (!(await isAvailableAsync()))
      throw new AppError('sharingUnavailable', 'expo-sharing is unavailable');
    const key = toSafeFileName(fileName);
    await outboxStore.put(key, content);
    await shareAsync(await outboxStore.getUri(key), { mimeType, dialogTitle: fileName });
  }

  /** Prints html on US Letter pages. iOS takes the margins from here, and Android from @page. */
  async function shareHtmlAsPdf({ fileName, html }) {
    const { uri } = await printToFileAsync({ html, margins: PAGE_MARGINS });
    await shareFile({ fileName, mimeType: 'application/pdf', content: { sourceUri: uri } });
  }

  return { shareFile, shareHtmlAsPdf };
}
