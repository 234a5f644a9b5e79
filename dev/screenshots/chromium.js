// Launches a headless Chromium that can reach nothing but the loopback address.
import { chromium } from 'playwright-core';

import { LOOPBACK_HOST } from '../addresses.js';
import { findChromium } from '../servers/prerequisites.js';

export function launchChromium() {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      // Every other host, by name or by address, fails before a connection is made.
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      '--no-proxy-server',
      '--disable-quic',
      '--disable-gpu',
      '--font-render-hinting=none',
    ],
    // The command stops the browser with its other servers.
    handleSIGINT: false,
  });
}
