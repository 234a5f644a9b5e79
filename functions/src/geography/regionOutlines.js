// State and province outlines: the Census Bureau's for the United States, Natural Earth's for Canada.
import { bbox } from '@turf/bbox';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { feature } from 'topojson-client';

import { findRegionByCode, findRegionByName } from '../../../domain/regions.js';
import { northAmericaTopology, unitedStatesTopology } from './topologies.cjs';

// The filter drops two territories that have other names here. They are islands and need no outline.
const states = feature(unitedStatesTopology, 'states')
  .features.map(({ properties, geometry }) => ({ name: properties.name, geometry }))
  .filter(({ name }) => findRegionByName(name));
const provinces = feature(northAmericaTopology, 'subunits')
  .features.filter(({ properties }) => properties.gu === 'CAN')
  .map(({ id, geometry }) => ({ name: findRegionByCode(id).name, geometry }));
const outlines = [...states, ...provinces].map(({ name, geometry }) => ({
  name,
  geometry: { ...geometry, bbox: bbox(geometry) },
}));

/** The name of the state or province whose outline contains the position, or null. */
export function findOutlinedRegion({ lat, lng }) {
  return outlines.find(({ geometry }) => booleanPointInPolygon([lng, lat], geometry))?.name ?? null;
}
