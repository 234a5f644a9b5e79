// "Play what I missed": reads the markers that hands-free had no time or no signal for.
import { FEATURES } from '../../../domain/access.js';
import { listUnplayedMarkers } from '../../../domain/travel/passes.js';
import { useFeatureGate } from '../../hooks/useFeatureAccess.js';
import { useServices } from '../../hooks/useServices.js';
import { Button } from '../common/Button.js';

export function UnplayedMarkersButton({ session, ...buttonProps }) {
  const { travel } = useServices();
  const runWithFeature = useFeatureGate();
  const markers = listUnplayedMarkers(session);
  if (markers.length === 0) return null;
  return (
    <Button
      label={`Play what I missed (${markers.length})`}
      icon="play"
      onPress={() =>
        runWithFeature(FEATURES.readAloud, () => travel.playUnplayedMarkers(session.id, markers))
      }
      {...buttonProps}
    />
  );
}
