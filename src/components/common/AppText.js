// Text in one of the theme's styles. `color` is a colour token name.
import { Text } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider.js';
import { TEXT_STYLES } from '../../theme/typography.js';

// Display sizes are already large; doubling them would break words on a narrow phone.
const MAX_FONT_SCALES = { display: 1.3, displaySmall: 1.4 };

export function AppText({ variant = 'body', color = 'textPrimary', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
