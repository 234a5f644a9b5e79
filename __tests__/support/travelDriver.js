// Drives the travel service through the production adapters over the mocked Expo modules, on a set clock.
import { mockControls as location } from 'expo-location';

import { selectTravelNotice } from '../../domain/travel/trackingMode.js';
import { createAppState } from '../../src/adapters/appState.js';
import { createAudioSession } from '../../src/adapters/audioSession.js';
import { createKeepAwake } from '../../src/adapters/keepAwake.js';
import { createLocation } from '../../src/adapters/location.js';
import { defineLocationTask } from '../../src/adapters/locationTask.js';
import { createNotifications } from '../../src/adapters/notifications.js';
import { createTextToSpeech } from '../../src/adapters/textToSpeech.js';
import { setForeground } from './device.js';
import { createMarkerServices } from './markerServices.js';
import { createMemoryAdapters } from './memoryAdapters.js';
import { createMemoryBackend } from './memoryBackend.js';
import { STARTED_AT } from './travelFactories.js';
import { addTravelServices } from './travelServices.js';

let stopServices = null;

export function setTime(timestampMs) {
  jest.spyOn(Date, 'now').mockReturnValue(timestampMs);
}

/** All storage is in memory, so work that waits for no timer ends within one turn of the event loop. */
export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Delivers each fix at its own time. */
export async function driveThrough(fixes) {
  for (const fix of fixes) {
    setTime(fix.timestampMs);
    await location.emitFixes([fix]);
  }
}

export function switchForeground(isForeground) {
  setForeground(isForeground);
  return flushPromises();
}

function terminateServices() {
  stopServices?.();
  stopServices = null;
  location.removeWatchers();
}

/** `isHeadless` launches with no UI, as the system does for a background task. */
async function launchServices(backend, { isHeadless = false, ...options }) {
  terminateServices();
  setForeground(!isHeadless);
  const services = await addTravelServices(await createMarkerServices(backend, options), options.user);
  defineLocationTask({ ...services, load: async () => {} });
  if (!isHeadless) stopServices = services.travel.start();
  await flushPromises();
  return {
    ...services,
    backend,
    getSession: () => services.travel.store.getState().session,
    getNotice: () => selectTravelNotice(services.travel.store.getState()),
    getVisits: () => services.history.store.getState().visits,
    restart: (changes) => launchServices(backend, { ...options, ...changes }),
    setOnline(isOnline) {
      backend.setFault(isOnline ? null : 'unreachable');
      services.network.setOnline(isOnline);
      return flushPromises();
    },
    setUser(user) {
      services.account.store.setState({ user });
      return flushPromises();
    },
  };
}

/** Starts a trip at STARTED_AT in a collection of `markers`. Returns the services with some accessors. */
export async function startTestTrip(markers, { settings = {}, isOnline = true, ...options } = {}) {
  setTime(STARTED_AT);
  const adapters = {
    ...createMemoryAdapters(),
    appState: createAppState(),
    audioSession: createAudioSession(),
    keepAwake: createKeepAwake(),
    location: createLocation(),
    notifications: createNotifications(),
    textToSpeech: createTextToSpeech(),
  };
  const app = await launchServices(await createMemoryBackend(markers), { adapters, ...options });
  await app.settings.updateSettings(settings);
  await app.setOnline(isOnline);
  await app.travel.startTrip();
  return app;
}

afterEach(() => {
  terminateServices();
  Date.now.mockRestore?.();
});
