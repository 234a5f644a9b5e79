// The foot of the driving view: the current reading or the latest pass, the trip's figures and End trip.
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { formatInteger } from '../../../domain/format.js';
import { getDistanceStatistic } from '../../../domain/travel/sessionText.js';
import { useSetting } from '../../hooks/useSettings.js';
import { useIsReading } from '../../hooks/useSpeech.js';
import { RADII, SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { Button } from '../common/Button.js';
import { StatisticsRow } from '../common/StatisticsRow.js';
import { NowReadingPanel } from '../speech/NowReadingPanel.js';
import { LatestPass } from './LatestPass.js';

export function DrivingPanel({ session, isEnding, onEndTrip }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isReading = useIsReading();
  const statistics = [
    getDistanceStatistic(session.distanceM, useSetting('units')),
    { value: formatInteger(session.passedMarkers.length), label: 'passed' },
  ];
  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {isReading ? <NowReadingPanel /> : <LatestPass session={session} />}
      </ScrollView>
      <View style={styles.footer}>
        <StatisticsRow statistics={statistics} style={styles.statistics} />
        <Button label="End trip" variant="outline" size="large" isLoading={isEnding} onPress={onEndTrip} />
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    panel: {
      flexShrink: 1,
      marginTop: -RADII.sheet,
      marginHorizontal: -1,
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.border,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.surface,
    },
    content: { paddingHorizontal: SPACING.screen, paddingTop: 20, paddingBottom: SPACING.xs },
    footer: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      marginHorizontal: SPACING.screen,
      borderTopWidth: 1,
      borderTopColor: colors.divider,
    },
    statistics: { flex: 1, borderTopWidth: 0, borderBottomWidth: 0 },
  });
