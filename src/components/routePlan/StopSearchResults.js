// The cities and markers that match the text, each of which can be added as a stop.
import { View } from 'react-native';

import { formatLocality } from '../../../domain/format.js';
import { useStopSearch } from '../../hooks/useStopSearch.js';
import { ListRow } from '../common/ListRow.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { Banner } from '../feedback/Banner.js';
import { ErrorState } from '../feedback/ErrorState.js';
import { ListSkeleton } from '../feedback/Skeleton.js';
import { StateMessage } from '../feedback/StateMessage.js';
import { MarkerRow } from '../marker/MarkerRow.js';

export function StopSearchResults({ text, origin, onSelect }) {
  const { result, retrySearch } = useStopSearch(text, origin);
  if (!result) return <ListSkeleton rowCount={4} />;

  const { cities, markers, error } = result;
  if (cities.length + markers.length === 0) {
    return error ? (
      <ErrorState isCompact error={error} onRetry={retrySearch} />
    ) : (
      <StateMessage
        isCompact
        icon="search-outline"
        title="No city or marker matches"
        message="Check the spelling, or try a town nearby."
      />
    );
  }
  return (
    <View>
      {error && (
        <Banner
          icon="cloud-offline-outline"
          message="Some results didn’t load."
          action={{ label: 'Retry', onPress: retrySearch }}
        />
      )}
      {cities.map(({ name, region, lat, lng }) => (
        <ListRow
          key={`${lat},${lng}`}
          icon="business-outline"
          title={name}
          subtitle={region}
          onPress={() => onSelect({ name, lat, lng })}
        />
      ))}
      {markers.length > 0 && <SectionHeader title="Markers" isMinor />}
      {markers.map((marker) => (
        <MarkerRow
          key={marker.id}
          marker={marker}
          caption={formatLocality(marker)}
          onPress={({ title, lat, lng }) => onSelect({ name: title, lat, lng })}
        />
      ))}
    </View>
  );
}
