// Defines a callable function with its size limit, access level, input schema and error mapping.
import { HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import { AppError } from '../../domain/errors.js';
import { authorizeCaller } from './authorizeCaller.js';

export const DEFAULT_RUNTIME_OPTIONS = { maxInstances: 10, timeoutSeconds: 30, memory: '256MiB' };
const DEFAULT_MAX_REQUEST_BYTES = 64 * 1024;

function assertRequestSize(request, maxRequestBytes) {
  const byteCount = request.rawRequest.rawBody.length;
  if (byteCount > maxRequestBytes) {
    throw new AppError(
      'invalid-argument',
      `Request must be at most ${maxRequestBytes} bytes, received ${byteCount}`,
    );
  }
}

function parseInput(schema, data) {
  const result = schema.safeParse(data ?? {});
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new AppError('invalid-argument', `Invalid ${path.join('.') || 'request'}: ${message}`);
}

function toHttpsError(error) {
  if (error instanceof AppError) {
    return new HttpsError(error.code, error.message, {
      userMessage: error.userMessage,
      reason: error.reason,
    });
  }
  logger.error(error);
  // The details tell the client that the server answered; an unreachable server also reads as `internal`.
  return new HttpsError('internal', 'Internal error', { reason: 'unexpected-error' });
}

/**
 * @param access See `authorizeCaller`.
 * @param handler `(input, { caller, auth })`. `caller` is null for `public`; pass `auth` to
 *   `authorizeCaller` when only some inputs need more access.
 */
export function defineCallable({
  firestore,
  access,
  schema,
  handler,
  maxRequestBytes = DEFAULT_MAX_REQUEST_BYTES,
  runtimeOptions,
}) {
  return onCall({ ...DEFAULT_RUNTIME_OPTIONS, ...runtimeOptions }, async (request) => {
    try {
      assertRequestSize(request, maxRequestBytes);
      const caller = await authorizeCaller({ firestore, auth: request.auth, access });
      return await handler(parseInput(schema, request.data), { caller, auth: request.auth });
    } catch (error) {
      throw toHttpsError(error);
    }
  });
}
