export function createDevPhoneMapServices() {
  return {};
}
