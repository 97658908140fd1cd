import { AppError } from '../../lib/AppError';

export const CLOUD_TIMEOUT_MS = 15_000;

const ERROR_CODES_BY_FIREBASE_CODE = {
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'wrongCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/network-request-failed': 'cloudUnreachable',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-not-found': 'wrongCredentials',
  'auth/user-token-expired': 'signInRequired',
  'auth/weak-password': 'weakPassword',
  'auth/wrong-password': 'wrongCredentials',
  'functions/deadline-exceeded': 'cloudTimeout',
  // The SDK reports a network failure as an internal error.
  'functions/internal': 'cloudUnreachable',
  'functions/resource-exhausted': 'rateLimited',
  'functions/unauthenticated': 'signInRequired',
  'functions/unavailable': 'cloudUnreachable',
  'invalid-argument': 'cloudRefused',
  'permission-denied': 'cloudRefused',
  unavailable: 'cloudUnreachable',
};

/** A Cloud Function names its AppError code in details.reason. */
export function toAppError(error) {
  if (error instanceof AppError) return error;
  const code = error.details?.reason ?? ERROR_CODES_BY_FIREBASE_CODE[error.code] ?? 'cloudFailed';
  return new AppError(code, `${error.code}: ${error.message}`);
}

/** Resolves to the result of call(). Rejects with an AppError, at the latest after CLOUD_TIMEOUT_MS. */
export async function runCloudCall(call) {
  let timer;
  const timeout = new Promise((_, reject) => {
    timer = setTimeout(
      () => reject(new AppError('cloudTimeout', `no response in ${CLOUD_TIMEOUT_MS} ms`)),
      CLOUD_TIMEOUT_MS,
    );
  });
  try {
    return await Promise.race([call(), timeout]);
  } catch (error) {
    throw toAppError(error);
  } finally {
    clearTimeout(timer);
  }
}
