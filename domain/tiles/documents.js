// Paths and format of the documents that the server derives from `markers`.
// Each is `{ formatVersion, version, payload }`, where `payload` is JSON text and `version` is its checksum.
import { AppError } from '../errors.js';
import { getTileLayer } from './tileKeys.js';

export const FORMAT_VERSION = 1;
export const MANIFEST_NAMES = ['active', 'inactive', 'regions'];
/** Holds the version of each manifest, so that one small read shows whether anything changed. */
export const VERSIONS_PATH = 'manifests/versions';

export function getManifestPath(manifestName) {
  return `manifests/${manifestName}`;
}

export function getTilePath(tileKey) {
  return `${getTileLayer(tileKey) === 'active' ? 'tiles' : 'inactiveTiles'}/${tileKey}`;
}

/** A chunk's id contains its version, so an import never changes a chunk under a running download. */
export function getChunkPath(regionId, chunkVersion) {
  return `regionChunks/${regionId}_${chunkVersion}`;
}

export function getPayload({ formatVersion, payload }) {
  if (formatVersion === FORMAT_VERSION) return payload;
  throw new AppError(
    'failed-precondition',
    `formatVersion must be ${FORMAT_VERSION}, received ${formatVersion}`,
    {
      userMessage: 'Update Wayside to load the latest markers.',
    },
  );
}

/** Returns `{ active, inactive, regions }`, or no versions for a document that does not exist (`null`). */
export function decodeVersions(document) {
  return document ? JSON.parse(getPayload(document)) : {};
}
