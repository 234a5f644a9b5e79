// Exports and clears the user's data, and leads to account deletion.
import { StyleSheet } from 'react-native';

import { FEATURES } from '../../domain/access.js';
import { FeatureGuard } from '../components/account/FeatureGuard.js';
import { ListRow } from '../components/common/ListRow.js';
import { Screen, ScreenBody } from '../components/common/Screen.js';
import { SectionHeader } from '../components/common/SectionHeader.js';
import { ClearRows } from '../components/history/ClearRows.js';
import { ExportRows } from '../components/history/ExportRows.js';
import { SyncStatusBanner } from '../components/history/SyncStatusBanner.js';
import { SPACING } from '../theme/layout.js';

export function ManageDataScreen({ navigation }) {
  return (
    <FeatureGuard feature={FEATURES.exportData}>
      <Screen title="Manage data">
        <ScreenBody contentStyle={styles.body}>
          <SyncStatusBanner style={styles.banner} />
          <SectionHeader title="Take it with you" isMinor />
          <ExportRows />
          <SectionHeader title="Start fresh" isMinor />
          <ClearRows />
          <SectionHeader title="Account" isMinor />
          <ListRow
            icon="person-remove-outline"
            color="error"
            title="Delete account"
            subtitle="Removes your account and its data for good"
            hasDivider={false}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ScreenBody>
      </Screen>
    </FeatureGuard>
  );
}

const styles = StyleSheet.create({ body: { paddingTop: 0 }, banner: { marginTop: SPACING.lg } });
