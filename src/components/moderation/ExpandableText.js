// A text that is cut short until the reader asks for all of it, so that the actions below stay in view.
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { TextLink } from '../common/TextLink.js';

const MAX_UNCUT_LENGTH = 280;
const COLLAPSED_LINE_COUNT = 4;

export function ExpandableText({ text }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong = text.length > MAX_UNCUT_LENGTH;
  return (
    <View>
      <AppText color="textSecondary" numberOfLines={isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {text}
      </AppText>
      {isLong && (
        <TextLink
          label={isExpanded ? 'Show less' : 'Read all'}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ toggle: { alignSelf: 'flex-start', marginBottom: -SPACING.sm } });
