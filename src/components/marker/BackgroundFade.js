// Fades the foot of a picture into the screen's background.
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider.js';

export function BackgroundFade({ height = 140 }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.backgroundTransparent, colors.background]}
      style={[styles.fade, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, pointerEvents: 'none' },
});
