// A marker's text, under a caption that says what kind of text it is.
import { StyleSheet, View } from 'react-native';

import { TEXT_TYPE_LABELS } from '../../../domain/labels.js';
import { estimateListeningMinutes } from '../../../domain/speechText.js';
import { useSetting } from '../../hooks/useSettings.js';
import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { SpokenText } from '../speech/SpokenText.js';

export function MarkerText({ marker }) {
  const speechRate = useSetting('speechRate');
  return (
    <View style={styles.section}>
      <View style={styles.captions}>
        <AppText variant="caption" color="textMuted" role="heading">
          {TEXT_TYPE_LABELS[marker.textType]}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {`${estimateListeningMinutes(marker.text, speechRate)} min listen`}
        </AppText>
      </View>
      <SpokenText marker={marker} />
      {marker.textType === 'ai_summary' && (
        <AppText variant="bodySmall" color="textMuted">
          An AI model wrote this summary. It isn’t the text of a sign, and it may contain mistakes.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md, marginTop: SPACING.xs },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
