// A decorative Ionicon. `color` is a colour token name.
import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../../theme/ThemeProvider.js';

export function Icon({ name, size = 20, color = 'textPrimary', style }) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
