// An unfinished submission in My submissions.
import { useNavigation } from '@react-navigation/native';

import { CATEGORIES } from '../../../domain/marker.js';
import { useServices } from '../../hooks/useServices.js';
import { useConfirmation } from '../feedback/ConfirmDialog.js';
import { CategoryImage } from '../marker/CategoryImage.js';
import { RecordRow } from './RecordRow.js';

export function DraftRow({ draft: { id, values, photos, updatedAt } }) {
  const navigation = useNavigation();
  const { contributions } = useServices();
  const requestConfirmation = useConfirmation();
  const photoUrl = photos.length > 0 ? contributions.getPhotoUri(id, photos[0]) : null;

  async function discardDraft() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this draft?',
      message: 'Its text, and any photos you took for it, will be deleted.',
      confirmLabel: 'Discard draft',
    });
    if (isConfirmed) await contributions.discardDraft(id);
  }

  return (
    <RecordRow
      leading={
        <CategoryImage marker={{ id, category: values.category || CATEGORIES[0], photoUrl }} size={52} />
      }
      title={values.title.trim() || 'Untitled marker'}
      state="draft"
      createdAt={updatedAt}
      notes={[]}
      actions={[
        { label: 'Continue', onPress: () => navigation.navigate('SubmitMarker', { draftId: id }) },
        { label: 'Discard', color: 'textMuted', onPress: discardDraft },
      ]}
    />
  );
}
