// The frame of a screen (background, safe areas, header), with its scrolling body and fixed footer.
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { CompactText } from './AppText.js';
import { ScreenHeader } from './ScreenHeader.js';

/** With `title` it has a header. `isFullBleed` lets a picture or map run under the status bar. */
export function Screen({ title, isModal, headerTrailing, onBack, isFullBleed, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const padding = {
    paddingTop: isFullBleed ? 0 : insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
  };
  return (
    <View style={[styles.screen, padding]}>
      {title !== undefined && (
        <ScreenHeader title={title} isModal={isModal} trailing={headerTrailing} onBack={onBack} />
      )}
      {children}
    </View>
  );
}

export function ScreenBody({ contentStyle, ...scrollViewProps }) {
  const styles = useStyles(createStyles);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, contentStyle]}
      {...scrollViewProps}
    />
  );
}

export function ScreenFooter({ style, ...viewProps }) {
  const styles = useStyles(createStyles);
  return (
    <CompactText>
      <View style={[styles.footer, style]} {...viewProps} />
    </CompactText>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    body: {
      flexGrow: 1,
      paddingHorizontal: SPACING.screen,
      paddingTop: SPACING.lg,
      paddingBottom: SPACING.xxl,
    },
    footer: {
      gap: 10,
      paddingHorizontal: SPACING.screen,
      paddingVertical: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.background,
    },
  });
