// The `regions` manifest: what each region holds, and the chunks that a download reads.
import { groupBy } from '../collections.js';
import { getEnclosingBounds } from '../geo.js';
import { CATEGORIES, isTerritoryMarker } from '../marker.js';
import { listCorners } from '../tiles/bounds.js';
import { getPayload } from '../tiles/documents.js';
import { countMarkerBytes, getMarkerChecksum } from './chunkCodec.js';

/** A region's name in characters that are safe in document ids and file names, as in `New-Mexico`. */
export function getRegionId(regionName) {
  const escapeCharacter = (character) => (character === ' ' ? '-' : `_${character.charCodeAt(0)}_`);
  return regionName.replace(/[^A-Za-z0-9]/g, escapeCharacter);
}

export function getRegionName(regionId) {
  return regionId.replace(/-|_(\d+)_/g, (_match, code) => (code ? String.fromCharCode(Number(code)) : ' '));
}

function createRegionEntry(name) {
  return {
    name,
    bounds: null,
    // Active markers.
    markerCount: 0,
    // Active markers that can be visited, which excludes territories.
    countsByCategory: Object.fromEntries(CATEGORIES.map((category) => [category, 0])),
    byteCount: 0,
    checksum: 0,
    // `[{ version, byteCount }]`. They hold every change up to `builtAt`; later ones are read from `markers`.
    chunks: [],
    builtAt: 0,
    updatedAt: 0,
  };
}

function adjustTotals(entry, markers, sign) {
  entry.checksum += sign * getMarkerChecksum(markers);
  for (const marker of markers) {
    entry.byteCount += sign * countMarkerBytes(marker);
    if (marker.status !== 'active') continue;
    entry.markerCount += sign;
    if (!isTerritoryMarker(marker)) entry.countsByCategory[marker.category] += sign;
  }
}

/** Returns the entries after `markers` replace `previousMarkers`. */
export function updateRegionEntries(entries, { previousMarkers, markers, updatedAt }) {
  const entriesByName = new Map(structuredClone(entries).map((entry) => [entry.name, entry]));
  const removedByName = groupBy(previousMarkers, ({ region }) => region);
  const addedByName = groupBy(markers, ({ region }) => region);
  for (const name of new Set([...removedByName.keys(), ...addedByName.keys()].filter(Boolean))) {
    const entry = entriesByName.get(name) ?? createRegionEntry(name);
    const addedMarkers = addedByName.get(name) ?? [];
    adjustTotals(entry, removedByName.get(name) ?? [], -1);
    adjustTotals(entry, addedMarkers, 1);
    const bounds = getEnclosingBounds([...(entry.bounds ? listCorners(entry.bounds) : []), ...addedMarkers]);
    entriesByName.set(name, { ...entry, bounds, updatedAt });
  }
  return [...entriesByName.values()];
}

/** Whether a downloaded region is whole and equals its manifest entry, which may be undefined. */
export function isRegionCurrent(region, entry) {
  return !region.isDamaged && region.checksum === entry?.checksum;
}

export function encodeRegionManifest(entries) {
  return JSON.stringify([...entries].sort((first, second) => (first.name < second.name ? -1 : 1)));
}

/** A manifest that does not exist (`null`) has no entries. */
export function decodeRegionManifest(document) {
  return document ? JSON.parse(getPayload(document)) : [];
}
