import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

import { buildOutline, findLabelPosition } from '../../../../scripts/data/nativeLands/geometry.js';
import { canadaLands } from '../../../../scripts/data/nativeLands/layers/canada.js';
import { censusAreas } from '../../../../scripts/data/nativeLands/layers/censusAreas.js';
import { cessions } from '../../../../scripts/data/nativeLands/layers/cessions.js';
import { landClaims } from '../../../../scripts/data/nativeLands/layers/landClaims.js';
import { languageAreas } from '../../../../scripts/data/nativeLands/layers/languageAreas.js';
import { buildSquareRing } from '../../../support/dataFactories.js';

const buildFromRings = (...rings) => buildOutline([{ type: 'Polygon', coordinates: rings }], 500);

describe('outlines', () => {
  test('splits a self-intersecting ring into valid parts', () => {
    const [southWest, southEast, northEast, northWest] = buildSquareRing(0, 0, 1);
    expect(buildFromRings([southWest, northEast, southEast, northWest, southWest]).coordinates).toHaveLength(
      2,
    );
  });

  test('keeps a hole', () => {
    const outline = buildFromRings(buildSquareRing(0, 0, 3), buildSquareRing(1, 1, 1));
    expect(booleanPointInPolygon([1.5, 1.5], outline)).toBe(false);
  });

  test('removes a vertex within the tolerance', () => {
    const [first, ...others] = buildSquareRing(0, 0, 1);
    expect(buildFromRings([first, [0.5, 0.001], ...others]).coordinates).toEqual([
      [buildSquareRing(0, 0, 1)],
    ]);
  });

  test('gives no outline for a ring without area', () => {
    expect(buildFromRings(buildSquareRing(1, 1, 0))).toBeNull();
  });

  test('places the marker inside an outline whose centroid is in a hole', () => {
    const outline = buildFromRings(buildSquareRing(0, 0, 3), buildSquareRing(1, 1, 1));
    const { lat, lng } = findLabelPosition(outline);
    expect(booleanPointInPolygon([lng, lat], outline)).toBe(true);
  });
});

describe('names', () => {
  const manyBands = ['North', 'South', 'East', 'West']
    .map((side) => `${side} Band of Alder Indians, Ohio`)
    .join('; ');

  test.each([
    ['its present-day nation', 'Alder Tribe of the Birch Reservation, Utah & Colorado', 'Alder Tribe'],
    [
      "a confederation's reservation",
      'Confederated Tribes of the Birch Reservation, Oregon',
      'Confederated Tribes of the Birch Reservation',
    ],
    ['the people, when its nations are too many to list', manyBands, 'Alder (4 nations)'],
    ['the historical label, when no nation is linked', '', 'Alder of the river'],
  ])('names a cession after %s', (_, nationsText, expected) => {
    expect(cessions.toFields({ n: '1', t: 'Alder of the river', p: nationsText, d: '1850-01-01' }).name).toBe(
      expected,
    );
  });

  test('quotes the outdated label that it replaces', () => {
    expect(languageAreas.toFields({ name: 'Nootka' })).toMatchObject({
      name: 'Nuu-chah-nulth',
      summary: expect.stringContaining('“Nootka”'),
    });
  });

  test('lists the nations of a shared claim', () => {
    expect(landClaims.toFields({ tribe: 'Alder; Birch; Cedar' }).name).toBe('Alder, Birch and Cedar');
  });

  test('does not call a statistical area present-day land', () => {
    expect(censusAreas.toFields({ NAMELSAD: 'Alder OTSA', k: 'statistical' })).toMatchObject({
      name: 'Alder Tribal Area',
      type: 'statistical_area',
    });
  });

  test("spells out a reserve's abbreviation", () => {
    expect(canadaLands.toFields({ name: 'ALDER I.R. 7' }).name).toBe('ALDER RESERVE 7');
  });
});
