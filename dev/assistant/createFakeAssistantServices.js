export function createFakeAssistantServices() {
  return {};
}
