// The result of a purchase or a restore.
import { getUserMessage } from '../../../domain/errors.js';
import { Banner } from '../feedback/Banner.js';

const NOTICES_BY_OUTCOME = {
  active: {
    icon: 'checkmark-circle-outline',
    color: 'success',
    title: 'Pro is active',
    message: 'Every Pro feature is ready to use on this phone.',
  },
  inactive: {
    title: 'No active subscription',
    message: 'Check that this phone is signed in to the store account you subscribed with.',
  },
  pending: {
    icon: 'time-outline',
    color: 'warning',
    title: 'Waiting for approval',
    message: 'The store hasn’t confirmed the payment yet. Pro turns on by itself once it does.',
  },
  unverified: {
    icon: 'cloud-offline-outline',
    color: 'warning',
    title: 'Payment received',
    message: 'Pro turns on as soon as Wayside can reach its server. You won’t be charged again.',
  },
  cancelled: { title: 'Purchase canceled', message: 'You haven’t been charged.' },
};

/** @param purchase The result of `usePurchase`. */
export function PurchaseNotice({ purchase: { outcome, error, isRestore }, style }) {
  if (outcome) return <Banner {...NOTICES_BY_OUTCOME[outcome]} style={style} />;
  if (!error) return null;
  return (
    <Banner
      icon="alert-circle-outline"
      color="error"
      title={isRestore ? 'Couldn’t restore purchases' : 'Couldn’t subscribe'}
      message={getUserMessage(error)}
      style={style}
    />
  );
}
