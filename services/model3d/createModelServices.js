export function createModelServices() {
  return {};
}
