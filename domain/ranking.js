// Keeps the first few markers of an order without sorting all of them.
import TinyQueue from 'tinyqueue';

/** Whether a marker follows `entry`, a `{ key, marker }`. Ids break ties, so the order is the same everywhere. */
export function isRankedAfter(marker, key, entry) {
  return key > entry.key || (key === entry.key && marker.id > entry.marker.id);
}

function compareEntries(first, second) {
  return isRankedAfter(first.marker, first.key, second) ? 1 : -1;
}

/** Collects the `maxCount` markers with the smallest keys. Keys are all numbers or all strings. */
export function createRanking(maxCount) {
  const maxHeap = new TinyQueue([], (first, second) => compareEntries(second, first));

  function addMarker(marker, key) {
    if (maxHeap.length === maxCount && isRankedAfter(marker, key, maxHeap.peek())) return;
    maxHeap.push({ key, marker });
    if (maxHeap.length > maxCount) maxHeap.pop();
  }

  function getMarkers() {
    return [...maxHeap.data].sort(compareEntries).map(({ marker }) => marker);
  }

  return { addMarker, getMarkers };
}
