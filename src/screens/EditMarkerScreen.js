// A moderator's edit of the published marker `markerId`.
import { StyleSheet } from 'react-native';

import { FEATURES } from '../../domain/access.js';
import { FeatureGuard } from '../components/account/FeatureGuard.js';
import { Screen, ScreenBody } from '../components/common/Screen.js';
import { ErrorState } from '../components/feedback/ErrorState.js';
import { Skeleton, SkeletonBlock } from '../components/feedback/Skeleton.js';
import { EditForm } from '../components/moderation/EditForm.js';
import { useModeratedMarker } from '../hooks/useModeration.js';
import { useServices } from '../hooks/useServices.js';
import { RADII, SPACING } from '../theme/layout.js';

const SKELETON_FIELD_HEIGHTS = [62, 182, 130, 220];

function FormSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {SKELETON_FIELD_HEIGHTS.map((height) => (
        <SkeletonBlock key={height} height={height} borderRadius={RADII.thumbnail} />
      ))}
    </Skeleton>
  );
}

function MarkerEditor({ markerId }) {
  const { moderation } = useServices();
  const query = useModeratedMarker(markerId);
  if (query.data)
    return <EditForm subject={query.data} onSave={(edit) => moderation.editMarker({ ...edit, markerId })} />;
  return (
    <ScreenBody>
      {query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : <FormSkeleton />}
    </ScreenBody>
  );
}

export function EditMarkerScreen({ route }) {
  return (
    <FeatureGuard feature={FEATURES.moderate}>
      <Screen title="Edit marker" isModal>
        <MarkerEditor markerId={route.params.markerId} />
      </Screen>
    </FeatureGuard>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: SPACING.xl, paddingTop: SPACING.sm } });
