// A Pro user's device and a server whose Texas has five chunks.
import { createMarkerServices } from './markerServices.js';
import { createMemoryBackend } from './memoryBackend.js';
import { buildMarkerGrid, TULSA } from './tileFactories.js';

export const texasMarkers = buildMarkerGrid(360, { text: 'a'.repeat(5000) });
const oklahomaMarkers = buildMarkerGrid(5, { ...TULSA, region: 'Oklahoma' });

export async function createRegionDevice(downloadedNames = []) {
  const backend = await createMemoryBackend([...texasMarkers, ...oklahomaMarkers]);
  const services = await createMarkerServices(backend, { isPro: true });
  await services.regions.downloadRegions(downloadedNames);
  backend.resetUsage();
  return { backend, ...services };
}

export async function restartDevice({ backend, adapters }) {
  return { backend, ...(await createMarkerServices(backend, { isPro: true, adapters })) };
}

/** The summaries that a new launch can read from the device's region files. */
export async function readStoredSummaries(device) {
  const { regions } = await restartDevice(device);
  return (await Promise.all(regions.listChunks().map(regions.readSummaries))).flatMap(
    (summaries) => summaries ?? [],
  );
}

export function listRegionPaths({ files }) {
  return [...files.contents.keys()].filter((path) => path.startsWith('regions/')).sort();
}

export function countChunkReads({ backend }) {
  return backend.usage.paths.filter((path) => path.startsWith('regionChunks/')).length;
}
