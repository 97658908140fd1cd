import { createCompanionClient } from '../../services/assistant/createCompanionClient';

async function downloadFile(url, options) {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`download returned status ${response.status}`);
  const uri = URL.createObjectURL(await response.blob());
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export function createPreviewAssistantServices() {
  return { createCompanionClient: (pairing) => createCompanionClient(pairing, downloadFile) };
}
