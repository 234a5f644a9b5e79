// A pill-shaped search input with a clear button. `label` is also its placeholder.
import { ActivityIndicator, StyleSheet, TextInput, View } from 'react-native';

import { MAX_TITLE_LENGTH } from '../../../domain/marker.js';
import { RADII, SPACING } from '../../theme/layout.js';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';
import { FONTS } from '../../theme/typography.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';

export function SearchField({ label, value, isLoading, onChangeText, style, ...inputProps }) {
  const styles = useStyles(createStyles);
  const { colors, colorScheme } = useTheme();
  return (
    <View style={[styles.container, style]}>
      {isLoading ? (
        <ActivityIndicator size="small" color={colors.textMuted} accessible accessibilityLabel="Searching" />
      ) : (
        <Icon name="search-outline" color="textMuted" />
      )}
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_TITLE_LENGTH}
        maxFontSizeMultiplier={1.6}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        style={styles.input}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" variant="plain" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: SPACING.lg,
      paddingRight: 2,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.full,
      backgroundColor: colors.surface,
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 46,
      paddingHorizontal: SPACING.sm,
      color: colors.textPrimary,
      fontFamily: FONTS.regular,
      fontSize: 15,
    },
  });
