// Writes markers to a test database and reads back both `markers` and the documents derived from it.
import sortBy from 'lodash/sortBy.js';

import { decodeChunk } from '../../domain/regionChunks/chunkCodec.js';
import { decodeTile } from '../../domain/tiles/tileCodec.js';
import { toMarker } from '../../functions/src/collection/markerDocument.js';
import { writeMarker } from '../../functions/src/collection/writeMarker.js';

async function listSnapshots(firestore, ...collectionNames) {
  const results = await Promise.all(collectionNames.map((name) => firestore.collection(name).get()));
  return results.flatMap(({ docs }) => docs);
}

export function writeAsModerator(firestore, marker) {
  return firestore.runTransaction((transaction) => writeMarker({ firestore, transaction, marker }));
}

export async function listStoredMarkers(firestore) {
  return sortBy((await listSnapshots(firestore, 'markers')).map(toMarker), 'id');
}

/** Reads whole collections, so a tile that should have been deleted shows as duplicates. */
export async function listTileSummaries(firestore) {
  const snapshots = await listSnapshots(firestore, 'tiles', 'inactiveTiles');
  return sortBy(
    snapshots.flatMap((snapshot) => decodeTile(snapshot.data())),
    'id',
  );
}

export async function listChunkMarkers(firestore) {
  const snapshots = await listSnapshots(firestore, 'regionChunks');
  return sortBy(
    snapshots.flatMap((snapshot) => decodeChunk(snapshot.get('payload'))),
    'id',
  );
}
