// A marker's category, status, title, locality and visit date.
import { StyleSheet, View } from 'react-native';

import { formatDate, formatLocality } from '../../../domain/format.js';
import { CATEGORY_LABELS } from '../../../domain/labels.js';
import { getMarkerStyle } from '../../theme/categories.js';
import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { ChipLabel } from '../common/Chip.js';
import { Headline } from '../common/Headline.js';
import { StatusBadge } from '../marker/StatusBadge.js';

export function MarkerHeading({ marker, visitedAt }) {
  const visitText = visitedAt ? ` · Visited on ${formatDate(visitedAt)}` : '';
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <ChipLabel label={CATEGORY_LABELS[marker.category].full} dotColor={getMarkerStyle(marker).color} />
      </View>
      <Headline text={marker.title} style={styles.title} />
      <View style={styles.row}>
        <StatusBadge status={marker.status} />
        <AppText variant="bodySmall" color="textMuted" style={styles.details}>
          {formatLocality(marker) + visitText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { marginTop: SPACING.sm },
  details: { flexShrink: 1 },
});
