// The dev menu: test logins, the Pro toggle, route replay, airplane mode and the fakes.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../src/components/common/AppText.js';
import { Button } from '../../src/components/common/Button.js';
import { Headline } from '../../src/components/common/Headline.js';
import { Screen, ScreenBody, ScreenFooter } from '../../src/components/common/Screen.js';
import { useServices } from '../../src/hooks/useServices.js';
import { AccountSection } from './AccountSection.js';
import { NetworkSection } from './NetworkSection.js';
import { ReplaySection } from './ReplaySection.js';

export function DevMenu() {
  const { devStore } = useServices();
  const isMenuOpen = useStore(devStore, (state) => state.isMenuOpen);
  const [errorMessage, setErrorMessage] = useState(null);
  const closeMenu = () => devStore.setState({ isMenuOpen: false });

  async function runAction(action) {
    setErrorMessage(null);
    try {
      await action();
    } catch (error) {
      setErrorMessage(error.message);
    }
  }

  if (!isMenuOpen) return null;
  return (
    <View aria-modal style={StyleSheet.absoluteFill}>
      <Screen>
        <ScreenBody>
          <Headline caption="Not in the release" text="Dev" emphasis="menu." />
          <AccountSection runAction={runAction} />
          <ReplaySection runAction={runAction} onStarted={closeMenu} />
          <NetworkSection runAction={runAction} />
        </ScreenBody>
        <ScreenFooter>
          {Boolean(errorMessage) && (
            <AppText role="alert" variant="bodySmall" color="error">
              {errorMessage}
            </AppText>
          )}
          <Button label="Back to the app" onPress={closeMenu} />
        </ScreenFooter>
      </Screen>
    </View>
  );
}
