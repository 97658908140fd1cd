export function createPreviewPortableServices() {
  return {};
}
