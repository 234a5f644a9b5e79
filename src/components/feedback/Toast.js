// A brief message at the foot of the app, with an optional action such as Undo.
import { useIsFocused } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getUserMessage } from '../../../domain/errors.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { RADII, SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { AppText } from '../common/AppText.js';
import { TextLink } from '../common/TextLink.js';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
// Clears both the tab bar and a screen's footer.
const BOTTOM_OFFSET = 84;

const ToastContext = createContext(null);
const ToastInsetContext = createContext(null);

/** Returns `showToast({ message, action?: { label, onPress } })`. */
export function useShowToast() {
  return useContext(ToastContext);
}

/** Returns `showError(error)`, which shows the error's user message in a toast. */
export function useShowError() {
  const showToast = useShowToast();
  return useCallback((error) => showToast({ message: getUserMessage(error) }), [showToast]);
}

/** Raises toasts by the height of `children` while their screen is focused, so that no toast covers them. */
export function ToastInset({ children }) {
  const setInsetHeight = useContext(ToastInsetContext);
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return undefined;
    setInsetHeight((totalHeight) => totalHeight + height);
    return () => setInsetHeight((totalHeight) => totalHeight - height);
  }, [height, isFocused, setInsetHeight]);

  return <View onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>{children}</View>;
}

export function ToastHost({ children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState(null);
  const [insetHeight, setInsetHeight] = useState(0);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), toast.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    setToast(null);
    toast.action.onPress();
  }

  return (
    <ToastContext value={setToast}>
      <ToastInsetContext value={setInsetHeight}>{children}</ToastInsetContext>
      {toast && (
        <Animated.View
          entering={FadeInDown.duration(180)}
          style={[styles.toast, { bottom: insets.bottom + BOTTOM_OFFSET + insetHeight }]}
        >
          <AppText color="background" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.action && <TextLink label={toast.action.label} color="background" onPress={runAction} />}
        </Animated.View>
      )}
    </ToastContext>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    toast: {
      position: 'absolute',
      left: SPACING.lg,
      right: SPACING.lg,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      borderRadius: RADII.card,
      backgroundColor: colors.textPrimary,
    },
    message: { flex: 1, paddingVertical: 14 },
  });
