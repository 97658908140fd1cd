export function createPortableServices() {
  return {};
}
