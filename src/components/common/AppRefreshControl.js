// Pull to refresh in the theme's colours. On Android the scroll view passes itself in as `children`.
import { RefreshControl } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider.js';

export function AppRefreshControl(refreshControlProps) {
  const { colors } = useTheme();
  return (
    <RefreshControl
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
      {...refreshControlProps}
    />
  );
}
