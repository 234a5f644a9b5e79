// A tile's key is its layer's letter followed by one quadrant digit per level of the quadtree, as in `a2130`.

export const TILE_LAYERS = ['active', 'inactive'];
export const ROOT_KEYS = { active: 'a', inactive: 'i' };

// The root extends past the poles so that every cell is square in degrees.
const ROOT_CELL = { south: -180, west: -180, sizeDegrees: 360 };
// A cell at this depth is 2 m wide. Deeper levels divide markers by the characters of their ids.
const MAX_SPATIAL_DEPTH = 24;
const EAST_BIT = 1;
const NORTH_BIT = 2;

function getMarkerLayer(marker) {
  return marker.status === 'active' ? 'active' : 'inactive';
}

export function getTileLayer(tileKey) {
  return tileKey.startsWith(ROOT_KEYS.active) ? 'active' : 'inactive';
}

/** The square that a tile covers: `{ south, west, sizeDegrees }`. */
export function getTileCell(tileKey) {
  let { south, west, sizeDegrees } = ROOT_CELL;
  const depth = Math.min(tileKey.length - 1, MAX_SPATIAL_DEPTH);
  for (let level = 1; level <= depth; level += 1) {
    const quadrant = Number(tileKey[level]);
    sizeDegrees /= 2;
    if (quadrant & NORTH_BIT) south += sizeDegrees;
    if (quadrant & EAST_BIT) west += sizeDegrees;
  }
  return { south, west, sizeDegrees };
}

/** The longest key of a marker. The marker belongs to the tile whose key is a prefix of it. */
export function getMarkerKey(marker) {
  let { south, west, sizeDegrees } = ROOT_CELL;
  const quadrants = [];
  for (let level = 1; level <= MAX_SPATIAL_DEPTH; level += 1) {
    sizeDegrees /= 2;
    const isNorth = marker.lat >= south + sizeDegrees;
    const isEast = marker.lng >= west + sizeDegrees;
    if (isNorth) south += sizeDegrees;
    if (isEast) west += sizeDegrees;
    quadrants.push((isNorth ? NORTH_BIT : 0) + (isEast ? EAST_BIT : 0));
  }
  return [ROOT_KEYS[getMarkerLayer(marker)], quadrants.join(''), marker.id].join('');
}

export function isInTile(marker, tileKey) {
  return getMarkerKey(marker).startsWith(tileKey);
}

/** Every prefix of `key`, from the root's key to `key` itself. */
export function listKeyPrefixes(key) {
  return Array.from(key, (_character, index) => key.slice(0, index + 1));
}

/** Returns a function from a marker to the key of its tile, or else of the largest empty cell around it. */
export function createTileFinder(entries) {
  const splitKeys = new Set(entries.flatMap(({ key }) => listKeyPrefixes(key.slice(0, -1))));
  return (marker) => {
    const markerKey = getMarkerKey(marker);
    let keyLength = 1;
    while (splitKeys.has(markerKey.slice(0, keyLength))) keyLength += 1;
    return markerKey.slice(0, keyLength);
  };
}
