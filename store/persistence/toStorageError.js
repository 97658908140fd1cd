import { AppError } from '../../lib/AppError';

/** Wraps a platform error from a write as storageWriteFailed. An AppError passes through. */
export function toStorageError(error) {
  if (error instanceof AppError) return error;
  return new AppError('storageWriteFailed', `storage write failed: ${error.message}`);
}
