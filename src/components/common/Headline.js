// A display heading with an optional caption above it and its closing words in the emphasis colour.
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme/layout.js';
import { AppText } from './AppText.js';

const LONG_TEXT_LENGTH = 28;
// The characters that fit one line at 320 points and the default text size.
const MIN_LINE_LENGTH = 16;
const NO_BREAK_SPACE = '\u00A0';

/** A short emphasis wraps as a whole, so that its last word is not left alone on a line. */
function joinShortPhrase(phrase, fontScale) {
  return phrase.length * fontScale <= MIN_LINE_LENGTH ? phrase.replaceAll(' ', NO_BREAK_SPACE) : phrase;
}

export function Headline({ caption, captionColor = 'accentText', text, emphasis, isSmall, align, style }) {
  const { fontScale } = useWindowDimensions();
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
        {Boolean(emphasis) && (
          <AppText
            variant={variant}
            color="headlineEmphasis"
          >{` ${joinShortPhrase(emphasis, fontScale)}`}</AppText>
        )}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
