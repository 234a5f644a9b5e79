import { getBoundsAround } from '../../../domain/geo.js';
import { groupRegionItems, listRegionItems } from '../../../domain/regionChunks/regionSections.js';
import { AUSTIN, TULSA } from '../../support/tileFactories.js';

const buildEntry = (name, center) => ({
  name,
  bounds: getBoundsAround(center, 250_000),
  markerCount: 10,
  byteCount: 1000,
  checksum: 7,
});
const entries = [
  buildEntry('Texas', AUSTIN),
  buildEntry('Oklahoma', TULSA),
  buildEntry('Maine', { lat: 45, lng: -69 }),
  buildEntry('Quebec', { lat: 50, lng: -72 }),
  buildEntry('France', { lat: 47, lng: 2 }),
];

function listSections({ downloadedRegions = {}, query = '', position = null }) {
  const sections = groupRegionItems(listRegionItems({ entries, downloadedRegions, downloads: {} }), {
    query,
    position,
  });
  return sections.map(({ key, items }) => [key, ...items.map(({ name }) => name)]);
}

test('lists downloaded regions, then nearby ones by distance, then countries', () => {
  expect(listSections({ downloadedRegions: { Maine: { checksum: 7 } }, position: AUSTIN })).toEqual([
    ['device', 'Maine'],
    ['nearby', 'Texas', 'Oklahoma'],
    ['Canada', 'Quebec'],
    ['other', 'France'],
  ]);
});

test('a query ignores case and accents', () => {
  expect(listSections({ query: 'québ' })).toEqual([['Canada', 'Quebec']]);
});

test('a query matches a postal code', () => {
  expect(listSections({ query: 'tx' })).toEqual([['United States', 'Texas']]);
});

test.each([
  ['current', { checksum: 7 }],
  ['outdated', { checksum: 6 }],
  ['damaged', { checksum: 7, isDamaged: true }],
])('a region is %s when the device has %j', (status, region) => {
  const items = listRegionItems({ entries, downloadedRegions: { Texas: region }, downloads: {} });

  expect(items).toContainEqual(expect.objectContaining({ name: 'Texas', status }));
});
