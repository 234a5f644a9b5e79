// A phone's status bar and home indicator, drawn in the safe-area insets.
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/common/AppText.js';
import { Icon } from '../../src/components/common/Icon.js';
import { useIsOnline } from '../../src/hooks/useIsOnline.js';
import { RADII } from '../../src/theme/layout.js';
import { useStyles, useTheme } from '../../src/theme/ThemeProvider.js';
import { useStatusBarStyle } from './standIns/statusBar.js';

export function SystemBars() {
  const styles = useStyles(createStyles);
  const { colorScheme } = useTheme();
  const color = useStatusBarStyle() === 'light' ? 'onImage' : 'textPrimary';
  const networkIcons = useIsOnline() ? ['cellular', 'wifi'] : ['airplane'];
  return (
    <View testID={`system-bars-${colorScheme}`} aria-hidden style={styles.container}>
      <View style={styles.statusBar}>
        <AppText variant="title" color={color} style={styles.time}>
          9:41
        </AppText>
        {networkIcons.map((name) => (
          <Icon key={name} name={name} size={16} color={color} />
        ))}
        <Icon name="battery-full" size={22} color={color} />
      </View>
      <View style={styles.homeIndicator} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { position: 'absolute', inset: 0, justifyContent: 'space-between', pointerEvents: 'none' },
    statusBar: {
      height: 54,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 5,
      paddingLeft: 40,
      paddingRight: 30,
    },
    time: { flex: 1 },
    homeIndicator: {
      width: 134,
      height: 5,
      alignSelf: 'center',
      marginBottom: 8,
      borderRadius: RADII.full,
      backgroundColor: colors.textPrimary,
    },
  });
