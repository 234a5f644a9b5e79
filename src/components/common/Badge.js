// An outlined word that states a status. `color` is a text colour token name.
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../theme/layout.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { AppText } from './AppText.js';

export function Badge({ label, color = 'accentText' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { borderColor: colors[color] }]}>
      <AppText variant="captionSmall" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 7, paddingVertical: 1, borderWidth: 1, borderRadius: RADII.full },
});
