// A layer's manifest has one entry per tile: `{ key, version, bounds, lat, lng, categoryCounts }`.
// `bounds` encloses the tile's markers, `lat` and `lng` are their centroid, and the counts follow CATEGORIES.
import { CATEGORIES } from '../marker.js';
import { getPayload } from './documents.js';
import { getTileCell } from './tileKeys.js';

// Coordinates are stored as whole steps across the tile's cell. A power of two keeps the arithmetic exact.
const STEP_COUNT = 64;

/** The `bounds`, centroid and `categoryCounts` of one or more markers. */
export function describeMarkers(markers) {
  const bounds = { north: -90, south: 90, east: -180, west: 180 };
  const categoryCounts = CATEGORIES.map(() => 0);
  let [latSum, lngSum] = [0, 0];
  for (const { lat, lng, category } of markers) {
    bounds.north = Math.max(bounds.north, lat);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.west = Math.min(bounds.west, lng);
    latSum += lat;
    lngSum += lng;
    categoryCounts[CATEGORIES.indexOf(category)] += 1;
  }
  return { bounds, lat: latSum / markers.length, lng: lngSum / markers.length, categoryCounts };
}

/** The number of an entry's markers in `categories`, where an empty list means all. */
export function countMarkers({ categoryCounts }, categories = []) {
  let markerCount = 0;
  for (let index = 0; index < CATEGORIES.length; index += 1) {
    if (categories.length === 0 || categories.includes(CATEGORIES[index]))
      markerCount += categoryCounts[index];
  }
  return markerCount;
}

function encodeEntry({ key, version, bounds, lat, lng, categoryCounts }) {
  const cell = getTileCell(key);
  const stepDegrees = cell.sizeDegrees / STEP_COUNT;
  const roundToStep = (degrees, start) => Math.round((degrees - start) / stepDegrees);
  function roundOutward(degrees, start, direction) {
    const step = roundToStep(degrees, start);
    const isEnclosing = direction * (start + step * stepDegrees) >= direction * degrees;
    return isEnclosing ? step : step + direction;
  }
  return [
    key,
    version,
    roundOutward(bounds.north, cell.south, 1),
    roundOutward(bounds.south, cell.south, -1),
    roundOutward(bounds.east, cell.west, 1),
    roundOutward(bounds.west, cell.west, -1),
    roundToStep(lat, cell.south),
    roundToStep(lng, cell.west),
    ...categoryCounts,
  ];
}

function decodeEntry(row) {
  const { south, west, sizeDegrees } = getTileCell(row[0]);
  const stepDegrees = sizeDegrees / STEP_COUNT;
  return {
    key: row[0],
    version: row[1],
    bounds: {
      north: south + row[2] * stepDegrees,
      south: south + row[3] * stepDegrees,
      east: west + row[4] * stepDegrees,
      west: west + row[5] * stepDegrees,
    },
    lat: south + row[6] * stepDegrees,
    lng: west + row[7] * stepDegrees,
    categoryCounts: row.slice(8),
  };
}

export function encodeManifest(entries) {
  const sortedEntries = [...entries].sort((first, second) => (first.key < second.key ? -1 : 1));
  return JSON.stringify(sortedEntries.map(encodeEntry));
}

/** A manifest that does not exist (`null`) has no entries. */
export function decodeManifest(document) {
  return document ? JSON.parse(getPayload(document)).map(decodeEntry) : [];
}
