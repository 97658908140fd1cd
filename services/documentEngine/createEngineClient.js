import { AppError } from '../../lib/AppError';
import { assertNotCancelled, createCancellationError } from '../../lib/cancellation';
import { createFrameDecoder, encodeFrames } from '../../lib/engineFrames';

const PRIORITIES = ['visible', 'normal', 'background'];
const DEFAULT_TIMEOUT_MS = 90_000;
const MAX_CRASHES_PER_PAGE = 2;
/** The second slot is kept for visible tiles, so they never queue behind other work. */
const MAX_ACTIVE_COUNT = 2;

function getPageKey({ params }) {
  return `${params.source?.uri}#${params.pageIndex}`;
}

/**
 * Queues requests to the document engine. The view that hosts the engine calls connect when the
 * page has loaded, receiveFrame for each message and handleCrash when its process ends.
 */
export function createEngineClient() {
  const activeRequests = new Map();
  const crashCountsByPage = new Map();
  let queuedRequests = [];
  let connection = null;
  let startError = null;
  let isInBackground = false;
  let nextId = 1;

  function sendMessage(message) {
    for (const frame of encodeFrames(message)) connection.sendFrame(frame);
  }

  function restartTimeout(request) {
    clearTimeout(request.timer);
    if (isInBackground) return;
    request.timer = setTimeout(() => {
      activeRequests.delete(request.id);
      request.reject(
        new AppError('engineTimeout', `${request.method} exceeded timeoutMs ${request.timeoutMs}`),
      );
      restartEngine();
    }, request.timeoutMs);
  }

  function takeNextRequest() {
    const isBusy = [...activeRequests.values()].some(({ priority }) => priority !== 'visible');
    for (const priority of isBusy ? ['visible'] : PRIORITIES) {
      const index = queuedRequests.findIndex((request) => request.priority === priority);
      if (index >= 0) return queuedRequests.splice(index, 1)[0];
    }
    return null;
  }

  function dispatchRequests() {
    while (connection && activeRequests.size < MAX_ACTIVE_COUNT) {
      const request = takeNextRequest();
      if (!request) return;
      if (crashCountsByPage.get(getPageKey(request)) >= MAX_CRASHES_PER_PAGE) {
        request.reject(
          new AppError('engineCrashed', `page ${getPageKey(request)} crashed the engine`),
        );
      } else {
        activeRequests.set(request.id, request);
        restartTimeout(request);
        sendMessage({ id: request.id, method: request.method, params: request.params });
      }
    }
  }

  function restartEngine() {
    for (const request of activeRequests.values()) {
      clearTimeout(request.timer);
      // A repeated request would deliver its first chunks twice.
      if (request.hasChunks)
        request.reject(new AppError('engineCrashed', `${request.method} was interrupted`));
      else if (!request.signal?.aborted) queuedRequests.unshift(request);
    }
    activeRequests.clear();
    connection?.reload();
    connection = null;
  }

  function handleCrash() {
    const suspectRequests = isInBackground ? [] : [...activeRequests.values()];
    for (const pageKey of new Set(suspectRequests.map(getPageKey))) {
      crashCountsByPage.set(pageKey, (crashCountsByPage.get(pageKey) ?? 0) + 1);
    }
    restartEngine();
  }

  function handleMessage({ id, chunk, result, error }) {
    const request = activeRequests.get(id);
    if (!request) return;
    if (error?.code === 'engineCrashed') {
      handleCrash();
    } else if (chunk !== undefined) {
      request.hasChunks = true;
      restartTimeout(request);
      if (!request.signal?.aborted) request.onChunk?.(chunk);
    } else {
      clearTimeout(request.timer);
      activeRequests.delete(id);
      if (error) request.reject(new AppError(error.code, error.message, error.details));
      else request.resolve(result);
      dispatchRequests();
    }
  }

  function cancelRequest(request) {
    queuedRequests = queuedRequests.filter((other) => other !== request);
    if (activeRequests.has(request.id)) sendMessage({ id: request.id, isCancellation: true });
    request.reject(createCancellationError());
  }

  /** options: signal, onChunk, priority (one of PRIORITIES) and timeoutMs, reset by each chunk. */
  async function request(method, params, options = {}) {
    assertNotCancelled(options.signal);
    if (startError) throw startError;
    const entry = {
      id: nextId++,
      method,
      params,
      priority: 'normal',
      timeoutMs: DEFAULT_TIMEOUT_MS,
      ...options,
    };
    const response = new Promise((resolve, reject) => Object.assign(entry, { resolve, reject }));
    const cancel = () => cancelRequest(entry);
    options.signal?.addEventListener('abort', cancel);
    queuedRequests.push(entry);
    dispatchRequests();
    return response.finally(() => options.signal?.removeEventListener('abort', cancel));
  }

  return {
    request,
    handleCrash,
    /**
     * The system suspends and may terminate the WebView of a background app, so neither the time
     * nor a termination in that state counts against a request.
     */
    setIsInBackground(nextIsInBackground) {
      isInBackground = nextIsInBackground;
      activeRequests.forEach(restartTimeout);
    },
    handleStartFailure(error) {
      startError = new AppError('engineUnavailable', `engine failed to start: ${error.message}`);
      for (const queuedRequest of queuedRequests.splice(0)) queuedRequest.reject(startError);
    },
    receiveFrame: (frame) => connection?.decodeFrame(frame),
    connect({ sendFrame, reload }) {
      connection = { sendFrame, reload, decodeFrame: createFrameDecoder(handleMessage) };
      dispatchRequests();
    },
  };
}
