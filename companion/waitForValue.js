import { POLL_TIMEOUT_MS } from '../lib/assistant/connection';

/**
 * The wait of a long poll. Resolves to the first truthy readValue(), which runs now and on each
 * 'change' of emitter, or to null after POLL_TIMEOUT_MS or when signal aborts.
 */
export function waitForValue(emitter, readValue, signal) {
  return new Promise((resolve) => {
    const resolveEmpty = () => resolveWith(null);
    const timer = setTimeout(resolveEmpty, POLL_TIMEOUT_MS);

    function resolveWith(value) {
      clearTimeout(timer);
      emitter.off('change', checkValue);
      signal.removeEventListener('abort', resolveEmpty);
      resolve(value);
    }

    function checkValue() {
      const value = readValue();
      if (value) resolveWith(value);
    }

    emitter.on('change', checkValue);
    signal.addEventListener('abort', resolveEmpty);
    if (signal.aborted) resolveEmpty();
    else checkValue();
  });
}
