// Keeps the first few markers of an order without sorting all of them.
import TinyQueue from 'tinyqueue';

/** Orders `{ key, marker }` by key and then by id, so that equal keys have one order everywhere. */
function compareRankedMarkers(first, second) {
  if (first.key !== second.key) return first.key < second.key ? -1 : 1;
  if (first.marker.id === second.marker.id) return 0;
  return first.marker.id < second.marker.id ? -1 : 1;
}

/** Collects the `maxCount` markers with the smallest keys. Keys are all numbers or all strings. */
export function createRanking(maxCount) {
  const maxHeap = new TinyQueue([], (first, second) => compareRankedMarkers(second, first));

  function addMarker(marker, key) {
    if (maxHeap.length === maxCount && key > maxHeap.peek().key) return;
    maxHeap.push({ key, marker });
    if (maxHeap.length > maxCount) maxHeap.pop();
  }

  function getMarkers() {
    return [...maxHeap.data].sort(compareRankedMarkers).map(({ marker }) => marker);
  }

  return { addMarker, getMarkers };
}
