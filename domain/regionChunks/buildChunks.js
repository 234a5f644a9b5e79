// Builds a region's chunk documents, and the manifest change that publishes them.
import { createDocument } from '../tiles/createDocument.js';
import { getChunkPath } from '../tiles/documents.js';
import { buildManifestDocuments, readManifests } from '../tiles/manifestDocuments.js';
import { countBytes, encodeChunk, splitIntoChunks } from './chunkCodec.js';
import { getRegionId } from './regionManifest.js';

/**
 * @param markers Every marker of the region, of any status, with its stored `updatedAt`.
 * @returns `documents`, a Map from path to fields, and `chunks` for `publishChunks`.
 */
export function buildChunks(regionName, markers) {
  const documents = splitIntoChunks(markers).map((chunkMarkers) =>
    createDocument(`a chunk of ${regionName}`, encodeChunk(chunkMarkers)),
  );
  const regionId = getRegionId(regionName);
  return {
    documents: new Map(documents.map((document) => [getChunkPath(regionId, document.version), document])),
    chunks: documents.map(({ version, payload }) => ({ version, byteCount: countBytes(payload) })),
  };
}

/**
 * Call this in a transaction once the chunk documents are stored.
 *
 * @param builtAt The `updatedAt` of the region's manifest entry, read before its markers were.
 * @returns `documents`, a Map from path to the manifests' new fields, and the `replacedPaths` to delete afterwards.
 */
export async function publishChunks({ regionName, chunks, builtAt, readDocument }) {
  const manifests = await readManifests(readDocument);
  const entry = manifests.regionEntries.find(({ name }) => name === regionName);
  const replacedPaths = entry.chunks
    .filter((previous) => !chunks.some(({ version }) => version === previous.version))
    .map(({ version }) => getChunkPath(getRegionId(regionName), version));
  Object.assign(entry, { chunks, builtAt });
  return { documents: buildManifestDocuments(manifests), replacedPaths };
}
