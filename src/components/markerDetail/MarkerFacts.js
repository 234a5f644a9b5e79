// A small map of the marker, with its coordinates, status and source.
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatHemisphereCoordinates } from '../../../domain/format.js';
import { getBoundsAround } from '../../../domain/geo.js';
import { STATUS_LABELS } from '../../../domain/labels.js';
import { useOpenTab } from '../../hooks/useOpenTab.js';
import { SPACING } from '../../theme/layout.js';
import { ListRow } from '../common/ListRow.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { buildMarkerPin } from '../map/AppMap.js';
import { MapCard } from '../map/MapCard.js';
import { SourceRow } from './SourceRow.js';

const MAP_RADIUS_M = 300;

export function MarkerFacts({ marker, isVisited }) {
  const openTab = useOpenTab();
  const pins = useMemo(() => [buildMarkerPin(marker, isVisited)], [marker, isVisited]);
  const coordinates = formatHemisphereCoordinates(marker);
  const showOnMap = () => openTab('Map', 'Map', { center: { lat: marker.lat, lng: marker.lng } });
  return (
    <View>
      <SectionHeader
        title="Location"
        action={{ label: 'See on map', onPress: showOnMap }}
        style={styles.header}
      />
      <MapCard
        key={coordinates}
        label={`Map of ${marker.title}`}
        initialBounds={getBoundsAround(marker, MAP_RADIUS_M)}
        pins={pins}
        style={styles.map}
      />
      <ListRow icon="location-outline" title="Coordinates" subtitle={coordinates} />
      <ListRow icon="flag-outline" title="Status" subtitle={STATUS_LABELS[marker.status]} />
      <SourceRow source={marker.source} sourceUrl={marker.sourceUrl} />
    </View>
  );
}

const styles = StyleSheet.create({ header: { marginTop: 0 }, map: { marginVertical: SPACING.xs } });
