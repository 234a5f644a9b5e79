// An underlined text input with its caption and character count above and its error below.
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { formatInteger } from '../../../domain/format.js';
import { SPACING, TOUCH_TARGET } from '../../theme/layout.js';
import { useStyles, useTheme } from '../../theme/ThemeProvider.js';
import { FONTS } from '../../theme/typography.js';
import { AppText } from '../common/AppText.js';
import { FieldError } from './FieldError.js';

/**
 * `characterLimit` shows a count and never cuts pasted text; the form's schema enforces it.
 * Inside a Sheet, pass `BottomSheetTextInput` as `InputComponent`.
 */
export function TextField({
  label,
  value,
  error,
  hint,
  characterLimit,
  trailing,
  InputComponent = TextInput,
  onBlur,
  style,
  ...inputProps
}) {
  const styles = useStyles(createStyles);
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <View style={styles.captions}>
        <AppText variant="caption" color="textMuted" aria-hidden style={styles.label}>
          {label}
        </AppText>
        {Boolean(characterLimit) && (
          <AppText variant="caption" color={value.length > characterLimit ? 'error' : 'textMuted'}>
            {`${formatInteger(value.length)} / ${formatInteger(characterLimit)}`}
          </AppText>
        )}
      </View>
      <View style={[styles.inputRow, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <InputComponent
          aria-label={label}
          value={value}
          maxFontSizeMultiplier={2}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {!error && Boolean(hint) && (
        <AppText variant="bodySmall" color="textMuted">
          {hint}
        </AppText>
      )}
    </View>
  );
}

/** A TextField bound to the field `name` of a react-hook-form `control`. */
export function FormTextField({ control, name, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...textFieldProps}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: { gap: SPACING.xs },
    captions: { flexDirection: 'row', gap: SPACING.md },
    label: { flex: 1 },
    inputRow: {
      flexDirection: 'row',
      alignItems: 'center',
      marginBottom: 2,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    focused: { borderBottomColor: colors.accent },
    invalid: { borderBottomColor: colors.error },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_TARGET.standard,
      paddingHorizontal: 0,
      paddingVertical: SPACING.sm,
      color: colors.textPrimary,
      fontFamily: FONTS.regular,
      fontSize: 17,
    },
    multiline: { minHeight: 110, textAlignVertical: 'top' },
  });
