// On Manage data: one row for each export format.
import { formatCount } from '../../../domain/format.js';
import { useHistory } from '../../hooks/useHistory.js';
import { useHistoryExport } from '../../hooks/useHistoryMutations.js';
import { ListRow } from '../common/ListRow.js';

function getExportOptions({ sessions, visits, manualVisits, savedMarkers }) {
  const visitCount = visits.length + manualVisits.length;
  return [
    {
      formatName: 'json',
      icon: 'archive-outline',
      title: 'Export everything',
      subtitle: 'JSON · Trips, visits, notes, saves and plans',
    },
    {
      formatName: 'sessionsGpx',
      icon: 'car-outline',
      title: 'Export trips',
      subtitle: `GPX · ${formatCount(sessions.length, 'trip')}, for mapping apps`,
      isEmpty: sessions.length === 0,
    },
    {
      formatName: 'savedMarkersGpx',
      icon: 'bookmark-outline',
      title: 'Export saved markers',
      subtitle: `GPX · ${formatCount(savedMarkers.length, 'marker')}, for a GPS unit`,
      isEmpty: savedMarkers.length === 0,
    },
    {
      formatName: 'visitsCsv',
      icon: 'grid-outline',
      title: 'Export visits',
      subtitle: `CSV · ${formatCount(visitCount, 'visit')}, for spreadsheets`,
      isEmpty: visitCount === 0,
    },
  ];
}

export function ExportRows() {
  const historyExport = useHistoryExport();
  const pendingFormatName = historyExport.isPending ? historyExport.variables : null;
  return getExportOptions(useHistory()).map(({ formatName, icon, title, subtitle, isEmpty }) => (
    <ListRow
      key={formatName}
      icon={icon}
      title={title}
      subtitle={formatName === pendingFormatName ? 'Preparing your file…' : subtitle}
      isDisabled={isEmpty || historyExport.isPending}
      onPress={() => historyExport.mutate(formatName)}
    />
  ));
}
