// The moderator's two queues: pending submissions and open reports.
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { FEATURES } from '../../domain/access.js';
import { formatInteger } from '../../domain/format.js';
import { FeatureGuard } from '../components/account/FeatureGuard.js';
import { Screen } from '../components/common/Screen.js';
import { SegmentedControl } from '../components/common/SegmentedControl.js';
import { ReportQueue } from '../components/moderation/ReportQueue.js';
import { SubmissionQueue } from '../components/moderation/SubmissionQueue.js';
import { useQueueCounts } from '../hooks/useModeration.js';
import { SPACING } from '../theme/layout.js';

const QUEUE_LABELS = { submissions: 'Submissions', reports: 'Reports' };

function Queues() {
  const [queueName, setQueueName] = useState('submissions');
  const { data: counts } = useQueueCounts();
  const options = Object.entries(QUEUE_LABELS).map(([value, label]) => ({
    value,
    label: counts ? `${label} ${formatInteger(counts[value])}` : label,
  }));
  return (
    <Screen title="Moderation">
      <SegmentedControl
        label="Queue"
        options={options}
        value={queueName}
        onChange={setQueueName}
        style={styles.queuePicker}
      />
      {queueName === 'submissions' ? <SubmissionQueue /> : <ReportQueue />}
    </Screen>
  );
}

export function ModerationScreen() {
  return (
    <FeatureGuard feature={FEATURES.moderate}>
      <Queues />
    </FeatureGuard>
  );
}

const styles = StyleSheet.create({
  queuePicker: { marginHorizontal: SPACING.screen, marginVertical: SPACING.lg },
});
