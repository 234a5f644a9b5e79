// One of the user's submissions or reports: its title and state, and what they can do next.
import { StyleSheet, View } from 'react-native';

import { formatTimeAgo } from '../../../domain/format.js';
import { SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { AppText } from '../common/AppText.js';
import { Badge } from '../common/Badge.js';
import { TextLink } from '../common/TextLink.js';

const STATE_BADGES = {
  draft: { label: 'Draft', color: 'textMuted' },
  queued: { label: 'Queued', color: 'accentText' },
  failed: { label: 'Failed', color: 'error' },
  pending: { label: 'Pending', color: 'warning' },
  approved: { label: 'Approved', color: 'success' },
  rejected: { label: 'Rejected', color: 'error' },
  open: { label: 'Open', color: 'warning' },
  resolved: { label: 'Resolved', color: 'success' },
  dismissed: { label: 'Dismissed', color: 'textMuted' },
};

export function StateBadge({ state }) {
  return <Badge {...STATE_BADGES[state]} />;
}

/** @param props.actions `[{ label, onPress }]` */
export function RecordRow({ leading, title, state, createdAt, notes, actions }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.row, actions.length > 0 && styles.rowWithActions]}>
      {leading}
      <View style={styles.content}>
        <View accessible style={styles.text}>
          <AppText variant="title" numberOfLines={3}>
            {title}
          </AppText>
          <View style={styles.details}>
            <StateBadge state={state} />
            <AppText variant="caption" color="textMuted">
              {formatTimeAgo(createdAt)}
            </AppText>
          </View>
          {notes.filter(Boolean).map((note) => (
            <AppText key={note} variant="bodySmall" color="textSecondary">
              {note}
            </AppText>
          ))}
        </View>
        <View style={styles.actions}>
          {actions.map((action) => (
            <TextLink key={action.label} {...action} />
          ))}
        </View>
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      gap: 14,
      paddingVertical: SPACING.lg,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
    rowWithActions: { paddingBottom: 2 },
    content: { flex: 1 },
    text: { gap: 6 },
    details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
    actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
  });
