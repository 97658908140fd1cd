import JSZip from 'jszip';
import { createWorker, OEM, PSM } from 'tesseract.js';
import { AppError } from '../../lib/AppError';
import { encodeBlobAsBase64, readFileBlob } from '../files';

let workerPromise = null;

async function startWorker(archiveUri) {
  const archive = await JSZip.loadAsync(await (await readFileBlob(archiveUri)).arrayBuffer());
  const [core, script, model] = await Promise.all(
    ['core.js', 'worker.js', 'eng.traineddata.gz'].map((name) =>
      archive.file(name).async('uint8array'),
    ),
  );
  // With the core in the same script, tesseract.js does not request it from its CDN.
  const workerPath = URL.createObjectURL(
    new Blob([core, '\n', script], { type: 'text/javascript' }),
  );
  // Under a file: page, a nested worker cannot fetch its parent's blob: URLs.
  const modelUrl = `data:application/gzip;base64,${encodeBlobAsBase64(new Blob([model]))}`;
  try {
    const worker = await new Promise((resolve, reject) => {
      createWorker('eng', OEM.LSTM_ONLY, {
        workerPath,
        workerBlobURL: false,
        // tesseract.js appends a file name, which the fragment absorbs.
        langPath: `${modelUrl}#`,
        cacheMethod: 'none',
        errorHandler: reject,
      }).then(resolve, reject);
    });
    await worker.setParameters({
      tessedit_pageseg_mode: PSM.SPARSE_TEXT,
      tessedit_do_invert: '0',
      debug_file: '/dev/null',
    });
    return worker;
  } finally {
    URL.revokeObjectURL(workerPath);
  }
}

/** Resolves to the one tesseract.js worker. It has its own thread, so tiles draw during OCR. */
export function loadOcrWorker(archiveUri) {
  workerPromise ??= startWorker(archiveUri).catch((error) => {
    workerPromise = null;
    throw new AppError(
      'ocrUnavailable',
      `OCR failed to start from archiveUri ${archiveUri}: ${error}`,
    );
  });
  return workerPromise;
}
