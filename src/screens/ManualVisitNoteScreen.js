// Edits the private note of a ManualVisit.
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { getUserMessage } from '../../domain/errors.js';
import { formatDate } from '../../domain/format.js';
import { MAX_NOTE_LENGTH, noteFormSchema } from '../../domain/history/manualVisit.js';
import { Button } from '../components/common/Button.js';
import { Headline } from '../components/common/Headline.js';
import { Screen } from '../components/common/Screen.js';
import { Banner } from '../components/feedback/Banner.js';
import { FormBody } from '../components/form/FormBody.js';
import { FormTextField } from '../components/form/TextField.js';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation.js';
import { useServices } from '../hooks/useServices.js';

const DISCARD_CONFIRMATION = {
  title: 'Discard your changes?',
  message: 'What you typed hasn’t been saved.',
};

export function ManualVisitNoteScreen({ navigation, route }) {
  const { manualVisit } = route.params;
  const { history } = useServices();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(noteFormSchema),
    defaultValues: { note: manualVisit.note },
  });
  const save = useMutation({ mutationFn: ({ note }) => history.addManualVisit({ ...manualVisit, note }) });

  useDiscardConfirmation(formState.isDirty && !save.isSuccess, DISCARD_CONFIRMATION);

  useEffect(() => {
    if (save.isSuccess) navigation.goBack();
  }, [save.isSuccess, navigation]);

  return (
    <Screen title="Your note" isModal>
      <FormBody
        footer={
          <Button
            label="Save note"
            isLoading={save.isPending}
            onPress={handleSubmit((values) => save.mutate(values))}
          />
        }
      >
        <Headline
          caption={`Found ${formatDate(manualVisit.visitedAt)}`}
          text={manualVisit.marker.title}
          isSmall
        />
        <FormTextField
          control={control}
          name="note"
          label="Private note"
          placeholder="Where it stands, who you were with, what you noticed"
          hint="Never published or shown to other users."
          characterLimit={MAX_NOTE_LENGTH}
          multiline
          autoFocus
        />
        {save.isError && (
          <Banner icon="alert-circle-outline" color="error" message={getUserMessage(save.error)} />
        )}
      </FormBody>
    </Screen>
  );
}
