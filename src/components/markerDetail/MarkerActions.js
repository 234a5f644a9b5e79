// Listen, Save, Share and Report.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { FEATURES } from '../../../domain/access.js';
import { buildShareMessage } from '../../../domain/links.js';
import { toMarkerSummary } from '../../../domain/marker.js';
import { useFeatureGate } from '../../hooks/useFeatureAccess.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/layout.js';
import { ActionTile } from '../common/ActionTile.js';
import { SaveAction } from '../history/SaveAction.js';
import { ListenAction } from '../speech/ListenAction.js';

export function MarkerActions({ marker, autoplay }) {
  const { sharing } = useServices();
  const navigation = useNavigation();
  const runWithFeature = useFeatureGate();
  const openReportForm = () => navigation.navigate('ReportProblem', { marker: toMarkerSummary(marker) });
  return (
    <View style={styles.row}>
      <ListenAction marker={marker} autoplay={autoplay} />
      <SaveAction marker={marker} />
      <ActionTile
        icon="share-outline"
        label="Share"
        onPress={() => sharing.shareText({ title: marker.title, message: buildShareMessage(marker) })}
      />
      <ActionTile
        icon="alert-circle-outline"
        label="Report"
        accessibilityLabel="Report a problem"
        onPress={() => runWithFeature(FEATURES.contribute, openReportForm)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACING.sm } });
