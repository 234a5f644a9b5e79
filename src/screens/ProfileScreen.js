// The Profile tab: the account, the user's totals, and the way to everything that belongs to them.
import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { FEATURES } from '../../domain/access.js';
import { formatCount } from '../../domain/format.js';
import { AccountRows } from '../components/account/AccountRows.js';
import { ProfileHeader } from '../components/account/ProfileHeader.js';
import { ProfilePrompt } from '../components/account/ProfilePrompt.js';
import { UnverifiedProBanner } from '../components/account/UnverifiedProBanner.js';
import { ListRow } from '../components/common/ListRow.js';
import { Screen, ScreenBody } from '../components/common/Screen.js';
import { SectionHeader } from '../components/common/SectionHeader.js';
import { ContributionRows } from '../components/contribution/ContributionRows.js';
import { ProfileStatistics } from '../components/history/ProfileStatistics.js';
import { RegionProgressPreview } from '../components/history/RegionProgressPreview.js';
import { OfflineDataRow } from '../components/offline/OfflineDataRow.js';
import { useCanUse } from '../hooks/useFeatureAccess.js';
import { useSavedMarkers } from '../hooks/useHistory.js';
import { useUser } from '../hooks/useUser.js';
import { SPACING } from '../theme/layout.js';

export function ProfileScreen({ navigation }) {
  const user = useUser();
  const savedMarkerCount = useSavedMarkers().length;
  const canSave = useCanUse(FEATURES.savedMarkers);
  const canExport = useCanUse(FEATURES.exportData);
  const scrollViewRef = useRef(null);
  useScrollToTop(scrollViewRef);
  return (
    <Screen>
      <ScreenBody ref={scrollViewRef}>
        <ProfileHeader user={user} />
        <UnverifiedProBanner style={styles.notice} />
        <ProfilePrompt user={user} style={styles.notice} />
        <ProfileStatistics />
        <RegionProgressPreview />

        <SectionHeader title="Library" isMinor />
        <ListRow
          icon="bookmark-outline"
          title="Saved"
          subtitle={canSave ? formatCount(savedMarkerCount, 'marker') : 'Keep markers for later with Pro'}
          onPress={() => navigation.navigate('Saved')}
        />
        <OfflineDataRow />
        <ListRow
          icon="folder-open-outline"
          title="Manage data"
          subtitle={canExport ? 'Export or clear your history' : 'Export your history with Pro'}
          onPress={() => navigation.navigate('ManageData')}
        />

        <SectionHeader title="Contribute" isMinor />
        <ContributionRows />

        <SectionHeader title="App" isMinor />
        <ListRow
          icon="settings-outline"
          title="Settings"
          subtitle="Alert radius, voice, units and appearance"
          onPress={() => navigation.navigate('Settings')}
        />
        <ListRow
          icon="information-circle-outline"
          title="About"
          subtitle="Data sources, privacy and support"
          onPress={() => navigation.navigate('About')}
        />

        <SectionHeader title="Account" isMinor />
        <AccountRows user={user} />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: SPACING.lg } });
