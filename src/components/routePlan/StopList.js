// The chosen stops in order. Each can move up or be removed.
import { View } from 'react-native';

import { formatDistance } from '../../../domain/format.js';
import { getDistanceM } from '../../../domain/geo.js';
import { useSetting } from '../../hooks/useSettings.js';
import { IconButton } from '../common/IconButton.js';
import { ListRow } from '../common/ListRow.js';
import { SequenceNumber } from '../marker/SequenceNumber.js';

export function StopList({ stops, onChange }) {
  const units = useSetting('units');
  const moveStopUp = (index) =>
    onChange([...stops.slice(0, index - 1), stops[index], stops[index - 1], ...stops.slice(index + 1)]);
  const removeStop = (index) => onChange(stops.filter((_, otherIndex) => otherIndex !== index));
  return (
    <View>
      {stops.map((stop, index) => (
        <ListRow
          key={index}
          leading={<SequenceNumber index={index} count={stops.length} />}
          title={stop.name}
          subtitle={
            index === 0
              ? 'Start'
              : `${formatDistance(getDistanceM(stops[index - 1], stop), units)} in a straight line`
          }
          trailing={
            <>
              {index > 0 && (
                <IconButton
                  icon="arrow-up"
                  label={`Move ${stop.name} up`}
                  onPress={() => moveStopUp(index)}
                />
              )}
              <IconButton icon="close" label={`Remove ${stop.name}`} onPress={() => removeStop(index)} />
            </>
          }
        />
      ))}
    </View>
  );
}
