// A pending submission with Reject, Edit and Approve.
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { formatTimeAgo } from '../../../domain/format.js';
import { CATEGORY_LABELS } from '../../../domain/labels.js';
import { useModeratedMarker, useModerationAction } from '../../hooks/useModeration.js';
import { useServices } from '../../hooks/useServices.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { ButtonRow } from '../common/ButtonRow.js';
import { PhotoGrid } from '../contribution/PhotoGrid.js';
import { buildSubmissionPin } from '../contribution/PositionMap.js';
import { useShowToast } from '../feedback/Toast.js';
import { buildMarkerPin } from '../map/AppMap.js';
import { BlockContributorLink } from './BlockContributorLink.js';
import { DuplicateNotice } from './DuplicateNotice.js';
import { ExpandableText } from './ExpandableText.js';
import { RejectSheet } from './RejectSheet.js';
import { ReviewCard } from './ReviewCard.js';

export function describeSubmission({ category, createdAt }) {
  return `${CATEGORY_LABELS[category].short} · ${formatTimeAgo(createdAt)}`;
}

/** Grey, so that it differs from the submission's pin. */
function buildDuplicatePin(marker) {
  return buildMarkerPin({ ...marker, status: 'hidden' });
}

/** Calls `onDecided([id])` after an approval or a rejection. */
export function SubmissionCard({ item: submission, onDecided }) {
  const { id: submissionId, title, sourceNote, duplicateMarkerId } = submission;
  const navigation = useNavigation();
  const { moderation } = useServices();
  const showToast = useShowToast();
  const [isRejecting, setIsRejecting] = useState(false);
  const duplicateQuery = useModeratedMarker(duplicateMarkerId);
  const duplicate = duplicateQuery.data;
  const pins = useMemo(
    () => [...(duplicate ? [buildDuplicatePin(duplicate)] : []), buildSubmissionPin(submission)],
    [submission, duplicate],
  );

  function completeReview(message) {
    showToast({ message });
    onDecided([submissionId]);
  }

  const approval = useModerationAction(moderation.approveSubmission, () =>
    completeReview(`Published “${title}”.`),
  );
  const rejection = useModerationAction(moderation.rejectSubmission, () =>
    completeReview(`Rejected “${title}”.`),
  );
  const isBusy = approval.isPending || rejection.isPending;

  return (
    <ReviewCard subject={submission} pins={pins} caption={describeSubmission(submission)} title={title}>
      <ExpandableText text={submission.text} />
      {Boolean(sourceNote) && (
        <AppText variant="bodySmall" color="textMuted" selectable>{`Source: ${sourceNote}`}</AppText>
      )}
      <PhotoGrid photoUrls={submission.photoUrls} columnCount={4} />
      {Boolean(duplicateMarkerId) && <DuplicateNotice submission={submission} markerQuery={duplicateQuery} />}
      <ButtonRow>
        <Button label="Reject" variant="outline" isDisabled={isBusy} onPress={() => setIsRejecting(true)} />
        <Button
          label="Edit"
          variant="outline"
          isDisabled={isBusy}
          onPress={() => navigation.navigate('EditSubmission', { submission })}
        />
        <Button
          label="Approve"
          isLoading={approval.isPending}
          isDisabled={isBusy}
          onPress={() => approval.mutate({ submissionId })}
        />
      </ButtonRow>
      <BlockContributorLink contributorId={submission.userId} />
      <RejectSheet
        isVisible={isRejecting}
        isSending={rejection.isPending}
        onReject={(reason) => rejection.mutate({ submissionId, reason })}
        onClose={() => setIsRejecting(false)}
      />
    </ReviewCard>
  );
}
