// Visited counts by category, each with a bar when its total is known.
import { StyleSheet, View } from 'react-native';

import { CATEGORY_LABELS } from '../../../domain/labels.js';
import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { ProgressBar } from '../common/ProgressBar.js';
import { CategoryImage } from '../marker/CategoryImage.js';
import { formatProgress } from './formatProgress.js';

// One visit out of thousands would otherwise draw an empty bar.
const MIN_VISIBLE_PROGRESS = 0.01;

function getProgress({ visitedCount, totalCount }) {
  return visitedCount === 0 ? 0 : Math.max(MIN_VISIBLE_PROGRESS, visitedCount / totalCount);
}

export function CategoryProgressList({ categories }) {
  return (
    <View style={styles.list}>
      {categories.map(({ category, ...counts }) => (
        <View key={category} style={styles.row}>
          <CategoryImage marker={{ id: category, category }} size={40} />
          <View style={styles.content}>
            <View style={styles.labels}>
              <AppText variant="label">{CATEGORY_LABELS[category].plural}</AppText>
              <AppText variant="caption" color="textMuted">
                {formatProgress(counts)}
              </AppText>
            </View>
            {counts.totalCount !== null && (
              <ProgressBar
                label={`${CATEGORY_LABELS[category].plural} visited`}
                progress={getProgress(counts)}
              />
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  content: { flex: 1, gap: SPACING.sm },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
});
