// Groups marker changes into batches that each fit one Firestore transaction.
import sortBy from 'lodash/sortBy.js';

import { createTileFinder, getMarkerKey } from '../../domain/tiles/tileKeys.js';

// A commit may have 10 MiB with its index entries, and in the emulator 4 MiB without them. These limits leave
// room for the manifests and for the tiles that a batch adds.
const MAX_BATCH_MARKER_COUNT = 1000;
const MAX_BATCH_BYTES = 2_000_000;
const BYTES_PER_TILE = 100_000;

function isFull({ markers, tileKeys, byteCount }) {
  return (
    markers.length === MAX_BATCH_MARKER_COUNT || byteCount + tileKeys.size * BYTES_PER_TILE >= MAX_BATCH_BYTES
  );
}

/**
 * @param changes `[{ previousMarker, marker }]`.
 * @returns Lists of markers. Neighbours share a batch, so that a tile is rewritten about once.
 */
export function planBatches(changes, tileEntries) {
  const findTileKey = createTileFinder(tileEntries);
  const batches = [];
  for (const { previousMarker, marker } of sortBy(changes, (change) => getMarkerKey(change.marker))) {
    if (batches.length === 0 || isFull(batches.at(-1))) {
      batches.push({ markers: [], tileKeys: new Set(), byteCount: 0 });
    }
    const batch = batches.at(-1);
    batch.markers.push(marker);
    batch.tileKeys.add(findTileKey(marker));
    if (previousMarker) batch.tileKeys.add(findTileKey(previousMarker));
    batch.byteCount += Buffer.byteLength(JSON.stringify(marker));
  }
  return batches.map(({ markers }) => markers);
}
