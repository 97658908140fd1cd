const RETRY_DELAY_MS = 5000;

/**
 * Runs save() one call at a time until hasChanges() is false, and retries after a failure.
 * onSettled receives the error of each run, or null.
 */
export function createSaver({ hasChanges, save, onSettled }) {
  let lastRun = Promise.resolve(true);
  let retryTimer = null;

  async function saveChanges() {
    clearTimeout(retryTimer);
    try {
      while (hasChanges()) await save();
      onSettled(null);
      return true;
    } catch (error) {
      onSettled(error);
      retryTimer = setTimeout(flush, RETRY_DELAY_MS);
      return false;
    }
  }

  /** Resolves to true when every change is stored, and to false when a write failed. */
  function flush() {
    lastRun = lastRun.then(saveChanges);
    return lastRun;
  }

  return { flush };
}
