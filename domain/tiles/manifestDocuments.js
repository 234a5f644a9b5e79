// Reads and writes the three manifests together, as `{ tileEntries, regionEntries }`, on the server.
import { decodeRegionManifest, encodeRegionManifest } from '../regionChunks/regionManifest.js';
import { createDocument } from './createDocument.js';
import { getManifestPath, MANIFEST_NAMES, VERSIONS_PATH } from './documents.js';
import { decodeManifest, encodeManifest } from './manifestCodec.js';
import { getTileLayer } from './tileKeys.js';

/** @param readDocument Resolves a path to the document's fields, or to null. */
export async function readManifests(readDocument) {
  const [active, inactive, regions] = await Promise.all(
    MANIFEST_NAMES.map((name) => readDocument(getManifestPath(name))),
  );
  return {
    tileEntries: [...decodeManifest(active), ...decodeManifest(inactive)],
    regionEntries: decodeRegionManifest(regions),
  };
}

/** Returns a Map from path to document. */
export function buildManifestDocuments({ tileEntries, regionEntries }) {
  const documents = new Map();
  const versions = {};
  for (const name of MANIFEST_NAMES) {
    const path = getManifestPath(name);
    const payload =
      name === 'regions'
        ? encodeRegionManifest(regionEntries)
        : encodeManifest(tileEntries.filter(({ key }) => getTileLayer(key) === name));
    documents.set(path, createDocument(path, payload));
    versions[name] = documents.get(path).version;
  }
  return documents.set(VERSIONS_PATH, createDocument(VERSIONS_PATH, JSON.stringify(versions)));
}
