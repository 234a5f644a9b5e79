import { blmSites } from '../../../../scripts/data/datasets/blmSites.js';
import { michiganMarkers } from '../../../../scripts/data/datasets/michiganMarkers.js';
import { northCarolinaMarkers } from '../../../../scripts/data/datasets/northCarolinaMarkers.js';
import { npsParks } from '../../../../scripts/data/datasets/npsParks.js';
import { npsPlaces } from '../../../../scripts/data/datasets/npsPlaces.js';
import { npsPointsOfInterest, npsVisitorSites } from '../../../../scripts/data/datasets/npsSites.js';
import { pennsylvaniaMarkers } from '../../../../scripts/data/datasets/pennsylvaniaMarkers.js';
import { texasMarkers } from '../../../../scripts/data/datasets/texasMarkers.js';
import { usfsSites } from '../../../../scripts/data/datasets/usfsSites.js';
import { virginiaMarkers } from '../../../../scripts/data/datasets/virginiaMarkers.js';
import { createMemoryDataFiles, readRecord } from '../../../support/dataFactories.js';

const PROSE = 'The mill ground corn for the whole valley until a flood took its dam.';

describe('National Park Service', () => {
  const place = {
    title: 'Alder Mill',
    bodyText: `<p>${PROSE}</p>`,
    tags: [],
    images: [],
    relatedParks: [{ fullName: 'Alder Park' }],
  };

  test.each([
    ['files a wayside as a sign', { title: 'Alder Mill Wayside' }, { category: 'interpretive_sign' }],
    ['files a geyser as a hot spring', { title: 'Alder Geyser' }, { category: 'hot_spring' }],
    ['drops a tour number from the title', { title: '7 - Alder Mill' }, { title: 'Alder Mill' }],
    ['rejects a facility', { title: 'Alder Restrooms' }, { rejectionReason: 'facility' }],
    [
      'lists a place without prose',
      { bodyText: 'Mill' },
      { text: 'This is a point of interest in Alder Park.', textType: 'listing' },
    ],
    [
      'hides a closed place whose pin the agency hides',
      { isMapPinHidden: 1, isOpenToPublic: 0 },
      { status: 'hidden' },
    ],
  ])('%s', async (_, fields, expected) => {
    expect(await readRecord(npsPlaces, { ...place, ...fields })).toMatchObject(expected);
  });

  test('drops a notice that many pages repeat', async () => {
    const places = Array.from({ length: 8 }, (_, index) => ({
      ...place,
      bodyText: `<p>${index} ${PROSE}</p><p>Stay on the trail.</p>`,
    }));
    const [{ text }] = await npsPlaces.readRecords(createMemoryDataFiles({ places }));
    expect(text).toBe(`0 ${PROSE}`);
  });

  test("keeps only the agency's own photos", async () => {
    const images = ['NPS Photo', '', 'A. Birch', 'NPS, courtesy of A. Birch'].map((credit) => ({
      url: 'url',
      credit,
    }));
    expect((await readRecord(npsParks, { images })).photos).toEqual([{ url: 'url', credit: 'NPS Photo' }]);
  });

  test('describes a visitor site by its type and park', async () => {
    const row = { name: 'Alder Gap', type: 'Overlook', unit_name: 'Alder Parkway', lat: 36, lng: -81 };
    expect((await readRecord(npsVisitorSites, row)).text).toBe(
      'This is a scenic viewpoint along the Alder Parkway.',
    );
  });

  test('rejects a map point whose type is a facility', async () => {
    const feature = {
      properties: { name: 'Alder Gap', type: 'Parking' },
      geometry: { coordinates: [-81, 36] },
    };
    expect((await readRecord(npsPointsOfInterest, feature)).rejectionReason).toBe('facility');
  });
});

test('does not quote a Forest Service unit name that was cut off', async () => {
  const row = {
    name: 'ALDER GAP',
    type: 'INTERPRETIVE SITE (ADMIN)',
    unit_name: 'Alder National Forests & Bir',
    lat: 36,
    lng: -81,
  };
  expect((await readRecord(usfsSites, row)).text).toBe(
    'This is an interpretive site in the National Forest System.',
  );
});

test('rejects a climbing crag that the Bureau of Land Management files as an overlook', async () => {
  const row = { 'Feature Name': 'Alder Wall', 'Feature Subtype': 'Scenic Overlook', DESCRIPTION: 'Climbing' };
  expect((await readRecord(blmSites, row)).rejectionReason).toBe('facility');
});

test.each([
  ["carries over Texas's missing status", texasMarkers, { condition: 'Missing' }, { status: 'missing' }],
  [
    "carries over Texas's private-property flag",
    texasMarkers,
    { privateProperty: true },
    { isPrivateProperty: true },
  ],
  [
    "does not show a clerk's note as an inscription",
    texasMarkers,
    { text: '(Historic cemetery medallion only)' },
    { textType: 'listing' },
  ],
  [
    "restores a person's inverted name",
    texasMarkers,
    { title: 'Alder, Ada (1850-1920)' },
    { title: 'Ada Alder (1850-1920)' },
  ],
  ["restores Virginia's characters", virginiaMarkers, { title: 'Alderâ€™s Mill' }, { title: 'Alder’s Mill' }],
  [
    "unwraps North Carolina's lines",
    northCarolinaMarkers,
    { text: 'Ground corn, 1850-\n1900, for the\nvalley.' },
    { text: 'Ground corn, 1850-1900, for the valley.' },
  ],
  [
    "keeps Michigan's paragraphs without their tags",
    michiganMarkers,
    { text: `${PROSE}\n\n<i>It closed.</i>` },
    { text: `${PROSE}\n\nIt closed.` },
  ],
  [
    "carries over Pennsylvania's missing status",
    pennsylvaniaMarkers,
    { name: 'Alder', markerText: PROSE, coordinates: [], missing: 'Yes' },
    { status: 'missing' },
  ],
])('%s', async (_, dataset, fields, expected) => {
  expect(await readRecord(dataset, { title: 'Alder Mill', text: PROSE, ...fields })).toMatchObject(expected);
});
