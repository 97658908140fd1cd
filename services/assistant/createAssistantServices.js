import { File, Paths } from 'expo-file-system';
import { createId } from '../../lib/createId';
import { createCompanionClient } from './createCompanionClient';

/** The download is native, so a plan set never passes through the JavaScript heap. */
async function downloadFile(url, { headers, signal }) {
  const file = new File(Paths.cache, `companion-${createId()}`);
  const release = () => file.exists && file.delete();
  try {
    await File.downloadFileAsync(url, file, { headers, signal });
  } catch (error) {
    // Android leaves a partly written file.
    release();
    throw error;
  }
  return { uri: file.uri, release };
}

export function createAssistantServices() {
  return { createCompanionClient: (pairing) => createCompanionClient(pairing, downloadFile) };
}
