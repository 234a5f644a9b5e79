// Search and Catalog over downloaded regions, one chunk at a time so that the screen stays responsive.
import { getCatalogPage, mergeCatalogPages } from '../../../domain/catalog.js';
import { removeDuplicateIds } from '../../../domain/collections.js';
import { createSearchIndex, MAX_SEARCH_RESULT_COUNT, searchMarkers } from '../../../domain/search.js';
import { findNearestMarkers } from '../../../domain/tiles/nearest.js';
import { createTimeSlicer } from '../timeSlicer.js';

// The number of matches in a chunk is unknown before it is searched. This value searches five at a time.
const ESTIMATED_CHUNK_MATCH_COUNT = MAX_SEARCH_RESULT_COUNT / 5;

export function createRegionSearch({ regions }) {
  // An index is released with its chunk, when an update or a deletion replaces that.
  let indexesByChunk = new WeakMap();

  async function buildIndex(chunk, yieldIfDue) {
    const summaries = await regions.readSummaries(chunk);
    await yieldIfDue();
    const index = indexesByChunk.get(chunk) ?? createSearchIndex(summaries ?? []);
    if (summaries) indexesByChunk.set(chunk, index);
    return index;
  }

  async function searchRegions(request) {
    const yieldIfDue = createTimeSlicer();
    const markers = await findNearestMarkers({
      entries: regions.listChunks(),
      origin: request.origin,
      count: MAX_SEARCH_RESULT_COUNT,
      countCandidates: () => ESTIMATED_CHUNK_MATCH_COUNT,
      async readCandidates(chunk) {
        await yieldIfDue();
        return searchMarkers(indexesByChunk.get(chunk) ?? (await buildIndex(chunk, yieldIfDue)), request);
      },
    });
    return { markers, isOffline: true };
  }

  async function getRegionCatalogPage(request) {
    const yieldIfDue = createTimeSlicer();
    let page = getCatalogPage([], request);
    for (const chunk of regions.listChunks()) {
      await yieldIfDue();
      const index = indexesByChunk.get(chunk) ?? (await buildIndex(chunk, yieldIfDue));
      page = mergeCatalogPages([page, getCatalogPage([index], request)], request);
    }
    return {
      // A marker that moved can be in both an outdated region and a current one.
      markers: removeDuplicateIds(page.markers),
      totalCount: page.totalCount,
      nextCursor: page.nextCursor && { ...page.nextCursor, isOffline: true },
      isOffline: true,
    };
  }

  function releaseIndexes() {
    indexesByChunk = new WeakMap();
  }

  return { searchRegions, getRegionCatalogPage, releaseIndexes };
}
