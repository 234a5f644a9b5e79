// Whole markers by id: from the server, the caches or a downloaded region.
import maxBy from 'lodash/maxBy.js';
import pLimit from 'p-limit';
import pMemoize from 'p-memoize';

import { FEATURES } from '../../../domain/access.js';
import { AppError } from '../../../domain/errors.js';
import { createMarkerCaches } from './markerCaches.js';
import { OUTDATED_ANSWER_DELAY_MS, waitAtMost } from './responseTimes.js';

const MAX_CONCURRENT_PREFETCH_COUNT = 4;

/** @param onLateAnswer Called when the server contradicts a copy that was already returned. */
export function createMarkerDetails({
  database,
  storage,
  cacheFiles,
  entitlement,
  manifests,
  regions,
  onLateAnswer,
}) {
  const { viewedMarkers, prefetchedMarkers } = createMarkerCaches({ storage, cacheFiles });
  const caches = [viewedMarkers, prefetchedMarkers];
  // Responses that contradicted a returned copy; null for a marker that is gone. They outrank a downloaded
  // region, and a cache that a full disk kept from being updated.
  const lateResponses = new Map();
  const limitPrefetches = pLimit(MAX_CONCURRENT_PREFETCH_COUNT);

  function canView(marker) {
    if (!marker) return false;
    return (
      marker.status === 'active' ||
      entitlement.canUse(FEATURES.inactiveMarkers) ||
      entitlement.canUse(FEATURES.moderate)
    );
  }

  /** Resolves to null, and drops the cached copies, when the marker is gone or not for this user. */
  const fetchMarker = pMemoize(
    async (markerId) => {
      const marker = await database.getDocument(`markers/${markerId}`).catch((error) => {
        if (error.code !== 'permission-denied') throw error;
        return null;
      });
      if (canView(marker)) {
        if (lateResponses.has(markerId)) lateResponses.set(markerId, marker);
        return marker;
      }
      await Promise.all(caches.map((cache) => cache.removeValue(markerId)));
      return null;
    },
    { cache: false },
  );

  async function readLocalMarker(markerId, summary) {
    if (lateResponses.get(markerId) === null) return null;
    const copies = await Promise.all(caches.map((cache) => cache.readValue(markerId)));
    copies.push(await regions.findMarker(markerId, summary ?? copies.find(Boolean)));
    const newestCopy = maxBy([...copies, lateResponses.get(markerId)], 'updatedAt');
    return canView(newestCopy) ? newestCopy : null;
  }

  /**
   * Resolves to `{ marker, isOffline }`, or rejects with `not-found` or `unavailable`.
   *
   * @param options.summary Finds the marker faster in a downloaded region.
   * @param options.isCachePreferred Returns a copy on the device with no wait, and does not count as viewing.
   * @param options.isServerRequired Never returns a copy, as an editor needs.
   */
  async function getMarker(markerId, { summary, isCachePreferred = false, isServerRequired = false } = {}) {
    const cache = isCachePreferred ? prefetchedMarkers : viewedMarkers;

    async function acceptMarker(marker, isOffline) {
      if (!marker) throw new AppError('not-found', `Marker ${markerId} does not exist or is not active`);
      await cache.writeValue(markerId, marker);
      return { marker, isOffline };
    }

    const localMarker = isServerRequired ? null : await readLocalMarker(markerId, summary);
    if (!localMarker) return acceptMarker(await fetchMarker(markerId), false);

    const request = fetchMarker(markerId).then(
      (marker) => ({ marker }),
      (error) => ({ error }),
    );
    const isWaitSkipped = isCachePreferred || manifests.isOffline();
    const response = isWaitSkipped ? undefined : await waitAtMost(request, OUTDATED_ANSWER_DELAY_MS);
    if (response)
      return response.error ? acceptMarker(localMarker, true) : acceptMarker(response.marker, false);

    const answer = await acceptMarker(localMarker, manifests.isOffline());
    request.then(async ({ marker, error }) => {
      if (error || marker?.updatedAt === localMarker.updatedAt) return;
      await (marker ? cache.writeValue(markerId, marker) : cache.removeValue(markerId));
      lateResponses.set(markerId, marker);
      onLateAnswer();
    });
    return answer;
  }

  /** Never rejects. Resolves to `{ isComplete }`, and stops at the first failed read. */
  async function prefetchTexts(summaries) {
    await viewedMarkers.loadKeys();
    const regionNames = await regions.getCurrentRegionNames();
    let isComplete = true;
    await limitPrefetches.map(summaries, async ({ id, region }) => {
      if (!isComplete || regionNames.has(region)) return;
      if (viewedMarkers.hasKey(id) || (await prefetchedMarkers.readValue(id))) return;
      try {
        const marker = await fetchMarker(id);
        if (marker) await prefetchedMarkers.writeValue(id, marker);
      } catch {
        isComplete = false;
      }
    });
    return { isComplete };
  }

  return { getMarker, prefetchTexts };
}
