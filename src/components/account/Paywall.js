// What Pro includes, and how to buy it. It fills the Paywall screen, or a screen that needs Pro.
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { IconButton } from '../common/IconButton.js';
import { Screen } from '../common/Screen.js';
import { PaywallHeader } from './PaywallHeader.js';
import { ProBenefits } from './ProBenefits.js';
import { PurchasePanel } from './PurchasePanel.js';
import { UnverifiedProBanner } from './UnverifiedProBanner.js';

export function Paywall({ feature, isClosable }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef(null);
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <Screen isFullBleed>
      {isScrolled && <View style={[styles.statusBarBackground, { height: insets.top }]} />}
      {isClosable && (
        <IconButton
          icon="close"
          label="Close"
          variant="overlay"
          onPress={navigation.goBack}
          style={[styles.closeButton, { top: insets.top + 10 }]}
        />
      )}
      <ScrollView
        ref={scrollViewRef}
        bounces={false}
        scrollEventThrottle={32}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > SPACING.xxl)}
        contentContainerStyle={styles.content}
      >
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

const createStyles = (colors) =>
  StyleSheet.create({
    statusBarBackground: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      zIndex: 1,
      backgroundColor: colors.background,
    },
    content: { flexGrow: 1 },
    body: { gap: SPACING.lg, paddingHorizontal: SPACING.screen },
    closeButton: { position: 'absolute', right: SPACING.lg, zIndex: 1 },
  });
