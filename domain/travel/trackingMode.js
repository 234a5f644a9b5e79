// Decides how a running trip receives fixes, and what the user must be told about it.
import { isLatestFixUnchecked } from './uncheckedRanges.js';

/** Returns `background`, `foreground`, `paused` (the app is not on screen) or `unavailable`. */
export function selectTrackingMode({
  hasLocationAccess,
  canUseBackground,
  hasBackgroundPermission,
  isForeground,
}) {
  if (!hasLocationAccess) return 'unavailable';
  if (canUseBackground && hasBackgroundPermission) return 'background';
  return isForeground ? 'foreground' : 'paused';
}

/** Returns the name of the most urgent notice for the travel store's state, or null. */
export function selectTravelNotice({
  session,
  mode,
  conditions,
  wasPaused,
  hasFetchFailed,
  dismissedNotices,
}) {
  if (!session || !conditions) return null;
  const { isApproximate, canUseBackground, hasBackgroundPermission, hasNotificationPermission } = conditions;
  const noticeNames = [
    mode === 'unavailable' && 'locationUnavailable',
    isApproximate && 'approximateLocation',
    !canUseBackground && session.background && 'proLapsed',
    !canUseBackground && !session.background && wasPaused && 'paused',
    hasFetchFailed && isLatestFixUnchecked(session) && 'noCoverage',
    canUseBackground && !hasBackgroundPermission && 'backgroundPermissionMissing',
    !hasNotificationPermission && 'notificationsDenied',
  ];
  return noticeNames.find((name) => name && !dismissedNotices.includes(name)) ?? null;
}
