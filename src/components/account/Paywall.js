// What Pro includes, and how to buy it. It fills the Paywall screen, or a screen that needs Pro.
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/layout.js';
import { IconButton } from '../common/IconButton.js';
import { Screen } from '../common/Screen.js';
import { PaywallHeader } from './PaywallHeader.js';
import { ProBenefits } from './ProBenefits.js';
import { PurchasePanel } from './PurchasePanel.js';
import { UnverifiedProBanner } from './UnverifiedProBanner.js';

export function Paywall({ feature, isClosable }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef(null);
  return (
    <Screen isFullBleed>
      {isClosable && (
        <IconButton
          icon="close"
          label="Close"
          variant="overlay"
          onPress={navigation.goBack}
          style={[styles.closeButton, { top: insets.top + 10 }]}
        />
      )}
      <ScrollView ref={scrollViewRef} bounces={false} contentContainerStyle={styles.content}>
        <PaywallHeader />
        <View style={styles.body}>
          <UnverifiedProBanner />
          <ProBenefits feature={feature} />
          <PurchasePanel onNoticeLayout={() => scrollViewRef.current?.scrollToEnd()} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  body: { gap: SPACING.lg, paddingHorizontal: SPACING.screen },
  closeButton: { position: 'absolute', right: SPACING.lg, zIndex: 1 },
});
