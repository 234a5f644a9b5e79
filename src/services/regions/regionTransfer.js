// Brings one region's files up to date with the server. It only adds files, so the previous copy stays whole.
import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';

import { groupBy } from '../../../domain/collections.js';
import { AppError } from '../../../domain/errors.js';
import { getDistanceM, isInBounds } from '../../../domain/geo.js';
import { encodeChunk, splitIntoChunks } from '../../../domain/regionChunks/chunkCodec.js';
import { getRegionId, isRegionCurrent } from '../../../domain/regionChunks/regionManifest.js';
import { getChunkPath, getPayload, MANIFEST_NAMES } from '../../../domain/tiles/documents.js';

// A chunk needs this long on a connection of 100 kbit/s that two other chunks share.
const READ_TIMEOUT_MS = 120_000;
export const CHANGE_PAGE_SIZE = 200;
/** With more changes than this, rebuilt chunks cost fewer reads than the changed markers. */
export const MAX_CHANGE_COUNT = 500;

/**
 * @param limitReads Shared between transfers, so that regions download in the order requested.
 * @param onProgress Receives `{ loadedBytes, totalBytes }`.
 */
export function createRegionTransfer({
  regionName,
  database,
  manifests,
  regionFiles,
  createId,
  limitReads,
  onProgress,
}) {
  let abortError = null;
  const rejectFunctions = new Set();

  function abortTransfer(error) {
    abortError ??= error;
    for (const reject of rejectFunctions) reject(abortError);
  }

  /** Firestore cannot abort a request, so an aborted transfer only stops waiting for it. */
  function runAbortable(request) {
    return new Promise((resolve, reject) => {
      rejectFunctions.add(reject);
      if (abortError) reject(abortError);
      request.then(resolve, reject).then(() => rejectFunctions.delete(reject));
    });
  }

  async function downloadChunk(version) {
    const chunk = { regionName, name: version };
    const resumedMarkers = await regionFiles.readMarkers(chunk);
    if (resumedMarkers) return regionFiles.indexChunk(chunk, resumedMarkers);
    const path = getChunkPath(getRegionId(regionName), version);
    const readChunk = () => (abortError ? null : database.getDocument(path, { timeoutMs: READ_TIMEOUT_MS }));
    const document = await runAbortable(limitReads(readChunk));
    if (!document)
      throw new AppError('unavailable', `An import replaced ${path}`, { reason: 'chunk-replaced' });
    return regionFiles.writeChunk(chunk, getPayload(document));
  }

  async function downloadChunks(entry) {
    const progress = { loadedBytes: 0, totalBytes: sumBy(entry.chunks, 'byteCount') };
    onProgress(progress);
    const downloads = entry.chunks.map(async ({ version, byteCount }) => {
      const chunk = await downloadChunk(version);
      progress.loadedBytes += byteCount;
      onProgress(progress);
      return chunk;
    });
    // Every write ends before this returns, so that the caller can clean up after a failure.
    const chunks = await Promise.all(downloads.map((download) => download.catch(abortTransfer)));
    if (abortError) throw abortError;
    return chunks;
  }

  async function writeChunks(markers) {
    const chunks = [];
    for (const chunkMarkers of splitIntoChunks(markers)) {
      chunks.push(await regionFiles.writeChunk({ regionName, name: createId() }, encodeChunk(chunkMarkers)));
    }
    return chunks;
  }

  /** Rewrites only the chunks that lose or gain a marker. An unreadable one fails the checksum afterwards. */
  async function applyChanges(chunks, changedMarkers) {
    const changedIds = new Set(changedMarkers.map(({ id }) => id));
    const keptMarkers = changedMarkers.filter(({ region }) => region === regionName);
    if (chunks.length === 0) return writeChunks(keptMarkers);
    const findChunk = (marker) =>
      chunks.find(({ bounds }) => isInBounds(marker, bounds)) ??
      minBy(chunks, (chunk) => getDistanceM(marker, chunk));
    const additionsByChunk = groupBy(keptMarkers, findChunk);
    const nextChunks = [];
    for (const chunk of chunks) {
      const summaries = await regionFiles.readSummaries(chunk);
      if (!additionsByChunk.has(chunk) && summaries?.every(({ id }) => !changedIds.has(id))) {
        nextChunks.push(chunk);
        continue;
      }
      const unchangedMarkers = ((await regionFiles.readMarkers(chunk)) ?? []).filter(
        ({ id }) => !changedIds.has(id),
      );
      nextChunks.push(...(await writeChunks([...unchangedMarkers, ...(additionsByChunk.get(chunk) ?? [])])));
    }
    return nextChunks;
  }

  // `regionHistory` also matches a marker that has moved to another region.
  const buildChangeQuery = (updatedAfter) => ({
    where: [
      ['regionHistory', 'array-contains', regionName],
      ['updatedAt', '>', new Date(updatedAfter)],
    ],
    orderBy: [['updatedAt', 'asc']],
  });

  async function downloadChanges(chunks, updatedAfter, cursor = null) {
    const query = {
      ...buildChangeQuery(updatedAfter),
      limit: CHANGE_PAGE_SIZE,
      cursor,
      timeoutMs: READ_TIMEOUT_MS,
    };
    const { documents, nextCursor } = await runAbortable(database.queryDocuments('markers', query));
    const nextChunks = documents.length > 0 ? await applyChanges(chunks, documents) : chunks;
    return nextCursor ? downloadChanges(nextChunks, updatedAfter, nextCursor) : nextChunks;
  }

  /** Resolves to null when the changes alone are too many, or do not reproduce the server's region. */
  async function updateChunks(region, entry) {
    if (entry.builtAt > region.updatedAt) {
      const changeCount = await runAbortable(
        database.countDocuments('markers', buildChangeQuery(region.updatedAt)),
      );
      if (changeCount > MAX_CHANGE_COUNT) return null;
    }
    const chunks = await downloadChanges(region.chunks, region.updatedAt);
    return sumBy(chunks, 'checksum') === entry.checksum ? chunks : null;
  }

  async function readEntry() {
    await manifests.updateManifests();
    // Here and Map find a region's markers through the tile manifests, so those must be on the device too.
    await Promise.all(MANIFEST_NAMES.map(manifests.getEntries));
    const entry = (await manifests.getEntries('regions')).find(({ name }) => name === regionName);
    if (!entry) throw new AppError('not-found', `The regions manifest has no entry named ${regionName}`);
    return entry;
  }

  async function transferOnce(previousRegion) {
    const entry = await runAbortable(readEntry());
    if (previousRegion && isRegionCurrent(previousRegion, entry)) return previousRegion;
    let chunks =
      previousRegion && !previousRegion.isDamaged ? await updateChunks(previousRegion, entry) : null;
    if (!chunks) {
      chunks = await downloadChunks(entry);
      if (entry.updatedAt > entry.builtAt) chunks = await downloadChanges(chunks, entry.builtAt);
    }
    if (abortError) throw abortError;
    const { name, markerCount, byteCount, checksum, updatedAt } = entry;
    return { name, markerCount, byteCount, checksum, updatedAt, downloadedAt: Date.now(), chunks };
  }

  /** Resolves to the region's next index, or to `previousRegion` itself when nothing changed. */
  function runTransfer(previousRegion) {
    return transferOnce(previousRegion).catch((error) => {
      if (error.reason !== 'chunk-replaced') throw error;
      abortError = null;
      return transferOnce(previousRegion);
    });
  }

  return { runTransfer, abortTransfer };
}
