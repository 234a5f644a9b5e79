// The adapters for the phone's own services.
import { randomUUID } from 'expo-crypto';

import { createAppState } from './appState.js';
import { createFiles } from './files.js';
import { createHaptics } from './haptics.js';
import { createLinking } from './linking.js';
import { createLocale } from './locale.js';
import { MapCanvas } from './map/MapCanvas.js';
import { createNetwork } from './network.js';
import { createSharing } from './sharing.js';
import { createStorage } from './storage.js';

export function createDeviceAdapters() {
  return {
    appState: createAppState(),
    cacheFiles: createFiles('cache'),
    createId: randomUUID,
    files: createFiles('document'),
    haptics: createHaptics(),
    linking: createLinking(),
    locale: createLocale(),
    map: { MapCanvas },
    network: createNetwork(),
    sharing: createSharing(),
    storage: createStorage(),
  };
}
