// Collection helpers that Hermes lacks.

/** Returns a Map from `getKey(item)` to the items with that key, in input order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** About `count` evenly spaced items, always with the first and the last. */
export function sampleEvenly(items, count) {
  const stride = Math.ceil(items.length / count);
  return items.filter((_, index) => index % stride === 0 || index === items.length - 1);
}

/** Keeps the first item with each id. lodash's `uniqBy` takes several times as long on Hermes. */
export function removeDuplicateIds(items) {
  const seenIds = new Set();
  return items.filter(({ id }) => !seenIds.has(id) && seenIds.add(id));
}
