export function createFakeModelServices() {
  return {};
}
