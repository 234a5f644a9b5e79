// The one error type that services and functions throw, and its wording for users.

const DEFAULT_USER_MESSAGES = {
  unavailable: 'Wayside can’t reach its server. Check your signal and try again.',
  'not-found': 'This is no longer available.',
  'permission-denied': 'Your account doesn’t have access to this.',
  unauthenticated: 'Sign in to continue.',
  'invalid-argument': 'Some of the details aren’t valid. Check them and try again.',
  'resource-exhausted': 'That’s too many requests for now. Try again later.',
  'failed-precondition': 'This has changed since you opened it. Refresh and try again.',
  'already-exists': 'This has already been done.',
  'storage-full': 'Your phone is out of storage. Free up some space and try again.',
  internal: 'Something went wrong. Try again.',
};

export class AppError extends Error {
  /**
   * @param code A callable error code, or `storage-full`. `unavailable` covers unreachable and timed out.
   * @param message Technical description that names the parameter and value.
   * @param options `userMessage` replaces the code's default wording; `reason` lets a caller branch.
   */
  constructor(code, message, { userMessage, reason, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.userMessage = userMessage;
    this.reason = reason;
  }
}

export function isUnavailableError(error) {
  return error?.code === 'unavailable';
}

export function getUserMessage(error) {
  return error?.userMessage ?? DEFAULT_USER_MESSAGES[error?.code] ?? DEFAULT_USER_MESSAGES.internal;
}
