// A region chunk holds whole markers from one compact area, as rows.
import { describeMarkers } from '../tiles/manifestCodec.js';

/** Small enough to parse within one frame on a phone; large enough that Texas takes under 100 reads. */
export const TARGET_CHUNK_BYTES = 400_000;

const CHECKSUM_MODULUS = 1_000_000_007;
const FIELDS = [
  'id',
  'title',
  'category',
  'text',
  'textType',
  'lat',
  'lng',
  'status',
  'photoUrls',
  'photoCredits',
  'source',
  'sourceUrl',
  'region',
  'locality',
  'isPrivateProperty',
  'nativeLandId',
  'createdAt',
  'updatedAt',
];

function toRow(marker) {
  return FIELDS.map((field) => marker[field]);
}

function toMarker(row) {
  // Chunks omit `createdBy`, so that deleting an account leaves its id in none of them.
  const marker = { createdBy: null };
  FIELDS.forEach((field, index) => {
    marker[field] = row[index];
  });
  return marker;
}

export function encodeChunk(markers) {
  return JSON.stringify(markers.map(toRow));
}

export function decodeChunk(payload) {
  return JSON.parse(payload).map(toMarker);
}

export function countBytes(text) {
  return new TextEncoder().encode(text).length;
}

export function countMarkerBytes(marker) {
  return countBytes(JSON.stringify(toRow(marker)));
}

/** Changes when a marker is added, removed or updated. The checksums of disjoint sets add up. */
export function getMarkerChecksum(markers) {
  return markers.reduce((sum, { updatedAt }) => sum + (updatedAt % CHECKSUM_MODULUS), 0);
}

function sumBytes(items) {
  return items.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/** Cuts across the longer axis, so that each side has the bytes for its share of `chunkCount`. */
function splitItems(items, chunkCount) {
  if (chunkCount === 1) return [items];
  const { bounds } = describeMarkers(items.map(({ marker }) => marker));
  const axis = bounds.north - bounds.south > bounds.east - bounds.west ? 'lat' : 'lng';
  items.sort((first, second) => first.marker[axis] - second.marker[axis]);
  const firstChunkCount = Math.floor(chunkCount / 2);
  let remainingBytes = (sumBytes(items) * firstChunkCount) / chunkCount;
  let splitIndex = 0;
  for (; remainingBytes > 0; splitIndex += 1) remainingBytes -= items[splitIndex].byteCount;
  return [
    ...splitItems(items.slice(0, splitIndex), firstChunkCount),
    ...splitItems(items.slice(splitIndex), chunkCount - firstChunkCount),
  ];
}

/** Returns lists of markers of about TARGET_CHUNK_BYTES each. The order of `markers` has no effect. */
export function splitIntoChunks(markers) {
  if (markers.length === 0) return [];
  const items = markers
    .map((marker) => ({ marker, byteCount: countMarkerBytes(marker) }))
    .sort((first, second) => (first.marker.id < second.marker.id ? -1 : 1));
  const chunks = splitItems(items, Math.ceil(sumBytes(items) / TARGET_CHUNK_BYTES));
  return chunks.map((chunk) => chunk.map(({ marker }) => marker));
}
