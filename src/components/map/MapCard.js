// A small, fixed map inside a scrolling screen. It takes AppMap's props.
import { StyleSheet } from 'react-native';

import { RADII } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { AppMap } from './AppMap.js';

const PADDING = { top: 12, bottom: 12 };

export function MapCard({ height = 160, style, ...mapProps }) {
  const styles = useStyles(createStyles);
  return (
    <AppMap isInteractive={false} padding={PADDING} style={[styles.map, { height }, style]} {...mapProps} />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    map: { borderWidth: 1, borderColor: colors.border, borderRadius: RADII.card, overflow: 'hidden' },
  });
