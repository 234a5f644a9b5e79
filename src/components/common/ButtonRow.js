// Buttons that share a row, and wrap onto further rows when the text is large.
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/layout.js';

export function ButtonRow({ children }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
