import {
  countBytes,
  decodeChunk,
  encodeChunk,
  splitIntoChunks,
  TARGET_CHUNK_BYTES,
} from '../../../domain/regionChunks/chunkCodec.js';
import { getRegionId, getRegionName } from '../../../domain/regionChunks/regionManifest.js';
import { buildMarker } from '../../support/markerFactories.js';
import { listIds } from '../../support/tileFactories.js';

const buildLongestMarkers = () => Array.from({ length: 200 }, () => buildMarker({ text: '語'.repeat(5000) }));

test('a chunk decodes to the markers that were encoded', () => {
  const markers = [
    buildMarker({ title: '🎵 "A&M"', photoUrls: ['https://example.com/a.jpg'], photoCredits: ['NPS'] }),
  ];

  expect(decodeChunk(encodeChunk(markers))).toEqual(markers);
});

test('a chunk does not hold the id of a contributor', () => {
  expect(encodeChunk([buildMarker({ createdBy: 'user-17' })])).not.toContain('user-17');
});

test('splitting puts each marker in exactly one chunk', () => {
  const markers = buildLongestMarkers();

  expect(listIds(splitIntoChunks(markers).flat()).sort()).toEqual(listIds(markers).sort());
});

test('chunks of the longest texts at one position stay near the target size', () => {
  const byteCounts = splitIntoChunks(buildLongestMarkers()).map((chunk) => countBytes(encodeChunk(chunk)));

  expect(Math.max(...byteCounts)).toBeLessThan(TARGET_CHUNK_BYTES * 1.1);
});

test.each(['New Mexico', 'U.S. Virgin Islands', 'Côte d’Ivoire', 'Guinea-Bissau', '../a_1_'])(
  'the id of %s is a safe file name that decodes to the name',
  (regionName) => {
    expect(getRegionId(regionName)).toMatch(/^[\w-]+$/);
    expect(getRegionName(getRegionId(regionName))).toBe(regionName);
  },
);
