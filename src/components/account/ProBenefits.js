// The list of what Pro includes. The benefit that covers `feature` comes first, highlighted.
import { StyleSheet, View } from 'react-native';

import { FEATURES } from '../../../domain/access.js';
import { AppText } from '../common/AppText.js';
import { CircledIcon } from '../common/CircledIcon.js';

const BENEFITS = [
  {
    icon: 'volume-high-outline',
    title: 'Listen as you go',
    detail: 'Every marker, read aloud',
    features: [FEATURES.readAloud],
  },
  {
    icon: 'notifications-outline',
    title: 'Alerts in the background',
    detail: 'With your phone in your pocket',
    features: [FEATURES.backgroundTravel],
  },
  {
    icon: 'cloud-offline-outline',
    title: 'Works without signal',
    detail: 'Download whole states and provinces',
    features: [FEATURES.offlineRegions],
  },
  {
    icon: 'library-outline',
    title: 'The full catalog',
    detail: 'Filters, plus missing and removed markers',
    features: [FEATURES.catalog, FEATURES.categoryFilter, FEATURES.inactiveMarkers],
  },
  {
    icon: 'bookmark-outline',
    title: 'Save and export',
    detail: 'Your markers, trips and visits',
    features: [FEATURES.savedMarkers, FEATURES.manageData, FEATURES.exportData],
  },
];

export function ProBenefits({ feature }) {
  const isRequested = (benefit) => benefit.features.includes(feature);
  const benefits = [...BENEFITS.filter(isRequested), ...BENEFITS.filter((benefit) => !isRequested(benefit))];
  return (
    <View style={styles.list}>
      {benefits.map((benefit) => (
        <View key={benefit.title} accessible style={styles.row}>
          <CircledIcon name={benefit.icon} color={isRequested(benefit) ? 'accentText' : 'textPrimary'} />
          <View style={styles.text}>
            <AppText variant="title">{benefit.title}</AppText>
            <AppText variant="bodySmall" color="textMuted">
              {benefit.detail}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1, gap: 2 },
});
