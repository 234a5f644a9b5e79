// The three steps of a submission, under a progress line.
import { useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import { getUserMessage } from '../../../domain/errors.js';
import { useBackPress } from '../../hooks/useBackPress.js';
import { useDrafts } from '../../hooks/useContributions.js';
import { useSubmissionForm } from '../../hooks/useSubmissionForm.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { ButtonRow } from '../common/ButtonRow.js';
import { Headline } from '../common/Headline.js';
import { ProgressBar } from '../common/ProgressBar.js';
import { Screen } from '../common/Screen.js';
import { Banner } from '../feedback/Banner.js';
import { useShowToast } from '../feedback/Toast.js';
import { FieldError } from '../form/FieldError.js';
import { FormBody } from '../form/FormBody.js';
import { DetailsFields } from './DetailsFields.js';
import { LocationStep } from './LocationStep.js';
import { ADD_PHOTOS_MUTATION_KEY, PhotosStep } from './PhotosStep.js';
import { UploadStatusSheet } from './UploadStatusSheet.js';

const DOUBLE_TAP_INTERVAL_MS = 400;
const STEPS = [
  { Fields: DetailsFields, headline: 'What did you', emphasis: 'find?', actionLabel: 'Continue to location' },
  { Fields: LocationStep, headline: 'Where does it', emphasis: 'stand?', actionLabel: 'Continue to photos' },
  { Fields: PhotosStep, headline: 'Show what', emphasis: 'you saw.', actionLabel: 'Send for review' },
];

/** `onStartNew` is set when `initialDraft` was resumed without the user choosing it. */
export function SubmissionForm({ initialDraft, onStartNew }) {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const { form, stepIndex, submission, completeStep, openPreviousStep } = useSubmissionForm(initialDraft);
  const isDraftStored = useDrafts()?.some(({ id }) => id === initialDraft.id);
  const isAddingPhotos = useIsMutating({ mutationKey: ADD_PHOTOS_MUTATION_KEY }) > 0;
  const { Fields, headline, emphasis, actionLabel } = STEPS[stepIndex];
  // Each step's button is in the same position, so a double tap would also complete the next step.
  const [settledStepIndex] = useDebounce(stepIndex, DOUBLE_TAP_INTERVAL_MS);
  const stepLabel = `${stepIndex + 1} of ${STEPS.length}`;
  useBackPress(stepIndex > 0 && !submission.isSuccess, openPreviousStep);

  function closeForm() {
    if (isDraftStored) showToast({ message: 'Draft saved in My submissions.' });
    navigation.goBack();
  }

  return (
    <Screen
      title="Submit a marker"
      isModal
      onBack={closeForm}
      headerTrailing={
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
          {stepLabel}
        </AppText>
      }
    >
      <ProgressBar
        label={`Step ${stepLabel}`}
        progress={(stepIndex + 1) / STEPS.length}
        height={2}
        style={styles.progress}
      />
      <FormBody
        key={stepIndex}
        footer={
          <>
            {submission.isError && <FieldError message={getUserMessage(submission.error)} />}
            <ButtonRow>
              {stepIndex > 0 && <Button label="Back" variant="outline" onPress={openPreviousStep} />}
              <Button
                label={actionLabel}
                isLoading={submission.isPending}
                isDisabled={stepIndex !== settledStepIndex || isAddingPhotos || submission.isSuccess}
                onPress={completeStep}
              />
            </ButtonRow>
          </>
        }
      >
        {onStartNew && stepIndex === initialDraft.stepIndex && (
          <Banner
            icon="document-text-outline"
            message={`Continuing your draft${initialDraft.values.title && ` of “${initialDraft.values.title}”`}.`}
            action={{ label: 'Start another marker', onPress: onStartNew }}
          />
        )}
        <Headline text={headline} emphasis={emphasis} isSmall />
        <Fields form={form} draftId={initialDraft.id} />
      </FormBody>
      <UploadStatusSheet kind="submission" itemId={submission.isSuccess ? initialDraft.id : undefined} />
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { borderRadius: 0, backgroundColor: 'transparent' } });
