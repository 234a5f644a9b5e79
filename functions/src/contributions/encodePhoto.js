// Re-encodes an uploaded photo as an upright JPEG with no metadata that fits in one Firestore document.
import { AppError } from '../../../domain/errors.js';
import { assertValidPhoto, MAX_PHOTO_SIDE_PX, PHOTO_HEADER_BYTES } from '../../../domain/photos.js';

// A document holds 1 MiB, including its other fields.
export const MAX_STORED_PHOTO_BYTES = 1_000_000;
const MAX_INPUT_PIXELS = 64_000_000;
const JPEG_QUALITIES = [80, 55, 30];

async function encodeJpeg(content, quality) {
  const { default: sharp } = await import('sharp');
  try {
    // sharp drops metadata unless asked to keep it. Cameras write JPEGs that raise harmless warnings.
    return await sharp(content, { limitInputPixels: MAX_INPUT_PIXELS, failOn: 'error' })
      .autoOrient()
      .resize(MAX_PHOTO_SIDE_PX, MAX_PHOTO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality, progressive: true })
      .toBuffer();
  } catch (cause) {
    throw new AppError('invalid-argument', `The photo cannot be decoded: ${cause.message}`, {
      reason: 'photo-unreadable',
      userMessage: 'One of the photos can’t be read. Remove or replace it.',
      cause,
    });
  }
}

export async function encodePhoto(content) {
  assertValidPhoto({ header: content.subarray(0, PHOTO_HEADER_BYTES), byteCount: content.length });
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await encodeJpeg(content, quality);
    if (jpeg.length <= MAX_STORED_PHOTO_BYTES) return jpeg;
  }
  throw new AppError(
    'invalid-argument',
    `The photo exceeds ${MAX_STORED_PHOTO_BYTES} bytes at every quality`,
  );
}
