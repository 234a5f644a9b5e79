// Text in one of the theme's styles. `color` is a colour token name.
import { createContext, useContext } from 'react';
import { Text } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider.js';
import { COMPACT_FONT_SCALE, TEXT_STYLES } from '../../theme/typography.js';

// Display sizes are already large; doubling them would break words on a narrow phone.
const MAX_FONT_SCALES = { display: 1.3, displaySmall: 1.4 };

const MaxFontScaleContext = createContext(2);

/** Limits text scaling in a bar that does not scroll, so that the bar leaves room for the content. */
export function CompactText({ children }) {
  return <MaxFontScaleContext value={COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

export function AppText({ variant = 'body', color = 'textPrimary', align, style, ...textProps }) {
  const { colors } = useTheme();
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? maxFontScale}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
