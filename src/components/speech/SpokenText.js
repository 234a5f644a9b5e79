// A marker's text in paragraphs. While it is read aloud, the current sentence is highlighted.
import { useMemo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { buildParagraphs } from '../../../domain/speechText.js';
import { useMarkerReading } from '../../hooks/useSpeech.js';
import { SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { AppText } from '../common/AppText.js';

export function SpokenText({ marker }) {
  const styles = useStyles(createStyles);
  const paragraphs = useMemo(() => buildParagraphs(marker.text), [marker.text]);
  const reading = useMarkerReading(marker.id);
  // Utterance 0 of a reading is the title.
  const currentSentence = reading && paragraphs.flat()[reading.utteranceIndex - 1];
  return (
    <View style={styles.paragraphs}>
      {paragraphs.map((sentences, paragraphIndex) => (
        <AppText key={paragraphIndex} variant="bodyLarge" color="textSecondary" selectable>
          {sentences.map((sentence, index) => (
            <Text key={index}>
              {index > 0 && ' '}
              <Text style={sentence === currentSentence && styles.currentSentence}>
                {sentence.displayText}
              </Text>
            </Text>
          ))}
        </AppText>
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    paragraphs: { gap: SPACING.md },
    currentSentence: { color: colors.textPrimary, backgroundColor: colors.highlight },
  });
