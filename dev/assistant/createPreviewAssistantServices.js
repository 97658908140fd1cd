export function createPreviewAssistantServices() {
  return {};
}
