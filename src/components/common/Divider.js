// A horizontal hairline.
import { View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider.js';

export function Divider({ style }) {
  const { colors } = useTheme();
  return <View style={[{ height: 1, backgroundColor: colors.divider }, style]} />;
}
