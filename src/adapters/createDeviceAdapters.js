// The adapters for the phone's own services.
import { randomUUID } from 'expo-crypto';
import { StatusBar } from 'expo-status-bar';

import { createAppState } from './appState.js';
import { createAudioSession } from './audioSession.js';
import { createBilling } from './billing.js';
import { createDocumentPicker } from './documentPicker.js';
import { createFiles } from './files.js';
import { createHaptics } from './haptics.js';
import { createKeepAwake } from './keepAwake.js';
import { createLinking } from './linking.js';
import { createLocale } from './locale.js';
import { createLocation } from './location.js';
import { MapCanvas } from './map/MapCanvas.js';
import { createNativeLandAssets } from './nativeLandAssets.js';
import { createNetwork } from './network.js';
import { createNotifications } from './notifications.js';
import { createPhotoPicker } from './photoPicker.js';
import { createSharing } from './sharing.js';
import { createStorage } from './storage.js';
import { createTextToSpeech } from './textToSpeech.js';

export function createDeviceAdapters() {
  return {
    appState: createAppState(),
    audioSession: createAudioSession(),
    billing: createBilling(),
    cacheFiles: createFiles('cache'),
    createId: randomUUID,
    documentPicker: createDocumentPicker(),
    files: createFiles('document'),
    haptics: createHaptics(),
    keepAwake: createKeepAwake(),
    linking: createLinking(),
    locale: createLocale(),
    location: createLocation(),
    map: { MapCanvas },
    nativeLandAssets: createNativeLandAssets(),
    network: createNetwork(),
    notifications: createNotifications(),
    photoPicker: createPhotoPicker(),
    sharing: createSharing(),
    statusBar: { StatusBar },
    storage: createStorage(),
    textToSpeech: createTextToSpeech(),
  };
}
