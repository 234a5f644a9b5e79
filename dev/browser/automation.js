// What the frame page and Playwright can do to the running preview, as `window.wayside`.
import { navigationRef } from '../../src/navigation/navigationRef.js';
import { openRoute } from '../app/openRoute.js';

export function createAutomation({ services, launchApp }) {
  async function prepareDevice({ account, settings }) {
    await services.load();
    await services.settings.updateSettings(settings);
    if (!account) return;
    await services.account.signIn(account);
    await services.entitlement.refreshEntitlement();
  }

  return {
    services,
    prepareDevice,
    launchApp,
    openRoute,
    isReady: () => navigationRef.isReady(),
    openDevMenu: () => services.devStore.setState({ isMenuOpen: true }),
  };
}
