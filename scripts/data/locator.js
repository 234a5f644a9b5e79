// Checks a record's position against its stated region, and names a locality where the source has none.
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { feature } from 'topojson-client';

import { getBoundsAround } from '../../domain/geo.js';
import { findRegionByName } from '../../domain/regions.js';
import { loadGeography } from '../../functions/src/geography/geography.js';
import { countyTopology } from './counties.cjs';

// Outlines are generalized, and bridges, lighthouses and wrecks lie on or beyond a border.
const BORDER_TOLERANCES_M = [0, 2000, 10_000, 20_000];
const MAX_CITY_DISTANCE_M = 15_000;
const REGIONS_WITHOUT_COUNTIES = [
  'Alaska',
  'American Samoa',
  'District of Columbia',
  'Guam',
  'Northern Mariana Islands',
  'Puerto Rico',
  'U.S. Virgin Islands',
];

/** "Nye County" or "Allen Parish". Null for other kinds of division, such as "Richmond (city)". */
export function formatCounty(countyName, region) {
  if (!countyName || countyName.includes('(') || REGIONS_WITHOUT_COUNTIES.includes(region)) return null;
  return `${countyName} ${region === 'Louisiana' ? 'Parish' : 'County'}`;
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

  function findNearbyRegion(position, isAccepted) {
    for (const distanceM of BORDER_TOLERANCES_M) {
      const match = listSurroundingPositions(position, distanceM).find((nearby) =>
        isAccepted(findRegion(nearby)),
      );
      if (match) return findRegion(match);
    }
    return null;
  }

  /** The stated region if the position is in or near it; with none stated, any covered region. Or null. */
  function resolveRegion(position, statedRegion) {
    return findNearbyRegion(position, (name) => findRegionByName(name) && name === (statedRegion ?? name));
  }

  /** A nearby city; far from one, the park or forest in `areaName`, or else the county. */
  function findLocality({ lat, lng, areaName }, region) {
    const city = findNearestCity({ lat, lng }, region);
    // GeoNames lists some First Nations communities with their reserve number: "Cross Lake 19A".
    const cityName = city.name.replace(/ \d+\w?$/, '');
    if (city.distanceM <= MAX_CITY_DISTANCE_M) return cityName;
    if (areaName) return areaName;
    const county = counties.find((candidate) => booleanPointInPolygon([lng, lat], candidate));
    if (!county || findRegion({ lat, lng }) !== region) return `${cityName} area`;
    return formatCounty(county.properties.name, region) ?? county.properties.name;
  }

  return { resolveRegion, findLocality };
}
