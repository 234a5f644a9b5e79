// The rows of Profile that act on the subscription and the account.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { usePurchase } from '../../hooks/usePurchase.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/layout.js';
import { ListRow } from '../common/ListRow.js';
import { useConfirmation } from '../feedback/ConfirmDialog.js';
import { ManageSubscriptionRow } from './ManageSubscriptionRow.js';
import { PurchaseNotice } from './PurchaseNotice.js';

export function AccountRows({ user }) {
  const navigation = useNavigation();
  const { account } = useServices();
  const requestConfirmation = useConfirmation();
  const purchase = usePurchase();

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: 'Your trips, visits and saved markers will be here when you sign back in.',
      confirmLabel: 'Sign out',
    });
    if (isConfirmed) await account.signOut();
  }

  return (
    <>
      <ManageSubscriptionRow />
      <ListRow
        icon="refresh-outline"
        title="Restore purchases"
        subtitle={purchase.isBusy ? 'Checking with the store…' : 'Bring Pro over from another phone'}
        isDisabled={purchase.isBusy}
        onPress={purchase.restorePurchases}
      />
      <PurchaseNotice purchase={purchase} style={styles.notice} />
      {user && (
        <>
          <ListRow icon="log-out-outline" title="Sign out" onPress={confirmSignOut} />
          <ListRow
            icon="trash-outline"
            title="Delete account"
            color="error"
            hasDivider={false}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: SPACING.md } });
