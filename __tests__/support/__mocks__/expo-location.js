// An expo-location whose permissions and fixes a test controls. It enforces the native modules' preconditions.
import { mockControls as taskManager } from 'expo-task-manager';
import { AppState } from 'react-native';

export const Accuracy = { Balanced: 3, High: 4 };
export const ActivityType = { AutomotiveNavigation: 2 };

const createState = () => ({
  permissions: { foreground: 'granted', background: 'undetermined' },
  promptResults: { foreground: 'granted', background: 'granted' },
  promptCounts: { foreground: 0, background: 0 },
  isApproximate: false,
  isServiceEnabled: true,
  isReceiverSilent: false,
  location: null,
  watchers: new Set(),
  task: null,
});
let state = createState();

function toLocation({ lat, lng, accuracyM = 5, timestampMs = Date.now() }) {
  return { coords: { latitude: lat, longitude: lng, accuracy: accuracyM }, timestamp: timestampMs };
}

async function getPermission(scope) {
  const status = state.permissions[scope];
  return {
    status: status === 'blocked' ? 'denied' : status,
    granted: status === 'granted',
    canAskAgain: status !== 'blocked',
    ios: { accuracy: state.isApproximate ? 'reduced' : 'full' },
  };
}

function requestPermission(scope) {
  if (['undetermined', 'denied'].includes(state.permissions[scope])) {
    state.promptCounts[scope] += 1;
    state.permissions[scope] = state.promptResults[scope];
  }
  return getPermission(scope);
}

function assertAvailable() {
  if (state.permissions.foreground !== 'granted') throw new Error('Location permission is not granted');
  if (!state.isServiceEnabled) throw new Error('Location services are disabled');
}

export const getForegroundPermissionsAsync = () => getPermission('foreground');
export const getBackgroundPermissionsAsync = () => getPermission('background');
export const requestForegroundPermissionsAsync = () => requestPermission('foreground');
export const requestBackgroundPermissionsAsync = () => requestPermission('background');
export const hasServicesEnabledAsync = async () => state.isServiceEnabled;

export async function getLastKnownPositionAsync() {
  assertAvailable();
  return state.location;
}

export async function getCurrentPositionAsync() {
  assertAvailable();
  if (state.isReceiverSilent) await new Promise(() => {});
  if (!state.location) throw new Error('Current location is unavailable');
  return state.location;
}

export async function watchPositionAsync(_options, callback) {
  assertAvailable();
  const { watchers } = state;
  watchers.add(callback);
  return { remove: () => watchers.delete(callback) };
}

export async function startLocationUpdatesAsync(name, options) {
  assertAvailable();
  if (options.foregroundService && AppState.currentState === 'background') {
    throw new Error('A foreground service cannot start while the app is in the background');
  }
  state.task = { name, options };
}

export async function stopLocationUpdatesAsync(name) {
  if (state.task?.name !== name) throw new Error(`Task ${name} is not registered`);
  state.task = null;
}

export const mockControls = {
  /** `status` is `undetermined`, `granted` (the default), `denied` or `blocked`. */
  setPermission(status, { isApproximate = false, promptResult = 'granted' } = {}) {
    state.permissions.foreground = status;
    state.promptResults.foreground = promptResult;
    state.isApproximate = isApproximate;
  },
  setBackgroundPermission(status, { promptResult = 'granted' } = {}) {
    state.permissions.background = status;
    state.promptResults.background = promptResult;
  },
  setServiceEnabled(isEnabled) {
    state.isServiceEnabled = isEnabled;
  },
  /** Leaves requests for the current position pending. */
  setReceiverSilent(isSilent) {
    state.isReceiverSilent = isSilent;
  },
  /** Sets the answer to position requests; null means no fix. */
  setPosition(position) {
    state.location = position && toLocation(position);
  },
  /** Delivers to the registered task and, on screen, to the watchers. Resolves when all have finished. */
  async emitFixes(fixes) {
    const locations = fixes.map(toLocation);
    state.location = locations.at(-1);
    if (state.task) await taskManager.executeTask(state.task.name, { data: { locations } });
    if (AppState.currentState === 'background') return;
    for (const location of locations) {
      await Promise.all([...state.watchers].map((watcher) => watcher(location)));
    }
  },
  getPromptCount: (scope) => state.promptCounts[scope],
  /** The watchers end with the process. A registered task does not. */
  removeWatchers: () => state.watchers.clear(),
  getWatcherCount: () => state.watchers.size,
  getTask: () => state.task,
  reset() {
    state = createState();
  },
};
