// The Paywall's headline, under a picture that takes the height the rest of the screen leaves.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/layout.js';
import { Headline } from '../common/Headline.js';
import { BackgroundFade } from '../marker/BackgroundFade.js';
import { ContourBackground } from '../marker/ContourBackground.js';

export function PaywallHeader() {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.xxl }]}>
      <View style={styles.picture}>
        <ContourBackground category="historical_marker" status="active" seedText="paywall" />
        <BackgroundFade height="85%" />
      </View>
      <Headline
        caption="Wayside Pro"
        captionColor="textPrimary"
        text="Let the road"
        emphasis="tell its story."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.lg,
  },
  picture: { position: 'absolute', top: 0, right: 0, bottom: 56, left: 0 },
});
