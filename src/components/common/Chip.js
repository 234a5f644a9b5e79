// A selectable pill, for filters and short choices.
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices.js';
import { RADII, SPACING, TOUCH_TARGET } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** The look of a chip with no behaviour, for a fact such as a category or a distance. */
export function ChipLabel({ label, dotColor, icon, isSelected }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'background' : 'textPrimary';
  return (
    <View style={[styles.chip, isSelected && styles.selected]}>
      {Boolean(dotColor) && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
      <AppText variant="caption" color={color}>
        {label}
      </AppText>
      {Boolean(icon) && <Icon name={icon} size={11} color={color} />}
    </View>
  );
}

export function Chip({ label, dotColor, role = 'checkbox', isSelected = false, isLocked, onPress }) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      accessibilityHint={isLocked ? 'Part of Wayside Pro' : undefined}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      style={styles.touchTarget}
    >
      <ChipLabel label={label} dotColor={dotColor} isSelected={isSelected} icon={isLocked && 'lock-closed'} />
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    touchTarget: { minHeight: TOUCH_TARGET.standard, justifyContent: 'center' },
    chip: {
      minHeight: 32,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: SPACING.md,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.full,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
    dot: { width: 6, height: 6, borderRadius: RADII.full },
  });
