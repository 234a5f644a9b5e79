// Brings one region's files up to date with the server. It only adds files, so the previous copy stays whole.
import sumBy from 'lodash/sumBy.js';

import { AppError } from '../../../domain/errors.js';
import { getRegionId, isRegionCurrent } from '../../../domain/regionChunks/regionManifest.js';
import { getChunkPath, getPayload, getTilePath } from '../../../domain/tiles/documents.js';
import { countMarkers } from '../../../domain/tiles/manifestCodec.js';
import { createTileFinder, TILE_LAYERS } from '../../../domain/tiles/tileKeys.js';
import { applyChanges } from './chunkUpdates.js';

// A chunk needs this long on a connection of 100 kbit/s that two other chunks share.
const READ_TIMEOUT_MS = 120_000;
export const CHANGE_PAGE_SIZE = 200;
/** With more changes than this, rebuilt chunks cost fewer reads than the changed markers. */
export const MAX_CHANGE_COUNT = 500;

/**
 * Resolves to the region's next index, or to `previousRegion` itself when nothing changed.
 *
 * @param dependencies.limitReads Shared between transfers, so that regions download in the order requested.
 * @param transfer.onProgress Receives `{ loadedBytes, totalBytes }`.
 */
export async function transferRegion(dependencies, { regionName, previousRegion, scope, onProgress }) {
  const { database, manifests, regionFiles, createId, limitReads } = dependencies;

  async function readManifests() {
    await manifests.updateManifests();
    const tileEntries = (await Promise.all(TILE_LAYERS.map(manifests.getEntries))).flat();
    const entry = (await manifests.getEntries('regions')).find(({ name }) => name === regionName);
    if (!entry) throw new AppError('not-found', `The regions manifest has no entry named ${regionName}`);
    return { tileEntries, entry };
  }

  async function readDocument(path) {
    const request = limitReads(() => {
      scope.throwIfAborted();
      return database.getDocument(path, { timeoutMs: READ_TIMEOUT_MS });
    });
    const document = await scope.waitForRequest(request);
    // The retry starts from the new manifests.
    if (!document) throw new AppError('unavailable', `${path} was replaced after the manifests were read`);
    return document;
  }

  async function downloadChunk(version) {
    const chunk = { regionName, name: version };
    const storedMarkers = await regionFiles.readMarkers(chunk);
    if (storedMarkers) return regionFiles.indexChunk(chunk, storedMarkers);
    const document = await readDocument(getChunkPath(getRegionId(regionName), version));
    return regionFiles.writeChunk(chunk, getPayload(document));
  }

  // `regionHistory` also matches a marker that has moved to another region.
  const buildChangeQuery = (updatedAfter) => ({
    where: [
      ['regionHistory', 'array-contains', regionName],
      ['updatedAt', '>', new Date(updatedAfter)],
    ],
    orderBy: [['updatedAt', 'asc']],
    timeoutMs: READ_TIMEOUT_MS,
  });

  async function downloadChanges(chunks, updatedAfter, cursor = null) {
    const query = { ...buildChangeQuery(updatedAfter), limit: CHANGE_PAGE_SIZE, cursor };
    const { documents, nextCursor } = await scope.waitForRequest(database.queryDocuments('markers', query));
    const nextChunks = await applyChanges({
      regionFiles,
      createId,
      regionName,
      chunks,
      changedMarkers: documents,
    });
    return nextCursor ? downloadChanges(nextChunks, updatedAfter, nextCursor) : nextChunks;
  }

  async function downloadAllChunks(entry) {
    const progress = { loadedBytes: 0, totalBytes: sumBy(entry.chunks, 'byteCount') };
    const downloads = entry.chunks.map(async ({ version, byteCount }) => {
      const chunk = await downloadChunk(version);
      progress.loadedBytes += byteCount;
      onProgress(progress);
      return chunk;
    });
    const chunks = await scope.waitForTasks(downloads);
    return entry.updatedAt > entry.builtAt ? downloadChanges(chunks, entry.builtAt) : chunks;
  }

  /** Resolves to null when the changes alone are too many, or do not reproduce the server's region. */
  async function updatePreviousChunks(entry) {
    if (!previousRegion || previousRegion.isDamaged) return null;
    if (entry.builtAt > previousRegion.updatedAt) {
      const countRequest = database.countDocuments('markers', buildChangeQuery(previousRegion.updatedAt));
      if ((await scope.waitForRequest(countRequest)) > MAX_CHANGE_COUNT) return null;
    }
    const chunks = await downloadChanges(previousRegion.chunks, previousRegion.updatedAt);
    return sumBy(chunks, 'checksum') === entry.checksum ? chunks : null;
  }

  /** The tiles that the region shares with another. Without them, an area near its border is incomplete. */
  async function findBorderEntries(chunks, tileEntries) {
    const findTileKey = createTileFinder(tileEntries);
    const markerCounts = new Map();
    for (const chunk of chunks) {
      const tileKeys = ((await regionFiles.readSummaries(chunk)) ?? []).map(findTileKey);
      for (const key of tileKeys) markerCounts.set(key, (markerCounts.get(key) ?? 0) + 1);
    }
    return tileEntries.filter(
      (entry) => markerCounts.has(entry.key) && markerCounts.get(entry.key) < countMarkers(entry),
    );
  }

  async function downloadBorderTile({ key, version }) {
    const tile = { regionName, name: `${key}_${version}`, key, version };
    const isStored = (await regionFiles.readSummaries(tile)) !== null;
    if (!isStored) await regionFiles.writeSummaries(tile, getPayload(await readDocument(getTilePath(key))));
    return tile;
  }

  const { tileEntries, entry } = await scope.waitForRequest(readManifests());
  if (previousRegion && isRegionCurrent(previousRegion, entry)) return previousRegion;
  const chunks = (await updatePreviousChunks(entry)) ?? (await downloadAllChunks(entry));
  const borderEntries = await findBorderEntries(chunks, tileEntries);
  const borderTiles = await scope.waitForTasks(borderEntries.map(downloadBorderTile));
  const { name, markerCount, byteCount, checksum, updatedAt } = entry;
  return { name, markerCount, byteCount, checksum, updatedAt, downloadedAt: Date.now(), chunks, borderTiles };
}
