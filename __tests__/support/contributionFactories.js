// Valid input and photo bytes for contribution tests.
import { randomUUID } from 'node:crypto';

export const JPEG_HEADER = Buffer.from('ffd8ffe000104a464946', 'hex');
export const PNG_HEADER = Buffer.from('89504e470d0a1a0a', 'hex');
export const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

/** Passes the check of the bytes, but does not decode. */
export function buildJpegBytes(byteCount) {
  return Buffer.concat([JPEG_HEADER], byteCount);
}

export function buildSubmissionFields(overrides) {
  return {
    title: 'Old Stage Crossing',
    category: 'historical_marker',
    text: 'Coaches forded the creek here until a bridge was built.',
    lat: 30.2747,
    lng: -97.7404,
    sourceNote: null,
    ...overrides,
  };
}

export function buildReportFields(overrides) {
  return {
    markerId: randomUUID(),
    markerTitle: 'Fort Davis',
    reason: 'missing',
    comment: null,
    ...overrides,
  };
}
