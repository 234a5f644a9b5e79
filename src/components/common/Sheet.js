// A modal bottom sheet that fits its content and scrolls when that is too tall.
import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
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

/** The content renders in a portal above the navigator, so it must get navigation callbacks as props. */
export function Sheet({ isVisible, title, onClose, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const isPresentedRef = useRef(false);
  useBackPress(isVisible, onClose);

  useEffect(() => {
    if (!isVisible) return undefined;
    const sheet = sheetRef.current;
    isPresentedRef.current = true;
    sheet.present();
    return () => {
      if (isPresentedRef.current) sheet.dismiss();
      isPresentedRef.current = false;
    };
  }, [isVisible]);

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
        {children}
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    background: { borderRadius: RADII.sheet, backgroundColor: colors.surface },
    handle: { width: 36, backgroundColor: colors.border },
    content: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingTop: SPACING.sm },
  });
