// A notice within a screen. `color` is a text colour token that sets its tone.
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { RADII, SPACING } from '../../theme/layout.js';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { TextLink } from '../common/TextLink.js';

/** @param action `{ label, onPress }` */
export function Banner({
  icon = 'information-circle-outline',
  title,
  message,
  color,
  action,
  onDismiss,
  style,
}) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  useAnnouncement(color === 'error' ? message : null);
  return (
    <View style={[styles.banner, { borderColor: colors[color ?? 'border'] }, style]}>
      <Icon name={icon} size={18} color={color ?? 'textSecondary'} style={styles.icon} />
      <View style={[styles.text, action && styles.textAboveAction]}>
        {Boolean(title) && (
          <AppText variant="label" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="bodySmall" color="textSecondary">
          {message}
        </AppText>
        {action && <TextLink {...action} style={styles.action} />}
      </View>
      {onDismiss && <IconButton icon="close" label="Dismiss" variant="plain" onPress={onDismiss} />}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    banner: {
      flexDirection: 'row',
      paddingLeft: SPACING.md,
      borderWidth: 1,
      borderRadius: RADII.thumbnail,
      backgroundColor: colors.surface,
    },
    icon: { marginTop: SPACING.md },
    text: { flex: 1, gap: 2, padding: SPACING.md },
    textAboveAction: { paddingBottom: 0 },
    action: { alignSelf: 'flex-start', marginTop: -SPACING.xs, paddingVertical: SPACING.sm },
  });
