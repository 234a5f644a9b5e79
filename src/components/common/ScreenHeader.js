// The bar of a pushed or modal screen: back or close, a centred title and an optional trailing element.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { COMPACT_FONT_SCALE } from '../../theme/typography.js';
import { AppText } from './AppText.js';
import { IconButton } from './IconButton.js';

export function ScreenHeader({ title, isModal, trailing, onBack }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'chevron-back'}
        label={isModal ? 'Close' : 'Back'}
        onPress={onBack ?? navigation.goBack}
      />
      <AppText
        variant="heading"
        role="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.screen,
      paddingVertical: 10,
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
    },
    title: { flex: 1 },
    trailing: { minWidth: TOUCH_TARGET.standard, alignItems: 'flex-end' },
  });
