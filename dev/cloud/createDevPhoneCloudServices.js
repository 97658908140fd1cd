export function createDevPhoneCloudServices() {
  return {};
}
