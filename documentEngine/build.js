const fs = require('node:fs');
const path = require('node:path');
const esbuild = require('esbuild');

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/generated');
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:",
  'worker-src blob:',
  'connect-src file: blob: data:',
].join('; ');

function bundleScript(entryName, define) {
  const { outputFiles } = esbuild.buildSync({
    entryPoints: [path.join(__dirname, entryName)],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari16', 'chrome100'],
    loader: { '.wasm': 'binary' },
    define,
  });
  return outputFiles[0].text;
}

const workerSource = bundleScript('worker.js', { 'import.meta.url': '"file:///"' });
const pageSource = bundleScript('page.js', {
  'globalThis.WORKER_SOURCE': JSON.stringify(workerSource),
});

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
fs.writeFileSync(
  path.join(OUTPUT_DIRECTORY, 'documentEngine.html'),
  `<!doctype html><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}"><script>${pageSource}</script>`,
);
