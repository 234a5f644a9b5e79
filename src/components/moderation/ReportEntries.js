// The open reports on one marker.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTimeAgo } from '../../../domain/format.js';
import { REPORT_REASON_LABELS } from '../../../domain/report.js';
import { SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { StateBadge } from '../contribution/RecordRow.js';
import { BlockContributorLink } from './BlockContributorLink.js';

const COLLAPSED_REPORT_COUNT = 3;

export function ReportEntries({ reports }) {
  const styles = useStyles(createStyles);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleReports = isExpanded ? reports : reports.slice(0, COLLAPSED_REPORT_COUNT);
  return (
    <View style={styles.list}>
      {visibleReports.map(({ id, userId, reason, comment, state, createdAt }) => (
        <View key={id} style={styles.entry}>
          <View style={styles.summary}>
            <AppText variant="label">{REPORT_REASON_LABELS[reason].label}</AppText>
            <StateBadge state={state} />
            <AppText variant="captionSmall" color="textMuted" style={styles.time}>
              {formatTimeAgo(createdAt)}
            </AppText>
            <BlockContributorLink contributorId={userId} isCompact />
          </View>
          {Boolean(comment) && (
            <AppText variant="bodySmall" color="textSecondary" selectable>
              {comment}
            </AppText>
          )}
        </View>
      ))}
      {visibleReports.length < reports.length && (
        <Button
          label={`Show all ${reports.length} reports`}
          variant="text"
          size="small"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    list: { gap: SPACING.sm },
    entry: { paddingTop: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.divider },
    summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
    time: { flexGrow: 1 },
  });
