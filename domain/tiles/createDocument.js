// Wraps a payload as a derived document. Equal payloads get equal versions, so an import can skip them.
import crc32 from 'crc-32';

import { AppError } from '../errors.js';
import { FORMAT_VERSION } from './documents.js';

/** Firestore allows 1,048,576 bytes per document, including its name and other fields. */
export const MAX_PAYLOAD_BYTES = 1_000_000;

export function createDocument(description, payload) {
  const bytes = new TextEncoder().encode(payload);
  if (bytes.length > MAX_PAYLOAD_BYTES) {
    throw new AppError(
      'resource-exhausted',
      `The payload of ${description} must be at most ${MAX_PAYLOAD_BYTES} bytes, received ${bytes.length}`,
    );
  }
  return { formatVersion: FORMAT_VERSION, version: (crc32.buf(bytes) >>> 0).toString(36), payload };
}
