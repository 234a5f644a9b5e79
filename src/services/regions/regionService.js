// Downloads, updates and deletes the regions that Pro users keep for use without a connection.
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import { FEATURES } from '../../../domain/access.js';
import { AppError, isUnavailableError } from '../../../domain/errors.js';
import { RETRY_INTERVAL_MS } from '../markers/responseTimes.js';
import { createAbortScope } from './abortScope.js';
import { createRegionFiles } from './regionFiles.js';
import { createRegionReader } from './regionReader.js';
import { transferRegion } from './regionTransfer.js';

const MAX_CONCURRENT_READ_COUNT = 3;
const INITIAL_DOWNLOAD = { loadedBytes: 0, totalBytes: 0, error: null };

export function createRegionService({
  database,
  files,
  network,
  appState,
  createId,
  entitlement,
  manifests,
}) {
  // Both by region name. A download is `{ loadedBytes, totalBytes, error }`, and is running unless it has an error.
  const store = createStore(() => ({ downloadedRegions: {}, downloads: {} }));
  const regionFiles = createRegionFiles({ files });
  const limitReads = pLimit(MAX_CONCURRENT_READ_COUNT);
  const runningDownloads = new Map();

  /** An undefined `value` removes the entry. */
  function setEntry(field, regionName, value) {
    const { [regionName]: _previous, ...otherEntries } = store.getState()[field];
    store.setState({ [field]: value ? { ...otherEntries, [regionName]: value } : otherEntries });
  }

  const getRegion = (regionName) => store.getState().downloadedRegions[regionName];
  const setRegion = (regionName, region) => setEntry('downloadedRegions', regionName, region);
  const setDownload = (regionName, download) => setEntry('downloads', regionName, download);
  const removeUnusedFiles = (regionName) => regionFiles.removeUnusedFiles(regionName, getRegion(regionName));

  async function load() {
    for (const regionName of await regionFiles.listRegionNames().catch(() => [])) {
      const region = await regionFiles.readIndex(regionName).catch(() => null);
      if (region) {
        setRegion(regionName, region);
      } else {
        const error = new AppError('unavailable', `The download of ${regionName} did not finish`);
        setDownload(regionName, { ...INITIAL_DOWNLOAD, error });
      }
    }
  }

  /** The chunks that arrived let a retry resume, unless the phone needs their space. */
  async function recordFailure(regionName, error) {
    if (error.code === 'storage-full') {
      await removeUnusedFiles(regionName).catch(() => {});
      setDownload(regionName, { ...INITIAL_DOWNLOAD, error });
    } else if (error.code !== 'cancelled') {
      setDownload(regionName, { ...store.getState().downloads[regionName], error });
    }
  }

  async function runDownload(regionName, scope) {
    const previousRegion = getRegion(regionName);
    const onProgress = (progress) => setDownload(regionName, { ...progress, error: null });
    onProgress(store.getState().downloads[regionName] ?? INITIAL_DOWNLOAD);
    try {
      if (!entitlement.canUse(FEATURES.offlineRegions)) {
        throw new AppError('permission-denied', `Downloading ${regionName} requires Pro`);
      }
      if (!previousRegion) await regionFiles.writeIndex(regionName, null);
      const region = await transferRegion(
        { database, manifests, regionFiles, createId, limitReads },
        { regionName, previousRegion, scope, onProgress },
      );
      if (region !== previousRegion) {
        await regionFiles.writeIndex(regionName, region);
        setRegion(regionName, region);
      }
      await removeUnusedFiles(regionName);
      setDownload(regionName, undefined);
    } catch (error) {
      await recordFailure(regionName, error);
    }
  }

  /** Downloads, updates or repairs a region. Never rejects: a failure stays in `downloads`. */
  function downloadRegion(regionName) {
    if (!runningDownloads.has(regionName)) {
      const scope = createAbortScope();
      const completion = runDownload(regionName, scope).finally(() => runningDownloads.delete(regionName));
      runningDownloads.set(regionName, { completion, scope });
    }
    return runningDownloads.get(regionName).completion;
  }

  /** Downloads the regions concurrently. When all have ended, rejects with the first failure, if any. */
  async function downloadRegions(regionNames) {
    await Promise.all(regionNames.map(downloadRegion));
    const error = regionNames.map((name) => store.getState().downloads[name]?.error).find(Boolean);
    if (error) throw error;
  }

  /** Discards a running or failed download, and keeps the previous copy of the region. */
  async function cancelDownload(regionName) {
    const download = runningDownloads.get(regionName);
    download?.scope.abort(new AppError('cancelled', `The download of ${regionName} was cancelled`));
    await download?.completion;
    await removeUnusedFiles(regionName).finally(() => setDownload(regionName, undefined));
  }

  async function deleteRegion(regionName) {
    await cancelDownload(regionName);
    await regionFiles.removeUnusedFiles(regionName, undefined);
    setRegion(regionName, undefined);
  }

  function resumeDownloads() {
    if (!network.isOnline() || !entitlement.canUse(FEATURES.offlineRegions)) return;
    for (const [regionName, { error }] of Object.entries(store.getState().downloads)) {
      if (isUnavailableError(error)) downloadRegion(regionName);
    }
  }

  function start() {
    const timer = setInterval(resumeDownloads, RETRY_INTERVAL_MS);
    const stopFunctions = [
      () => clearInterval(timer),
      network.subscribe(resumeDownloads),
      appState.subscribe((isForeground) => isForeground && resumeDownloads()),
    ];
    resumeDownloads();
    return () => stopFunctions.forEach((stop) => stop());
  }

  return {
    store,
    load,
    start,
    downloadRegion,
    downloadRegions,
    cancelDownload,
    deleteRegion,
    /** Resolves to the entries of the `regions` manifest. */
    listAvailableRegions: () => manifests.getEntries('regions'),
    ...createRegionReader({ store, regionFiles, entitlement, manifests, setRegion }),
  };
}
