import { getStore } from '../getStore';
import { createConnectionStore } from './createConnectionStore';
import { executeToolCall } from './executeToolCall';

const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 10_000;

/**
 * Runs the companion's tool calls one at a time until the returned function is called. Each poll
 * carries the previous call's result. listeners is { onNavigate, onChange } of executeToolCall.
 */
export function startToolPolling(services, client, listeners) {
  const connectionStore = getStore(services, createConnectionStore);
  const controller = new AbortController();
  const { signal } = controller;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer = null;

  async function pollUntilFailure() {
    await client.checkConnection(signal);
    if (signal.aborted) return;
    connectionStore.setState({ status: 'connected', error: null });
    // A result that is lost with the connection makes the companion deliver its call again.
    let reply = null;
    while (!signal.aborted) {
      const call = await client.pollToolCall(reply, signal);
      retryDelayMs = MIN_RETRY_DELAY_MS;
      reply = call && {
        callId: call.callId,
        result: await executeToolCall(services, call, { ...listeners, client, signal }),
      };
    }
  }

  function startConnection() {
    pollUntilFailure().catch((error) => {
      if (signal.aborted) return;
      connectionStore.setState({ status: 'off', error });
      retryTimer = setTimeout(startConnection, retryDelayMs);
      retryDelayMs = Math.min(MAX_RETRY_DELAY_MS, retryDelayMs * 2);
    });
  }

  startConnection();
  return () => {
    controller.abort();
    clearTimeout(retryTimer);
  };
}
