export function createPreviewModelServices() {
  return {};
}
