// The format of the bundled native land files: one index, and chunks of lands that lie close together.
// A land is `{ id, name, type, summary, source, sourceUrl, polygon }`, with a GeoJSON MultiPolygon.
import polyline from '@mapbox/polyline';

import { groupBy } from './collections.js';
import { getBoundsCenter, getEnclosingBounds, getLngSpanDegrees } from './geo.js';
import { buildNativeLandDescription } from './nativeLands.js';

export const INDEX_FILE_NAME = 'index';
/** Decimal places of a coordinate: 4 is about 11 m. */
export const COORDINATE_PRECISION = 4;
const MAX_CHUNK_LENGTH = 48_000;

export function getPolygonBounds(polygon) {
  return getEnclosingBounds(
    polygon.coordinates.flatMap(([outerRing]) => outerRing.map(([lng, lat]) => ({ lat, lng }))),
  );
}

function roundBounds(bounds) {
  return Object.fromEntries(
    Object.entries(bounds).map(([side, degrees]) => [side, Number(degrees.toFixed(COORDINATE_PRECISION))]),
  );
}

function encodeLand({ id, name, summary, polygon }) {
  const rings = polygon.coordinates.map((part) =>
    part.map((ring) => polyline.encode(ring, COORDINATE_PRECISION)),
  );
  return { id, name, summary, bounds: roundBounds(getPolygonBounds(polygon)), rings };
}

export function decodePolygon({ rings }) {
  const coordinates = rings.map((part) => part.map((ring) => polyline.decode(ring, COORDINATE_PRECISION)));
  return { type: 'MultiPolygon', coordinates };
}

/** The NativeLand that the entry screen shows and the `nativeLands` collection stores. */
export function toNativeLand({ id, name, type, summary, source, sourceUrl, polygon }) {
  return {
    id,
    name,
    type,
    description: buildNativeLandDescription({ type, summary }),
    source,
    sourceUrl,
    polygon,
  };
}

function getCombinedBounds(encodedLands) {
  const corners = encodedLands.flatMap(({ bounds }) => [
    { lat: bounds.north, lng: bounds.west },
    { lat: bounds.south, lng: bounds.east },
  ]);
  return roundBounds(getEnclosingBounds(corners));
}

/** Halves a group along its longer axis until each part fits MAX_CHUNK_LENGTH. */
function splitByPosition(encodedLands) {
  if (encodedLands.length === 1 || JSON.stringify(encodedLands).length <= MAX_CHUNK_LENGTH)
    return [encodedLands];
  const bounds = getCombinedBounds(encodedLands);
  const axis = getLngSpanDegrees(bounds) > bounds.north - bounds.south ? 'lng' : 'lat';
  const sortedLands = [...encodedLands].sort(
    (first, second) => getBoundsCenter(first.bounds)[axis] - getBoundsCenter(second.bounds)[axis],
  );
  const middleIndex = Math.floor(sortedLands.length / 2);
  return [sortedLands.slice(0, middleIndex), sortedLands.slice(middleIndex)].flatMap(splitByPosition);
}

/** Returns `{ [fileName]: JSON text }`. A chunk states the type and source that all its lands share. */
export function buildNativeLandFiles(lands, { isSample }) {
  const groups = groupBy(lands, ({ type, source }) => `${type} ${source}`);
  const chunks = [...groups.values()].flatMap((group) => {
    const [{ type, source, sourceUrl }] = group;
    return splitByPosition(group.map(encodeLand)).map((part) => ({ type, source, sourceUrl, lands: part }));
  });
  const chunkHeaders = chunks.map((chunk, index) => ({
    fileName: `chunk_${index}`,
    bounds: getCombinedBounds(chunk.lands),
    ids: chunk.lands.map((land) => land.id),
  }));
  return Object.fromEntries([
    [INDEX_FILE_NAME, JSON.stringify({ isSample, chunks: chunkHeaders })],
    ...chunks.map((chunk, index) => [chunkHeaders[index].fileName, JSON.stringify(chunk)]),
  ]);
}
