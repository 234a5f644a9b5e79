// Signs in as a test login, and starts or ends the signed-in user's subscription.
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '../../src/components/common/Chip.js';
import { SectionHeader } from '../../src/components/common/SectionHeader.js';
import { SwitchRow } from '../../src/components/form/SwitchRow.js';
import { useServices } from '../../src/hooks/useServices.js';
import { useUser } from '../../src/hooks/useUser.js';
import { SPACING } from '../../src/theme/layout.js';
import { setFakePro } from '../fakes/billing.js';
import { TEST_LOGINS } from '../testLogins.js';

export function AccountSection({ runAction }) {
  const services = useServices();
  const user = useUser();
  const isPro = useStore(services.entitlement.store, (state) => state.isPro);

  const selectLogin = (login) =>
    runAction(async () => {
      if (user) await services.account.signOut();
      if (login) await services.account.signIn(login);
    });

  return (
    <>
      <SectionHeader title="Account" isMinor />
      <View role="radiogroup" style={styles.chips}>
        <Chip role="radio" label="Visitor" isSelected={!user} onPress={() => selectLogin(null)} />
        {TEST_LOGINS.map((login) => (
          <Chip
            key={login.email}
            role="radio"
            label={login.label}
            isSelected={user?.email === login.email}
            onPress={() => selectLogin(login)}
          />
        ))}
      </View>
      <SwitchRow
        title="Pro subscription"
        subtitle={user ? `For ${user.email}` : 'Sign in first'}
        value={isPro}
        isDisabled={!user}
        onChange={(value) => runAction(() => setFakePro(services, value))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
