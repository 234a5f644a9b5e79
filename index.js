// The production entry point. A background launch runs this file too, and mounts no component.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';

import { App } from './App.js';
import { version } from './package.json';
import { createBackendAdapters } from './src/adapters/createBackendAdapters.js';
import { createDeviceAdapters } from './src/adapters/createDeviceAdapters.js';
import { initializeFirebase } from './src/adapters/firebase/initializeFirebase.js';
import { defineLocationTask } from './src/adapters/locationTask.js';
import { definePushTask } from './src/adapters/pushTask.js';
import { createServices } from './src/services/createServices.js';

const firebase = initializeFirebase({
  options: {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  },
  persistence: getReactNativePersistence(AsyncStorage),
});
const deviceAdapters = createDeviceAdapters();
const services = createServices({
  ...deviceAdapters,
  ...createBackendAdapters(firebase, deviceAdapters),
  config: { version, supportEmail: process.env.EXPO_PUBLIC_SUPPORT_EMAIL },
});

defineLocationTask(services);
definePushTask(services);
registerRootComponent(() => <App services={services} />);
