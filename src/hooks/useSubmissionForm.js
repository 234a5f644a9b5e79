// The three-step submission form over one draft. Each change is saved as it is made.
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { submissionFormSchema } from '../../domain/submission.js';
import { useServices } from './useServices.js';

const STEP_SCHEMAS = [
  submissionFormSchema.pick({ title: true, category: true, text: true }),
  submissionFormSchema.pick({ lat: true, lng: true }),
  submissionFormSchema,
];

export function useSubmissionForm(initialDraft) {
  const { contributions, haptics, push } = useServices();
  const draftId = initialDraft.id;
  const [stepIndex, setStepIndex] = useState(initialDraft.stepIndex);
  const form = useForm({
    defaultValues: initialDraft.values,
    resolver: zodResolver(STEP_SCHEMAS[stepIndex]),
  });
  const submission = useMutation({
    mutationFn: (fields) => contributions.submitDraft(draftId, fields),
    onSuccess() {
      haptics.playSuccess();
      push.requestPermissionOnce();
    },
  });
  const isEditable = submission.isIdle || submission.isError;

  useEffect(() => {
    if (!isEditable) return undefined;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => contributions.saveDraft(draftId, { values: { ...values } }),
    });
  }, [contributions, draftId, form, isEditable]);

  function openStep(index) {
    // The new step shows no errors until the user tries to leave it.
    form.reset(form.getValues(), { keepValues: true });
    setStepIndex(index);
    contributions.saveDraft(draftId, { stepIndex: index });
  }

  const completeStep = form.handleSubmit((fields) => {
    Keyboard.dismiss();
    if (stepIndex < STEP_SCHEMAS.length - 1) openStep(stepIndex + 1);
    else submission.mutate(fields);
  });

  return { form, stepIndex, submission, completeStep, openPreviousStep: () => openStep(stepIndex - 1) };
}
