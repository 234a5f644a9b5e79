// Opens the store page where a renewing subscription is changed or cancelled.
import { useOpenExternal } from '../../hooks/useOpenExternal.js';
import { useProStatus } from '../../hooks/useProStatus.js';
import { ListRow } from '../common/ListRow.js';

const STORES = {
  ios: { name: 'the App Store', subscriptionsUrl: 'https://apps.apple.com/account/subscriptions' },
  android: { name: 'Google Play', subscriptionsUrl: 'https://play.google.com/store/account/subscriptions' },
};

export function ManageSubscriptionRow() {
  const { openUrl } = useOpenExternal();
  const { entitlement } = useProStatus();
  const store = entitlement?.isPro && STORES[entitlement.platform];
  if (!store) return null;
  return (
    <ListRow
      icon="card-outline"
      title="Manage subscription"
      subtitle={`Change or cancel in ${store.name}`}
      onPress={() => openUrl(store.subscriptionsUrl)}
    />
  );
}
