import { createFrameDecoder, encodeFrames } from '../lib/engineFrames';

const controllersById = new Map();

function sendMessage(message) {
  for (const frame of encodeFrames(message)) postMessage(frame);
}

function serializeError(error) {
  if (error.name === 'AppError')
    return { code: error.code, message: error.message, details: error.details };
  // A WebAssembly trap, such as running out of memory, leaves PDFium's heap unusable.
  const code = error.name === 'RuntimeError' ? 'engineCrashed' : 'engineFailure';
  return { code, message: String(error.stack ?? error) };
}

/** Each file in requests/ is one method, and exports handleRequest(params, { signal, emitChunk }). */
async function answerRequest({ id, method, params }) {
  const controller = new AbortController();
  controllersById.set(id, controller);
  try {
    const { handleRequest } = await import(`./requests/${method}.js`);
    const emitChunk = (chunk) => sendMessage({ id, chunk });
    sendMessage({
      id,
      result: await handleRequest(params, { signal: controller.signal, emitChunk }),
    });
  } catch (error) {
    sendMessage({ id, error: serializeError(error) });
  } finally {
    controllersById.delete(id);
  }
}

const decodeFrame = createFrameDecoder((message) => {
  if (message.isCancellation) controllersById.get(message.id)?.abort();
  else answerRequest(message);
});

self.onmessage = ({ data }) => decodeFrame(data);
