// One native land: its outline, description, type and source.
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getPolygonBounds } from '../../domain/nativeLandChunks.js';
import { NATIVE_LAND_DISCLAIMER, NATIVE_LAND_TYPES } from '../../domain/nativeLands.js';
import { AppText } from '../components/common/AppText.js';
import { ChipLabel } from '../components/common/Chip.js';
import { Headline } from '../components/common/Headline.js';
import { HeroBody } from '../components/common/HeroBody.js';
import { Screen, ScreenBody } from '../components/common/Screen.js';
import { ErrorState } from '../components/feedback/ErrorState.js';
import { MapCard } from '../components/map/MapCard.js';
import { ContourBackground } from '../components/marker/ContourBackground.js';
import { MarkerSkeleton } from '../components/markerDetail/MarkerSkeleton.js';
import { SourceRow } from '../components/markerDetail/SourceRow.js';
import { SpokenText } from '../components/speech/SpokenText.js';
import { useNativeLand } from '../hooks/useGeography.js';
import { usePosition } from '../hooks/usePosition.js';
import { CATEGORY_STYLES } from '../theme/categories.js';
import { NotFoundScreen } from './NotFoundScreen.js';

const MAX_HERO_HEIGHT = 170;
const { color } = CATEGORY_STYLES.native_land;
const FILL_COLOR = `${color}38`;

function toMapPolygons({ coordinates }) {
  return coordinates.map((rings, index) => ({
    id: `part-${index}`,
    rings: rings.map((ring) => ring.map(([lng, lat]) => ({ lat, lng }))),
    color,
    fillColor: FILL_COLOR,
  }));
}

function OutlineMap({ nativeLand: { name, polygon } }) {
  const polygons = useMemo(() => toMapPolygons(polygon), [polygon]);
  const bounds = useMemo(() => getPolygonBounds(polygon), [polygon]);
  return (
    <MapCard
      label={`Outline of ${name}`}
      height={240}
      initialBounds={bounds}
      polygons={polygons}
      userPosition={usePosition()}
    />
  );
}

export function NativeLandScreen({ route }) {
  const { data: nativeLand, error, refetch } = useNativeLand(route.params.nativeLandId);

  if (error?.code === 'not-found') return <NotFoundScreen />;
  if (!nativeLand) {
    return (
      <Screen title="Native land">
        <ScreenBody>
          {error ? <ErrorState error={error} onRetry={refetch} /> : <MarkerSkeleton hasHeading />}
        </ScreenBody>
      </Screen>
    );
  }
  return (
    <Screen isFullBleed>
      <HeroBody
        title={nativeLand.name}
        maxHeroHeight={MAX_HERO_HEIGHT}
        hero={<ContourBackground category="native_land" seedText={nativeLand.id} />}
      >
        <View style={styles.type}>
          <ChipLabel label={NATIVE_LAND_TYPES[nativeLand.type].label} dotColor={color} />
        </View>
        <Headline text={nativeLand.name} />
        <OutlineMap nativeLand={nativeLand} />
        <SpokenText marker={{ id: nativeLand.id, text: nativeLand.description }} />
        <SourceRow source={nativeLand.source} sourceUrl={nativeLand.sourceUrl} />
        <AppText variant="bodySmall" color="textMuted">
          {NATIVE_LAND_DISCLAIMER}
        </AppText>
      </HeroBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ type: { alignItems: 'flex-start' } });
