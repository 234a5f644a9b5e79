// An in-memory server for the marker and region services, built with the same code as the real documents.
// Its `database` and `callFunction` count what they transfer, and can be made unreachable or silent.
import { getCatalogPage } from '../../domain/catalog.js';
import { groupBy } from '../../domain/collections.js';
import { AppError } from '../../domain/errors.js';
import { toMarkerSummary } from '../../domain/marker.js';
import { buildChunks, publishChunks } from '../../domain/regionChunks/buildChunks.js';
import { countBytes } from '../../domain/regionChunks/chunkCodec.js';
import { createSearchIndex, searchMarkers } from '../../domain/search.js';
import { applyMarkerChanges } from '../../domain/tiles/applyMarkerChanges.js';
import { readManifests } from '../../domain/tiles/manifestDocuments.js';

const PRO_PATH_PATTERN = /^(inactiveTiles|regionChunks|manifests\/inactive)/;

/** `documents` maps a path to its fields. `usage` is `{ readCount, byteCount, paths }`. */
export async function createMemoryBackend(initialMarkers = []) {
  const documents = new Map();
  const usage = { readCount: 0, byteCount: 0, paths: [] };
  let fault = null;
  let pendingRequests = [];

  const readDocument = async (path) => documents.get(path) ?? null;
  const listMarkers = () =>
    [...documents].filter(([path]) => path.startsWith('markers/')).map(([, marker]) => marker);

  function storeDocuments(changedDocuments) {
    for (const [path, document] of changedDocuments) {
      if (document) documents.set(path, document);
      else documents.delete(path);
    }
  }

  /** Creates or replaces markers, as a moderator does. Region chunks stay as they are. */
  async function writeMarkers(markers) {
    const changes = markers.map((marker) => ({
      marker,
      previousMarker: documents.get(`markers/${marker.id}`) ?? null,
    }));
    const result = await applyMarkerChanges({ changes, nowMs: Date.now(), readDocument });
    storeDocuments(result.documents);
    for (const { marker, previousMarker } of changes) {
      const regionHistory = [...new Set([...(previousMarker?.regionHistory ?? []), marker.region])];
      documents.set(`markers/${marker.id}`, { ...marker, regionHistory, updatedAt: result.updatedAt });
    }
  }

  /** Writes markers and rebuilds the region chunks, as an import does. */
  async function importMarkers(markers) {
    await writeMarkers(markers);
    const markersByRegion = groupBy(listMarkers(), ({ region }) => region);
    for (const { name, updatedAt } of (await readManifests(readDocument)).regionEntries) {
      const { documents: chunkDocuments, chunks } = buildChunks(name, markersByRegion.get(name) ?? []);
      storeDocuments(chunkDocuments);
      const result = await publishChunks({ regionName: name, chunks, builtAt: updatedAt, readDocument });
      storeDocuments(result.documents);
      result.replacedPaths.forEach((path) => documents.delete(path));
    }
  }

  /** `unreachable` rejects each request. `silent` holds each until the next call of this. `null` answers. */
  function setFault(nextFault) {
    fault = nextFault;
    for (const resume of pendingRequests) resume();
    pendingRequests = [];
  }

  async function sendRequest(path, getResponse, countReads = () => 1) {
    while (fault === 'silent') await new Promise((resume) => pendingRequests.push(resume));
    if (fault === 'unreachable') throw new AppError('unavailable', `Request for ${path} failed`);
    const response = getResponse();
    usage.readCount += countReads(response);
    usage.byteCount += countBytes(JSON.stringify(response));
    usage.paths.push(path);
    return response;
  }

  function findChangedMarkers({ where: [[, , regionName], [, , updatedAfter]] }) {
    return listMarkers()
      .filter(
        ({ regionHistory, updatedAt }) => regionHistory.includes(regionName) && updatedAt > updatedAfter,
      )
      .sort((first, second) => first.updatedAt - second.updatedAt);
  }

  /** @param isPro Returns whether the rules treat the caller as a Pro user. */
  function createDatabase(isPro) {
    function getAllowedDocument(path) {
      const document = documents.get(path) ?? null;
      const isProRequired = PRO_PATH_PATTERN.test(path) || (document?.status ?? 'active') !== 'active';
      if (isProRequired && !isPro()) throw new AppError('permission-denied', `Read of ${path} was denied`);
      return document;
    }

    function getPage({ cursor, limit, ...query }) {
      const offset = cursor ?? 0;
      const page = findChangedMarkers(query).slice(offset, offset + limit);
      return { documents: page, nextCursor: page.length === limit ? offset + limit : null };
    }

    return {
      getDocument: (path) => sendRequest(path, () => getAllowedDocument(path)),
      queryDocuments: (path, query) =>
        sendRequest(
          path,
          () => getPage(query),
          (page) => Math.max(1, page.documents.length),
        ),
      countDocuments: (path, query) => sendRequest(path, () => findChangedMarkers(query).length),
    };
  }

  function runFunction(name, data) {
    const index = createSearchIndex(listMarkers().map(toMarkerSummary));
    const request = { ...data, filter: { ...data.filter, excludedIds: new Set(data.filter.excludedIds) } };
    if (name === 'searchMarkers') return { markers: searchMarkers(index, request) };
    if (name === 'getCatalogPage') return getCatalogPage([index], request);
    throw new AppError('not-found', `name must be searchMarkers or getCatalogPage, received ${name}`);
  }

  await importMarkers(initialMarkers);
  return {
    documents,
    usage,
    resetUsage: () => Object.assign(usage, { readCount: 0, byteCount: 0, paths: [] }),
    readDocument,
    listMarkers,
    writeMarkers,
    importMarkers,
    setFault,
    createDatabase,
    callFunction: (name, data) =>
      sendRequest(
        name,
        () => runFunction(name, data),
        () => 0,
      ),
  };
}
