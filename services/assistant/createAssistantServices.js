export function createAssistantServices() {
  return {};
}
