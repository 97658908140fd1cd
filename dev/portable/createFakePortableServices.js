export function createFakePortableServices() {
  return {};
}
