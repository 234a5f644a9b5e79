// Asks for the reason that the contributor will read: a preset, or the moderator's own words.
import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MAX_REJECT_REASON_LENGTH, rejectionFormSchema } from '../../../domain/moderation.js';
import { SPACING } from '../../theme/layout.js';
import { Button } from '../common/Button.js';
import { Chip } from '../common/Chip.js';
import { Sheet } from '../common/Sheet.js';
import { FormTextField } from '../form/TextField.js';

const PRESETS = [
  { label: 'Duplicate', reason: 'This marker is already in Wayside.' },
  {
    label: 'Wrong location',
    reason: 'The location doesn’t match the marker. Please check the pin and send it again.',
  },
  {
    label: 'Can’t verify',
    reason: 'We couldn’t confirm this. A photo of the marker or a source would help.',
  },
  { label: 'Not history', reason: 'This isn’t a marker or a piece of history that Wayside covers.' },
  { label: 'Inappropriate', reason: 'The text or photos aren’t suitable for publishing.' },
];

export function RejectSheet({ isVisible, isSending, onReject, onClose }) {
  const { control, setValue, handleSubmit } = useForm({
    defaultValues: { reason: '' },
    resolver: zodResolver(rejectionFormSchema),
  });
  const currentReason = useWatch({ control, name: 'reason' });
  return (
    <Sheet isVisible={isVisible} title="Why is it rejected?" onClose={onClose}>
      <View role="radiogroup" aria-label="Preset reasons" style={styles.presets}>
        {PRESETS.map(({ label, reason }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={reason === currentReason}
            onPress={() => setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Choose one above, or write your own"
        hint="The contributor gets this in a notification."
        multiline
        characterLimit={MAX_REJECT_REASON_LENGTH}
        InputComponent={BottomSheetTextInput}
      />
      <Button
        label="Reject submission"
        variant="destructive"
        isLoading={isSending}
        onPress={handleSubmit(({ reason }) => onReject(reason))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
