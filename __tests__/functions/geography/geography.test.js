import { REGIONS } from '../../../domain/regions.js';
import { loadGeography } from '../../../functions/src/geography/geography.js';
import { createGeographyFunctions } from '../../../functions/src/geography/index.js';
import { runCallable } from '../../support/runCallable.js';

const functions = createGeographyFunctions({});
const getNearestCity = (data) => runCallable(functions.getNearestCity, { data });
const searchCities = (data) => runCallable(functions.searchCities, { data });

describe('findRegion', () => {
  test.each([
    ['New York', 40.7033, -74.017],
    ['Michigan', 42.33, -83.04],
    ['Ontario', 42.31, -83.03],
    ['Alaska', 52.9, 173.2],
    ['U.S. Virgin Islands', 18.34, -64.93],
    ['United Kingdom', 51.5, -0.12],
    ['France', 48.85, 2.35],
    ['Hawaii', 22, -150],
  ])('answers %s at %d, %d', async (expected, lat, lng) => {
    expect((await loadGeography()).findRegion({ lat, lng })).toBe(expected);
  });
});

describe('getNearestCity', () => {
  test.each([
    ['Times Square', 'New York City', 40.758, -73.985],
    ['Flatbush', 'New York City', 40.65, -73.95],
    ['Hoboken', 'Hoboken', 40.745, -74.03],
    ['Barton Springs', 'Austin', 30.264, -97.771],
    ['Harvard Yard', 'Cambridge', 42.374, -71.118],
    ['Westminster', 'London', 51.4975, -0.1357],
    ['Little Round Top', 'Gettysburg', 39.792, -77.2367],
  ])('at %s answers %s', async (_, expected, lat, lng) => {
    expect((await getNearestCity({ lat, lng })).name).toBe(expected);
  });

  test('reports the distance to a remote city', async () => {
    expect((await getNearestCity({ lat: 39, lng: -117 })).distanceM).toBeGreaterThan(100_000);
  });

  test('stays in the region of the position', async () => {
    expect((await getNearestCity({ lat: 52.9, lng: 173.2 })).region).toBe('Alaska');
  });

  test('has a city for every covered region', async () => {
    const { findNearestCity } = await loadGeography();
    const names = REGIONS.map(({ name }) => name);
    expect(names.map((name) => findNearestCity({ lat: 0, lng: 0 }, name).region)).toEqual(names);
  });

  test('refuses a latitude out of range', async () => {
    await expect(getNearestCity({ lat: 91, lng: 0 })).rejects.toMatchObject({ code: 'invalid-argument' });
  });
});

describe('searchCities', () => {
  test('ranks the namesake near the origin first', async () => {
    const [city] = await searchCities({ query: 'fredericksb', origin: { lat: 30.27, lng: -97.74 } });
    expect(city).toMatchObject({ name: 'Fredericksburg', region: 'Texas' });
  });

  test('ranks by population without an origin', async () => {
    expect((await searchCities({ query: 'portland', origin: null }))[0].region).toBe('Oregon');
  });

  test('accepts a region code after the name', async () => {
    expect((await searchCities({ query: 'Portland, ME' }))[0].region).toBe('Maine');
  });

  test('finds nothing for punctuation alone', async () => {
    expect(await searchCities({ query: '.*' })).toEqual([]);
  });
});
