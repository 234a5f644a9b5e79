// A row of My reports.
import { useNavigation } from '@react-navigation/native';

import { REPORT_REASON_LABELS } from '../../../domain/report.js';
import { useFailedItemActions } from '../../hooks/useFailedItemActions.js';
import { CircledIcon } from '../common/CircledIcon.js';
import { RecordRow } from './RecordRow.js';

export function ReportRow({
  record: { id, markerId, markerTitle, reason, comment, state, createdAt, uploadItem },
}) {
  const navigation = useNavigation();
  const failedItemActions = useFailedItemActions(uploadItem, () =>
    navigation.navigate('ReportProblem', {
      marker: { id: markerId, title: markerTitle },
      failedReport: { id, reason, comment },
    }),
  );
  const markerAction = { label: 'View marker', onPress: () => navigation.push('MarkerDetail', { markerId }) };
  const reasonLabel = REPORT_REASON_LABELS[reason].label;
  return (
    <RecordRow
      leading={<CircledIcon name="alert-circle-outline" />}
      title={markerTitle}
      state={state === 'sent' ? 'open' : state}
      createdAt={createdAt}
      notes={[comment ? `${reasonLabel}: ${comment}` : reasonLabel, uploadItem?.errorMessage]}
      actions={state === 'failed' ? failedItemActions : [markerAction]}
    />
  );
}
