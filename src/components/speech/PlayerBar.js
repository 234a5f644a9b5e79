// The bar above the tabs while a marker is read aloud.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { getReadingProgress } from '../../../domain/speech/speechQueue.js';
import { useServices } from '../../hooks/useServices.js';
import { useSpeechState } from '../../hooks/useSpeech.js';
import { SPACING, TOUCH_TARGET } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { AppText } from '../common/AppText.js';
import { IconButton } from '../common/IconButton.js';
import { ProgressBar } from '../common/ProgressBar.js';
import { Touchable } from '../common/Touchable.js';
import { useShowError } from '../feedback/Toast.js';
import { CategoryImage } from '../marker/CategoryImage.js';
import { PauseButton } from './PauseButton.js';

export function PlayerBar({ onMarkerPress }) {
  const styles = useStyles(createStyles);
  const { speech } = useServices();
  const showError = useShowError();
  const reading = useSpeechState((state) => state.current);
  const hasQueuedReadings = useSpeechState((state) => state.queue.length > 0);
  const error = useSpeechState((state) => state.error);

  useEffect(() => {
    if (error) showError(error);
  }, [error, showError]);

  if (!reading) return null;
  return (
    <View style={styles.bar}>
      <ProgressBar label="Reading progress" progress={getReadingProgress(reading)} height={2} />
      <View style={styles.row}>
        <Touchable
          label={`Open ${reading.marker.title}`}
          onPress={() => onMarkerPress(reading.marker)}
          style={styles.marker}
        >
          <CategoryImage marker={reading.marker} size={40} />
          <View style={styles.text}>
            <AppText variant="captionSmall" color="accentText">
              {reading.isPaused ? 'Paused' : 'Now reading'}
            </AppText>
            <AppText variant="label" numberOfLines={1}>
              {reading.marker.title}
            </AppText>
          </View>
        </Touchable>
        <PauseButton isPaused={reading.isPaused} />
        {hasQueuedReadings && (
          <IconButton
            icon="play-skip-forward-outline"
            label="Skip this marker"
            variant="plain"
            onPress={speech.skipReading}
          />
        )}
        <IconButton icon="close" label="Stop reading" variant="plain" onPress={speech.stopPlayback} />
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    bar: { backgroundColor: colors.surface },
    row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.sm, paddingLeft: SPACING.lg },
    marker: { flex: 1, minHeight: TOUCH_TARGET.standard, flexDirection: 'row', alignItems: 'center' },
    text: { flex: 1, paddingHorizontal: SPACING.md },
  });
