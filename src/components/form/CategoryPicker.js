// A grid of the marker categories, of which one is chosen.
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CATEGORY_LABELS } from '../../../domain/labels.js';
import { CATEGORIES } from '../../../domain/marker.js';
import { useServices } from '../../hooks/useServices.js';
import { CATEGORY_STYLES } from '../../theme/categories.js';
import { RADII, SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';
import { FieldError } from './FieldError.js';

const TWO_COLUMN_FONT_SCALE = 1.4;

export function CategoryPicker({ value, error, onChange }) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  const width = useWindowDimensions().fontScale > TWO_COLUMN_FONT_SCALE ? '50%' : '33.33%';
  return (
    <View style={styles.field}>
      <AppText variant="caption" color="textMuted" aria-hidden>
        Category
      </AppText>
      <View role="radiogroup" aria-label="Category" style={styles.grid}>
        {CATEGORIES.map((category) => (
          <View key={category} style={[styles.cell, { width }]}>
            <Touchable
              role="radio"
              label={CATEGORY_LABELS[category].full}
              aria-checked={category === value}
              onPress={() => {
                haptics.playSelection();
                onChange(category);
              }}
              style={[styles.option, category === value && styles.selected]}
            >
              <Icon name={`${CATEGORY_STYLES[category].icon}-outline`} size={22} />
              <AppText variant="bodySmall" align="center">
                {CATEGORY_LABELS[category].short}
              </AppText>
              {category === value && (
                <Icon name="checkmark-circle" size={15} color="accentText" style={styles.check} />
              )}
            </Touchable>
          </View>
        ))}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: { gap: SPACING.sm },
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
    cell: { padding: SPACING.xs },
    option: {
      flexGrow: 1,
      minHeight: 76,
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      padding: SPACING.xs,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.thumbnail,
      backgroundColor: colors.surface,
    },
    selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
    check: { position: 'absolute', top: 6, right: 6 },
  });
