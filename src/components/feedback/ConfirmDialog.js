// Asks before a destructive action.
import { BlurView } from 'expo-blur';
import { createContext, useCallback, useContext, useState } from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';

const ConfirmContext = createContext(null);

/** Returns `requestConfirmation({ title, message, confirmLabel, cancelLabel? })`, which resolves to a boolean. */
export function useConfirmation() {
  return useContext(ConfirmContext);
}

export function ConfirmDialogHost({ children }) {
  const styles = useStyles(createStyles);
  const [request, setRequest] = useState(null);
  const requestConfirmation = useCallback(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function closeDialog(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={requestConfirmation}>
      {children}
      {request && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          animationType="fade"
          onRequestClose={() => closeDialog(false)}
        >
          <BlurView intensity={16} style={StyleSheet.absoluteFill} />
          <ScrollView style={styles.backdrop} contentContainerStyle={styles.container}>
            <Card style={styles.dialog}>
              <AppText variant="heading" role="heading">
                {request.title}
              </AppText>
              <AppText color="textSecondary" style={styles.message}>
                {request.message}
              </AppText>
              <Button label={request.confirmLabel} variant="destructive" onPress={() => closeDialog(true)} />
              <Button
                label={request.cancelLabel ?? 'Cancel'}
                variant="outline"
                onPress={() => closeDialog(false)}
              />
            </Card>
          </ScrollView>
        </Modal>
      )}
    </ConfirmContext>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    backdrop: { backgroundColor: colors.backdrop },
    container: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.screen,
      paddingVertical: 64,
    },
    dialog: { width: '100%', maxWidth: 346, padding: SPACING.screen, borderRadius: RADII.sheet },
    message: { marginBottom: SPACING.sm },
  });
