// A moderator's edit of the pending `submission`, before deciding on it.
import { FEATURES } from '../../domain/access.js';
import { FeatureGuard } from '../components/account/FeatureGuard.js';
import { Screen } from '../components/common/Screen.js';
import { EditForm } from '../components/moderation/EditForm.js';
import { useServices } from '../hooks/useServices.js';

export function EditSubmissionScreen({ route }) {
  const { moderation } = useServices();
  const { submission } = route.params;
  return (
    <FeatureGuard feature={FEATURES.moderate}>
      <Screen title="Edit submission" isModal>
        <EditForm
          subject={submission}
          onSave={(edit) => moderation.editSubmission({ ...edit, submissionId: submission.id })}
        />
      </Screen>
    </FeatureGuard>
  );
}
