import { AppError } from '../lib/AppError';

/** Resolves to the Blob of a file: or blob: URI, which the page reads for the worker. */
export function readFileBlob(fileUri) {
  const { port1, port2 } = new MessageChannel();
  postMessage({ fileUri }, [port2]);
  return new Promise((resolve, reject) => {
    port1.onmessage = ({ data }) => {
      port1.close();
      if (data) resolve(data);
      else reject(new AppError('fileNotFound', `cannot read fileUri ${fileUri}`));
    };
  });
}

export function readBlobBytes(blob, start, length) {
  return new Uint8Array(new FileReaderSync().readAsArrayBuffer(blob.slice(start, start + length)));
}

export function encodeBlobAsBase64(blob) {
  const dataUrl = new FileReaderSync().readAsDataURL(blob);
  return dataUrl.slice(dataUrl.indexOf(',') + 1);
}
