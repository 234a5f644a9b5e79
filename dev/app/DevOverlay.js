// Draws dev tools above the app, with its services and theme, and lets touches through to it.
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ServicesContext } from '../../src/hooks/useServices.js';
import { ThemeProvider } from '../../src/theme/ThemeProvider.js';

export function DevOverlay({ services, children }) {
  const appearance = useStore(services.settings.store, (settings) => settings.appearance);
  return (
    <SafeAreaProvider style={styles.overlay}>
      <ServicesContext value={services}>
        <ThemeProvider appearance={appearance}>{children}</ThemeProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' } });
