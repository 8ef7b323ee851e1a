export type CloudErrorReason =
  | 'offline'
  /** The security rules or the server's validation rejected the request. */
  | 'refused'
  | 'invalidCredentials'
  | 'invalidEmail'
  | 'emailInUse'
  | 'weakPassword'
  | 'tooManyRequests'
  | 'userDisabled'
  | 'requiresRecentLogin'
  | 'sessionExpired'
  | 'unexpected';

export class CloudError extends Error {
  override name = 'CloudError';

  constructor(
    readonly reason: CloudErrorReason,
    cause?: unknown,
  ) {
    super(`Cloud request failed: reason=${reason}`, { cause });
  }
}

export function getErrorReason(error: unknown): CloudErrorReason {
  return error instanceof CloudError ? error.reason : 'unexpected';
}
