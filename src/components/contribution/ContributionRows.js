// The Profile rows for contributing and, for a moderator, the queue.
import { useNavigation } from '@react-navigation/native';

import { FEATURES } from '../../../domain/access.js';
import { formatCount } from '../../../domain/format.js';
import { useDrafts, useUploadItems } from '../../hooks/useContributions.js';
import { useCanUse, useFeatureGate } from '../../hooks/useFeatureAccess.js';
import { useQueueCounts } from '../../hooks/useModeration.js';
import { ListRow } from '../common/ListRow.js';

/** "1 failed · 2 queued", or an empty text when everything is sent. */
function describeUnsentItems(items, kind) {
  return ['failed', 'queued']
    .map((state) => ({
      state,
      count: items.filter((item) => item.kind === kind && item.state === state).length,
    }))
    .filter(({ count }) => count > 0)
    .map(({ state, count }) => `${count} ${state}`)
    .join(' · ');
}

function ModerationRow() {
  const navigation = useNavigation();
  const { data: counts } = useQueueCounts();
  const subtitle = counts
    ? `${formatCount(counts.submissions, 'submission')} · ${formatCount(counts.reports, 'report')}`
    : 'Review submissions and reports';
  return (
    <ListRow
      icon="shield-checkmark-outline"
      title="Moderation"
      subtitle={subtitle}
      onPress={() => navigation.navigate('Moderation')}
    />
  );
}

export function ContributionRows() {
  const navigation = useNavigation();
  const runWithFeature = useFeatureGate();
  const isModerator = useCanUse(FEATURES.moderate);
  const items = useUploadItems();
  const hasDraft = useDrafts()?.length > 0;
  const openRoute = (routeName) => runWithFeature(FEATURES.contribute, () => navigation.navigate(routeName));
  return (
    <>
      {isModerator && <ModerationRow />}
      <ListRow
        icon="add"
        title="Submit a marker"
        subtitle={hasDraft ? 'Continue your draft' : 'Add one that’s missing from the map'}
        onPress={() => openRoute('SubmitMarker')}
      />
      <ListRow
        icon="paper-plane-outline"
        title="My submissions"
        subtitle={describeUnsentItems(items, 'submission') || 'What you sent, and what became of it'}
        onPress={() => openRoute('MySubmissions')}
      />
      <ListRow
        icon="alert-circle-outline"
        title="My reports"
        subtitle={describeUnsentItems(items, 'report') || 'Problems you told us about'}
        onPress={() => openRoute('MyReports')}
      />
    </>
  );
}
