// Location permissions and fixes. A fix is `{ lat, lng, accuracyM, timestampMs }`; `accuracyM` can be null.
import * as Location from 'expo-location';
import pTimeout from 'p-timeout';

import { toPermissionStatus } from './permissionStatus.js';

export const LOCATION_TASK_NAME = 'travel-location';

const CURRENT_FIX_TIMEOUT_MS = 10_000;
const UPDATE_OPTIONS = {
  // The default, Balanced, targets 100 m, which is the worst accuracy that can pass a marker.
  accuracy: Location.Accuracy.High,
  distanceInterval: 100,
  // Android's dialog sends the app to the background, and the return would open it again.
  mayShowUserSettingsDialog: false,
};
const BACKGROUND_UPDATE_OPTIONS = {
  ...UPDATE_OPTIONS,
  activityType: Location.ActivityType.AutomotiveNavigation,
  // The native default is true, and iOS does not resume paused updates in the background.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Travel Mode is on',
    notificationBody: 'Wayside is watching for markers along your route.',
    killServiceOnDestroy: false,
  },
};

export function toFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    // iOS reports fractions of a millisecond.
    timestampMs: Math.round(timestamp),
  };
}

function toPermission(response) {
  const isReduced = response.ios?.accuracy === 'reduced' || response.android?.accuracy === 'coarse';
  return { status: toPermissionStatus(response), isApproximate: response.granted && isReduced };
}

/** Resolves to null when `request` fails, as it does with location services off. */
function toOptionalFix(request) {
  return request.then(
    (location) => (location ? toFix(location) : null),
    () => null,
  );
}

export function createLocation() {
  return {
    /** Resolves to `{ status: 'undetermined' | 'granted' | 'denied' | 'blocked', isApproximate }`. */
    getPermission: () => Location.getForegroundPermissionsAsync().then(toPermission),
    requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermission),
    /** Resolves to the status of the "always" permission. */
    getBackgroundPermission: () => Location.getBackgroundPermissionsAsync().then(toPermissionStatus),
    requestBackgroundPermission: () => Location.requestBackgroundPermissionsAsync().then(toPermissionStatus),
    isServiceEnabled: () => Location.hasServicesEnabledAsync(),

    /** Resolves to null after the timeout, because the native call can stay pending indefinitely. */
    getCurrentFix: () =>
      toOptionalFix(
        pTimeout(Location.getCurrentPositionAsync({ ...UPDATE_OPTIONS, distanceInterval: 0 }), {
          milliseconds: CURRENT_FIX_TIMEOUT_MS,
        }),
      ),
    getLastKnownFix: () => toOptionalFix(Location.getLastKnownPositionAsync()),

    /** Calls `listener(fix)` every 100 m while the app is on screen. Resolves to the stop function. */
    async watchFixes(listener) {
      const subscription = await Location.watchPositionAsync(UPDATE_OPTIONS, (location) =>
        listener(toFix(location)),
      );
      return () => subscription.remove();
    },

    /** Fixes go to the task in locationTask.js. Android rejects this call unless the app is on screen. */
    startBackgroundUpdates: () =>
      Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, BACKGROUND_UPDATE_OPTIONS),
    /** The native call rejects when the task is not registered, which is the requested state. */
    stopBackgroundUpdates: () => Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME).catch(() => {}),
  };
}
