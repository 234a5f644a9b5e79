// A moderator's form for a published marker or a pending submission.
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { editFormSchema } from '../../../domain/moderation.js';
import { toMarkerFormValues } from '../../../domain/submission.js';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation.js';
import { useModerationAction, useRefreshModeration } from '../../hooks/useModeration.js';
import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { DetailsFields } from '../contribution/DetailsFields.js';
import { PhotoGrid } from '../contribution/PhotoGrid.js';
import { PositionFields } from '../contribution/PositionFields.js';
import { useShowToast } from '../feedback/Toast.js';
import { FormBody } from '../form/FormBody.js';
import { StatusPicker } from './StatusPicker.js';

function Section({ caption, children }) {
  return (
    <View style={styles.section}>
      <AppText variant="caption" color="textMuted" role="heading">
        {caption}
      </AppText>
      {children}
    </View>
  );
}

/** `onSave({ changes, removedPhotoUrls })` receives only the fields that the moderator changed. */
export function EditForm({ subject, onSave }) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const refreshModeration = useRefreshModeration();
  const [removedPhotoUrls, setRemovedPhotoUrls] = useState([]);
  const form = useForm({
    defaultValues: { ...toMarkerFormValues(subject), ...(subject.status && { status: subject.status }) },
    resolver: zodResolver(editFormSchema),
  });
  const { isDirty, dirtyFields } = form.formState;
  const photoUrls = subject.photoUrls.filter((url) => !removedPhotoUrls.includes(url));
  const hasChanges = isDirty || removedPhotoUrls.length > 0;
  const saving = useModerationAction(onSave, async () => {
    await refreshModeration();
    showToast({ message: 'Changes saved.' });
  });
  useDiscardConfirmation(hasChanges && !saving.isSuccess, {
    title: 'Discard your changes?',
    message: 'They haven’t been saved.',
  });

  // Leaves after the render that lifts the discard confirmation.
  useEffect(() => {
    if (saving.isSuccess) navigation.goBack();
  }, [saving.isSuccess, navigation]);

  const saveChanges = form.handleSubmit((fields) => {
    const changes = Object.fromEntries(Object.entries(fields).filter(([name]) => dirtyFields[name]));
    saving.mutate({ changes, removedPhotoUrls });
  });

  return (
    <FormBody
      footer={
        <Button
          label="Save changes"
          isLoading={saving.isPending}
          isDisabled={!hasChanges}
          onPress={saveChanges}
        />
      }
    >
      <DetailsFields form={form} />
      <PositionFields form={form} />
      {photoUrls.length > 0 && (
        <Section caption="Photos">
          <PhotoGrid
            photoUrls={photoUrls}
            onRemove={(index) => setRemovedPhotoUrls([...removedPhotoUrls, photoUrls[index]])}
          />
        </Section>
      )}
      {Boolean(subject.status) && (
        <Section caption="Status">
          <Controller
            control={form.control}
            name="status"
            render={({ field }) => <StatusPicker value={field.value} onChange={field.onChange} />}
          />
        </Section>
      )}
    </FormBody>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACING.sm } });
