import { mergeEntries } from '../../../scripts/data/mergeEntries.js';
import { buildEntry } from '../../support/dataFactories.js';

const mergeFields = (...fieldSets) => mergeEntries(fieldSets.map(buildEntry));
const NEARBY_LAT = 40.001;
const ONE_KM_AWAY_LAT = 40.009;

describe('which entries merge', () => {
  test.each([
    ['Gov. John Alder Home', 'Alder House'],
    ['Alder Point Light Station', 'Alder Point Lighthouse'],
    ['Alder Public Library', 'Alder Carnegie Library'],
    ['Birch Museum (Alder Hotel)', 'Alder Hotel'],
    ['Aldersnyder Barn', 'Aldersynder Barn'],
  ])('merges "%s" with a nearby "%s"', (firstTitle, secondTitle) => {
    expect(mergeFields({ title: firstTitle }, { title: secondTitle, lat: NEARBY_LAT })).toHaveLength(1);
  });

  test.each([
    ['Alder Church', 'Alder Cemetery'],
    ['Alder County Jail', 'Alder County Courthouse'],
    ['John Alder House', 'Mary Alder House'],
    ['Alder School No. 1', 'Alder School No. 2'],
  ])('keeps "%s" apart from a nearby "%s"', (firstTitle, secondTitle) => {
    expect(mergeFields({ title: firstTitle }, { title: secondTitle, lat: NEARBY_LAT })).toHaveLength(2);
  });

  test('merges equal names 1 km apart', () => {
    expect(mergeFields({}, { lat: ONE_KM_AWAY_LAT })).toHaveLength(1);
  });

  test('keeps equal names 10 km apart', () => {
    expect(mergeFields({}, { lat: 40.09 })).toHaveLength(2);
  });

  test('merges different names that cite one National Register listing', () => {
    expect(mergeFields({ registerNumber: '1' }, { registerNumber: '1', title: 'Birch Works' })).toHaveLength(
      1,
    );
  });

  test('keeps a town apart from a house named after it', () => {
    expect(mergeFields({ title: 'Alder', subjectType: 'settlement' }, { title: 'Alder House' })).toHaveLength(
      2,
    );
  });

  test('keeps two signs with different texts apart, although both match one place', () => {
    const sign = { datasetId: 'signs', subjectType: 'sign' };
    expect(mergeFields({}, { ...sign, text: 'First text.' }, { ...sign, text: 'Second text.' })).toHaveLength(
      2,
    );
  });

  test('merges a sign that its dataset repeats', () => {
    const sign = { datasetId: 'signs', subjectType: 'sign' };
    expect(mergeFields(sign, sign)).toHaveLength(1);
  });

  test('keeps a missing sign apart from the place that it described', () => {
    expect(mergeFields({}, { subjectType: 'sign', status: 'missing' })).toHaveLength(2);
  });

  test('never merges a territory', () => {
    expect(mergeFields({}, { subjectType: 'territory' })).toHaveLength(2);
  });
});

describe('a merged entry', () => {
  test('has the inscription rather than a model-written story', () => {
    expect(mergeFields({ textType: 'ai_summary' }, { textType: 'inscription' })[0].textType).toBe(
      'inscription',
    );
  });

  test('has a full story rather than a one-line inscription', () => {
    expect(
      mergeFields({ textType: 'inscription', text: 'Built in 1850.' }, { textType: 'ai_summary' })[0]
        .textType,
    ).toBe('ai_summary');
  });

  test('keeps the id of the earliest dataset', () => {
    expect(mergeFields({ id: 'first', textType: 'listing' }, { id: 'second' })[0].id).toBe('first');
  });

  test('keeps the photos of the entry whose text is dropped', () => {
    const photos = [{ url: 'https://example.com/mill.jpg', credit: 'A. Birch, CC0' }];
    expect(mergeFields({ textType: 'listing', photos }, {})[0].photos).toEqual(photos);
  });

  test('is private property when any source says so', () => {
    expect(mergeFields({ textType: 'listing', isPrivateProperty: true }, {})[0].isPrivateProperty).toBe(true);
  });
});
