import { connectQuoteCache } from './connectQuoteCache';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Keeps cache connected while the device is online, and retries with exponential backoff.
 * onStatus receives 'offline', 'connecting', 'connected' or 'unreachable'. Returns the stop function.
 */
export function startQuoteSync({ network, onStatus, ...connectionOptions }) {
  let disconnect = null;
  let retryTimer = null;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let wasOnline = network.isOnline();

  function closeConnection() {
    clearTimeout(retryTimer);
    disconnect?.();
    disconnect = null;
  }

  function scheduleRetry() {
    closeConnection();
    onStatus('unreachable');
    retryTimer = setTimeout(restartConnection, retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function restartConnection() {
    closeConnection();
    onStatus(network.isOnline() ? 'connecting' : 'offline');
    if (!network.isOnline()) return;
    disconnect = connectQuoteCache({
      ...connectionOptions,
      onConnected: () => onStatus('connected'),
      onError: scheduleRetry,
    });
  }

  const unsubscribe = network.subscribe(() => {
    if (network.isOnline() === wasOnline) return;
    wasOnline = network.isOnline();
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    restartConnection();
  });
  restartConnection();
  return () => {
    unsubscribe();
    closeConnection();
  };
}
