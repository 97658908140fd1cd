import axios from 'axios';
import { createCompanionClient } from '../../services/assistant/createCompanionClient';

/** The real client, with downloads kept among the memory services' files. */
export function createFakeAssistantServices({ bytesByUri }) {
  async function downloadFile(url, options) {
    const { data } = await axios.get(url, { ...options, responseType: 'arraybuffer' });
    const uri = `memory://downloads/${encodeURIComponent(url)}`;
    bytesByUri.set(uri, new Uint8Array(data));
    return { uri, release: () => bytesByUri.delete(uri) };
  }

  return { createCompanionClient: (pairing) => createCompanionClient(pairing, downloadFile) };
}
