// Tiles by manifest entry: from memory, disk, a downloaded region or an outdated copy, or from the server.
import pMemoize from 'p-memoize';
import QuickLRU from 'quick-lru';

import { removeDuplicateIds } from '../../../domain/collections.js';
import { AppError } from '../../../domain/errors.js';
import { isInBounds } from '../../../domain/geo.js';
import { selectIntersecting } from '../../../domain/tiles/bounds.js';
import { getTilePath } from '../../../domain/tiles/documents.js';
import { countMarkers } from '../../../domain/tiles/manifestCodec.js';
import { decodeTile } from '../../../domain/tiles/tileCodec.js';
import { isInTile, listKeyPrefixes } from '../../../domain/tiles/tileKeys.js';
import { createFileBackend, createPersistentCache } from './persistentCache.js';

const MAX_STORED_TILE_COUNT = 600;
const MAX_DECODED_TILE_COUNT = 100;
const MISSING_TILE = { summaries: [], isCurrent: false, isComplete: false };

export function createTileCache({ manifests, regions, cacheFiles }) {
  const storedTiles = createPersistentCache({
    backend: createFileBackend(cacheFiles, 'tiles'),
    maxCount: MAX_STORED_TILE_COUNT,
  });
  const decodedTiles = new QuickLRU({ maxSize: MAX_DECODED_TILE_COUNT });
  const regionTiles = new QuickLRU({ maxSize: MAX_DECODED_TILE_COUNT });

  /** Resolves to `{ version, summaries }`, or to null when the tile is absent or unreadable. */
  async function readStoredTile(tileKey) {
    if (decodedTiles.has(tileKey)) return decodedTiles.get(tileKey);
    const document = await storedTiles.readValue(tileKey);
    try {
      // A download that finished during the read is newer than the file was.
      const tile = decodedTiles.get(tileKey) ?? {
        version: document.version,
        summaries: decodeTile(document),
      };
      decodedTiles.set(tileKey, tile);
      return tile;
    } catch {
      return null;
    }
  }

  /** The entry's tile, or else an earlier version of it or the tile that it was split from. */
  async function findStoredTile(entry) {
    await storedTiles.loadKeys();
    const storedKey = listKeyPrefixes(entry.key).findLast(
      (key) => decodedTiles.has(key) || storedTiles.hasKey(key),
    );
    const cachedTile = storedKey ? await readStoredTile(storedKey) : null;
    if (cachedTile?.version === entry.version) return cachedTile;
    const borderTile = regions.findBorderTile(entry);
    if (!borderTile || (cachedTile && borderTile.version !== entry.version)) return cachedTile;
    const summaries = await regions.readSummaries(borderTile);
    if (summaries) decodedTiles.set(borderTile.key, { version: borderTile.version, summaries });
    return summaries ? decodedTiles.get(borderTile.key) : cachedTile;
  }

  /** The part of a tile that downloaded regions hold. */
  async function readRegionTile({ key, version, bounds }) {
    const chunks = selectIntersecting(regions.listChunks(), bounds);
    if (chunks.length === 0) return [];
    const cacheKey = [key, version, ...chunks.map(({ name }) => name)].join();
    if (regionTiles.has(cacheKey)) return regionTiles.get(cacheKey);
    const lists = await Promise.all(chunks.map(regions.readSummaries));
    const isMember = (summary) => isInBounds(summary, bounds) && isInTile(summary, key);
    const summaries = lists.flatMap((list) => list?.filter(isMember) ?? []);
    if (!lists.includes(null)) regionTiles.set(cacheKey, summaries);
    return summaries;
  }

  /**
   * Resolves to `{ summaries, isCurrent, isComplete }` without the network. An outdated tile is complete but
   * not current. A tile that only partly lies in downloaded regions is neither.
   */
  async function readLocalTile(entry) {
    const decodedTile = decodedTiles.get(entry.key);
    const storedTile = decodedTile?.version === entry.version ? decodedTile : await findStoredTile(entry);
    if (storedTile?.version === entry.version) {
      return { summaries: storedTile.summaries, isCurrent: true, isComplete: true };
    }
    const regionSummaries = await readRegionTile(entry);
    if (!storedTile && regionSummaries.length === 0) return MISSING_TILE;

    const currentNames = await regions.getCurrentRegionNames();
    const isInCurrentRegion = ({ region }) => currentNames.has(region);
    const outdatedSummaries = (storedTile?.summaries ?? []).filter(
      (summary) => !isInCurrentRegion(summary) && isInTile(summary, entry.key),
    );
    const summaries = removeDuplicateIds([...outdatedSummaries, ...regionSummaries]);
    return {
      summaries,
      isCurrent: summaries.length === countMarkers(entry) && summaries.every(isInCurrentRegion),
      isComplete: storedTile !== null || summaries.length >= countMarkers(entry),
    };
  }

  async function downloadTile({ key, version }) {
    const document = await manifests.readDocument(getTilePath(key));
    if (!document) {
      await manifests.refreshManifests();
      throw new AppError('unavailable', `Tile ${key} was split or emptied after the manifest was read`);
    }
    const summaries = decodeTile(document);
    // A tile that is newer than the manifest counts as current until the manifest is too.
    decodedTiles.set(key, { version, summaries });
    if (document.version !== version) manifests.refreshManifests();
    await storedTiles.writeValue(key, document);
    return summaries;
  }

  return {
    readLocalTile,
    /** Resolves to the summaries. Concurrent calls for one tile share one read. */
    fetchTile: pMemoize(downloadTile, {
      cache: false,
      cacheKey: ([{ key, version }]) => `${key}/${version}`,
    }),
  };
}
