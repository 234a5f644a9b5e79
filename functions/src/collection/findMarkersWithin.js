// Finds the markers around a position by reading the few tiles that can hold them.
import sortBy from 'lodash/sortBy.js';

import { getBoundsAround, getDistanceM } from '../../../domain/geo.js';
import { selectIntersecting } from '../../../domain/tiles/bounds.js';
import { readManifests } from '../../../domain/tiles/manifestDocuments.js';
import { readConsistently, readTiles } from './derivedDocuments.js';

/** Resolves to marker summaries of every status, nearest first. */
export function findMarkersWithin({ firestore, origin, radiusM }) {
  const bounds = getBoundsAround(origin, radiusM);
  return readConsistently(firestore, async (readDocument) => {
    const { tileEntries } = await readManifests(readDocument);
    const tiles = await readTiles(selectIntersecting(tileEntries, bounds), readDocument);
    const markers = tiles.flat().filter((marker) => getDistanceM(origin, marker) <= radiusM);
    return sortBy(markers, (marker) => getDistanceM(origin, marker));
  });
}
