// Builds a route plan from stops picked among cities and markers.
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getUserMessage } from '../../domain/errors.js';
import { getBoundsCenter } from '../../domain/geo.js';
import { MAX_STOP_COUNT, MIN_STOP_COUNT } from '../../domain/routePlans/limits.js';
import { isSearchableQuery } from '../../domain/search.js';
import { Button } from '../components/common/Button.js';
import { Screen } from '../components/common/Screen.js';
import { Banner } from '../components/feedback/Banner.js';
import { useConfirmation } from '../components/feedback/ConfirmDialog.js';
import { StateMessage } from '../components/feedback/StateMessage.js';
import { FieldError } from '../components/form/FieldError.js';
import { FormBody } from '../components/form/FormBody.js';
import { SearchField } from '../components/form/SearchField.js';
import { StopList } from '../components/routePlan/StopList.js';
import { StopSearchResults } from '../components/routePlan/StopSearchResults.js';
import { StraightLineNotice } from '../components/routePlan/StraightLineNotice.js';
import { useBackPress } from '../hooks/useBackPress.js';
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
  const requestConfirmation = useConfirmation();
  const [stops, setStops] = useState([]);
  const [searchText, setSearchText] = useState('');
  const { lat, lng } = stops.at(-1) ?? userPosition ?? getBoundsCenter(CONTINENT_BOUNDS);
  const hasEnoughStops = stops.length >= MIN_STOP_COUNT;
  const creation = useMutation({
    mutationFn: () => routePlans.createStopsPlan(stops),
    onSuccess: (plan) => navigation.replace('RoutePlanDetail', { planId: plan.id }),
  });

  function addStop(stop) {
    setStops([...stops, stop]);
    setSearchText('');
  }

  async function closeScreen() {
    const question = {
      title: 'Discard this plan?',
      message: 'The stops you picked won’t be saved.',
      confirmLabel: 'Discard',
    };
    if (stops.length === 0 || (await requestConfirmation(question))) navigation.goBack();
  }
  useBackPress(stops.length > 0, closeScreen);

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
    <Screen title="Pick stops" isModal onBack={closeScreen}>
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
