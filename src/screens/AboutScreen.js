// The app's version, its sources, its legal texts and how to reach support.
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText.js';
import { CircularBadge } from '../components/common/CircularBadge.js';
import { Headline } from '../components/common/Headline.js';
import { ListRow } from '../components/common/ListRow.js';
import { Screen, ScreenBody } from '../components/common/Screen.js';
import { useOpenExternal } from '../hooks/useOpenExternal.js';
import { useServices } from '../hooks/useServices.js';
import { SPACING } from '../theme/layout.js';

const BRAND_MARK = require('../../assets/brand/splash.png');

export function AboutScreen({ navigation }) {
  const { version, supportEmail } = useServices().config;
  const { openUrl } = useOpenExternal();
  const emailSubject = encodeURIComponent(`Wayside ${version}`);
  return (
    <Screen title="About">
      <ScreenBody>
        <View style={styles.identity}>
          <CircularBadge style={styles.badge}>
            <Image source={BRAND_MARK} style={styles.mark} />
          </CircularBadge>
          <Headline text="Wayside" />
          <AppText variant="caption" color="textMuted">{`Version ${version}`}</AppText>
        </View>
        <ListRow
          icon="library-outline"
          title="Data sources"
          subtitle="Who recorded this history"
          onPress={() => navigation.navigate('DataSources')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy"
          subtitle="What Wayside keeps, and where"
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <ListRow
          icon="document-text-outline"
          title="Terms"
          subtitle="Safety, contributions and Pro"
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <ListRow
          icon="mail-outline"
          title="Contact support"
          subtitle={supportEmail}
          onPress={() => openUrl(`mailto:${supportEmail}?subject=${emailSubject}`)}
        />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xl },
  badge: { marginBottom: SPACING.md },
  mark: { width: 64, height: 64 },
});
