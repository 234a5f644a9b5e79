// Applies changed markers to a region's chunks by writing new files for those that lose or gain one.
import minBy from 'lodash/minBy.js';

import { groupBy } from '../../../domain/collections.js';
import { getDistanceM, isInBounds } from '../../../domain/geo.js';
import { encodeChunk, splitIntoChunks, TARGET_CHUNK_BYTES } from '../../../domain/regionChunks/chunkCodec.js';

// Above the target, so that a small change does not split a full chunk.
const MAX_PAYLOAD_LENGTH = 1.25 * TARGET_CHUNK_BYTES;

function encodePayloads(markers) {
  if (markers.length === 0) return [];
  const payload = encodeChunk(markers);
  return payload.length <= MAX_PAYLOAD_LENGTH ? [payload] : splitIntoChunks(markers).map(encodeChunk);
}

function findNearestChunk(chunks, marker) {
  return (
    chunks.find(({ bounds }) => isInBounds(marker, bounds)) ??
    minBy(chunks, (chunk) => getDistanceM(marker, chunk))
  );
}

/** Resolves to the next chunks. An unreadable chunk loses its markers, which the region's checksum reveals. */
export async function applyChanges({ regionFiles, createId, regionName, chunks, changedMarkers }) {
  const changedIds = new Set(changedMarkers.map(({ id }) => id));
  const isUnchanged = ({ id }) => !changedIds.has(id);
  const addedMarkers = changedMarkers.filter(({ region }) => region === regionName);
  const nextChunks = [];

  async function writeChunks(markers) {
    for (const payload of encodePayloads(markers)) {
      nextChunks.push(await regionFiles.writeChunk({ regionName, name: createId() }, payload));
    }
  }

  if (chunks.length === 0) await writeChunks(addedMarkers);
  const additionsByChunk = groupBy(addedMarkers, (marker) => findNearestChunk(chunks, marker));
  for (const chunk of chunks) {
    const additions = additionsByChunk.get(chunk) ?? [];
    if (additions.length === 0 && (await regionFiles.readSummaries(chunk))?.every(isUnchanged)) {
      nextChunks.push(chunk);
    } else {
      const storedMarkers = (await regionFiles.readMarkers(chunk)) ?? [];
      await writeChunks([...storedMarkers.filter(isUnchanged), ...additions]);
    }
  }
  return nextChunks;
}
