import { assertValidPhoto, MAX_PHOTO_BYTES } from '../../domain/photos.js';
import { HEIC_HEADER, JPEG_HEADER, PNG_HEADER } from '../support/contributionFactories.js';

it.each([
  ['a JPEG', JPEG_HEADER],
  ['a HEIC', HEIC_HEADER],
  ['a HEIC with a generic major brand', Buffer.from('\0\0\0\x18ftypmif1\0\0\0\0mif1heic', 'latin1')],
])('accepts %s of exactly 8 MB', (_name, header) => {
  expect(() => assertValidPhoto({ header, byteCount: MAX_PHOTO_BYTES })).not.toThrow();
});

it.each([
  ['a PNG', PNG_HEADER],
  ['an AVIF', Buffer.from('\0\0\0\x1cftypavif\0\0\0\0avifmif1miaf', 'latin1')],
  ['an empty file', Buffer.alloc(0)],
])('refuses %s', (_name, header) => {
  expect(() => assertValidPhoto({ header, byteCount: header.length })).toThrow('JPEG or HEIC');
});

it('refuses one byte more than 8 MB', () => {
  expect(() => assertValidPhoto({ header: JPEG_HEADER, byteCount: MAX_PHOTO_BYTES + 1 })).toThrow(
    'byteCount',
  );
});
