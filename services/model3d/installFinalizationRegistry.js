/** It never calls the cleanup callback, which the language specification permits. */
class InertFinalizationRegistry {
  register() {}

  unregister() {
    return false;
  }
}

/**
 * three's WebGLRenderer constructs a FinalizationRegistry, which Hermes lacks. The model's scene
 * disposes of its resources explicitly, so it needs no cleanup callbacks.
 */
export function installFinalizationRegistry() {
  globalThis.FinalizationRegistry ??= InertFinalizationRegistry;
}
