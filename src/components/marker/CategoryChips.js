// The category filter of Map and Catalog. Without Pro its chips are locked and open the Paywall.
import { ScrollView, StyleSheet } from 'react-native';

import { FEATURES } from '../../../domain/access.js';
import { CATEGORY_LABELS } from '../../../domain/labels.js';
import { CATEGORIES } from '../../../domain/marker.js';
import { useCanUse, useFeatureGate } from '../../hooks/useFeatureAccess.js';
import { useMarkerFilter } from '../../hooks/useMarkerFilter.js';
import { useServices } from '../../hooks/useServices.js';
import { CATEGORY_STYLES } from '../../theme/categories.js';
import { SPACING } from '../../theme/layout.js';
import { Chip } from '../common/Chip.js';

/** It spans the screen's width; `inset` aligns the first chip with the content above it. */
export function CategoryChips({ inset = SPACING.screen, style }) {
  const { settings } = useServices();
  const { categories } = useMarkerFilter();
  const isLocked = !useCanUse(FEATURES.categoryFilter);
  const runWithFeature = useFeatureGate();

  function selectCategories(selection) {
    runWithFeature(FEATURES.categoryFilter, () => settings.updateSettings({ categories: selection }));
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scrollView, style]}
      contentContainerStyle={[styles.chips, { paddingHorizontal: inset }]}
    >
      <Chip label="All" isSelected={categories.length === 0} onPress={() => selectCategories([])} />
      {CATEGORIES.map((category) => {
        const isSelected = categories.includes(category);
        const toggledCategories = isSelected
          ? categories.filter((other) => other !== category)
          : [...categories, category];
        return (
          <Chip
            key={category}
            label={CATEGORY_LABELS[category].plural}
            dotColor={CATEGORY_STYLES[category].color}
            isSelected={isSelected}
            isLocked={isLocked}
            onPress={() => selectCategories(toggledCategories)}
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 0, flexShrink: 0 }, chips: { gap: SPACING.sm } });
