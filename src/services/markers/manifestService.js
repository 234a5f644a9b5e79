// Keeps the manifests on the device, checks their versions, and tracks whether the server answers.
import pMemoize from 'p-memoize';
import { createStore } from 'zustand/vanilla';

import { FEATURES } from '../../../domain/access.js';
import { isUnavailableError } from '../../../domain/errors.js';
import { decodeRegionManifest } from '../../../domain/regionChunks/regionManifest.js';
import {
  decodeVersions,
  getManifestPath,
  MANIFEST_NAMES,
  VERSIONS_PATH,
} from '../../../domain/tiles/documents.js';
import { decodeManifest } from '../../../domain/tiles/manifestCodec.js';
import { RETRY_INTERVAL_MS } from './responseTimes.js';

const getFilePath = (name) => `manifests/${name}.json`;

function toManifest(name, document) {
  const entries = name === 'regions' ? decodeRegionManifest(document) : decodeManifest(document);
  return { version: document?.version, entries };
}

export function createManifestService({ database, files, network, appState, entitlement }) {
  const store = createStore(() => ({ revision: 0, isServerReachable: true }));
  const manifests = new Map();

  async function readDocument(path) {
    try {
      const document = await database.getDocument(path);
      store.setState({ isServerReachable: true });
      return document;
    } catch (error) {
      if (isUnavailableError(error)) store.setState({ isServerReachable: false });
      throw error;
    }
  }

  const loadManifest = pMemoize(async (name) => {
    try {
      const document = JSON.parse(await files.readText(getFilePath(name)));
      if (document) manifests.set(name, toManifest(name, document));
    } catch {
      // An unreadable manifest is downloaded again.
    }
  });

  const fetchManifest = pMemoize(
    async (name) => {
      const document = await readDocument(getManifestPath(name));
      const isReplacement = manifests.has(name);
      manifests.set(name, toManifest(name, document));
      if (isReplacement) store.setState(({ revision }) => ({ revision: revision + 1 }));
      // With a full disk the manifest still serves from memory.
      await files.writeText(getFilePath(name), JSON.stringify(document)).catch(() => {});
      return manifests.get(name).entries;
    },
    { cache: false },
  );

  /** Resolves to null when the device has no copy. */
  async function getLocalEntries(name) {
    if (!manifests.has(name)) await loadManifest(name);
    return manifests.get(name)?.entries ?? null;
  }

  async function getEntries(name) {
    return (await getLocalEntries(name)) ?? fetchManifest(name);
  }

  async function updateManifest(name, version) {
    if (name === 'inactive' && !entitlement.canUse(FEATURES.inactiveMarkers)) return;
    const isInUse = (await getLocalEntries(name)) !== null || name === 'active';
    if (isInUse && manifests.get(name)?.version !== version) await fetchManifest(name);
  }

  /** Takes one small read when nothing changed. */
  const updateManifests = pMemoize(
    async () => {
      const versions = decodeVersions(await readDocument(VERSIONS_PATH));
      await Promise.all(MANIFEST_NAMES.map((name) => updateManifest(name, versions[name])));
    },
    { cache: false },
  );

  /** Never rejects: after a failed check the stored manifests still apply. */
  function refreshManifests() {
    return updateManifests().catch(() => {});
  }

  function retryIfUnreachable() {
    if (appState.isForeground() && !store.getState().isServerReachable) refreshManifests();
  }

  function start() {
    const timer = setInterval(retryIfUnreachable, RETRY_INTERVAL_MS);
    const stopFunctions = [
      () => clearInterval(timer),
      appState.subscribe((isForeground) => isForeground && refreshManifests()),
      network.subscribe(() => refreshManifests()),
      entitlement.store.subscribe((state, previous) => state.isPro && !previous.isPro && refreshManifests()),
    ];
    refreshManifests();
    return () => stopFunctions.forEach((stop) => stop());
  }

  return {
    store,
    start,
    readDocument,
    getEntries,
    getLocalEntries,
    updateManifests,
    refreshManifests,
    isOffline: () => !network.isOnline() || !store.getState().isServerReachable,
  };
}
