export function createFakeCloudServices() {
  return {};
}
