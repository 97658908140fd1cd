export function createPreviewCloudServices() {
  return {};
}
