// Flags a possible duplicate, and opens the submission beside the existing marker.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatDistance } from '../../../domain/format.js';
import { getDistanceM } from '../../../domain/geo.js';
import { CATEGORY_LABELS } from '../../../domain/labels.js';
import { useSetting } from '../../hooks/useSettings.js';
import { RADII, SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Icon } from '../common/Icon.js';
import { ListRow } from '../common/ListRow.js';
import { Sheet } from '../common/Sheet.js';
import { CategoryImage } from '../marker/CategoryImage.js';
import { StatusBadge } from '../marker/StatusBadge.js';

function ComparisonColumn({ caption, entry: { id, title, category, text, photoUrls, status = 'active' } }) {
  const styles = useStyles(createStyles);
  return (
    <View accessible style={styles.column}>
      <AppText variant="caption" color="accentText">
        {caption}
      </AppText>
      <CategoryImage marker={{ id, category, status, photoUrl: photoUrls[0] }} size={96} />
      <AppText variant="title">{title}</AppText>
      <StatusBadge status={status} />
      <AppText variant="caption" color="textMuted">
        {CATEGORY_LABELS[category].short}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {text}
      </AppText>
    </View>
  );
}

/** @param props.markerQuery The query of the existing marker. */
export function DuplicateNotice({ submission, markerQuery }) {
  const styles = useStyles(createStyles);
  const units = useSetting('units');
  const [isComparing, setIsComparing] = useState(false);
  const marker = markerQuery.data;
  const loadStatus = markerQuery.isFetching
    ? 'Loading the existing marker'
    : 'The existing marker didn’t load. Tap to retry.';
  return (
    <View style={styles.notice}>
      <ListRow
        leading={<Icon name="copy-outline" color="warning" />}
        title="Possible duplicate"
        subtitle={
          marker
            ? `${marker.title}, ${formatDistance(getDistanceM(submission, marker), units)} away`
            : loadStatus
        }
        color="warning"
        hasDivider={false}
        onPress={marker ? () => setIsComparing(true) : markerQuery.refetch}
      />
      {marker && (
        <Sheet
          isVisible={isComparing}
          title="Are these the same marker?"
          onClose={() => setIsComparing(false)}
        >
          <View style={styles.columns}>
            <ComparisonColumn caption="Submitted" entry={submission} />
            <View style={styles.divider} />
            <ComparisonColumn caption="Published" entry={marker} />
          </View>
          <Button label="Back to review" variant="outline" onPress={() => setIsComparing(false)} />
        </Sheet>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    notice: {
      paddingHorizontal: SPACING.md,
      borderWidth: 1,
      borderColor: colors.warning,
      borderRadius: RADII.thumbnail,
    },
    columns: { flexDirection: 'row', gap: SPACING.lg, paddingVertical: SPACING.sm },
    column: { flex: 1, alignItems: 'flex-start', gap: SPACING.sm },
    divider: { width: 1, backgroundColor: colors.divider },
  });
