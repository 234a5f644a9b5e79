// The browser entry point, for screenshots and a quick look. It passes in stand-ins for what a browser lacks.
import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';

import { App } from '../../App.js';
import { BASE_PORTS } from '../addresses.js';
import { connectEmulators } from '../app/connectEmulators.js';
import { createDevServices } from '../app/createDevServices.js';
import { DevOverlay } from '../app/DevOverlay.js';
import { DevMenu } from '../menu/DevMenu.js';
import { createAutomation } from './automation.js';
import { createBrowserAdapters } from './createBrowserAdapters.js';
import { SystemBars } from './SystemBars.js';

// Playwright sets `automationOptions` before the page loads.
const { standIns = {}, isLaunchDeferred = false } = window.automationOptions ?? {};

const services = createDevServices({
  firebase: connectEmulators({
    host: window.location.hostname,
    portOffset: Number(window.location.port) - BASE_PORTS.preview,
    persistence: browserLocalPersistence,
  }),
  deviceAdapters: createBrowserAdapters(standIns),
});

function Preview() {
  return (
    <>
      <App services={services} />
      <DevOverlay services={services}>
        <DevMenu />
        <SystemBars />
      </DevOverlay>
    </>
  );
}

const launchApp = () => registerRootComponent(Preview);
window.wayside = createAutomation({ services, launchApp });
if (!isLaunchDeferred) launchApp();
