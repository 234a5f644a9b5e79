// A back button, and optional trailing buttons, over a picture or map that runs under the status bar.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/layout.js';
import { IconButton } from './IconButton.js';

export function FloatingHeader({ children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { top: insets.top + 10 }]}>
      <IconButton icon="chevron-back" label="Back" variant="overlay" onPress={navigation.goBack} />
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    zIndex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  trailing: { flexDirection: 'row', gap: SPACING.sm },
});
