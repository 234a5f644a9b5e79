// Looks up native lands in the bundled files, reading only the chunks whose bounds contain the position.
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import QuickLRU from 'quick-lru';

import { AppError } from '../../../domain/errors.js';
import { isInBounds } from '../../../domain/geo.js';
import { decodePolygon, INDEX_FILE_NAME, toNativeLand } from '../../../domain/nativeLandChunks.js';
import { listDistinctLands } from '../../../domain/nativeLands.js';

const MAX_CACHED_FILE_COUNT = 24;

export function createNativeLandService({ nativeLandAssets, database }) {
  const parsedFiles = new QuickLRU({ maxSize: MAX_CACHED_FILE_COUNT });

  async function readFile(fileName) {
    if (!parsedFiles.has(fileName))
      parsedFiles.set(fileName, JSON.parse(await nativeLandAssets.readText(fileName)));
    return parsedFiles.get(fileName);
  }

  async function listChunkHeaders() {
    return (await readFile(INDEX_FILE_NAME))?.chunks ?? [];
  }

  async function findInChunk(fileName, position) {
    const { type, source, lands } = await readFile(fileName);
    return lands
      .filter((land) => isInBounds(position, land.bounds))
      .filter((land) => booleanPointInPolygon([position.lng, position.lat], decodePolygon(land)))
      .map(({ id, name }) => ({ id, name, type, source }));
  }

  async function findNativeLands(position) {
    const headers = (await listChunkHeaders()).filter(({ bounds }) => isInBounds(position, bounds));
    const matches = await Promise.all(headers.map(({ fileName }) => findInChunk(fileName, position)));
    return listDistinctLands(matches.flat());
  }

  /** Firestore rejects nested arrays, so the document holds the polygon as JSON text. */
  async function fetchNativeLand(id) {
    const document = await database.getDocument(`nativeLands/${id}`);
    if (!document) throw new AppError('not-found', `No native land has id ${id}`);
    return { ...document, polygon: JSON.parse(document.polygon) };
  }

  /** The server is asked only for a land that was imported after this version of the app was built. */
  async function getNativeLand(id) {
    const header = (await listChunkHeaders()).find(({ ids }) => ids.includes(id));
    if (!header) return fetchNativeLand(id);
    const { lands, ...sharedFields } = await readFile(header.fileName);
    const land = lands.find((candidate) => candidate.id === id);
    return toNativeLand({ ...sharedFields, ...land, polygon: decodePolygon(land) });
  }

  return { findNativeLands, getNativeLand };
}
