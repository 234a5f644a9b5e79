// Submit a marker. It opens the draft named by `draftId`, or else the latest draft, or else a blank one.
import { useState } from 'react';

import { FEATURES } from '../../domain/access.js';
import { FeatureGuard } from '../components/account/FeatureGuard.js';
import { Screen } from '../components/common/Screen.js';
import { SubmissionForm } from '../components/contribution/SubmissionForm.js';
import { useDrafts } from '../hooks/useContributions.js';
import { useServices } from '../hooks/useServices.js';

function DraftEditor({ drafts, draftId }) {
  const { contributions } = useServices();
  const [{ draft, isResumed }, setSelection] = useState(() => {
    const storedDraft = draftId ? drafts.find(({ id }) => id === draftId) : drafts.at(-1);
    return { draft: storedDraft ?? contributions.createDraft(), isResumed: Boolean(storedDraft) && !draftId };
  });
  const startNewDraft = () => setSelection({ draft: contributions.createDraft(), isResumed: false });
  return (
    <SubmissionForm key={draft.id} initialDraft={draft} onStartNew={isResumed ? startNewDraft : undefined} />
  );
}

export function SubmitMarkerScreen({ route }) {
  const drafts = useDrafts();
  return (
    <FeatureGuard feature={FEATURES.contribute}>
      {drafts ? (
        <DraftEditor drafts={drafts} draftId={route.params?.draftId} />
      ) : (
        <Screen title="Submit a marker" isModal />
      )}
    </FeatureGuard>
  );
}
