// Open reports grouped by marker, in the order of each marker's oldest report.
import { groupBy } from '../../../domain/collections.js';
import { formatTimeAgo } from '../../../domain/format.js';
import { REPORT_REASON_LABELS } from '../../../domain/report.js';
import { useModerationQueue } from '../../hooks/useModeration.js';
import { ReportGroupCard } from './ReportGroupCard.js';
import { ReviewQueue } from './ReviewQueue.js';

function groupByMarker(reports) {
  return [...groupBy(reports, (report) => report.markerId)].map(([markerId, markerReports]) => ({
    id: markerId,
    title: markerReports[0].markerTitle,
    reports: markerReports,
  }));
}

function getRowProps({ title, reports }) {
  const reasons = new Set(reports.map(({ reason }) => REPORT_REASON_LABELS[reason].label));
  return {
    icon: 'alert-circle-outline',
    title,
    subtitle: `${[...reasons].join(', ')} · ${formatTimeAgo(reports[0].createdAt)}`,
  };
}

export function ReportQueue() {
  const queue = useModerationQueue('reports');
  return (
    <ReviewQueue
      queue={queue}
      items={groupByMarker(queue.documents)}
      getRowProps={getRowProps}
      ItemCard={ReportGroupCard}
      emptyMessage="No reports are open. New ones appear here, grouped by marker."
    />
  );
}
