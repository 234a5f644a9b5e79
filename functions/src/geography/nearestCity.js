// Chooses the city that a person at a position would name. The table has only centres, so each city is
// modelled as a circle whose area follows its population.
import { around } from 'geokdbush';
import KDBush from 'kdbush';

import { getDistanceM } from '../../../domain/geo.js';

const CANDIDATE_COUNT = 24;
const AREA_PER_RESIDENT_M2 = 650;
const MIN_POPULATION = 500;

/** Lowest is best: -1 at a city's centre, 0 at its edge, and the distance from the edge outside it. */
function scoreCity(city, position) {
  const radiusM = Math.sqrt((Math.max(city.population, MIN_POPULATION) * AREA_PER_RESIDENT_M2) / Math.PI);
  const distanceM = getDistanceM(position, city);
  return distanceM < radiusM ? distanceM / radiusM - 1 : distanceM - radiusM;
}

export function createCityIndex(cities) {
  const index = new KDBush(cities.length);
  for (const { lat, lng } of cities) index.add(lng, lat);
  index.finish();

  function listClosestCities({ lat, lng }, count) {
    return around(index, lng, lat, count).map((cityIndex) => cities[cityIndex]);
  }

  function chooseCity(position) {
    const [{ city }] = listClosestCities(position, CANDIDATE_COUNT)
      .map((candidate) => ({ city: candidate, score: scoreCity(candidate, position) }))
      .sort((first, second) => first.score - second.score);
    return { name: city.name, region: city.region, distanceM: Math.round(getDistanceM(position, city)) };
  }

  return { listClosestCities, chooseCity };
}
