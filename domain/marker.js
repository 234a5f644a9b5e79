// The Marker's enumerations and limits, its list summary, and the filter that every list applies.

export const CATEGORIES = [
  'historical_marker',
  'park_site',
  'hot_spring',
  'native_land',
  'interpretive_sign',
];
export const STATUSES = ['active', 'hidden', 'missing', 'removed'];
export const TEXT_TYPES = ['inscription', 'description', 'ai_summary', 'listing'];

export const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 120;
export const MIN_TEXT_LENGTH = 20;
export const MAX_TEXT_LENGTH = 5000;
export const MAX_PHOTO_COUNT = 4;

/** An empty `categories` means all. A filter can also carry `excludedIds`, a Set of marker ids. */
export const DEFAULT_FILTER = { categories: [], includeInactive: false };

/** Accepts a Marker or a MarkerSummary. */
export function toMarkerSummary(marker) {
  return {
    id: marker.id,
    title: marker.title,
    lat: marker.lat,
    lng: marker.lng,
    category: marker.category,
    status: marker.status,
    region: marker.region,
    locality: marker.locality,
    textType: marker.textType,
    createdAt: marker.createdAt,
    photoUrl: marker.photoUrl ?? marker.photoUrls?.[0] ?? null,
    nativeLandId: marker.nativeLandId ?? null,
  };
}

export function matchesFilter(marker, { categories, includeInactive, excludedIds }) {
  return (
    (includeInactive || marker.status === 'active') &&
    (categories.length === 0 || categories.includes(marker.category)) &&
    !excludedIds?.has(marker.id)
  );
}

/** A territory marker stands for a whole polygon, so its position is not a destination. */
export function isTerritoryMarker(marker) {
  return Boolean(marker.nativeLandId);
}

export function hasNarrativeText(marker) {
  return marker.textType !== 'listing';
}
