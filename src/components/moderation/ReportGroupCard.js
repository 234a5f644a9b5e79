// A reported marker with all of its open reports, which are resolved or dismissed together.
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { getUserMessage } from '../../../domain/errors.js';
import { formatCount } from '../../../domain/format.js';
import { STATUS_LABELS } from '../../../domain/labels.js';
import { useModeratedMarker, useModerationAction, useOpenReports } from '../../hooks/useModeration.js';
import { useServices } from '../../hooks/useServices.js';
import { Button } from '../common/Button.js';
import { ButtonRow } from '../common/ButtonRow.js';
import { PhotoGrid } from '../contribution/PhotoGrid.js';
import { Banner } from '../feedback/Banner.js';
import { useShowToast } from '../feedback/Toast.js';
import { buildMarkerPin } from '../map/AppMap.js';
import { ExpandableText } from './ExpandableText.js';
import { ReportEntries } from './ReportEntries.js';
import { ReviewCard } from './ReviewCard.js';
import { StatusSheet } from './StatusSheet.js';

/** `group` is `{ id: markerId, title, reports }` from the loaded pages. Calls `onDecided(reportIds)`. */
export function ReportGroupCard({ item: group, onDecided }) {
  const navigation = useNavigation();
  const { moderation } = useServices();
  const showToast = useShowToast();
  const [isSettingStatus, setIsSettingStatus] = useState(false);
  const markerQuery = useModeratedMarker(group.id);
  const marker = markerQuery.data;
  const pins = useMemo(() => (marker ? [buildMarkerPin(marker)] : []), [marker]);
  const openReports = useOpenReports(group.id).data;
  // None are open when another moderator has just closed them. Closing them again changes nothing.
  const reports = openReports?.length > 0 ? openReports : group.reports;

  const closing = useModerationAction(moderation.closeReports, ({ reportIds, state }) => {
    showToast({ message: `${formatCount(reportIds.length, 'report')} ${state}.` });
    onDecided([...reportIds, ...group.reports.map(({ id }) => id)]);
  });

  function getCloseButtonProps(state) {
    return {
      isLoading: closing.isPending && closing.variables.state === state,
      isDisabled: closing.isPending,
      onPress: () => closing.mutate({ reportIds: reports.map(({ id }) => id), state }),
    };
  }

  const caption = [formatCount(reports.length, 'report'), marker && `Status: ${STATUS_LABELS[marker.status]}`]
    .filter(Boolean)
    .join(' · ');
  return (
    <ReviewCard subject={marker} pins={pins} caption={caption} title={marker?.title ?? group.title}>
      {markerQuery.isError && (
        <Banner
          message={getUserMessage(markerQuery.error)}
          action={{ label: 'Retry', onPress: markerQuery.refetch }}
        />
      )}
      {marker && (
        <>
          <ExpandableText text={marker.text} />
          <PhotoGrid photoUrls={marker.photoUrls} columnCount={4} />
          <ButtonRow>
            <Button
              label="Edit"
              icon="create-outline"
              variant="outline"
              size="small"
              onPress={() => navigation.navigate('EditMarker', { markerId: marker.id })}
            />
            <Button
              label="Set status"
              icon="eye-outline"
              variant="outline"
              size="small"
              onPress={() => setIsSettingStatus(true)}
            />
          </ButtonRow>
          <StatusSheet
            marker={marker}
            isVisible={isSettingStatus}
            onClose={() => setIsSettingStatus(false)}
          />
        </>
      )}
      <ReportEntries reports={reports} />
      <ButtonRow>
        <Button label="Dismiss" variant="outline" {...getCloseButtonProps('dismissed')} />
        <Button label="Resolve" {...getCloseButtonProps('resolved')} />
      </ButtonRow>
    </ReviewCard>
  );
}
