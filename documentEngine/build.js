const fs = require('node:fs');
const path = require('node:path');
const esbuild = require('esbuild');
const JSZip = require('jszip');

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/generated');
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:",
  'worker-src blob:',
  'connect-src file: blob: data:',
].join('; ');
/** Keeps the archive's hash the same from one build to the next. */
const FIXED_DATE = { date: new Date('2000-01-01') };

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

/** Tesseract and its English model stay out of the page, and load on the first recognizeText. */
async function writeOcrArchive() {
  const readPackageFile = (specifier) => fs.readFileSync(require.resolve(specifier));
  const archive = new JSZip()
    .file(
      'core.js',
      readPackageFile('tesseract.js-core/tesseract-core-simd-lstm.wasm.js'),
      FIXED_DATE,
    )
    .file('worker.js', readPackageFile('tesseract.js/dist/worker.min.js'), FIXED_DATE)
    .file(
      'eng.traineddata.gz',
      readPackageFile('@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz'),
      FIXED_DATE,
    );
  fs.writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'ocr.zip'),
    await archive.generateAsync({ type: 'uint8array' }),
  );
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
writeOcrArchive();
