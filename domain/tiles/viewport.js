// Decides what the map draws: real pins when few enough, otherwise clusters, mostly from the manifest's counts.
import { removeDuplicateIds } from '../collections.js';
import { getLngSpanDegrees, isInBounds } from '../geo.js';
import { matchesFilter } from '../marker.js';
import { containsBounds, selectIntersecting } from './bounds.js';
import { clusterPoints } from './clusters.js';
import { countMarkers } from './manifestCodec.js';

export const MAX_PIN_COUNT = 200;
/** The most tiles that one viewport reads to show real pins. */
const MAX_PIN_TILE_COUNT = 40;
// A tile wider than this fraction of the viewport is too coarse to draw as one point.
const COARSE_TILE_FRACTION = 1 / 4;
const MAX_COARSE_TILE_COUNT = 24;

function getSizeDegrees({ bounds }) {
  return Math.max(bounds.east - bounds.west, bounds.north - bounds.south);
}

function selectEntriesToRead(entries, bounds, categories) {
  const minMarkerCount = entries
    .filter((entry) => containsBounds(bounds, entry.bounds))
    .reduce((sum, entry) => sum + countMarkers(entry, categories), 0);
  if (minMarkerCount <= MAX_PIN_COUNT && entries.length <= MAX_PIN_TILE_COUNT) return entries;
  return entries
    .filter((entry) => getSizeDegrees(entry) > getLngSpanDegrees(bounds) * COARSE_TILE_FRACTION)
    .sort((first, second) => getSizeDegrees(second) - getSizeDegrees(first))
    .slice(0, MAX_COARSE_TILE_COUNT);
}

/**
 * @param readTile Resolves an entry to its summaries, or to an empty list when the tile is unavailable.
 * @returns `{ markers, clusters }`
 */
export async function findViewportPins({ entries, bounds, filter, readTile }) {
  const { categories } = filter;
  const visibleEntries = selectIntersecting(entries, bounds).filter(
    (entry) => countMarkers(entry, categories) > 0,
  );
  const entriesToRead = selectEntriesToRead(visibleEntries, bounds, categories);
  const tiles = await Promise.all(entriesToRead.map(readTile));
  const isVisible = (marker) => isInBounds(marker, bounds) && matchesFilter(marker, filter);
  const markers = removeDuplicateIds(tiles.flatMap((summaries) => summaries.filter(isVisible)));

  const readEntries = new Set(entriesToRead.filter((_entry, index) => tiles[index].length > 0));
  const groups = visibleEntries
    .filter((entry) => !readEntries.has(entry) && isInBounds(entry, bounds))
    // The count of an unavailable tile that is larger than the viewport says nothing about what is in view.
    .filter((entry) => getSizeDegrees(entry) <= getLngSpanDegrees(bounds))
    .map((entry) => ({
      lat: entry.lat,
      lng: entry.lng,
      bounds: entry.bounds,
      count: countMarkers(entry, categories),
    }));

  if (groups.length === 0 && markers.length <= MAX_PIN_COUNT) return { markers, clusters: [] };
  return clusterPoints([...markers, ...groups], bounds);
}
