import { EventEmitter } from 'node:events';
import { POLL_TIMEOUT_MS } from '../lib/assistant/connection';
import { isCancellationError } from '../lib/cancellation';
import { HttpError } from './http';
import { runToolLoop } from './runToolLoop';
import { waitForValue } from './waitForValue';

/** A run that nothing polls is stopped, so that it does not keep spending at the provider. */
const IDLE_TIMEOUT_MS = POLL_TIMEOUT_MS + 10_000;

function toFailureFields(error) {
  if (isCancellationError(error)) return { status: 'stopped' };
  return {
    status: 'failed',
    error: { code: error.code, message: error.message, details: error.details },
  };
}

/**
 * Runs the assistant panel's requests, one at a time. A run's state is
 * { revision, status, steps, answer, error }. The provider's key lives only in the running loop.
 */
export function createRunManager(callTool, providerTimeoutMs) {
  const emitter = new EventEmitter();
  let latestRun = null;

  function updateRun(run, changes) {
    run.state = { ...run.state, ...changes, revision: run.state.revision + 1 };
    emitter.emit('change');
  }

  function startRun({ runId, ...request }) {
    latestRun?.controller.abort();
    const controller = new AbortController();
    const idleTimer = setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
    const run = {
      runId,
      controller,
      idleTimer,
      state: { revision: 0, status: 'running', steps: [], answer: '', error: null },
    };
    latestRun = run;
    runToolLoop(request, {
      callTool,
      signal: controller.signal,
      timeoutMs: providerTimeoutMs,
      onSteps: (steps) => updateRun(run, { steps }),
    })
      .then((answer) => ({ status: 'completed', answer }), toFailureFields)
      .then((changes) => updateRun(run, changes))
      .finally(() => clearTimeout(idleTimer));
    return run.state;
  }

  /** Resolves to the run's state once its revision differs from revision, or the poll times out. */
  async function pollRun({ runId, revision }, signal) {
    const run = latestRun;
    if (run?.runId !== runId) throw new HttpError(404, `run ${runId} is not the latest run`);
    run.idleTimer.refresh();
    await waitForValue(emitter, () => run.state.revision !== revision, signal);
    return run.state;
  }

  return {
    startRun,
    pollRun,
    stopRun: ({ runId }) => latestRun?.runId === runId && latestRun.controller.abort(),
    stopAllRuns: () => latestRun?.controller.abort(),
  };
}
