// Checks a record's position against its stated region, and names a locality where the source has none.
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { feature } from 'topojson-client';

import { getBoundsAround } from '../../domain/geo.js';
import { loadGeography } from '../../functions/src/geography/geography.js';
import { countyTopology } from './counties.cjs';

// Outlines are generalized, and bridges, lighthouses and wrecks lie on or beyond a border.
const BORDER_TOLERANCES_M = [0, 2000, 10_000, 20_000];
const MAX_CITY_DISTANCE_M = 15_000;
const COUNTY_SUFFIXES = { Alaska: '', Louisiana: ' Parish', 'Puerto Rico': '', 'District of Columbia': '' };

export function formatCounty(countyName, region) {
  return countyName + (COUNTY_SUFFIXES[region] ?? ' County');
}

function listSurroundingPositions(position, distanceM) {
  const { north, south, east, west } = getBoundsAround(position, distanceM);
  return [position.lat, north, south].flatMap((lat) =>
    [position.lng, east, west].map((lng) => ({ lat, lng })),
  );
}

export async function createLocator() {
  const { findRegion, findNearestCity } = await loadGeography();
  const counties = feature(countyTopology, 'counties').features.map((county) => ({
    ...county,
    bbox: bbox(county),
  }));

  function isNearRegion(position, region) {
    return BORDER_TOLERANCES_M.some((distanceM) =>
      listSurroundingPositions(position, distanceM).some((nearby) => findRegion(nearby) === region),
    );
  }

  /** A nearby city; far from one, the park or forest in `areaName`, or else the county. */
  function findLocality({ lat, lng, areaName }, region) {
    const city = findNearestCity({ lat, lng }, region);
    if (city.distanceM <= MAX_CITY_DISTANCE_M) return city.name;
    if (areaName) return areaName;
    const county = counties.find((candidate) => booleanPointInPolygon([lng, lat], candidate));
    return county && findRegion({ lat, lng }) === region
      ? formatCounty(county.properties.name, region)
      : `${city.name} area`;
  }

  return { findRegion, isNearRegion, findLocality };
}
