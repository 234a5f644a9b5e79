// A modal bottom sheet that fits its content and scrolls when that is too tall.
import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import {
  NavigationContext,
  NavigationRouteContext,
  useIsFocused,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackPress } from '../../hooks/useBackPress.js';
import { RADII, SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { AppText } from './AppText.js';

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Close"
    />
  );
}

/** Keeps VoiceOver inside the sheet. The native View and ScrollView ignore `aria-modal`. */
function ModalContainer({ children }) {
  const styles = useStyles(createStyles);
  return (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

/** The sheet lies above the navigator, so it hides while another screen covers the one that owns it. */
export function Sheet({ isVisible, title, onClose, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const route = useRoute();
  const isOpen = useIsFocused() && isVisible;
  const sheetRef = useRef(null);
  const isPresentedRef = useRef(false);
  useBackPress(isVisible, onClose);

  useEffect(() => {
    if (!isOpen) return undefined;
    const sheet = sheetRef.current;
    isPresentedRef.current = true;
    sheet.present();
    return () => {
      if (isPresentedRef.current) sheet.dismiss();
      isPresentedRef.current = false;
    };
  }, [isOpen]);

  function handleDismiss() {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      topInset={insets.top + SPACING.xxl}
      keyboardBlurBehavior="restore"
      stackBehavior="push"
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView
        aria-modal
        onAccessibilityEscape={onClose}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
      >
        {Boolean(title) && (
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
        )}
        <NavigationContext value={navigation}>
          <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
        </NavigationContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { pointerEvents: 'box-none' },
    background: { borderRadius: RADII.sheet, backgroundColor: colors.surface },
    handle: { width: 36, backgroundColor: colors.border },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm },
  });
