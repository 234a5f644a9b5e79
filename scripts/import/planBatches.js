// Groups marker changes into batches that each fit one Firestore transaction.
import sortBy from 'lodash/sortBy.js';

import { createTileFinder } from '../../domain/tiles/applyMarkerChanges.js';
import { getMarkerKey } from '../../domain/tiles/tileKeys.js';

// A transaction may write 10 MiB, counting index entries. The rest is left for the manifests.
const MAX_BATCH_BYTES = 7_000_000;
const INDEX_BYTES_PER_MARKER = 5000;
const BYTES_PER_TILE = 150_000;

/**
 * @param changes `[{ previousMarker, marker }]`.
 * @returns Lists of markers. Neighbours share a batch, so that a tile is rewritten about once.
 */
export function planBatches(changes, tileEntries) {
  const findTileKey = createTileFinder(tileEntries);
  const isFull = (batch) => batch.byteCount + batch.tileKeys.size * BYTES_PER_TILE >= MAX_BATCH_BYTES;
  const batches = [];
  for (const { previousMarker, marker } of sortBy(changes, (change) => getMarkerKey(change.marker))) {
    if (batches.length === 0 || isFull(batches.at(-1))) {
      batches.push({ markers: [], tileKeys: new Set(), byteCount: 0 });
    }
    const batch = batches.at(-1);
    batch.markers.push(marker);
    batch.tileKeys.add(findTileKey(marker));
    if (previousMarker) batch.tileKeys.add(findTileKey(previousMarker));
    batch.byteCount += Buffer.byteLength(JSON.stringify(marker)) + INDEX_BYTES_PER_MARKER;
  }
  return batches.map(({ markers }) => markers);
}
