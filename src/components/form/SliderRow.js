// A labelled slider that shows its value while it moves and reports it when released.
import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../../theme/layout.js';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';
import { AppText } from '../common/AppText.js';

/** @param range `{ min, max }` */
export function SliderRow({ title, subtitle, value, range, step, formatValue, onChange }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const [draggedValue, setDraggedValue] = useState(null);
  const valueText = formatValue(draggedValue ?? value);

  function commitValue(nativeValue) {
    setDraggedValue(null);
    // The native sliders hold 32-bit floats, which can lie just outside the range.
    onChange(Number(nativeValue.toFixed(2)));
  }

  return (
    <View style={styles.container}>
      <View style={styles.titleRow}>
        <AppText variant="title" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" color="accentText">
          {valueText}
        </AppText>
      </View>
      {Boolean(subtitle) && (
        <AppText variant="bodySmall" color="textMuted">
          {subtitle}
        </AppText>
      )}
      <Slider
        role="slider"
        accessibilityLabel={title}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        onValueChange={setDraggedValue}
        onSlidingComplete={commitValue}
        style={styles.slider}
      />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { gap: 2, paddingTop: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
    title: { flex: 1 },
    slider: { height: TOUCH_TARGET.standard },
  });
