// Report a problem with `marker`. With `failedReport`, it edits a report that the server refused.
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { FEATURES } from '../../domain/access.js';
import { getUserMessage } from '../../domain/errors.js';
import { MAX_COMMENT_LENGTH, REPORT_REASON_LABELS, reportFormSchema } from '../../domain/report.js';
import { FeatureGuard } from '../components/account/FeatureGuard.js';
import { AppText } from '../components/common/AppText.js';
import { Button } from '../components/common/Button.js';
import { Headline } from '../components/common/Headline.js';
import { Screen } from '../components/common/Screen.js';
import { UploadStatusSheet } from '../components/contribution/UploadStatusSheet.js';
import { FieldError } from '../components/form/FieldError.js';
import { FormBody } from '../components/form/FormBody.js';
import { RadioGroup } from '../components/form/RadioGroup.js';
import { FormTextField } from '../components/form/TextField.js';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation.js';
import { useServices } from '../hooks/useServices.js';
import { SPACING } from '../theme/layout.js';

const REASON_OPTIONS = Object.entries(REPORT_REASON_LABELS).map(([value, labels]) => ({ value, ...labels }));

function ReportForm({ marker, failedReport }) {
  const { uploads, haptics, createId } = useServices();
  // One id per form, so that a double tap sends one report.
  const [reportId] = useState(() => failedReport?.id ?? createId());
  const defaultValues = { reason: failedReport?.reason ?? '', comment: failedReport?.comment ?? '' };
  const { control, handleSubmit } = useForm({ defaultValues, resolver: zodResolver(reportFormSchema) });
  const { field: reasonField, fieldState: reasonState } = useController({ control, name: 'reason' });
  const hasTypedText = useWatch({ control, name: 'comment' }) !== defaultValues.comment;
  const report = useMutation({
    mutationFn: (fields) =>
      uploads.enqueueReport({
        id: reportId,
        fields: { ...fields, markerId: marker.id, markerTitle: marker.title },
      }),
    onSuccess: () => haptics.playSuccess(),
  });
  useDiscardConfirmation(hasTypedText && !report.isSuccess, {
    title: 'Discard this report?',
    message: 'Your comment hasn’t been sent.',
  });

  const sendReport = handleSubmit((fields) => {
    Keyboard.dismiss();
    report.mutate(fields);
  });

  return (
    <Screen title="Report a problem" isModal>
      <FormBody
        footer={
          <>
            {report.isError && <FieldError message={getUserMessage(report.error)} />}
            <Button
              label="Send report"
              isLoading={report.isPending}
              isDisabled={report.isSuccess}
              onPress={sendReport}
            />
          </>
        }
      >
        <View style={styles.group}>
          <Headline text="What’s" emphasis="wrong?" isSmall />
          <AppText color="textSecondary">{marker.title}</AppText>
          <RadioGroup
            label="Reason"
            options={REASON_OPTIONS}
            value={reasonField.value}
            onChange={reasonField.onChange}
          />
          <FieldError message={reasonState.error?.message} />
        </View>
        <FormTextField
          control={control}
          name="comment"
          label="Comment (optional)"
          placeholder="What did you see, and when?"
          multiline
          characterLimit={MAX_COMMENT_LENGTH}
        />
      </FormBody>
      <UploadStatusSheet kind="report" itemId={report.data} />
    </Screen>
  );
}

export function ReportProblemScreen({ route }) {
  return (
    <FeatureGuard feature={FEATURES.contribute}>
      <ReportForm marker={route.params.marker} failedReport={route.params.failedReport} />
    </FeatureGuard>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.sm } });
