import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { AppError } from '../lib/AppError';
import { assertNotCancelled, createCancellationError } from '../lib/cancellation';
import { waitForValue } from './waitForValue';

const DELIVERY_TIMEOUT_MS = 5000;
const RESULT_TIMEOUT_MS = 120_000;
const IMPORT_TIMEOUT_MS = 600_000;

/** Hands tool calls to the polling app. A call is delivered again until its result arrives. */
export function createCallQueue() {
  const entriesByCallId = new Map();
  const emitter = new EventEmitter();

  /** Resolves to the app's tool result. planFile is { filePath, fileSize }, for an import. */
  function enqueueCall({ toolName, input, planFile }, signal) {
    assertNotCancelled(signal);
    const call = { callId: randomUUID(), toolName, input, fileSize: planFile?.fileSize };
    const timeoutMs = planFile ? IMPORT_TIMEOUT_MS : RESULT_TIMEOUT_MS;
    let deliveryTimer;
    let resultTimer;
    let cancelCall;
    return new Promise((resolve, reject) => {
      entriesByCallId.set(call.callId, { call, planFile, resolve, clientId: null });
      // The app does not poll while it runs a call, so the calls behind that one keep waiting.
      deliveryTimer = setInterval(() => {
        if ([...entriesByCallId.values()].every(({ clientId }) => clientId === null))
          reject(new AppError('appDisconnected', `no poll within ${DELIVERY_TIMEOUT_MS} ms`));
      }, DELIVERY_TIMEOUT_MS);
      resultTimer = setTimeout(
        () => reject(new AppError('toolTimeout', `no result within ${timeoutMs} ms`)),
        timeoutMs,
      );
      cancelCall = () => reject(createCancellationError());
      signal.addEventListener('abort', cancelCall);
      emitter.emit('change');
    }).finally(() => {
      clearInterval(deliveryTimer);
      clearTimeout(resultTimer);
      signal.removeEventListener('abort', cancelCall);
      entriesByCallId.delete(call.callId);
    });
  }

  /** A call stays with the client that took it, so two paired phones never both run it. */
  function takeCall(clientId) {
    const entry = [...entriesByCallId.values()].find((other) =>
      [null, clientId].includes(other.clientId),
    );
    if (entry) entry.clientId = clientId;
    return entry?.call;
  }

  function settleCall({ callId, result }) {
    entriesByCallId.get(callId)?.resolve(result);
    entriesByCallId.delete(callId);
  }

  return {
    enqueueCall,
    settleCall,
    waitForCall: (clientId, signal) => waitForValue(emitter, () => takeCall(clientId), signal),
    findPlanFile: (callId) => entriesByCallId.get(callId)?.planFile ?? null,
  };
}
