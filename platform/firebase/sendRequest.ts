import pTimeout, { TimeoutError } from 'p-timeout';

import { REQUEST_TIMEOUT_MS } from '@/constants/sync';
import { CloudError, type CloudErrorReason } from '@/domain/cloudError';

const REASONS_BY_CODE: Record<string, CloudErrorReason> = {
  // Firestore Lite reports a failed fetch as "unknown".
  unknown: 'offline',
  unavailable: 'offline',
  'deadline-exceeded': 'offline',
  'auth/network-request-failed': 'offline',
  'permission-denied': 'refused',
  'invalid-argument': 'refused',
  // Production answers with the first code where the emulator answers with one of the other two.
  'auth/invalid-credential': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/user-disabled': 'userDisabled',
  'auth/requires-recent-login': 'requiresRecentLogin',
  'auth/user-token-expired': 'sessionExpired',
  'auth/invalid-user-token': 'sessionExpired',
  'auth/invalid-refresh-token': 'sessionExpired',
  'auth/user-mismatch': 'sessionExpired',
};

function convertError(error: unknown): CloudError {
  if (error instanceof CloudError) return error;
  if (error instanceof TimeoutError) return new CloudError('offline', error);
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return new CloudError(REASONS_BY_CODE[code] ?? 'unexpected', error);
}

/** Applies a timeout, which Firestore Lite lacks, and converts every failure to a `CloudError`. */
export async function sendRequest<T>(request: () => Promise<T>): Promise<T> {
  try {
    return await pTimeout(request(), { milliseconds: REQUEST_TIMEOUT_MS });
  } catch (error) {
    throw convertError(error);
  }
}
