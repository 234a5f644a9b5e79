// The member's drafts and submissions. The one named by `submissionId`, from a push, comes first.
import { FEATURES } from '../../domain/access.js';
import { removeDuplicateIds } from '../../domain/collections.js';
import { FeatureGuard } from '../components/account/FeatureGuard.js';
import { IconButton } from '../components/common/IconButton.js';
import { Screen } from '../components/common/Screen.js';
import { DraftRow } from '../components/contribution/DraftRow.js';
import { RecordList } from '../components/contribution/RecordList.js';
import { SubmissionRow } from '../components/contribution/SubmissionRow.js';
import { StateMessage } from '../components/feedback/StateMessage.js';
import { useDrafts, useOwnRecords, useOwnSubmission } from '../hooks/useContributions.js';
import { useStartSubmission } from '../hooks/useStartSubmission.js';

function renderRecord(record) {
  return record.state === 'draft' ? <DraftRow draft={record} /> : <SubmissionRow record={record} />;
}

function SubmissionList({ submissionId }) {
  const startSubmission = useStartSubmission();
  const { query, records } = useOwnRecords('submission');
  const draftRecords = (useDrafts() ?? []).map((draft) => ({ ...draft, state: 'draft' })).reverse();
  const linkedRecord = useOwnSubmission(submissionId).data;
  const listedRecords = removeDuplicateIds([linkedRecord, ...draftRecords, ...records].filter(Boolean));
  return (
    <Screen
      title="My submissions"
      headerTrailing={<IconButton icon="add" label="New submission" onPress={startSubmission} />}
    >
      <RecordList
        query={query}
        records={listedRecords}
        renderRecord={renderRecord}
        emptyState={
          <StateMessage
            icon="flag-outline"
            caption="No submissions yet"
            title="Found one"
            emphasis="we missed?"
            message="Send in a marker or a piece of local history. Once a moderator approves it, it’s on the map for everyone."
            action={{ label: 'Submit a marker', onPress: startSubmission }}
          />
        }
      />
    </Screen>
  );
}

export function MySubmissionsScreen({ route }) {
  return (
    <FeatureGuard feature={FEATURES.contribute}>
      <SubmissionList submissionId={route.params?.submissionId} />
    </FeatureGuard>
  );
}
