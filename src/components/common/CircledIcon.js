// An icon in a hairline circle, at the start of a row.
import { StyleSheet, View } from 'react-native';

import { RADII } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { Icon } from './Icon.js';

export function CircledIcon({ name, color }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.circle}>
      <Icon name={name} size={18} color={color} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    circle: {
      width: 40,
      height: 40,
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.full,
    },
  });
