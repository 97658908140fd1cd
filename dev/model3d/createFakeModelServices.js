/** Jest has no GL context, so the view stays empty. */
export function createFakeModelServices() {
  return { GlView: () => null };
}
