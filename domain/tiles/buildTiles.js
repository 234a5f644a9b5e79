// Divides marker summaries into quadtree leaves.
import { groupBy } from '../collections.js';
import { createDocument } from './createDocument.js';
import { getTilePath } from './documents.js';
import { describeMarkers } from './manifestCodec.js';
import { encodeSummaries } from './tileCodec.js';
import { getMarkerKey } from './tileKeys.js';

export const MAX_TILE_MARKER_COUNT = 300;

function buildLeaf(key, items) {
  // A fixed order gives the same markers the same version.
  items.sort((first, second) => (first.markerKey < second.markerKey ? -1 : 1));
  const summaries = items.map(({ summary }) => summary);
  const document = createDocument(getTilePath(key), encodeSummaries(summaries));
  return { document, entry: { key, version: document.version, ...describeMarkers(summaries) } };
}

function buildLeaves(key, items) {
  if (items.length <= MAX_TILE_MARKER_COUNT) return [buildLeaf(key, items)];
  const groups = groupBy(items, ({ markerKey }) => markerKey[key.length]);
  return [...groups].flatMap(([character, childItems]) => buildLeaves(key + character, childItems));
}

/** Returns `[{ entry, document }]` for the tiles at or below `tileKey`, which must contain every summary. */
export function buildTiles(tileKey, summaries) {
  if (summaries.length === 0) return [];
  return buildLeaves(
    tileKey,
    summaries.map((summary) => ({ summary, markerKey: getMarkerKey(summary) })),
  );
}
