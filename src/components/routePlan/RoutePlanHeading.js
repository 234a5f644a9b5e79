// A plan's name and figures, how far off the route it looks, and its download.
import { StyleSheet, View } from 'react-native';

import { formatDistance, formatInteger, getLongDistanceParts } from '../../../domain/format.js';
import { CORRIDOR_OPTIONS_M } from '../../../domain/routePlans/limits.js';
import { useVisitedIds } from '../../hooks/useHistory.js';
import { useSetting } from '../../hooks/useSettings.js';
import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { Headline } from '../common/Headline.js';
import { ProgressBar } from '../common/ProgressBar.js';
import { SegmentedControl } from '../common/SegmentedControl.js';
import { StatisticsRow } from '../common/StatisticsRow.js';
import { Banner } from '../feedback/Banner.js';
import { RouteRegionsRow } from './RouteRegionsRow.js';
import { StraightLineNotice } from './StraightLineNotice.js';

const CORRIDOR_LABEL = 'How far off the route';

/** `result` is the route search's result, or undefined while that runs. */
export function RoutePlanHeading({ summary, result, progress, onCorridorChange, onRetry }) {
  const units = useSetting('units');
  const visitedIds = useVisitedIds();
  const distance = getLongDistanceParts(summary.distanceM, units);
  const isCountKnown = result?.isComplete || result?.routeMarkers.length > 0;
  const formatMarkerCount = (predicate) =>
    isCountKnown ? formatInteger(result.routeMarkers.filter(predicate).length) : '–';
  const statistics = [
    { value: distance.value, label: distance.unitName },
    { value: formatMarkerCount(() => true), label: 'Markers' },
    { value: formatMarkerCount(({ marker }) => !visitedIds.has(marker.id)), label: 'New to you' },
  ];
  return (
    <View style={styles.heading}>
      <Headline caption="Planned drive" text={summary.name} isSmall />
      {summary.sourceType === 'stops' && <StraightLineNotice />}
      <StatisticsRow statistics={statistics} />
      <AppText variant="caption" color="textMuted" aria-hidden>
        {CORRIDOR_LABEL}
      </AppText>
      <SegmentedControl
        label={CORRIDOR_LABEL}
        options={CORRIDOR_OPTIONS_M.map((value) => ({ value, label: formatDistance(value, units) }))}
        value={summary.corridorM}
        onChange={onCorridorChange}
      />
      {!result && <ProgressBar label="Searching along the route" progress={progress} />}
      {result?.isComplete === false && (
        <Banner
          icon="cloud-offline-outline"
          message="Part of this route didn’t load, so some markers are missing from the list."
          action={{ label: 'Retry', onPress: onRetry }}
        />
      )}
      {result?.isComplete && result.regionNames.length > 0 && (
        <RouteRegionsRow regionNames={result.regionNames} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.md, paddingTop: 20, paddingBottom: SPACING.xs } });
