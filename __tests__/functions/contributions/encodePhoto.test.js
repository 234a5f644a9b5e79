import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

import { encodePhoto, MAX_STORED_PHOTO_BYTES } from '../../../functions/src/contributions/encodePhoto.js';
import { buildJpegBytes } from '../../support/contributionFactories.js';
import { createImage } from '../../support/contributionServer.js';

async function readEncodedMetadata(image) {
  return sharp(await encodePhoto(await image.jpeg().toBuffer())).metadata();
}

it('removes the EXIF data, which holds the GPS position', async () => {
  const image = createImage().withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 16/1 29/1' } });
  expect((await sharp(await image.jpeg().toBuffer()).metadata()).exif).toBeDefined();
  expect((await readEncodedMetadata(image)).exif).toBeUndefined();
});

it('turns a photo upright before dropping its orientation tag', async () => {
  const image = createImage({ width: 40, height: 30 }).withMetadata({ orientation: 6 });
  expect(await readEncodedMetadata(image)).toMatchObject({ width: 30, height: 40 });
});

it('limits the long side to 1,600 pixels', async () => {
  expect(await readEncodedMetadata(createImage({ width: 3200, height: 200 }))).toMatchObject({
    width: 1600,
    height: 100,
  });
});

it('fits random noise, the worst case for JPEG, in one document', async () => {
  const raw = { width: 1600, height: 1600, channels: 3 };
  const content = await sharp(randomBytes(1600 * 1600 * 3), { raw })
    .jpeg({ quality: 90 })
    .toBuffer();
  expect((await encodePhoto(content)).length).toBeLessThanOrEqual(MAX_STORED_PHOTO_BYTES);
});

it('refuses a PNG', async () => {
  await expect(encodePhoto(await createImage().png().toBuffer())).rejects.toMatchObject({
    reason: 'photo-format',
  });
});

it('refuses a 9 MB photo', async () => {
  await expect(encodePhoto(buildJpegBytes(9_000_000))).rejects.toMatchObject({ reason: 'photo-size' });
});

it('refuses a file that only starts like a JPEG', async () => {
  await expect(encodePhoto(buildJpegBytes(500))).rejects.toMatchObject({ reason: 'photo-unreadable' });
});
