import { WebGLRenderer } from 'three';
import { installFinalizationRegistry } from './installFinalizationRegistry';

const NativeFinalizationRegistry = globalThis.FinalizationRegistry;
const CANVAS = { addEventListener() {} };

/** Each constant is its own name, and each method returns its first argument or an empty object. */
const GL_CONTEXT = new Proxy(
  {},
  { get: (_, name) => (/^[A-Z]/.test(name) ? name : (argument = {}) => argument) },
);

afterEach(() => {
  globalThis.FinalizationRegistry = NativeFinalizationRegistry;
});

test('three creates a renderer in a runtime that lacks FinalizationRegistry', () => {
  delete globalThis.FinalizationRegistry;

  installFinalizationRegistry();

  expect(
    new WebGLRenderer({ canvas: CANVAS, context: GL_CONTEXT, precision: 'lowp' }).getContext(),
  ).toBe(GL_CONTEXT);
});

test('a native FinalizationRegistry is kept', () => {
  installFinalizationRegistry();

  expect(globalThis.FinalizationRegistry).toBe(NativeFinalizationRegistry);
});
