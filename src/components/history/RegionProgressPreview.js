// On Profile: the badges of the most visited regions, and the way to all of them.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useRegionProgress } from '../../hooks/useRegionProgress.js';
import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { CircularBadge } from '../common/CircularBadge.js';
import { Icon } from '../common/Icon.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { BADGE_COLUMN_COUNT, RegionBadgeGrid } from './RegionBadgeGrid.js';

export function RegionProgressPreview() {
  const navigation = useNavigation();
  const { regions } = useRegionProgress();
  const openRegionProgress = (region) => navigation.navigate('RegionProgress', { region });
  return (
    <View style={styles.container}>
      <SectionHeader title="Passport" action={{ label: 'See all', onPress: openRegionProgress }} />
      {regions.length > 0 ? (
        <RegionBadgeGrid regions={regions.slice(0, BADGE_COLUMN_COUNT)} onSelect={openRegionProgress} />
      ) : (
        <View style={styles.emptyState}>
          <CircularBadge
            phrases={['Your first stamp', 'Wayside']}
            size={88}
            color="textMuted"
            rotationDegrees={-8}
          >
            <Icon name="flag-outline" size={24} color="accentText" />
          </CircularBadge>
          <AppText color="textSecondary" style={styles.emptyMessage}>
            Pass or find a marker to earn the stamp for its state.
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.md },
  emptyState: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  emptyMessage: { flex: 1 },
});
