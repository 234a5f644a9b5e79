// Credits each source of the collection, with its licence.
import { StyleSheet, View } from 'react-native';

import { DATA_SOURCES } from '../../domain/dataSources.js';
import { AppText } from '../components/common/AppText.js';
import { Divider } from '../components/common/Divider.js';
import { Headline } from '../components/common/Headline.js';
import { Screen, ScreenBody } from '../components/common/Screen.js';
import { SectionHeader } from '../components/common/SectionHeader.js';
import { TextLink } from '../components/common/TextLink.js';
import { useOpenExternal } from '../hooks/useOpenExternal.js';
import { SPACING } from '../theme/layout.js';

const SECTION_TITLES = {
  places: 'Markers and places',
  native_lands: 'Native lands',
  geography: 'Cities and borders',
};

function DataSource({ source: { name, attribution, license, url, licenseUrl } }) {
  const { openUrl } = useOpenExternal();
  return (
    <View style={styles.source}>
      <AppText variant="title">{name}</AppText>
      <AppText variant="bodySmall" color="textSecondary">
        {attribution}
      </AppText>
      <AppText variant="bodySmall" color="textMuted">
        {license}
      </AppText>
      <View style={styles.links}>
        <TextLink label="Website" onPress={() => openUrl(url)} />
        {Boolean(licenseUrl) && <TextLink label="License" onPress={() => openUrl(licenseUrl)} />}
      </View>
      <Divider />
    </View>
  );
}

export function DataSourcesScreen() {
  return (
    <Screen title="Data sources">
      <ScreenBody>
        <Headline text="Built on" emphasis="public records." isSmall />
        <AppText color="textSecondary" style={styles.introduction}>
          Wayside merges these sources and tidies their titles and text. Each marker names its own source.
        </AppText>
        {Object.entries(SECTION_TITLES).map(([kind, title]) => (
          <View key={kind}>
            <SectionHeader title={title} isMinor />
            {DATA_SOURCES.filter((source) => source.kind === kind).map((source) => (
              <DataSource key={source.id} source={source} />
            ))}
          </View>
        ))}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { marginTop: SPACING.sm },
  source: { gap: 2, paddingTop: SPACING.md },
  links: { flexDirection: 'row', gap: SPACING.xl },
});
