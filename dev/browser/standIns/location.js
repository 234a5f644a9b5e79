// A location adapter for the browser preview: a fixed position, and prompts that the user always accepts.

const DEFAULT_POSITION = { lat: 30.2741, lng: -97.7406 };

export function createLocationStandIn({
  position = DEFAULT_POSITION,
  permission = 'granted',
  backgroundPermission = 'undetermined',
  isApproximate = false,
  isServiceEnabled = true,
} = {}) {
  const statuses = { foreground: permission, background: backgroundPermission };
  const getFix = async () => position && { ...position, accuracyM: 5, timestampMs: Date.now() };
  const getPermission = async () => ({ status: statuses.foreground, isApproximate });

  function acceptPrompt(scope) {
    if (statuses[scope] !== 'blocked') statuses[scope] = 'granted';
    return statuses[scope];
  }

  return {
    getPermission,
    requestPermission: async () => ({ status: acceptPrompt('foreground'), isApproximate }),
    getBackgroundPermission: async () => statuses.background,
    requestBackgroundPermission: async () => acceptPrompt('background'),
    isServiceEnabled: async () => isServiceEnabled,
    getCurrentFix: getFix,
    getLastKnownFix: getFix,
    // The position never moves; dev/replay/ supplies the fixes of a drive.
    watchFixes: async () => () => {},
    startBackgroundUpdates: async () => {},
    stopBackgroundUpdates: async () => {},
  };
}
