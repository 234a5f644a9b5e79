// The heading of a section, with an optional action. `isMinor` shows it as a muted caption.
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../../theme/layout.js';
import { AppText } from './AppText.js';
import { TextLink } from './TextLink.js';

export function SectionHeader({ title, action, isMinor, style }) {
  return (
    <View style={[styles.row, isMinor ? styles.minor : styles.major, style]}>
      <AppText
        role="heading"
        variant={isMinor ? 'caption' : 'heading'}
        color={isMinor ? 'textMuted' : 'textPrimary'}
        style={styles.title}
      >
        {title}
      </AppText>
      {action && <TextLink {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  major: { minHeight: TOUCH_TARGET.standard, marginTop: SPACING.lg },
  minor: { marginTop: SPACING.xl, marginBottom: SPACING.xs },
  title: { flex: 1 },
});
