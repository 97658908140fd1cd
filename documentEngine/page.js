// The WebView's main thread: it relays frames to the worker and reads files for it.

const workerBlob = new Blob([globalThis.WORKER_SOURCE], { type: 'text/javascript' });
const worker = new Worker(URL.createObjectURL(workerBlob));

/** fetch() refuses file: URIs in Android's WebView, and XMLHttpRequest does not. */
function readFile(uri, replyPort) {
  const request = new XMLHttpRequest();
  request.open('GET', uri);
  request.responseType = 'blob';
  request.onloadend = () => replyPort.postMessage(request.response);
  request.send();
}

worker.onmessage = ({ data, ports }) => {
  if (data.fileUri) readFile(data.fileUri, ports[0]);
  else window.ReactNativeWebView.postMessage(data);
};

// iOS dispatches on window and Android on document. The capture phase receives both.
window.addEventListener('message', ({ data }) => worker.postMessage(data), { capture: true });
