// The title, category and text of a marker, for the submission and edit forms.
import { useController } from 'react-hook-form';

import { MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from '../../../domain/marker.js';
import { CategoryPicker } from '../form/CategoryPicker.js';
import { FormTextField } from '../form/TextField.js';

export function DetailsFields({ form: { control } }) {
  const { field, fieldState } = useController({ control, name: 'category' });
  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="The name on the marker"
        autoCapitalize="words"
        returnKeyType="done"
        characterLimit={MAX_TITLE_LENGTH}
      />
      <CategoryPicker value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
      <FormTextField
        control={control}
        name="text"
        label="Text on the marker"
        placeholder="Copy the inscription, or tell what happened here"
        multiline
        scrollEnabled={false}
        characterLimit={MAX_TEXT_LENGTH}
      />
    </>
  );
}
