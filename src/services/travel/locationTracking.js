// Starts and stops the location updates and the screen lock to match the trip, the permissions and the tier.
import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';

import { FEATURES } from '../../../domain/access.js';
import { selectTrackingMode } from '../../../domain/travel/trackingMode.js';

export function createLocationTracking({
  store,
  location,
  notifications,
  keepAwake,
  appState,
  entitlement,
  onFix,
}) {
  const runExclusive = pLimit(1);
  let stopWatching = null;

  async function readConditions() {
    const [permission, isServiceEnabled, backgroundPermission, notificationPermission] = await Promise.all([
      location.getPermission(),
      location.isServiceEnabled(),
      location.getBackgroundPermission(),
      notifications.getPermission(),
    ]);
    return {
      hasLocationAccess: permission.status === 'granted' && isServiceEnabled,
      isApproximate: permission.isApproximate,
      // Starting background updates does not check this permission on either platform.
      hasBackgroundPermission: backgroundPermission === 'granted',
      hasNotificationPermission: notificationPermission === 'granted',
      canUseBackground: entitlement.canUse(FEATURES.backgroundTravel),
    };
  }

  async function startForegroundUpdates() {
    if (!appState.isForeground()) return 'paused';
    stopWatching = await location.watchFixes(onFix).catch(() => null);
    return stopWatching ? 'foreground' : 'unavailable';
  }

  /** Returns the mode that is in effect afterwards. `previousMode` is null in a new process. */
  async function switchMode(previousMode, mode) {
    stopWatching?.();
    stopWatching = null;
    if (mode !== 'background') {
      await location.stopBackgroundUpdates();
      return mode === 'foreground' ? startForegroundUpdates() : mode;
    }
    if (previousMode === 'background') {
      // Android rejects a restart if the app has left the screen meanwhile. The running updates continue.
      await location.startBackgroundUpdates().catch(() => {});
      return 'background';
    }
    // Android cannot start the updates from the background. A process launched there was launched by them.
    if (!appState.isForeground()) return previousMode === null ? 'background' : 'paused';
    return location.startBackgroundUpdates().then(() => 'background', startForegroundUpdates);
  }

  async function applyConditions({ isRestart = false } = {}) {
    const previous = store.getState();
    const conditions = previous.session && (await readConditions());
    const isForeground = appState.isForeground();
    const targetMode = conditions ? selectTrackingMode({ ...conditions, isForeground }) : 'off';
    if (!shallow(conditions, previous.conditions)) store.setState({ conditions });
    if (targetMode === previous.mode && !isRestart) return;

    const mode = await switchMode(previous.mode, targetMode);
    await (mode === 'off' ? keepAwake.releaseLock() : keepAwake.acquireLock());
    store.setState((state) => ({
      mode,
      wasPaused: state.wasPaused || mode === 'paused',
      dismissedNotices: state.dismissedNotices.filter((name) => name !== 'paused' || mode !== 'paused'),
    }));
  }

  return {
    /** `isRestart` starts the updates again although the mode is unchanged: the system can end them silently. */
    updateTracking: (options) => runExclusive(applyConditions, options),
  };
}
