// A round button that shows only an icon. `label` names it for screen readers.
import { StyleSheet } from 'react-native';

import { RADII, TOUCH_TARGET } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const ICON_COLORS = {
  outline: 'textPrimary',
  plain: 'textPrimary',
  surface: 'textPrimary',
  overlay: 'onImage',
  primary: 'onAccent',
};

export function IconButton({
  icon,
  label,
  variant = 'outline',
  size = TOUCH_TARGET.standard,
  isDisabled,
  onPress,
  style,
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.base, { width: size, height: size }, styles[variant], style]}
    >
      <Icon name={icon} size={Math.round(size * 0.46)} color={ICON_COLORS[variant]} />
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    base: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
    outline: { borderWidth: 1, borderColor: colors.border },
    surface: {
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: 14,
      backgroundColor: colors.surface,
    },
    overlay: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.imageOverlay },
    primary: { backgroundColor: colors.accent },
  });
