// The app's services as index.js builds them, over the mocked Expo modules and against the emulators.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { LOOPBACK_HOST } from '../../dev/addresses.js';
import { connectEmulators } from '../../dev/app/connectEmulators.js';
import { createFakeBilling } from '../../dev/fakes/billing.js';
import { createSampleNativeLandAssets } from '../../dev/sample-data/lands.js';
import { createBackendAdapters } from '../../src/adapters/createBackendAdapters.js';
import { createDeviceAdapters } from '../../src/adapters/createDeviceAdapters.js';
import { defineLocationTask } from '../../src/adapters/locationTask.js';
import { definePushTask } from '../../src/adapters/pushTask.js';
import { createServices } from '../../src/services/createServices.js';
import { waitForSentRequests } from './device.js';

const SIDE_EFFECT_ADAPTER_NAMES = [
  'storage',
  'files',
  'cacheFiles',
  'location',
  'notifications',
  'textToSpeech',
];
let runningApp = null;

/** Work that a terminated app had begun must not reach the phone or the server. */
function createTerminableAdapters(signal) {
  const adapters = createDeviceAdapters();
  for (const adapter of SIDE_EFFECT_ADAPTER_NAMES.map((name) => adapters[name])) {
    for (const [methodName, method] of Object.entries(adapter)) {
      adapter[methodName] = (...args) => (signal.aborted ? new Promise(() => {}) : method(...args));
    }
  }
  const isOnline = () => !signal.aborted && adapters.network.isOnline();
  return { ...adapters, network: { ...adapters.network, isOnline } };
}

/** Ends the app as the system does. Its storage, files and permissions stay. */
export async function terminateServices() {
  if (!runningApp) return;
  const { abortController, firebase } = runningApp;
  runningApp = null;
  abortController.abort();
  await waitForSentRequests();
  await deleteApp(firebase.app);
}

/**
 * Launches the app with nothing rendered, as a background task does. It terminates the previous launch.
 *
 * @param account The result of `createAccount`, to sign in.
 * @param adapters Replacements for production adapters. Billing is the fake store unless it is replaced.
 */
export async function createTestServices({ account, settings, adapters } = {}) {
  await terminateServices();
  const firebase = connectEmulators({
    host: LOOPBACK_HOST,
    portOffset: Number(process.env.PORT_OFFSET ?? 0),
    persistence: getReactNativePersistence(AsyncStorage),
  });
  runningApp = { abortController: new AbortController(), firebase };
  const deviceAdapters = { ...createTerminableAdapters(runningApp.abortController.signal), ...adapters };
  const backendAdapters = createBackendAdapters(firebase, deviceAdapters);
  const services = createServices({
    ...deviceAdapters,
    ...backendAdapters,
    billing: createFakeBilling(backendAdapters),
    nativeLandAssets: createSampleNativeLandAssets(),
    config: { version: '1.0.0', supportEmail: 'support@example.com' },
    ...adapters,
  });
  defineLocationTask(services);
  definePushTask(services);

  await services.load();
  if (settings) await services.settings.updateSettings(settings);
  if (account) {
    await services.account.signIn(account);
    await services.entitlement.refreshEntitlement();
  }
  return services;
}

afterEach(terminateServices);
