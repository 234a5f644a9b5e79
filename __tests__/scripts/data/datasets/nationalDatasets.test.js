import { atlas } from '../../../../scripts/data/datasets/atlas.js';
import { gnisHistories } from '../../../../scripts/data/datasets/gnisHistories.js';
import { nationalRegister } from '../../../../scripts/data/datasets/nationalRegister.js';
import { networkToFreedom } from '../../../../scripts/data/datasets/networkToFreedom.js';
import { openPlaques } from '../../../../scripts/data/datasets/openPlaques.js';
import { thermalSprings } from '../../../../scripts/data/datasets/thermalSprings.js';
import { createMemoryDataFiles, readRecord } from '../../../support/dataFactories.js';

describe('National Register', () => {
  const point = {
    refnum: '01',
    name: 'Alder, Jo',
    state: 'TX',
    resource_type: 'b',
    listed_year: '1980',
    contributing_building_count: -1,
  };
  async function readListing(attributes, summaries = []) {
    const workbookRow = {
      'Ref#': '01',
      'Property Name': 'Alder, John, House',
      County: 'Hays',
      ...attributes,
    };
    return (
      await nationalRegister.readRecords(
        createMemoryDataFiles({ points: [point], xlsx: [workbookRow], summaries }),
      )
    )[0];
  }

  test("titles a listing with the workbook's full name", async () => {
    expect((await readListing()).title).toBe('John Alder House');
  });

  test('drops an amendment note from the title', async () => {
    expect((await readListing({ 'Property Name': 'Alder Mill (Boundary Increase II)' })).title).toBe(
      'Alder Mill',
    );
  });

  test('states the recorded facts in sentences', async () => {
    const { text } = await readListing({
      'Area of Significance': 'ART; ETHNIC HERITAGE-BLACK; OTHER',
      'NHL Designated Date': new Date('1990-01-01'),
    });
    expect(text).toBe(
      'This building in Hays County was added to the National Register of Historic Places in 1980 for its significance in art and Black history. It was named a National Historic Landmark in 1990.',
    );
  });

  test("credits and links Wikipedia's summary", async () => {
    const record = await readListing({}, [
      { refnum: '01', blurb: 'A stone house.', wikiUrl: 'https://example.com/wiki' },
    ]);
    expect(record).toMatchObject({
      text: 'A stone house.',
      sourceId: 'wikipedia',
      sourceUrl: 'https://example.com/wiki',
    });
  });

  test('rejects a listing whose address is restricted', async () => {
    expect((await readListing({ 'Restricted Address': true })).rejectionReason).toBe('restricted address');
  });
});

describe('Lost & Hidden Atlas', () => {
  async function readSite(fields, photos = []) {
    const sites = [{ id: 'mill', name: 'Alder Mill', story: 'It ground corn.', ...fields }];
    return (await atlas.readRecords(createMemoryDataFiles({ sites, 'photo-links': photos })))[0];
  }

  test.each([
    ['labels a story as model-written', {}, { textType: 'ai_summary' }],
    ['rejects an unverified lead', { conf: 'lead' }, { rejectionReason: 'unverified lead' }],
    ['marks a place that is gone as removed', { st: 'gone' }, { status: 'removed' }],
    [
      "drops the model's research notes",
      { story: 'It ground corn. Its later use was not checked.' },
      { text: 'It ground corn.' },
    ],
  ])('%s', async (_, fields, expected) => {
    expect(await readSite(fields)).toMatchObject(expected);
  });

  test('credits a photo with its author and licence', async () => {
    const { photos } = await readSite({}, [
      { id: 'mill', url: 'https://example.com/a.jpg?utm_source=x', credit: 'A. Birch', license: 'CC0' },
    ]);
    expect(photos).toEqual([{ url: 'https://example.com/a.jpg', credit: 'A. Birch, CC0' }]);
  });

  test.each(['en:User:Birch', '[https://example.com/birch Birch]', '{{subst:name|B}} Birch'])(
    'removes the wiki markup from the credit %s',
    async (credit) => {
      const { photos } = await readSite({}, [{ id: 'mill', url: 'https://example.com/a.jpg', credit }]);
      expect(photos[0].credit).toBe('Birch');
    },
  );
});

describe('GNIS', () => {
  function readTowns(history) {
    const place = { feature_id: '1', feature_name: 'Alder', state_name: 'Louisiana', county_name: 'Allen' };
    return gnisHistories.readRecords(
      createMemoryDataFiles({ history: [{ feature_id: '1', history }], names: [place] }),
    );
  }

  test('turns a cited note into sentences', async () => {
    const [{ text }] = await readTowns('Founded in 1873 (LA-T1/p4)');
    expect(text).toBe('Alder is a community in Allen Parish. It was founded in 1873.');
  });

  test('does not count a bare date as a story', async () => {
    expect((await readTowns('Founded in 1873.'))[0].textType).toBe('listing');
  });

  test('skips a town with no history', async () => {
    expect(await readTowns('NA')).toEqual([]);
  });
});

test.each([
  [{ title: 'Ada Black blue plaque' }, 'Ada Black'],
  [{ inscription: "St. Ann's Well. Water was drawn here." }, "St. Ann's Well"],
  [{ inscription: '5a. Alder Farm  Brick and timber framed.' }, 'Alder Farm'],
  [{ inscription: 'Ada Birch 1850-1920 poet lived here' }, 'Ada Birch'],
  [{ inscription: 'Corn Exchange Built in 1820' }, 'Corn Exchange'],
  [{ inscription: 'On this spot stood the Alder Theatre, which burned.' }, 'Alder Theatre'],
  [{ inscription: 'Former police station. Built in 1862.' }, 'Former police station'],
  [{ inscription: 'This stone was laid in 1900.' }, 'Plaque at 1 Mill Lane'],
  [{ address: 'https://maps.example.com/1', area: 'Alder' }, 'Plaque in Alder'],
])('titles the plaque %j "%s"', async (fields, expected) => {
  const row = {
    title: 'Blue plaque № 1',
    colour: 'blue',
    inscription: '',
    address: '1 Mill Lane, Alder',
    ...fields,
  };
  expect((await readRecord(openPlaques, row)).title).toBe(expected);
});

test.each([
  ['122', 'gives the temperature here as 122°F (50°C).'],
  ['B', 'describes this one as boiling.'],
  ['null', 'without a temperature.'],
])('words the spring temperature %s', async (tf, expected) => {
  expect((await readRecord(thermalSprings, { name: 'ALDER SPR', tf, tc: '50' })).text).toContain(expected);
});

test('reads a Network to Freedom site in longitude, latitude order', async () => {
  const feature = { properties: { Location_Name: 'Alder House' }, geometry: { coordinates: [-84, 39] } };
  expect(await readRecord(networkToFreedom, feature)).toMatchObject({
    title: 'Alder House',
    lat: 39,
    lng: -84,
  });
});
