// The Paywall's headline, under a picture that takes the height the rest of the screen leaves.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING, TOUCH_TARGET } from '../../theme/layout.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Headline } from '../common/Headline.js';
import { BackgroundFade } from '../marker/BackgroundFade.js';
import { ContourBackground } from '../marker/ContourBackground.js';

// The light theme draws dark text and a dark status bar over the picture.
const PICTURE_OPACITIES = { dark: 1, light: 0.6 };

export function PaywallHeader() {
  const { colorScheme } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + TOUCH_TARGET.standard }]}>
      <View style={[styles.picture, { opacity: PICTURE_OPACITIES[colorScheme] }]}>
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
