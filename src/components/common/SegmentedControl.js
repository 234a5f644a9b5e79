// A choice of one among a few options, in a single pill.
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices.js';
import { RADII, SPACING, TOUCH_TARGET } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { COMPACT_FONT_SCALE } from '../../theme/typography.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

/** @param options `[{ value, label }]` */
export function SegmentedControl({ label, options, value, onChange, style }) {
  const styles = useStyles(createStyles);
  const { haptics } = useServices();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => {
              haptics.playSelection();
              onChange(option.value);
            }}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <AppText
                variant="caption"
                color={isSelected ? 'background' : 'textPrimary'}
                numberOfLines={1}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                adjustsFontSizeToFit
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderWidth: 1,
      borderColor: colors.divider,
      borderRadius: RADII.full,
      backgroundColor: colors.surface,
    },
    touchTarget: { flex: 1, minHeight: TOUCH_TARGET.standard, padding: SPACING.xs },
    segment: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: SPACING.xs,
      borderRadius: RADII.full,
    },
    selected: { backgroundColor: colors.textPrimary },
  });
