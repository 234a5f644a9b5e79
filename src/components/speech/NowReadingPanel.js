// The current reading in the driving view, with controls large enough to hit at a glance.
import { StyleSheet, View } from 'react-native';

import { getReadingProgress } from '../../../domain/speech/speechQueue.js';
import { useServices } from '../../hooks/useServices.js';
import { useSpeechState } from '../../hooks/useSpeech.js';
import { SPACING, TOUCH_TARGET } from '../../theme/layout.js';
import { TEXT_STYLES } from '../../theme/typography.js';
import { AppText } from '../common/AppText.js';
import { IconButton } from '../common/IconButton.js';
import { ProgressBar } from '../common/ProgressBar.js';
import { PauseButton } from './PauseButton.js';

const EXCERPT_LINE_COUNT = 3;

export function NowReadingPanel() {
  const { speech } = useServices();
  const reading = useSpeechState((state) => state.current);
  const queuedCount = useSpeechState((state) => state.queue.length);
  if (!reading) return null;

  // Utterance 0 is the title, which is already shown.
  const [sentence, ...laterSentences] = reading.utterances?.slice(Math.max(1, reading.utteranceIndex)) ?? [];
  const laterText = laterSentences.slice(0, EXCERPT_LINE_COUNT).map(({ displayText }) => ` ${displayText}`);
  return (
    <View style={styles.panel}>
      <View style={styles.captions}>
        <AppText variant="caption" color="accentText">
          {reading.isPaused ? 'Paused' : 'Now reading'}
        </AppText>
        {queuedCount > 0 && (
          <AppText variant="caption" color="textMuted">{`${queuedCount} more queued`}</AppText>
        )}
      </View>
      <AppText variant="displaySmall" role="heading" numberOfLines={1}>
        {reading.marker.title}
      </AppText>
      <AppText
        variant="bodyLarge"
        numberOfLines={EXCERPT_LINE_COUNT}
        maxFontSizeMultiplier={1.2}
        style={styles.excerpt}
      >
        {sentence?.displayText ?? 'Loading the text…'}
        <AppText variant="bodyLarge" color="textMuted" maxFontSizeMultiplier={1.2}>
          {laterText}
        </AppText>
      </AppText>
      <ProgressBar label="Reading progress" progress={getReadingProgress(reading)} />
      <View style={styles.controls}>
        <IconButton
          icon="play-back-outline"
          label="Previous sentence"
          variant="plain"
          size={TOUCH_TARGET.driving}
          onPress={speech.rewindSentence}
        />
        <PauseButton isPaused={reading.isPaused} size={64} />
        <IconButton
          icon="play-skip-forward-outline"
          label="Skip this marker"
          variant="plain"
          size={TOUCH_TARGET.driving}
          onPress={speech.skipReading}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm },
  captions: { flexDirection: 'row', justifyContent: 'space-between' },
  // A constant height keeps the controls from moving under the driver's finger.
  excerpt: { minHeight: TEXT_STYLES.bodyLarge.lineHeight * EXCERPT_LINE_COUNT },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
});
