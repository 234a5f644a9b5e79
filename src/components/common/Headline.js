// A display heading with an optional caption above it and its closing words in the emphasis colour.
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout.js';
import { AppText } from './AppText.js';

const LONG_TEXT_LENGTH = 28;

export function Headline({ caption, captionColor = 'accentText', text, emphasis, isSmall, align, style }) {
  const isLong = text.length + (emphasis?.length ?? 0) > LONG_TEXT_LENGTH;
  const variant = isSmall || isLong ? 'displaySmall' : 'display';
  return (
    <View style={[styles.container, style]}>
      {Boolean(caption) && (
        <AppText variant="caption" color={captionColor} align={align}>
          {caption}
        </AppText>
      )}
      <AppText variant={variant} role="heading" align={align}>
        {text}
        {Boolean(emphasis) && <AppText variant={variant} color="headlineEmphasis">{` ${emphasis}`}</AppText>}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
