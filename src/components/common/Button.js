// A pill button. A screen has at most one `primary`.
import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII, SPACING, TOUCH_TARGET } from '../../theme/layout.js';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const CONTENT_COLORS = {
  primary: 'onAccent',
  inverse: 'background',
  outline: 'textPrimary',
  destructive: 'error',
  text: 'accentText',
};

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  size = 'medium',
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.base, styles[size], styles[variant], style]}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[color]} aria-hidden />}
      {!isLoading && Boolean(icon) && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    base: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.full,
    },
    label: { flexShrink: 1 },
    small: { minHeight: TOUCH_TARGET.standard, paddingHorizontal: SPACING.md },
    medium: { minHeight: 50, paddingHorizontal: 20 },
    large: { minHeight: TOUCH_TARGET.driving, paddingHorizontal: SPACING.xl },
    primary: { backgroundColor: colors.accent },
    inverse: { backgroundColor: colors.textPrimary },
    outline: { borderWidth: 1, borderColor: colors.border },
    destructive: { borderWidth: 1, borderColor: colors.error },
  });
