// An empty, locked, denied or error state: what is the case, why, and what to do next.
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { CircularBadge } from '../common/CircularBadge.js';
import { Headline } from '../common/Headline.js';
import { Icon } from '../common/Icon.js';

// In a shorter window, the large badge pushes the action out of view.
const LARGE_BADGE_MIN_WINDOW_HEIGHT = 700;

/** Place it in a ScreenBody or a list. Actions are Button props. `isCompact` suits a part of a screen. */
export function StateMessage({
  icon,
  caption,
  title,
  emphasis,
  message,
  action,
  secondaryAction,
  isCompact,
}) {
  const { height } = useWindowDimensions();
  const isBadgeLarge = !isCompact && height >= LARGE_BADGE_MIN_WINDOW_HEIGHT;
  return (
    <View style={styles.container}>
      <CircularBadge size={isBadgeLarge ? 148 : 104} style={isBadgeLarge && styles.badge}>
        <Icon name={icon} size={isBadgeLarge ? 42 : 30} color="accentText" />
      </CircularBadge>
      {isCompact ? (
        <AppText variant="heading" role="heading" align="center">
          {emphasis ? `${title} ${emphasis}` : title}
        </AppText>
      ) : (
        <Headline
          caption={caption}
          captionColor="textMuted"
          text={title}
          emphasis={emphasis}
          align="center"
          isSmall
          style={styles.text}
        />
      )}
      <AppText color="textSecondary" align="center" style={styles.text}>
        {message}
      </AppText>
      {action && (
        <View style={[styles.actions, !isCompact && styles.wideActions]}>
          <Button variant={isCompact ? 'outline' : 'primary'} {...action} />
          {secondaryAction && <Button variant="outline" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xl,
  },
  badge: { marginBottom: SPACING.lg },
  text: { maxWidth: 300 },
  actions: { minWidth: 140, maxWidth: 320, gap: 10, marginTop: SPACING.md },
  wideActions: { width: '100%' },
});
