// Says how background location is used before the system asks for "always", as Google Play requires.
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText.js';
import { Button } from '../components/common/Button.js';
import { CircularBadge } from '../components/common/CircularBadge.js';
import { Headline } from '../components/common/Headline.js';
import { Icon } from '../components/common/Icon.js';
import { ListRow } from '../components/common/ListRow.js';
import { Screen, ScreenBody, ScreenFooter } from '../components/common/Screen.js';
import { useServices } from '../hooks/useServices.js';
import { SPACING } from '../theme/layout.js';

const ALWAYS_OPTION_LABEL = Platform.select({ android: 'Allow all the time', default: 'Always' });
const FACTS = [
  {
    icon: 'notifications-outline',
    title: 'Alerts in any app',
    subtitle: 'Use your maps app, or lock the phone.',
  },
  { icon: 'timer-outline', title: 'Only during a trip', subtitle: 'Tracking stops when the trip ends.' },
  {
    icon: 'lock-closed-outline',
    title: 'Your route stays on this phone',
    subtitle: 'Only the trip’s summary and markers sync to your account.',
  },
];

export function BackgroundDisclosureScreen({ navigation }) {
  const { location, travel, linking } = useServices();
  // Never fresh, so that it is read again when the user returns from the system's settings.
  const permission = useQuery({
    queryKey: ['backgroundPermission'],
    queryFn: location.getBackgroundPermission,
    staleTime: 0,
    gcTime: 0,
  });
  const request = useMutation({
    mutationFn: location.requestBackgroundPermission,
    onSettled: () => Promise.all([travel.updateTracking(), permission.refetch()]),
  });
  // After one refusal, and after iOS's "Allow Once", the system denies a request without showing it.
  const isSettingsRequired =
    permission.data === 'blocked' || request.isError || (request.isSuccess && request.data !== 'granted');

  useEffect(() => {
    if (permission.data === 'granted') navigation.goBack();
  }, [permission.data, navigation]);

  return (
    <Screen>
      <ScreenBody contentStyle={styles.body}>
        <CircularBadge size={112} phrases={['Travel Mode', 'Screen off', 'Alerts on']}>
          <Icon name="location-outline" size={32} color="accentText" />
        </CircularBadge>
        <Headline caption="Background location" text="Keep watch with" emphasis="the screen off." />
        <AppText color="textSecondary">
          Wayside collects location data to alert you to the markers you pass and to record your trip in
          Travel Mode, even when the app is closed or not in use.
        </AppText>
        <View>
          {FACTS.map((fact, index) => (
            <ListRow key={fact.title} {...fact} hasDivider={index < FACTS.length - 1} />
          ))}
        </View>
      </ScreenBody>
      <ScreenFooter>
        <AppText variant="bodySmall" color="textSecondary" align="center" aria-live="polite">
          {isSettingsRequired
            ? `In Settings, set Location to “${ALWAYS_OPTION_LABEL}”. Until then, trips are tracked only while Wayside is on screen.`
            : `Choose “${ALWAYS_OPTION_LABEL}” when your phone asks.`}
        </AppText>
        {isSettingsRequired ? (
          <Button label="Open Settings" onPress={linking.openSettings} />
        ) : (
          <Button label="Continue" isLoading={request.isPending} onPress={request.mutate} />
        )}
        <Button label="Not now" variant="outline" onPress={navigation.goBack} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACING.lg, paddingTop: SPACING.xl, paddingBottom: SPACING.lg },
});
