// Model-written samples: coarse outlines of four language areas. They are illustrations, not research.
import { buildNativeLandFiles } from '../../domain/nativeLandChunks.js';
import { createStableId } from '../../scripts/data/stableId.js';

export const SAMPLE_SOURCE = 'Wayside sample (model-written)';

const LANGUAGE_AREAS = [
  {
    name: 'Tonkawa',
    summary:
      'The Tonkawa, who call themselves Tickanwa•tic, lived in central Texas in the 1700s and 1800s and were removed to Indian Territory. The Tonkawa Tribe is based in Oklahoma today.',
    location: { lat: 30.65, lng: -97.45, locality: 'Taylor', region: 'Texas' },
    ring: [
      [-99.1, 30.1],
      [-98.3, 29.6],
      [-97.1, 29.5],
      [-96.2, 30.2],
      [-96.1, 31.1],
      [-96.9, 31.8],
      [-98.1, 31.7],
      [-99, 31],
    ],
  },
  {
    name: 'Comanche',
    summary:
      'The Comanche dominated the southern Plains from the 1700s until the 1870s. The Comanche Nation has its headquarters near Lawton, Oklahoma, today.',
    location: { lat: 33.6, lng: -101.2, locality: 'Crosbyton', region: 'Texas' },
    ring: [
      [-104.3, 32.6],
      [-102.6, 30.6],
      [-100, 29.7],
      [-98, 29.8],
      [-97.4, 30.6],
      [-97.5, 34.4],
      [-98.6, 37.6],
      [-102.8, 38],
      [-104.5, 35.8],
    ],
  },
  {
    name: 'Lipan Apache',
    summary:
      'The Lipan Apache, or Ndé, moved from the southern Plains into the Hill Country and south Texas in the 1600s and 1700s. Lipan communities live in Texas, New Mexico and northern Mexico today.',
    location: { lat: 29.3, lng: -99.7, locality: 'Uvalde', region: 'Texas' },
    ring: [
      [-102, 29.6],
      [-100.9, 28],
      [-99.3, 27.3],
      [-97.8, 28.2],
      [-97.4, 30],
      [-97.8, 30.8],
      [-99.6, 31.2],
      [-101.3, 30.8],
    ],
  },
  {
    name: 'Munsee Lenape',
    summary:
      'Munsee is the language of the Lenape of the lower Hudson and upper Delaware valleys. Munsee communities live in Ontario, Wisconsin and their homeland today.',
    location: { lat: 41.3, lng: -74.4, locality: 'Warwick', region: 'New York' },
    ring: [
      [-75.4, 41],
      [-74.7, 40.5],
      [-73.6, 40.5],
      [-73.5, 41.3],
      [-73.9, 42.1],
      [-75.1, 42],
    ],
  },
];

export const SAMPLE_LANDS = LANGUAGE_AREAS.map(({ ring, ...fields }) => ({
  ...fields,
  id: createStableId('sample-land', fields.name),
  type: 'language_area',
  source: SAMPLE_SOURCE,
  sourceUrl: null,
  polygon: { type: 'MultiPolygon', coordinates: [[[...ring, ring[0]]]] },
}));

/** A `nativeLandAssets` adapter that serves the samples, whatever assets/generated holds. */
export function createSampleNativeLandAssets() {
  const files = buildNativeLandFiles(SAMPLE_LANDS, { isSample: true });
  return { readText: async (fileName) => files[fileName] ?? null };
}
