// Pending submissions, oldest first.
import { useModerationQueue } from '../../hooks/useModeration.js';
import { ReviewQueue } from './ReviewQueue.js';
import { describeSubmission, SubmissionCard } from './SubmissionCard.js';

function getRowProps(submission) {
  const description = describeSubmission(submission);
  return submission.duplicateMarkerId
    ? { icon: 'copy-outline', title: submission.title, subtitle: `${description} · possible duplicate` }
    : { icon: 'add-circle-outline', title: submission.title, subtitle: description };
}

export function SubmissionQueue() {
  const queue = useModerationQueue('submissions');
  return (
    <ReviewQueue
      queue={queue}
      items={queue.documents}
      getRowProps={getRowProps}
      ItemCard={SubmissionCard}
      emptyMessage="No submissions are waiting. New ones appear here, oldest first."
    />
  );
}
