// A bordered surface.
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';

export function Card({ style, ...viewProps }) {
  const styles = useStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      padding: SPACING.lg,
      gap: SPACING.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.card,
      backgroundColor: colors.surface,
      overflow: 'hidden',
    },
  });
