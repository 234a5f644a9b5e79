// The entry point for a development build: the real device adapters, the emulators and the dev menu.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { getReactNativePersistence } from 'firebase/auth';

import { App } from '../../App.js';
import { createDeviceAdapters } from '../../src/adapters/createDeviceAdapters.js';
import { defineLocationTask } from '../../src/adapters/locationTask.js';
import { definePushTask } from '../../src/adapters/pushTask.js';
import { BASE_PORTS } from '../addresses.js';
import { connectEmulators } from '../app/connectEmulators.js';
import { createDevServices } from '../app/createDevServices.js';
import { DevOverlay } from '../app/DevOverlay.js';
import { DevMenu } from '../menu/DevMenu.js';

// The emulators run on the computer that serves this bundle.
const [host, metroPort] = Constants.expoConfig.hostUri.split(':');

const services = createDevServices({
  firebase: connectEmulators({
    host,
    portOffset: Number(metroPort) - BASE_PORTS.phone,
    persistence: getReactNativePersistence(AsyncStorage),
  }),
  deviceAdapters: createDeviceAdapters(),
});

defineLocationTask(services);
definePushTask(services);
registerDevMenuItems([
  {
    name: 'Wayside dev menu',
    callback: () => services.devStore.setState({ isMenuOpen: true }),
    shouldCollapse: true,
  },
]);
registerRootComponent(() => (
  <>
    <App services={services} />
    <DevOverlay services={services}>
      <DevMenu />
    </DevOverlay>
  </>
));
