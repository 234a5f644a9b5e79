// The catalog's title and count, its sort order and its filters.
import { StyleSheet, View } from 'react-native';

import { formatCount } from '../../../domain/format.js';
import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { Headline } from '../common/Headline.js';
import { SegmentedControl } from '../common/SegmentedControl.js';
import { CategoryChips } from '../marker/CategoryChips.js';
import { MarkerFilterSwitches } from '../marker/MarkerFilterSwitches.js';

const SORT_OPTIONS = [
  { value: 'name', label: 'Name' },
  { value: 'distance', label: 'Distance' },
  { value: 'newest', label: 'Newest' },
];

/** `totalCount` is undefined until the first page has loaded. */
export function CatalogHeader({ totalCount, sort, onSortChange }) {
  return (
    <View style={styles.header}>
      <AppText variant="caption" color="accentText">
        The whole collection
      </AppText>
      <View style={styles.titleRow}>
        <Headline text="Catalog" />
        {totalCount !== undefined && (
          <AppText variant="caption" color="textMuted" aria-live="polite">
            {formatCount(totalCount, 'marker')}
          </AppText>
        )}
      </View>
      <SegmentedControl label="Sort by" options={SORT_OPTIONS} value={sort} onChange={onSortChange} />
      <CategoryChips style={styles.chips} />
      <MarkerFilterSwitches />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.lg },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginTop: SPACING.sm,
    marginBottom: SPACING.md,
  },
  chips: { marginHorizontal: -SPACING.screen, marginTop: SPACING.xs },
});
