// A TravelSession's distance, marker count and duration.
import { formatInteger } from '../../../domain/format.js';
import { getDistanceStatistic, getDurationStatistic } from '../../../domain/travel/sessionText.js';
import { useSetting } from '../../hooks/useSettings.js';
import { StatisticsRow } from '../common/StatisticsRow.js';

export function TripStatistics({ session: { startedAt, endedAt, distanceM, passedMarkers, tracking } }) {
  const latestTimestampMs = endedAt ?? tracking?.recentFixes.at(-1)?.timestampMs ?? startedAt;
  const statistics = [
    getDistanceStatistic(distanceM, useSetting('units')),
    { value: formatInteger(passedMarkers.length), label: passedMarkers.length === 1 ? 'marker' : 'markers' },
    getDurationStatistic(latestTimestampMs - startedAt),
  ];
  return <StatisticsRow statistics={statistics} />;
}
