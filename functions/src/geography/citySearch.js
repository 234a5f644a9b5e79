// Finds cities of the covered regions by name, optionally followed by a region: "portland, me".
import { getDistanceM } from '../../../domain/geo.js';
import { findRegionByName } from '../../../domain/regions.js';
import { normalizeTitle } from '../../../domain/titles.js';

const MAX_RESULT_COUNT = 10;
// Within this distance of the origin, population matters more than distance.
const LOCAL_DISTANCE_M = 100_000;

function splitWords(text) {
  return normalizeTitle(text).split(' ').filter(Boolean);
}

function getProminence(city, origin) {
  return Math.sqrt(city.population + 1) / (LOCAL_DISTANCE_M + (origin ? getDistanceM(origin, city) : 0));
}

export function createCitySearch(cities) {
  const entries = cities
    .filter((city) => !city.isDistrict && findRegionByName(city.region))
    .map((city) => ({
      city,
      nameWords: splitWords(city.name),
      allWords: splitWords(`${city.name} ${city.region} ${findRegionByName(city.region).code}`),
    }));

  return function searchCities({ query, origin }) {
    const queryWords = splitWords(query);
    if (queryWords.length === 0) return [];
    const hasPrefix = (words, prefix) => words.some((word) => word.startsWith(prefix));
    return entries
      .filter(({ nameWords }) => hasPrefix(nameWords, queryWords[0]))
      .filter(({ allWords }) => queryWords.every((queryWord) => hasPrefix(allWords, queryWord)))
      .map(({ city }) => ({ city, prominence: getProminence(city, origin) }))
      .sort((first, second) => second.prominence - first.prominence)
      .slice(0, MAX_RESULT_COUNT)
      .map(({ city: { name, region, lat, lng } }) => ({ name, region, lat, lng }));
  };
}
