// One region's badge, total and counts by category.
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout.js';
import { Headline } from '../common/Headline.js';
import { CategoryProgressList } from './CategoryProgressList.js';
import { formatProgress } from './formatProgress.js';
import { RegionBadge } from './RegionBadge.js';

export function RegionProgressDetails({ progress, index }) {
  return (
    <>
      <View style={styles.heading}>
        <Headline caption={formatProgress(progress)} text={progress.region} isSmall style={styles.headline} />
        <RegionBadge progress={progress} index={index} size={96} />
      </View>
      <CategoryProgressList categories={progress.categories} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  headline: { flex: 1 },
});
