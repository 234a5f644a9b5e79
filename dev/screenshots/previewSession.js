// Opens the preview on a fresh "phone" in Chromium, for a screenshot scenario or a browser test.
import { getPorts, LOOPBACK_HOST } from '../addresses.js';
import { createTestAccount } from '../testAccounts.js';
import { createAppDriver } from './appDriver.js';
import { BUNDLE_TIMEOUT_MS, routeBundlesToCache } from './bundleCache.js';

const FAILURE_DIRECTORY = 'build/screenshot-failures';
const VIEWPORT = { width: 390, height: 844 };
const ACTION_TIMEOUT_MS = 30_000;
const ROUTE_NAMES_BY_TAB = {
  Trips: ['RoutePlans', 'TripDetail'],
  Profile: [
    'About',
    'DataSources',
    'Legal',
    'ManageData',
    'Moderation',
    'MyReports',
    'MySubmissions',
    'OfflineData',
    'RegionProgress',
    'Saved',
    'Settings',
  ],
};

async function createPage(browser, { position, permission, standIns = {} }) {
  const page = await browser.newPage({
    viewport: VIEWPORT,
    deviceScaleFactor: 2,
    colorScheme: 'dark',
    reducedMotion: 'reduce',
    locale: 'en-US',
    timezoneId: 'America/Chicago',
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  await routeBundlesToCache(page);
  // Metro's sockets would reload the page after an edit.
  await page.routeWebSocket(/./, () => {});
  await page.addInitScript((automationOptions) => Object.assign(window, { automationOptions }), {
    isLaunchDeferred: true,
    standIns: {
      nativeLandAssets: { isSample: true },
      ...standIns,
      location: { position, permission, ...standIns.location },
    },
  });
  return page;
}

/** Opens a route from the tab that links to it, so that the tab bar shows that tab as selected. */
async function openInitialRoute(app, routeName, params) {
  const tabName = Object.keys(ROUTE_NAMES_BY_TAB).find((name) =>
    ROUTE_NAMES_BY_TAB[name].includes(routeName),
  );
  if (tabName) await app.tap('tab', tabName);
  await app.navigate(routeName, params);
}

/**
 * Runs `runSession(app)` with the driver of appDriver.js. docs/development.md lists the launch options.
 *
 * @param environment `{ browser, backend, portOffset }`
 */
export async function runPreviewSession({ browser, backend, portOffset }, options, runSession) {
  const { login, settings, prepare, isOffline, serverFault, route } = options;
  const account = login && (await createTestAccount(backend, login));
  const page = await createPage(browser, options);
  const app = { ...createAppDriver(page), account, backend };
  try {
    await page.goto(`http://${LOOPBACK_HOST}:${getPorts(portOffset).preview}`, {
      timeout: BUNDLE_TIMEOUT_MS,
    });
    if (!(await page.evaluate(() => 'wayside' in window))) {
      throw new Error(`The bundle failed to load; see build/servers/${portOffset}/preview.log.`);
    }
    await page.evaluate((device) => window.wayside.prepareDevice(device), {
      account,
      settings: { hasCompletedOnboarding: true, ...settings },
    });
    await prepare?.(app);
    if (isOffline) await app.setOffline(true);
    if (serverFault) await app.setServerFault(...[serverFault].flat());
    await page.evaluate(() => window.wayside.launchApp());
    await page.waitForFunction(() => window.wayside.isReady());
    if (route) await openInitialRoute(app, ...[route].flat());
    return await runSession(app);
  } catch (error) {
    const failurePath = `${FAILURE_DIRECTORY}/${options.name}.png`;
    await page.screenshot({ path: failurePath });
    throw new Error([error.message, ...app.consoleErrors, `See ${failurePath}`].join('\n'));
  } finally {
    await page.close();
  }
}
