// A labelled switch. The whole row toggles it.
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '../../hooks/useServices.js';
import { RADII, TOUCH_TARGET } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { AppText } from '../common/AppText.js';
import { Badge } from '../common/Badge.js';
import { CircledIcon } from '../common/CircledIcon.js';
import { Touchable } from '../common/Touchable.js';

const THUMB_OFFSET = 18;

export function SwitchRow({
  icon,
  title,
  subtitle,
  value,
  isLocked,
  isDisabled,
  hasDivider = true,
  onChange,
  style,
}) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: 140 }) }],
  }));
  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={isLocked ? 'Part of Wayside Pro' : subtitle}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => {
        haptics.playSelection();
        onChange(!value);
      }}
      style={[styles.row, hasDivider && styles.divider, style]}
    >
      {Boolean(icon) && <CircledIcon name={icon} />}
      <View style={styles.text}>
        <AppText variant={subtitle ? 'title' : 'body'}>{title}</AppText>
        {Boolean(subtitle) && (
          <AppText variant="bodySmall" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {isLocked && <Badge label="Pro" />}
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      minHeight: TOUCH_TARGET.standard,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 14,
      paddingVertical: 12,
    },
    divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
    text: { flex: 1, gap: 2 },
    track: { width: 46, padding: 3, borderRadius: RADII.full, backgroundColor: colors.border },
    trackOn: { backgroundColor: colors.accent },
    thumb: { width: 22, height: 22, borderRadius: RADII.full, backgroundColor: colors.textSecondary },
    thumbOn: { backgroundColor: colors.onImage },
  });
