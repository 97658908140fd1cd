import axios from 'axios';
import { AppError } from '../../lib/AppError';
import { POLL_TIMEOUT_MS } from '../../lib/assistant/connection';
import { assertNotCancelled } from '../../lib/cancellation';
import { createId } from '../../lib/createId';

const REQUEST_TIMEOUT_MS = 8000;
const ERROR_CODES_BY_STATUS = { 401: 'companionTokenRefused', 403: 'companionHostRefused' };

/** downloadFile(url, { headers, signal }) resolves to the { uri, release() } of a temporary file. */
export function createCompanionClient({ address, token }, downloadFile) {
  const headers = { Authorization: `Bearer ${token}` };
  const clientId = createId();

  /** An axios error holds the token and the key, so only its message is passed on. */
  async function postJson(path, body, { signal, holdMs = 0 } = {}) {
    try {
      const timeout = holdMs + REQUEST_TIMEOUT_MS;
      return (await axios.post(`${address}/app/${path}`, body, { headers, signal, timeout })).data;
    } catch (error) {
      assertNotCancelled(signal);
      throw new AppError(
        ERROR_CODES_BY_STATUS[error.response?.status] ?? 'companionUnreachable',
        `POST /app/${path} failed: ${error.message}`,
      );
    }
  }

  return {
    async checkConnection(signal) {
      const status = await postJson('status', {}, { signal });
      if (status?.name !== 'tallyrod-companion')
        throw new AppError('companionUnreachable', `${address} is not a companion`);
    },

    /** reply is the previous call's { callId, result }, or null. Resolves to the next call, or null. */
    async pollToolCall(reply, signal) {
      return (await postJson('poll', { clientId, reply }, { signal, holdMs: POLL_TIMEOUT_MS }))
        .call;
    },

    async downloadPlan(callId, signal) {
      try {
        return await downloadFile(`${address}/app/plan?callId=${encodeURIComponent(callId)}`, {
          headers,
          signal,
        });
      } catch (error) {
        throw new AppError(
          'planDownloadFailed',
          `download for call ${callId} failed: ${error.message}`,
        );
      }
    },

    startRun: (request, signal) => postJson('runs/start', request, { signal }),
    pollRun: (runId, revision, signal) =>
      postJson('runs/poll', { runId, revision }, { signal, holdMs: POLL_TIMEOUT_MS }),
    stopRun: (runId) => postJson('runs/stop', { runId }),
  };
}
