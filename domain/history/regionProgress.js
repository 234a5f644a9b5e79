// RegionProgress: how many of a region's markers the user has visited, in total and by category.
import { groupBy } from '../collections.js';
import { CATEGORIES } from '../marker.js';
import { findRegionByName } from '../regions.js';

/** Each marker once, whether it was passed, found on foot or both. */
export function getVisitedMarkers({ visits, manualVisits }) {
  const foundIds = new Set(manualVisits.map(({ marker }) => marker.id));
  return visits
    .filter(({ marker }) => !foundIds.has(marker.id))
    .concat(manualVisits)
    .map(({ marker }) => marker);
}

/** A visited marker can leave the collection, so a total is raised to the visited count. */
function buildCounts(visitedCount, totalCount) {
  return { visitedCount, totalCount: totalCount === null ? null : Math.max(totalCount, visitedCount) };
}

/** Returns `[{ category, visitedCount, totalCount }]`, without categories that have no markers. */
export function getCategoryProgress(visitedMarkers, totalsByCategory) {
  const markersByCategory = groupBy(visitedMarkers, (marker) => marker.category);
  return CATEGORIES.map((category) => ({
    category,
    ...buildCounts(
      markersByCategory.get(category)?.length ?? 0,
      totalsByCategory ? (totalsByCategory[category] ?? 0) : null,
    ),
  })).filter(({ visitedCount, totalCount }) => visitedCount > 0 || totalCount > 0);
}

/**
 * Returns `[{ region, code, visitedCount, totalCount, categories }]`, most visited first and then by name.
 * @param regionTotals `{ [region]: { markerCount, countsByCategory } }`. Without it, every `totalCount` is null.
 */
export function buildRegionProgress(visitedMarkers, regionTotals = {}) {
  const markersByRegion = groupBy(visitedMarkers, (marker) => marker.region);
  return [...new Set([...markersByRegion.keys(), ...Object.keys(regionTotals)])]
    .map((region) => {
      const markers = markersByRegion.get(region) ?? [];
      return {
        region,
        code: findRegionByName(region)?.code ?? region.slice(0, 3).toUpperCase(),
        ...buildCounts(markers.length, regionTotals[region]?.markerCount ?? null),
        categories: getCategoryProgress(markers, regionTotals[region]?.countsByCategory),
      };
    })
    .sort(
      (first, second) => second.visitedCount - first.visitedCount || (first.region < second.region ? -1 : 1),
    );
}
