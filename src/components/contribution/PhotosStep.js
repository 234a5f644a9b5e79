// The submission's photos and source note.
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppError, getUserMessage } from '../../../domain/errors.js';
import { MAX_PHOTO_COUNT } from '../../../domain/marker.js';
import { PHOTO_RULES_TEXT } from '../../../domain/photos.js';
import { MAX_SOURCE_NOTE_LENGTH } from '../../../domain/submission.js';
import { useDrafts } from '../../hooks/useContributions.js';
import { useServices } from '../../hooks/useServices.js';
import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { ButtonRow } from '../common/ButtonRow.js';
import { Banner } from '../feedback/Banner.js';
import { FormTextField } from '../form/TextField.js';
import { PhotoGrid } from './PhotoGrid.js';

export const ADD_PHOTOS_MUTATION_KEY = ['addPhotos'];
const SOURCES = [
  { source: 'camera', label: 'Take photo', icon: 'camera-outline' },
  { source: 'library', label: 'From library', icon: 'images-outline' },
];

function PhotoError({ error }) {
  const { linking } = useServices();
  return (
    <Banner
      icon="alert-circle-outline"
      color="error"
      message={error instanceof AppError ? getUserMessage(error) : 'That photo can’t be opened. Try another.'}
      action={
        error.reason === 'camera-permission' && { label: 'Open Settings', onPress: linking.openSettings }
      }
    />
  );
}

export function PhotosStep({ form, draftId }) {
  const { contributions } = useServices();
  const photos = useDrafts()?.find(({ id }) => id === draftId)?.photos ?? [];
  const {
    mutate: addPhotos,
    isPending,
    variables: pendingSource,
    error,
  } = useMutation({
    mutationKey: ADD_PHOTOS_MUTATION_KEY,
    mutationFn: (source) => contributions.addPhotos(draftId, source),
  });
  useEffect(() => addPhotos('recovered'), [addPhotos]);

  return (
    <>
      <View style={styles.field}>
        <View style={styles.captions}>
          <AppText variant="caption" color="textMuted">
            Photos (optional)
          </AppText>
          <AppText variant="caption" color="textMuted">{`${photos.length} / ${MAX_PHOTO_COUNT}`}</AppText>
        </View>
        <PhotoGrid
          photoUrls={photos.map((photo) => contributions.getPhotoUri(draftId, photo))}
          onRemove={(index) => contributions.removePhoto(draftId, photos[index].id)}
        />
        {photos.length < MAX_PHOTO_COUNT && (
          <ButtonRow>
            {SOURCES.map(({ source, label, icon }) => (
              <Button
                key={source}
                label={label}
                icon={icon}
                variant="outline"
                isLoading={isPending && pendingSource === source}
                isDisabled={isPending}
                onPress={() => addPhotos(source)}
              />
            ))}
          </ButtonRow>
        )}
        {error && <PhotoError error={error} />}
        <AppText variant="bodySmall" color="textMuted">
          {`Take one close enough to read, and one of the surroundings. ${PHOTO_RULES_TEXT} Location and camera details are removed.`}
        </AppText>
      </View>
      <FormTextField
        control={form.control}
        name="sourceNote"
        label="Source note (optional)"
        placeholder="Who put it up, or where you read about it"
        hint="Only moderators see this."
        multiline
        characterLimit={MAX_SOURCE_NOTE_LENGTH}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.md },
  captions: { flexDirection: 'row', justifyContent: 'space-between' },
});
