import { cleanLocality } from '../../../../scripts/data/text/localities.js';
import { cleanSiteName, findSiteNameFault, isFacility } from '../../../../scripts/data/text/siteNames.js';
import { cleanTitle } from '../../../../scripts/data/text/titles.js';

describe('cleanTitle', () => {
  test.each([
    ['BATTLE OF THE FORKS', 'Battle of the Forks'],
    ["MCALDER'S AND O'BIRCH MILL", "McAlder's and O'Birch Mill"],
    ['USS ALDER II', 'USS Alder II'],
    ['U.S. ARSENAL, 3RD WARD', 'U.S. Arsenal, 3rd Ward'],
    ['EVENING STAR (schooner)', 'Evening Star (schooner)'],
    ['Alder YMCA', 'Alder YMCA'],
    ["Alder'S Bank Of Birch", "Alder's Bank of Birch"],
    ['Alder--Birch House', 'Alder–Birch House'],
    ['Alder Light (Lighthouse Are', 'Alder Light'],
  ])('cleans "%s"', (name, expected) => {
    expect(cleanTitle(name)).toBe(expected);
  });

  test('shortens a title over 120 characters at a word', () => {
    expect(cleanTitle('Alder '.repeat(30))).toBe(`${'Alder '.repeat(20).trim()}…`);
  });
});

test.each(['Alder vicinity', 'Near Alder', 'Alder (Old Town)', 'ALDER, Texas'])(
  'reduces the locality "%s" to one name',
  (locality) => {
    expect(cleanLocality(locality)).toBe('Alder');
  },
);

describe('site names', () => {
  test.each([
    ['Bldg #712 Alder Mill (CR)', 'Alder Mill'],
    ['ALDER CR INTERP SITE', 'Alder Creek Interpretive Site'],
    ['ALMI Alder Cabin', 'Alder Cabin'],
    ['1850 Alder Cabin', '1850 Alder Cabin'],
  ])('cleans "%s"', (name, expected) => {
    expect(cleanSiteName(name)).toBe(expected);
  });

  test.each([
    ['Alder Picnic Area', 'facility'],
    ['Alder Falls Parking', 'facility'],
    ['Scenic Overlook', 'no distinctive name'],
    ['Road538-1', 'no distinctive name'],
    ['Alder Falls Overlook', null],
  ])('judges "%s" as %s', (name, expected) => {
    expect(findSiteNameFault(name)).toBe(expected);
  });

  test.each([
    ['It is staffed in summer.', true],
    ['It was built in 1916.', false],
  ])('judges a ranger station by its text: %s', (prose, expected) => {
    expect(isFacility('Alder Ranger Station', prose)).toBe(expected);
  });
});
