import { AppError } from './AppError';

export function createCancellationError() {
  return new AppError('cancelled', 'operation was aborted by its signal');
}

export function isCancellationError(error) {
  return error?.code === 'cancelled';
}

/** React Native's AbortSignal has no throwIfAborted method. */
export function assertNotCancelled(signal) {
  if (signal?.aborted) throw createCancellationError();
}
