// The problems that the member has reported, and the state of each.
import { FEATURES } from '../../domain/access.js';
import { FeatureGuard } from '../components/account/FeatureGuard.js';
import { Screen } from '../components/common/Screen.js';
import { RecordList } from '../components/contribution/RecordList.js';
import { ReportRow } from '../components/contribution/ReportRow.js';
import { StateMessage } from '../components/feedback/StateMessage.js';
import { useOwnRecords } from '../hooks/useContributions.js';
import { useOpenTab } from '../hooks/useOpenTab.js';

function ReportList() {
  const openTab = useOpenTab();
  const { query, records } = useOwnRecords('report');
  return (
    <RecordList
      query={query}
      records={records}
      renderRecord={(record) => <ReportRow record={record} />}
      emptyState={
        <StateMessage
          icon="alert-circle-outline"
          caption="No reports yet"
          title="Nothing to"
          emphasis="report."
          message="If a marker is missing, has moved or has the wrong text, open it and tap Report."
          action={{ label: 'Open the map', onPress: () => openTab('Map') }}
        />
      }
    />
  );
}

export function MyReportsScreen() {
  return (
    <FeatureGuard feature={FEATURES.contribute}>
      <Screen title="My reports">
        <ReportList />
      </Screen>
    </FeatureGuard>
  );
}
