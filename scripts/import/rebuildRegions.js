// Rebuilds the download chunks of every region that changed since they were built. Until then a device gets
// the same markers from the old chunks and the update query, at the cost of more reads.
import chunk from 'lodash/chunk.js';

import { buildChunks, publishChunks } from '../../domain/regionChunks/buildChunks.js';
import { readManifests } from '../../domain/tiles/manifestDocuments.js';
import {
  createDocumentReader,
  readConsistently,
  writeDocuments,
} from '../../functions/src/collection/derivedDocuments.js';
import { toMarker } from '../../functions/src/collection/markerDocument.js';

// The most values that Firestore allows in an `in` filter.
const REGIONS_PER_QUERY = 30;

async function readMarkersByRegion(firestore, regionNames) {
  const markersByRegion = new Map(regionNames.map((name) => [name, []]));
  for await (const snapshot of firestore.collection('markers').where('region', 'in', regionNames).stream()) {
    const marker = toMarker(snapshot);
    markersByRegion.get(marker.region).push(marker);
  }
  return markersByRegion;
}

async function rebuildRegion(firestore, { name, updatedAt }, markers) {
  const { documents: chunkDocuments, chunks } = buildChunks(name, markers);
  for (const [path, fields] of chunkDocuments) await firestore.doc(path).set(fields);
  await firestore.runTransaction(async (transaction) => {
    const readDocument = createDocumentReader({ firestore, transaction });
    const documents = await publishChunks({ regionName: name, chunks, builtAt: updatedAt, readDocument });
    writeDocuments({ firestore, transaction, documents });
  });
}

/** Resolves to the number of regions rebuilt. */
export async function rebuildRegions({ firestore, onProgress }) {
  const { regionEntries } = await readConsistently(firestore, readManifests);
  const staleEntries = regionEntries.filter(({ builtAt, updatedAt }) => builtAt !== updatedAt);
  let completedCount = 0;
  for (const entries of chunk(staleEntries, REGIONS_PER_QUERY)) {
    const regionNames = entries.map(({ name }) => name);
    const markersByRegion = await readMarkersByRegion(firestore, regionNames);
    for (const entry of entries) {
      await rebuildRegion(firestore, entry, markersByRegion.get(entry.name));
      completedCount += 1;
      onProgress({ stage: 'Building regions', completedCount, totalCount: staleEntries.length });
    }
  }
  return completedCount;
}
