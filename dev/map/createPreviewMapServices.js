export function createPreviewMapServices() {
  return {};
}
