// Arranges regions for the Offline data screen: on the device, nearby, and then by country.
import sortBy from 'lodash/sortBy.js';

import { groupBy } from '../collections.js';
import { findRegionByName } from '../regions.js';
import { getDistanceToBoundsM } from '../tiles/bounds.js';
import { foldTitle } from '../titles.js';
import { isRegionCurrent } from './regionManifest.js';

const MAX_NEARBY_REGION_COUNT = 3;
const MAX_NEARBY_DISTANCE_M = 500_000;
const SUBDIVIDED_COUNTRIES = ['United States', 'Canada'];

function getStatus({ entry, region, download }) {
  if (download) return download.error ? 'failed' : 'downloading';
  if (!region) return 'available';
  if (region.isDamaged) return 'damaged';
  if (!entry) return 'unchecked';
  return isRegionCurrent(region, entry) ? 'current' : 'outdated';
}

/**
 * Joins the manifest's `entries` with the device's state.
 *
 * @returns `[{ name, status, markerCount, byteCount, bounds, isDownloaded, download }]` in name order.
 */
export function listRegionItems({ entries, downloadedRegions, downloads }) {
  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  const names = new Set([
    ...entries.filter(({ markerCount }) => markerCount > 0).map(({ name }) => name),
    ...Object.keys(downloadedRegions),
    ...Object.keys(downloads),
  ]);
  return [...names].sort().map((name) => {
    const [entry, region, download] = [entriesByName.get(name), downloadedRegions[name], downloads[name]];
    const { markerCount = 0, byteCount = 0 } = region ?? entry ?? {};
    const status = getStatus({ entry, region, download });
    return {
      name,
      status,
      markerCount,
      byteCount,
      bounds: entry?.bounds,
      isDownloaded: Boolean(region),
      download,
    };
  });
}

/** Matches part of a name, or a whole postal code such as "TX". */
function matchesQuery({ name }, query) {
  return (
    foldTitle(name).includes(foldTitle(query)) || findRegionByName(name)?.code === query.trim().toUpperCase()
  );
}

function findNearbyItems(items, position) {
  const getDistanceM = ({ bounds }) => getDistanceToBoundsM(position, bounds);
  return sortBy(items, getDistanceM)
    .slice(0, MAX_NEARBY_REGION_COUNT)
    .filter((item) => getDistanceM(item) <= MAX_NEARBY_DISTANCE_M);
}

function getCountryKey({ name }) {
  const country = findRegionByName(name)?.country;
  return SUBDIVIDED_COUNTRIES.includes(country) ? country : 'other';
}

/** Returns the non-empty `[{ key, items }]`. A key is `device`, `nearby`, a country's name or `other`. */
export function groupRegionItems(items, { query, position }) {
  const matches = items.filter((item) => matchesQuery(item, query));
  const availableItems = matches.filter(({ status }) => status === 'available');
  const nearbyItems = position && query.trim() === '' ? findNearbyItems(availableItems, position) : [];
  const otherItems = availableItems.filter((item) => !nearbyItems.includes(item));
  const itemsByCountry = groupBy(otherItems, getCountryKey);
  return [
    { key: 'device', items: matches.filter(({ status }) => status !== 'available') },
    { key: 'nearby', items: nearbyItems },
    ...[...SUBDIVIDED_COUNTRIES, 'other'].map((key) => ({ key, items: itemsByCountry.get(key) ?? [] })),
  ].filter((section) => section.items.length > 0);
}
