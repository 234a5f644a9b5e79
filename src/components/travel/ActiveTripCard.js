// The running trip at the top of Trips.
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { formatTime } from '../../../domain/format.js';
import { formatSessionTitle } from '../../../domain/travel/sessionText.js';
import { useEndTrip } from '../../hooks/useEndTrip.js';
import { useActiveSession } from '../../hooks/useTravel.js';
import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { ButtonRow } from '../common/ButtonRow.js';
import { Card } from '../common/Card.js';
import { TripStatistics } from './TripStatistics.js';

export function ActiveTripCard() {
  const navigation = useNavigation();
  const tripEnd = useMutation({ mutationFn: useEndTrip() });
  const session = useActiveSession();
  if (!session) return null;
  return (
    <Card>
      <View style={styles.heading}>
        <AppText
          variant="caption"
          color="accentText"
        >{`In progress · Since ${formatTime(session.startedAt)}`}</AppText>
        <AppText variant="heading" role="heading">
          {formatSessionTitle(session)}
        </AppText>
      </View>
      <TripStatistics session={session} />
      <ButtonRow>
        <Button
          label="View trip"
          variant="inverse"
          onPress={() => navigation.navigate('TripDetail', { sessionId: session.id })}
        />
        <Button label="End trip" variant="outline" isLoading={tripEnd.isPending} onPress={tripEnd.mutate} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs } });
