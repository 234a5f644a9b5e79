// The subscription plans side by side, as a radio group.
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { COMPACT_FONT_SCALE } from '../../theme/typography.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';
import { Skeleton, SkeletonBlock } from '../feedback/Skeleton.js';

const PLAN_NAMES = { year: 'Yearly', month: 'Monthly' };

function PlanOption({ plan, isSelected, onPress }) {
  const styles = useStyles(createStyles);
  const name = PLAN_NAMES[plan.period];
  const detail = plan.period === 'year' ? `${plan.monthlyPriceText} a month` : 'Billed monthly';
  return (
    <Touchable
      role="radio"
      label={`${name}, ${plan.priceText}, ${detail}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.column, styles.option, isSelected && styles.selectedOption]}
    >
      <View style={styles.heading}>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {name}
        </AppText>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'accentText' : 'textMuted'}
        />
      </View>
      <AppText variant="displaySmall" numberOfLines={1} adjustsFontSizeToFit>
        {plan.priceText}
      </AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {detail}
      </AppText>
    </Touchable>
  );
}

export function PlanPicker({ plans, selectedPlan, onSelect }) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.row}>
      {plans.map((plan) => (
        <PlanOption
          key={plan.id}
          plan={plan}
          isSelected={plan === selectedPlan}
          onPress={() => onSelect(plan)}
        />
      ))}
    </View>
  );
}

export function PlanPickerSkeleton() {
  const styles = useStyles(createStyles);
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.row}>
        {Object.keys(PLAN_NAMES).map((period) => (
          <SkeletonBlock key={period} height={102} borderRadius={RADII.card} style={styles.column} />
        ))}
      </View>
      <SkeletonBlock height={50} borderRadius={RADII.full} />
      <SkeletonBlock height={36} />
    </Skeleton>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    skeleton: { gap: SPACING.md },
    row: { flexDirection: 'row', gap: 10 },
    column: { flex: 1 },
    option: {
      gap: 2,
      paddingHorizontal: 14,
      paddingVertical: 13,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.card,
      backgroundColor: colors.surface,
    },
    selectedOption: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
    heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  });
