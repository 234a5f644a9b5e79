// How many markers, trips and regions the current owner has.
import { formatInteger } from '../../../domain/format.js';
import { findRegionByName } from '../../../domain/regions.js';
import { useSessions } from '../../hooks/useHistory.js';
import { useRegionProgress } from '../../hooks/useRegionProgress.js';
import { StatisticsRow } from '../common/StatisticsRow.js';

function buildStatistic(count, singularLabel) {
  return { value: formatInteger(count), label: count === 1 ? singularLabel : `${singularLabel}s` };
}

export function ProfileStatistics({ style }) {
  const { visitedMarkers, regions } = useRegionProgress();
  const sessions = useSessions();
  const hasOnlyStates = regions.every(({ region }) => findRegionByName(region)?.country === 'United States');
  const statistics = [
    buildStatistic(visitedMarkers.length, 'Marker'),
    buildStatistic(sessions.length, 'Trip'),
    buildStatistic(regions.length, hasOnlyStates ? 'State' : 'Region'),
  ];
  return <StatisticsRow statistics={statistics} style={style} />;
}
