// Tells a subscriber who has been offline too long why Pro is off.
import { OFFLINE_VALIDITY_DAYS } from '../../../domain/entitlement.js';
import { useProStatus } from '../../hooks/useProStatus.js';
import { Banner } from '../feedback/Banner.js';

export function UnverifiedProBanner({ style }) {
  if (useProStatus().status !== 'unverified') return null;
  return (
    <Banner
      icon="cloud-offline-outline"
      color="warning"
      title="Connect to get Pro back"
      message={`Pro works for ${OFFLINE_VALIDITY_DAYS} days without a connection. It returns once Wayside can check your subscription.`}
      style={style}
    />
  );
}
