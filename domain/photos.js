// The rules for a contributed photo, which the phone and the server both apply to its bytes.
import { AppError } from './errors.js';

const MAX_PHOTO_MEGABYTES = 8;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
/** The long side of a stored photo. An inscription stays legible at this size. */
export const MAX_PHOTO_SIDE_PX = 1600;
export const PHOTO_HEADER_BYTES = 64;
export const PHOTO_RULES_TEXT = `JPEG or HEIC, up to ${MAX_PHOTO_MEGABYTES} MB each.`;

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
// The `ftyp` box follows its 4-byte size and lists 4-byte brands. AVIF and video use the same box.
const HEIC_HEADER_PATTERN = /^[^]{4}ftyp([^]{4})*?(heic|heix|heim|heis|hevc|hevx)/;

function isJpegOrHeic(header) {
  return (
    JPEG_SIGNATURE.every((byte, index) => header[index] === byte) ||
    HEIC_HEADER_PATTERN.test(String.fromCharCode(...header))
  );
}

/** @param photo.header The first `PHOTO_HEADER_BYTES` bytes. File names and MIME types are not reliable. */
export function assertValidPhoto({ header, byteCount }) {
  if (!isJpegOrHeic(header)) {
    throw new AppError('invalid-argument', 'The photo header must have a JPEG or HEIC signature', {
      reason: 'photo-format',
      userMessage: 'That photo isn’t a JPEG or HEIC. Choose another, or take one with the camera.',
    });
  }
  if (byteCount > MAX_PHOTO_BYTES) {
    throw new AppError(
      'invalid-argument',
      `byteCount must be at most ${MAX_PHOTO_BYTES}, received ${byteCount}`,
      {
        reason: 'photo-size',
        userMessage: `That photo is larger than ${MAX_PHOTO_MEGABYTES} MB. Choose a smaller one.`,
      },
    );
  }
}
