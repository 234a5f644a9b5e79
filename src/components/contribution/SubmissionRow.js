// A row of My submissions.
import { useNavigation } from '@react-navigation/native';

import { formatCount } from '../../../domain/format.js';
import { useFailedItemActions } from '../../hooks/useFailedItemActions.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServices } from '../../hooks/useServices.js';
import { CategoryImage } from '../marker/CategoryImage.js';
import { RecordRow } from './RecordRow.js';

function describeProgress({ photos }, isOnline) {
  const status = isOnline ? 'Sending.' : 'Waiting for a signal.';
  const uploadedCount = photos.filter(({ url }) => url).length;
  return photos.length > 0
    ? `${status} ${uploadedCount} of ${formatCount(photos.length, 'photo')} sent.`
    : status;
}

export function SubmissionRow({ record }) {
  const { id, title, category, state, createdAt, uploadItem } = record;
  const navigation = useNavigation();
  const { contributions } = useServices();
  const isOnline = useIsOnline();
  const failedItemActions = useFailedItemActions(uploadItem, async () => {
    await contributions.restoreDraft(uploadItem);
    navigation.navigate('SubmitMarker', { draftId: id });
  });
  const openMarker = () => navigation.push('MarkerDetail', { markerId: record.markerId });
  const reviseSubmission = async () =>
    navigation.navigate('SubmitMarker', { draftId: await contributions.createRevisionDraft(record) });
  const actionsByState = {
    failed: failedItemActions,
    approved: [{ label: 'View marker', onPress: openMarker }],
    rejected: [{ label: 'Revise and resend', onPress: reviseSubmission }],
  };
  const localPhoto = uploadItem?.photos[0];
  const photoUrl = localPhoto ? contributions.getPhotoUri(id, localPhoto) : record.photoUrls?.[0];
  return (
    <RecordRow
      leading={<CategoryImage marker={{ id, category, photoUrl }} size={52} />}
      title={title}
      state={state === 'sent' ? 'pending' : state}
      createdAt={createdAt}
      notes={[
        state === 'queued' && describeProgress(uploadItem, isOnline),
        uploadItem?.errorMessage,
        record.rejectReason,
      ]}
      actions={actionsByState[state] ?? []}
    />
  );
}
