import vm from 'node:vm';
import esbuild from 'esbuild';

class Utf8OnlyTextDecoder extends TextDecoder {
  constructor(label = 'utf-8', options) {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`encoding "${label}" is not supported`);
    super(label, options);
  }
}

/**
 * Returns the exports of entrySource, an ES module in the project root, evaluated in a context
 * with only the phone's globals: no Buffer, process or DOM. alias is esbuild's option.
 */
export function loadWithPhoneGlobals(entrySource, alias) {
  const { outputFiles } = esbuild.buildSync({
    stdin: { contents: entrySource, resolveDir: process.cwd() },
    bundle: true,
    write: false,
    globalName: 'app',
    // Without the packages' browser builds, which Metro's react-native entries override.
    platform: 'neutral',
    format: 'iife',
    mainFields: ['main'],
    conditions: ['react-native'],
    external: ['fs', 'stream'],
    define: { 'process.env.NODE_ENV': '"production"' },
    alias,
  });
  const context = {
    TextDecoder: Utf8OnlyTextDecoder,
    TextEncoder,
    performance,
    setImmediate,
    setTimeout,
    crypto: { getRandomValues: (array) => crypto.getRandomValues(array) },
  };
  context.global = context;
  vm.runInNewContext(outputFiles[0].text, context);
  return context.app;
}
