// Builds a route plan from stops picked among cities and markers.
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { getUserMessage } from '../../domain/errors.js';
import { getBoundsCenter } from '../../domain/geo.js';
import { MAX_STOP_COUNT, MIN_STOP_COUNT } from '../../domain/routePlans/limits.js';
import { isSearchableQuery } from '../../domain/search.js';
import { Button } from '../components/common/Button.js';
import { Screen } from '../components/common/Screen.js';
import { Banner } from '../components/feedback/Banner.js';
import { StateMessage } from '../components/feedback/StateMessage.js';
import { FieldError } from '../components/form/FieldError.js';
import { FormBody } from '../components/form/FormBody.js';
import { SearchField } from '../components/form/SearchField.js';
import { StopList } from '../components/routePlan/StopList.js';
import { StopSearchResults } from '../components/routePlan/StopSearchResults.js';
import { StraightLineNotice } from '../components/routePlan/StraightLineNotice.js';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation.js';
import { CONTINENT_BOUNDS } from '../hooks/useMapCamera.js';
import { usePosition } from '../hooks/usePosition.js';
import { useServices } from '../hooks/useServices.js';

function ChosenStops({ stops, userPosition, onChange }) {
  if (stops.length === 0) {
    const action = userPosition && {
      label: 'Start from here',
      icon: 'locate-outline',
      onPress: () => onChange([{ name: 'Here', ...userPosition }]),
    };
    return (
      <StateMessage
        isCompact
        icon="location-outline"
        title="Where does it begin?"
        message="Add your start, then each stop in driving order."
        action={action}
      />
    );
  }
  return (
    <>
      <StopList stops={stops} onChange={onChange} />
      <StraightLineNotice />
    </>
  );
}

export function RouteStopsScreen({ navigation }) {
  const { routePlans } = useServices();
  const userPosition = usePosition();
  const [stops, setStops] = useState([]);
  const [searchText, setSearchText] = useState('');
  const { lat, lng } = stops.at(-1) ?? userPosition ?? getBoundsCenter(CONTINENT_BOUNDS);
  const hasEnoughStops = stops.length >= MIN_STOP_COUNT;
  const creation = useMutation({ mutationFn: () => routePlans.createStopsPlan(stops) });
  const planId = creation.data?.id;

  useDiscardConfirmation(stops.length > 0 && !planId, {
    title: 'Discard this plan?',
    message: 'The stops you picked won’t be saved.',
  });
  useEffect(() => {
    if (planId) navigation.replace('RoutePlanDetail', { planId });
  }, [navigation, planId]);

  function addStop(stop) {
    setStops([...stops, stop]);
    setSearchText('');
  }

  const footer = (
    <>
      <FieldError message={creation.error && getUserMessage(creation.error)} />
      <Button
        label={hasEnoughStops ? 'Find markers on the way' : 'Add at least two stops'}
        isDisabled={!hasEnoughStops}
        isLoading={creation.isPending}
        onPress={creation.mutate}
      />
    </>
  );
  return (
    <Screen title="Pick stops" isModal>
      <FormBody footer={footer}>
        {stops.length < MAX_STOP_COUNT ? (
          <SearchField label="Add a city or marker" value={searchText} onChangeText={setSearchText} />
        ) : (
          <Banner message={`A plan holds up to ${MAX_STOP_COUNT} stops.`} />
        )}
        {isSearchableQuery(searchText) ? (
          <StopSearchResults text={searchText} origin={{ lat, lng }} onSelect={addStop} />
        ) : (
          <ChosenStops stops={stops} userPosition={userPosition} onChange={setStops} />
        )}
      </FormBody>
    </Screen>
  );
}
