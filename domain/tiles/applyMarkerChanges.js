// Computes the tiles and manifests that change when markers are created or edited.
import { groupBy } from '../collections.js';
import { toMarkerSummary } from '../marker.js';
import { updateRegionEntries } from '../regionChunks/regionManifest.js';
import { buildTiles } from './buildTiles.js';
import { getTilePath } from './documents.js';
import { buildManifestDocuments, readManifests } from './manifestDocuments.js';
import { decodeTile } from './tileCodec.js';
import { createTileFinder } from './tileKeys.js';

async function updateTiles({ entries, previousMarkers, markers, readDocument }) {
  const findTileKey = createTileFinder(entries);
  const changedIds = new Set(markers.map(({ id }) => id));
  const addedSummariesByKey = groupBy(markers.map(toMarkerSummary), findTileKey);
  const entriesByKey = new Map(entries.map((entry) => [entry.key, entry]));
  const documents = new Map();

  async function updateTile(tileKey) {
    const path = getTilePath(tileKey);
    const storedSummaries = entriesByKey.has(tileKey) ? decodeTile(await readDocument(path)) : [];
    const summaries = [
      ...storedSummaries.filter(({ id }) => !changedIds.has(id)),
      ...(addedSummariesByKey.get(tileKey) ?? []),
    ];
    // The tile stays deleted if it is now empty or split.
    entriesByKey.delete(tileKey);
    documents.set(path, null);
    for (const { entry, document } of buildTiles(tileKey, summaries)) {
      entriesByKey.set(entry.key, entry);
      documents.set(getTilePath(entry.key), document);
    }
  }

  const tileKeys = new Set([...previousMarkers.map(findTileKey), ...addedSummariesByKey.keys()]);
  await Promise.all([...tileKeys].map(updateTile));
  return { entries: [...entriesByKey.values()], documents };
}

/**
 * @param changes `[{ previousMarker, marker }]` with distinct ids; `previousMarker` is null for a new marker.
 * @param readDocument Resolves a path to the document's fields, or to null.
 * @returns `{ updatedAt, documents }`. In the transaction that made the reads, store each marker with exactly
 *   this `updatedAt`, and `documents`: a Map from path to the new fields, or to null for a deletion.
 */
export async function applyMarkerChanges({ changes, nowMs, readDocument }) {
  const { tileEntries, regionEntries } = await readManifests(readDocument);
  // Devices ask for changes after the last `updatedAt` they saw, so it must increase whatever the clock says.
  const updatedAt = Math.max(nowMs, ...regionEntries.map((entry) => entry.updatedAt + 1));
  const previousMarkers = changes.map(({ previousMarker }) => previousMarker).filter(Boolean);
  const markers = changes.map(({ marker }) => ({ ...marker, updatedAt }));
  const tiles = await updateTiles({ entries: tileEntries, previousMarkers, markers, readDocument });
  const manifestDocuments = buildManifestDocuments({
    tileEntries: tiles.entries,
    regionEntries: updateRegionEntries(regionEntries, { previousMarkers, markers, updatedAt }),
  });
  return { updatedAt, documents: new Map([...tiles.documents, ...manifestDocuments]) };
}
