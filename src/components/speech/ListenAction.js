// The Listen tile of Marker detail. With `autoplay` it starts by itself, for a Pro user with that setting on.
import { useEffect, useEffectEvent } from 'react';

import { FEATURES } from '../../../domain/access.js';
import { useCanUse, useFeatureGate } from '../../hooks/useFeatureAccess.js';
import { useServices } from '../../hooks/useServices.js';
import { useSetting } from '../../hooks/useSettings.js';
import { useMarkerReading } from '../../hooks/useSpeech.js';
import { ActionTile } from '../common/ActionTile.js';

export function ListenAction({ marker, autoplay }) {
  const { speech } = useServices();
  const reading = useMarkerReading(marker.id);
  const canReadAloud = useCanUse(FEATURES.readAloud);
  const isAutoplayEnabled = useSetting('isAutoplayEnabled');
  const runWithFeature = useFeatureGate();

  const startAutoplay = useEffectEvent(() => {
    if (isAutoplayEnabled && canReadAloud && !reading) speech.playMarker(marker);
  });
  useEffect(() => {
    if (autoplay) startAutoplay();
  }, [autoplay]);

  if (reading?.isPaused)
    return <ActionTile isPrimary icon="play" label="Resume" onPress={speech.resumePlayback} />;
  if (reading) return <ActionTile isPrimary icon="pause" label="Pause" onPress={speech.pausePlayback} />;
  return (
    <ActionTile
      isPrimary
      icon="play"
      label="Listen"
      isLocked={!canReadAloud}
      onPress={() => runWithFeature(FEATURES.readAloud, () => speech.playMarker(marker))}
    />
  );
}
