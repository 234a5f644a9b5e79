// A sheet that says what became of something the user sent: a badge, a headline and what happens next.
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { CircularBadge } from '../common/CircularBadge.js';
import { Headline } from '../common/Headline.js';
import { Icon } from '../common/Icon.js';
import { Sheet } from '../common/Sheet.js';

/** @param props.secondaryAction Button props. */
export function ConfirmationSheet({
  isVisible,
  icon,
  color = 'accentText',
  phrases,
  title,
  emphasis,
  message,
  secondaryAction,
  onClose,
}) {
  useAnnouncement(isVisible ? `${title} ${emphasis}` : null);
  return (
    <Sheet isVisible={isVisible} onClose={onClose}>
      <View style={styles.content}>
        <CircularBadge phrases={phrases} size={128} color={color} rotationDegrees={-8} style={styles.badge}>
          <Icon name={icon} size={40} color={color} />
        </CircularBadge>
        <Headline text={title} emphasis={emphasis} align="center" isSmall />
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      </View>
      <Button label="Done" onPress={onClose} />
      <Button variant="outline" {...secondaryAction} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
  badge: { marginBottom: SPACING.md },
  message: { maxWidth: 300 },
});
