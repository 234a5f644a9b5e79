// One tile in a row of actions: an icon above a caption.
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { COMPACT_FONT_SCALE } from '../../theme/typography.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function ActionTile({ icon, label, accessibilityLabel = label, isPrimary, isLocked, onPress }) {
  const styles = useStyles(createStyles);
  const color = isPrimary ? 'onAccent' : 'textPrimary';
  return (
    <Touchable
      label={accessibilityLabel}
      accessibilityHint={isLocked ? 'Part of Wayside Pro' : undefined}
      onPress={() => onPress()}
      style={[styles.tile, isPrimary && styles.primary]}
    >
      <Icon name={icon} color={color} />
      <AppText
        variant="caption"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
      {isLocked && <Icon name="lock-closed" size={10} color={color} style={styles.lock} />}
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tile: {
      flex: 1,
      minHeight: 66,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      padding: SPACING.xs,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.thumbnail,
    },
    primary: { borderColor: colors.accent, backgroundColor: colors.accent },
    lock: { position: 'absolute', top: 6, right: 6 },
  });
