// The head of Here: the user's coordinates and the nearest city.
import { StyleSheet, View } from 'react-native';

import { isUnavailableError } from '../../../domain/errors.js';
import { formatDistance, formatHemisphereCoordinates } from '../../../domain/format.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useSetting } from '../../hooks/useSettings.js';
import { SPACING } from '../../theme/layout.js';
import { TEXT_STYLES } from '../../theme/typography.js';
import { AppText } from '../common/AppText.js';
import { Headline } from '../common/Headline.js';
import { Skeleton, SkeletonBlock } from '../feedback/Skeleton.js';

// Beyond this, "You are near" would mislead, so the caption gives the distance.
const NEAR_DISTANCE_M = 15_000;

function formatCaption(city, units) {
  if (!city) return 'Your position';
  return city.distanceM > NEAR_DISTANCE_M ? `${formatDistance(city.distanceM, units)} from` : 'You are near';
}

function CityName({ city, error, isOnline }) {
  if (city) return <Headline text={city.region ? `${city.name},` : city.name} emphasis={city.region} />;
  if (!isOnline || isUnavailableError(error))
    return <Headline text="City unavailable" emphasis="offline" isSmall />;
  if (error) return <Headline text="City" emphasis="unavailable" isSmall />;
  return (
    <Skeleton>
      <SkeletonBlock width="65%" height={TEXT_STYLES.display.lineHeight} />
    </Skeleton>
  );
}

export function NearestCityHeader({ position, cityQuery }) {
  const units = useSetting('units');
  const isOnline = useIsOnline();
  const city = isOnline ? cityQuery.data : undefined;
  return (
    <View style={styles.header}>
      <View style={styles.captions}>
        <AppText variant="caption" color="accentText">
          {formatCaption(city, units)}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {formatHemisphereCoordinates(position)}
        </AppText>
      </View>
      <CityName city={city} error={cityQuery.error} isOnline={isOnline} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, marginBottom: 14 },
  captions: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    justifyContent: 'space-between',
    gap: SPACING.xs,
  },
});
