// The first-run introduction. It can be skipped and asks for no permission.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { AppText } from '../components/common/AppText.js';
import { Button } from '../components/common/Button.js';
import { CircularBadge } from '../components/common/CircularBadge.js';
import { Headline } from '../components/common/Headline.js';
import { Icon } from '../components/common/Icon.js';
import { ProgressBar } from '../components/common/ProgressBar.js';
import { Screen, ScreenBody, ScreenFooter } from '../components/common/Screen.js';
import { BackgroundFade } from '../components/marker/BackgroundFade.js';
import { ContourBackground } from '../components/marker/ContourBackground.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { useBackPress } from '../hooks/useBackPress.js';
import { useServices } from '../hooks/useServices.js';
import { SPACING } from '../theme/layout.js';

const PAGES = [
  {
    category: 'historical_marker',
    icon: 'flag-outline',
    caption: 'Welcome to Wayside',
    title: 'Every road has',
    emphasis: 'a story.',
    message:
      'Find historical markers, park sites and hot springs near you, and learn whose native land you are on.',
  },
  {
    category: 'park_site',
    icon: 'car-outline',
    caption: 'Travel Mode',
    title: 'Drive on. We’ll',
    emphasis: 'keep watch.',
    message: 'Get one alert for each new marker you pass, and a record of the trip to read when you stop.',
  },
  {
    category: 'hot_spring',
    icon: 'cloud-offline-outline',
    caption: 'Made for back roads',
    title: 'No signal?',
    emphasis: 'Keep going.',
    message: 'Wayside loads the road ahead while it can, so alerts keep coming after the bars run out.',
  },
];

export function OnboardingScreen() {
  const { settings } = useServices();
  const { StatusBar } = useServices().statusBar;
  const [pageIndex, setPageIndex] = useState(0);
  const page = PAGES[pageIndex];
  const isLastPage = pageIndex === PAGES.length - 1;
  const completeOnboarding = () => settings.updateSettings({ hasCompletedOnboarding: true });
  useAnnouncement(`${page.title} ${page.emphasis} ${page.message}`);
  useBackPress(pageIndex > 0, () => setPageIndex(pageIndex - 1));

  return (
    <Screen isFullBleed>
      <StatusBar style="light" />
      <ScreenBody bounces={false} contentStyle={styles.body}>
        <Animated.View key={page.category} entering={FadeIn} style={styles.picture}>
          <ContourBackground category={page.category} seedText={page.title} />
          <BackgroundFade />
          <CircularBadge size={180} color="onImage" rotationDegrees={-8}>
            <Icon name={page.icon} size={52} color="onImage" />
          </CircularBadge>
        </Animated.View>
        <View style={styles.text}>
          <Headline caption={page.caption} text={page.title} emphasis={page.emphasis} />
          <AppText variant="bodyLarge" color="textSecondary">
            {page.message}
          </AppText>
        </View>
      </ScreenBody>
      <ProgressBar label="Introduction" progress={(pageIndex + 1) / PAGES.length} height={2} />
      <ScreenFooter style={styles.footer}>
        {!isLastPage && (
          <Button label="Skip" variant="outline" onPress={completeOnboarding} style={styles.button} />
        )}
        <Button
          label={isLastPage ? 'Start exploring' : 'Next'}
          onPress={isLastPage ? completeOnboarding : () => setPageIndex(pageIndex + 1)}
          style={styles.button}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: 0, paddingTop: 0 },
  picture: { flexGrow: 1, minHeight: 280, alignItems: 'center', justifyContent: 'center' },
  text: { gap: SPACING.md, paddingHorizontal: SPACING.screen },
  footer: { flexDirection: 'row', borderTopWidth: 0 },
  button: { flex: 1 },
});
