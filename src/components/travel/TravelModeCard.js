// The Travel Mode switch at the foot of the map.
import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { useEndTrip } from '../../hooks/useEndTrip.js';
import { useStartTrip } from '../../hooks/useStartTrip.js';
import { useIsTraveling } from '../../hooks/useTravel.js';
import { Card } from '../common/Card.js';
import { SwitchRow } from '../form/SwitchRow.js';

export function TravelModeCard() {
  const isTraveling = useIsTraveling();
  const startTrip = useStartTrip();
  const endTrip = useEndTrip();
  const toggle = useMutation({ mutationFn: (isOn) => (isOn ? startTrip() : endTrip()) });
  return (
    <Card style={styles.card}>
      <SwitchRow
        icon="car-outline"
        title="Travel Mode"
        subtitle={isTraveling ? 'On. Switch off to end the trip' : 'Alerts as you pass markers'}
        value={isTraveling}
        isDisabled={toggle.isPending}
        hasDivider={false}
        onChange={toggle.mutate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 2 } });
