// Every native land that contains the user, each linked to its entry.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { NATIVE_LAND_TYPES } from '../../../domain/nativeLands.js';
import { useNativeLandsAt } from '../../hooks/useGeography.js';
import { RADII, SPACING, TOUCH_TARGET } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';
import { Banner } from '../feedback/Banner.js';
import { Skeleton, SkeletonBlock } from '../feedback/Skeleton.js';
import { ContourBackground } from '../marker/ContourBackground.js';

function NativeLandLink({ nativeLand: { id, name, type } }) {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const typeLabel = NATIVE_LAND_TYPES[type].label;
  return (
    <Touchable
      role="link"
      label={`${name}, ${typeLabel}`}
      onPress={() => navigation.navigate('NativeLand', { nativeLandId: id })}
      style={styles.link}
    >
      <View style={styles.linkText}>
        <AppText variant="label" color="onImage" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="captionSmall" color="onImage" style={styles.type}>
          {typeLabel}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={13} color="onImage" />
    </Touchable>
  );
}

export function NativeLandCard({ position }) {
  const styles = useStyles(createStyles);
  const { data: nativeLands, error, refetch } = useNativeLandsAt(position);

  if (error)
    return (
      <Banner
        icon="alert-circle-outline"
        message="The native land map didn’t load."
        action={{ label: 'Retry', onPress: refetch }}
      />
    );
  if (!nativeLands) {
    return (
      <Skeleton>
        <SkeletonBlock height={128} borderRadius={RADII.card} />
      </Skeleton>
    );
  }
  if (nativeLands.length === 0) {
    return (
      <Card style={styles.emptyCard}>
        <AppText variant="caption" color="textMuted" role="heading">
          Native land
        </AppText>
        <AppText variant="title">No territory data here</AppText>
        <AppText variant="bodySmall" color="textMuted">
          A gap in our maps doesn’t mean that no nation lived here.
        </AppText>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <ContourBackground category="native_land" seedText={nativeLands[0].id} />
      <AppText variant="caption" color="onImage" role="heading">
        Native land
      </AppText>
      <View style={styles.links}>
        {nativeLands.map((nativeLand) => (
          <NativeLandLink key={`${nativeLand.id}-${nativeLand.name}`} nativeLand={nativeLand} />
        ))}
      </View>
    </Card>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { borderWidth: 0 },
    emptyCard: { gap: 6 },
    links: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    link: {
      maxWidth: '100%',
      minHeight: TOUCH_TARGET.standard,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      paddingLeft: SPACING.md,
      paddingRight: SPACING.sm,
      paddingVertical: 6,
      borderRadius: 14,
      backgroundColor: colors.imageOverlay,
    },
    linkText: { flexShrink: 1 },
    type: { letterSpacing: 0.4, opacity: 0.8 },
  });
