// The filter that Here, Map, search and Catalog apply: the user's settings, limited to what their tier allows.
import { useMemo } from 'react';

import { FEATURES } from '../../domain/access.js';
import { DEFAULT_FILTER } from '../../domain/marker.js';
import { useCanUse } from './useFeatureAccess.js';
import { useVisitedIds } from './useHistory.js';
import { useSetting } from './useSettings.js';

export function useMarkerFilter() {
  const selectedCategories = useSetting('categories');
  const isInactiveSelected = useSetting('includeInactive');
  const visitedIds = useVisitedIds();
  const categories = useCanUse(FEATURES.categoryFilter) ? selectedCategories : DEFAULT_FILTER.categories;
  const includeInactive = useCanUse(FEATURES.inactiveMarkers) && isInactiveSelected;
  const excludedIds = useSetting('isVisitedHidden') ? visitedIds : undefined;
  return useMemo(
    () => ({ categories, includeInactive, excludedIds }),
    [categories, includeInactive, excludedIds],
  );
}

/** A filter as part of a query key, which cannot hold a Set. */
export function toFilterKey({ categories, includeInactive, excludedIds }) {
  return { categories, includeInactive, excludedCount: excludedIds?.size };
}
