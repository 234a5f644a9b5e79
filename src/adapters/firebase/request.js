// Runs one Firebase request with a timeout, and maps its failure to an AppError.
import pTimeout from 'p-timeout';

import { AppError } from '../../../domain/errors.js';

export const DEFAULT_TIMEOUT_MS = 15_000;

// Firestore lite reports an unreachable server as `unknown`, and a callable as `internal`.
// `resource-exhausted` is HTTP 429, which Cloud Run sends when every instance is busy.
const UNAVAILABLE_CODES = [
  'unavailable',
  'unknown',
  'internal',
  'deadline-exceeded',
  'resource-exhausted',
  'auth/network-request-failed',
];

function toAppError(error, description) {
  if (error instanceof AppError || !error.code) return error;
  const code = error.code.replace('functions/', '');
  // Only a function's own response has `details`.
  const isUnavailable = UNAVAILABLE_CODES.includes(code) && !error.details;
  return new AppError(isUnavailable ? 'unavailable' : code, `${description} failed: ${error.message}`, {
    userMessage: error.details?.userMessage ?? undefined,
    reason: error.details?.reason ?? undefined,
    cause: error,
  });
}

export async function runRequest({ network, description, timeoutMs = DEFAULT_TIMEOUT_MS }, sendRequest) {
  if (!network.isOnline()) throw new AppError('unavailable', `${description} failed: the device is offline`);
  try {
    return await pTimeout(sendRequest(), {
      milliseconds: timeoutMs,
      message: new AppError('unavailable', `${description} timed out after ${timeoutMs} ms`),
    });
  } catch (error) {
    throw toAppError(error, description);
  }
}
