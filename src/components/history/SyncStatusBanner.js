// Says that the history on screen is this phone's copy, while it is offline or the last sync failed.
import { useHistory } from '../../hooks/useHistory.js';
import { useHistorySync } from '../../hooks/useHistoryMutations.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { Banner } from '../feedback/Banner.js';

export function SyncStatusBanner({ style }) {
  const isOnline = useIsOnline();
  const hasFailed = useHistory(({ syncStatus }) => syncStatus === 'failed');
  const sync = useHistorySync();
  if (!isOnline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message="You’re offline. Changes stay on this phone and sync when you reconnect."
        style={style}
      />
    );
  }
  if (!hasFailed) return null;
  return (
    <Banner
      icon="sync-outline"
      color="warning"
      message="Wayside couldn’t sync with your account. Your changes are safe on this phone."
      action={{ label: 'Retry', onPress: sync.mutate }}
      style={style}
    />
  );
}
