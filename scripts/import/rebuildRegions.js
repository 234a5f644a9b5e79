// Rebuilds the download chunks of every region that changed since they were built. Until then a device gets
// the same markers from the old chunks and the update query, at the cost of more reads.
import chunk from 'lodash/chunk.js';

import { groupBy } from '../../domain/collections.js';
import { buildChunks, publishChunks } from '../../domain/regionChunks/buildChunks.js';
import { readManifests } from '../../domain/tiles/manifestDocuments.js';
import {
  createDocumentReader,
  readConsistently,
  readTiles,
  writeDocuments,
} from '../../functions/src/collection/derivedDocuments.js';
import { getMarkerReference, toMarker } from '../../functions/src/collection/markerDocument.js';

const READ_BATCH_SIZE = 1000;

/** The tiles list a region's markers; a query for them would scan the whole collection in the emulator. */
async function listStaleRegions(readDocument) {
  const { tileEntries, regionEntries } = await readManifests(readDocument);
  const staleEntries = regionEntries.filter(({ builtAt, updatedAt }) => builtAt !== updatedAt);
  if (staleEntries.length === 0) return [];
  const summaries = (await readTiles(tileEntries, readDocument)).flat();
  const summariesByRegion = groupBy(summaries, ({ region }) => region);
  return staleEntries.map((entry) => ({ ...entry, summaries: summariesByRegion.get(entry.name) ?? [] }));
}

async function readRegionMarkers(firestore, { name, summaries }) {
  const markers = [];
  for (const batch of chunk(summaries, READ_BATCH_SIZE)) {
    const snapshots = await firestore.getAll(...batch.map(({ id }) => getMarkerReference(firestore, id)));
    markers.push(...snapshots.map(toMarker));
  }
  // A moderator may have moved a marker since the tiles were read.
  return markers.filter(({ region }) => region === name);
}

async function rebuildRegion(firestore, { name, updatedAt }, markers) {
  const { documents: chunkDocuments, chunks } = buildChunks(name, markers);
  for (const [path, fields] of chunkDocuments) await firestore.doc(path).set(fields);
  const replacedPaths = await firestore.runTransaction(async (transaction) => {
    const readDocument = createDocumentReader({ firestore, transaction });
    const result = await publishChunks({ regionName: name, chunks, builtAt: updatedAt, readDocument });
    writeDocuments({ firestore, transaction, documents: result.documents });
    return result.replacedPaths;
  });
  // A deleted document counts toward the 10 MiB limit of a commit.
  for (const path of replacedPaths) await firestore.doc(path).delete();
}

/** Resolves to the number of regions rebuilt. */
export async function rebuildRegions({ firestore, onProgress }) {
  const regions = await readConsistently(firestore, listStaleRegions);
  for (const [regionIndex, region] of regions.entries()) {
    await rebuildRegion(firestore, region, await readRegionMarkers(firestore, region));
    onProgress({ stage: 'Building regions', completedCount: regionIndex + 1, totalCount: regions.length });
  }
  return regions.length;
}
