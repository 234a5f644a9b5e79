// A scrolling body that opens with a picture under the status bar. Once the picture has scrolled away,
// a solid bar with the title keeps the text clear of the status bar and the back button.
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { BackgroundFade } from '../marker/BackgroundFade.js';
import { AppText } from './AppText.js';
import { FloatingHeader } from './FloatingHeader.js';

const BAR_HEIGHT = 64;
const CONTENT_OVERLAP = 56;
const MAX_HERO_WINDOW_RATIO = 0.28;

export function HeroBody({ title, hero, maxHeroHeight, headerActions, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { StatusBar } = useServices().statusBar;
  const heroHeight = Math.min(maxHeroHeight, useWindowDimensions().height * MAX_HERO_WINDOW_RATIO);
  const [isHeroVisible, setIsHeroVisible] = useState(true);

  function handleScroll(event) {
    setIsHeroVisible(event.nativeEvent.contentOffset.y < heroHeight - CONTENT_OVERLAP - BAR_HEIGHT);
  }

  return (
    <>
      {isFocused && isHeroVisible && <StatusBar style="light" />}
      {!isHeroVisible && (
        <Animated.View
          entering={FadeIn.duration(150)}
          style={[styles.bar, { height: insets.top + BAR_HEIGHT, paddingTop: insets.top }]}
        >
          <AppText variant="title" align="center" numberOfLines={1} aria-hidden>
            {title}
          </AppText>
        </Animated.View>
      )}
      <FloatingHeader>{headerActions}</FloatingHeader>
      <ScrollView onScroll={handleScroll} scrollEventThrottle={32}>
        <View style={{ height: insets.top + heroHeight }}>
          {hero}
          <BackgroundFade />
        </View>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: {
      position: 'absolute',
      top: 0,
      left: 0,
      right: 0,
      zIndex: 1,
      justifyContent: 'center',
      paddingHorizontal: 72,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
      backgroundColor: colors.background,
    },
    content: {
      gap: SPACING.lg,
      marginTop: -CONTENT_OVERLAP,
      paddingHorizontal: SPACING.screen,
      paddingBottom: SPACING.xxl,
    },
  });
