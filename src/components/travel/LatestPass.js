// The marker that the trip passed last, with Listen. It fills the driving view's panel while nothing is read.
import { StyleSheet, View } from 'react-native';

import { FEATURES } from '../../../domain/access.js';
import { formatShortDistance, formatTime } from '../../../domain/format.js';
import { useFeatureGate } from '../../hooks/useFeatureAccess.js';
import { useOpenMarker } from '../../hooks/useOpenMarker.js';
import { useServices } from '../../hooks/useServices.js';
import { useSetting } from '../../hooks/useSettings.js';
import { SPACING, TOUCH_TARGET } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { IconButton } from '../common/IconButton.js';
import { MarkerRow } from '../marker/MarkerRow.js';
import { UnplayedMarkersButton } from './UnplayedMarkersButton.js';

export function LatestPass({ session }) {
  const { speech } = useServices();
  const openMarker = useOpenMarker();
  const runWithFeature = useFeatureGate();
  const radiusText = formatShortDistance(useSetting('alertRadiusM'), useSetting('units'));
  const pass = session.passedMarkers.at(-1);
  if (!pass) {
    return (
      <View style={styles.empty}>
        <AppText variant="heading" role="heading">
          Eyes on the road
        </AppText>
        <AppText color="textSecondary">{`Wayside records every marker that comes within ${radiusText} of you.`}</AppText>
      </View>
    );
  }

  const listenButton = (
    <IconButton
      icon="play"
      label={`Listen to ${pass.marker.title}`}
      variant="primary"
      size={TOUCH_TARGET.driving}
      onPress={() => runWithFeature(FEATURES.readAloud, () => speech.playMarker(pass.marker))}
    />
  );
  return (
    <View>
      <AppText variant="caption" color="accentText">{`Last passed · ${formatTime(pass.passedAt)}`}</AppText>
      <MarkerRow marker={pass.marker} trailing={listenButton} hasDivider={false} onPress={openMarker} />
      <UnplayedMarkersButton session={session} variant="outline" size="large" style={styles.unplayed} />
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { gap: SPACING.xs, paddingBottom: SPACING.md },
  unplayed: { marginBottom: SPACING.sm },
});
