// The device adapters of the preview: the production ones that a browser can run, and stand-ins for the rest.
import { randomUUID } from 'expo-crypto';

import { createAppState } from '../../src/adapters/appState.js';
import { createAudioSession } from '../../src/adapters/audioSession.js';
import { createKeepAwake } from '../../src/adapters/keepAwake.js';
import { createLocale } from '../../src/adapters/locale.js';
import { createNetwork } from '../../src/adapters/network.js';
import { createStorage } from '../../src/adapters/storage.js';
import { createDocumentPickerStandIn } from './standIns/documentPicker.js';
import { createFilesStandIn } from './standIns/files.js';
import { createLinkingStandIn } from './standIns/linking.js';
import { createLocationStandIn } from './standIns/location.js';
import { MapCanvasStandIn } from './standIns/map/MapCanvasStandIn.js';
import { createNativeLandAssetsStandIn } from './standIns/nativeLandAssets.js';
import { createNotificationsStandIn } from './standIns/notifications.js';
import { createPhotoPickerStandIn } from './standIns/photoPicker.js';
import { createSharingStandIn } from './standIns/sharing.js';
import { StatusBarStandIn } from './standIns/statusBar.js';
import { createTextToSpeechStandIn } from './standIns/textToSpeech.js';

/** @param options Each stand-in's options, by adapter name. */
export function createBrowserAdapters(options) {
  return {
    appState: createAppState(),
    audioSession: createAudioSession(),
    cacheFiles: createFilesStandIn('cache'),
    createId: randomUUID,
    documentPicker: createDocumentPickerStandIn(),
    files: createFilesStandIn('document'),
    // Chromium logs an error for a vibration that no tap preceded.
    haptics: { playSelection: async () => {}, playSuccess: async () => {} },
    keepAwake: createKeepAwake(),
    linking: createLinkingStandIn(options.linking),
    locale: createLocale(),
    location: createLocationStandIn(options.location),
    map: { MapCanvas: MapCanvasStandIn },
    nativeLandAssets: createNativeLandAssetsStandIn(options.nativeLandAssets),
    network: createNetwork(),
    notifications: createNotificationsStandIn(options.notifications),
    photoPicker: createPhotoPickerStandIn(options.photoPicker),
    sharing: createSharingStandIn(),
    statusBar: { StatusBar: StatusBarStandIn },
    storage: createStorage(),
    textToSpeech: createTextToSpeechStandIn(),
  };
}
