// Reads downloaded regions one chunk at a time, and reports a chunk that cannot be read.
import partition from 'lodash/partition.js';
import pMemoize from 'p-memoize';
import QuickLRU from 'quick-lru';

import { FEATURES } from '../../../domain/access.js';
import { isInBounds } from '../../../domain/geo.js';
import { isRegionCurrent } from '../../../domain/regionChunks/regionManifest.js';

const MAX_DECODED_CHUNK_COUNT = 16;

export function createRegionReader({ store, regionFiles, entitlement, manifests, setRegion }) {
  const decodedSummaries = new QuickLRU({ maxSize: MAX_DECODED_CHUNK_COUNT });

  /** After a lapse the regions stay on disk and nothing reads them. */
  function listRegions() {
    const regions = Object.values(store.getState().downloadedRegions);
    return regions.length > 0 && entitlement.canUse(FEATURES.offlineRegions) ? regions : [];
  }

  function listChunks() {
    return [].concat(...listRegions().map(({ chunks }) => chunks));
  }

  /** The downloaded regions that equal the server's, as of the last manifest check. */
  async function getCurrentRegionNames() {
    const regions = listRegions();
    const entries = regions.length > 0 ? await manifests.getLocalEntries('regions') : null;
    const isCurrent = (region) =>
      isRegionCurrent(
        region,
        entries?.find(({ name }) => name === region.name),
      );
    return new Set(regions.filter(isCurrent).map(({ name }) => name));
  }

  /** The border tile with the entry's version, or else an outdated one that covers the entry. */
  function findBorderTile(entry) {
    const tiles = listRegions().flatMap(({ borderTiles }) =>
      borderTiles.filter(({ key }) => entry.key.startsWith(key)),
    );
    return tiles.find(({ version }) => version === entry.version) ?? tiles[0];
  }

  async function reportDamage(chunk) {
    const region = store.getState().downloadedRegions[chunk.regionName];
    // An update or a deletion during the read removes files too.
    if (!region?.chunks.concat(region.borderTiles).includes(chunk) || region.isDamaged) return;
    setRegion(region.name, { ...region, isDamaged: true });
    await regionFiles.markDamaged(region.name).catch(() => {});
  }

  /** Accepts a chunk or a border tile. Resolves to null when its file is damaged. */
  async function readSummaries(chunk) {
    const summaries = decodedSummaries.get(chunk) ?? (await regionFiles.readSummaries(chunk));
    if (summaries) decodedSummaries.set(chunk, summaries);
    else await reportDamage(chunk);
    return summaries;
  }

  async function findInChunk(chunk, markerId) {
    const markers = await regionFiles.readMarkers(chunk);
    if (!markers) await reportDamage(chunk);
    return markers?.find(({ id }) => id === markerId);
  }

  /** Parses only the chunk that holds the marker. Its `summary`, if known, says where to look first. */
  async function findMarker(markerId, summary) {
    const [nearChunks, otherChunks] = partition(
      listChunks(),
      ({ bounds }) => summary && isInBounds(summary, bounds),
    );
    const remainingChunks = otherChunks.filter(({ regionName }) => !summary || regionName === summary.region);
    for (const chunk of [...nearChunks, ...remainingChunks]) {
      if (await regionFiles.lacksMarker(chunk, markerId)) continue;
      const marker = await findInChunk(chunk, markerId);
      if (marker) return marker;
    }
    return null;
  }

  return {
    listChunks,
    getCurrentRegionNames,
    findBorderTile,
    findMarker,
    readSummaries: pMemoize(readSummaries, { cache: false }),
  };
}
