// The running trip for a mounted phone: a map that follows the car, what is up ahead, and large controls.
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CompactText } from '../components/common/AppText.js';
import { CircularBadge } from '../components/common/CircularBadge.js';
import { Icon } from '../components/common/Icon.js';
import { DrivingControls } from '../components/travel/DrivingControls.js';
import { DrivingMap } from '../components/travel/DrivingMap.js';
import { DrivingPanel } from '../components/travel/DrivingPanel.js';
import { TravelNotice } from '../components/travel/TravelNotice.js';
import { UpcomingMarkerCard } from '../components/travel/UpcomingMarkerCard.js';
import { useSurroundingMarkers, useUpcomingMarker } from '../hooks/useDrivingMarkers.js';
import { useEndTrip } from '../hooks/useEndTrip.js';
import { usePosition } from '../hooks/usePosition.js';
import { useActiveSession, useTravelNotice } from '../hooks/useTravel.js';
import { RADII, SPACING, TOUCH_TARGET } from '../theme/layout.js';
import { useStyles } from '../theme/ThemeProvider.js';

const CONTROLS_OFFSET = RADII.sheet + SPACING.md;

function DrivingArea({ session }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const [cardsHeight, setCardsHeight] = useState(0);
  const position = usePosition();
  const markers = useSurroundingMarkers(session);
  const upcomingMarker = useUpcomingMarker(session, markers);
  const hasNotice = useTravelNotice() !== null;
  const latestFix = session.tracking.recentFixes.at(-1);
  const mapCenter = latestFix ?? position;
  const mapPadding = { top: cardsHeight, bottom: CONTROLS_OFFSET + TOUCH_TARGET.driving };
  return (
    <View style={styles.area}>
      {mapCenter && (
        <DrivingMap session={session} position={mapCenter} markers={markers} padding={mapPadding} />
      )}
      <View
        onLayout={(event) => setCardsHeight(Math.round(event.nativeEvent.layout.height))}
        style={[styles.cards, { paddingTop: insets.top + SPACING.sm }]}
      >
        {(upcomingMarker || !hasNotice) && (
          <UpcomingMarkerCard upcomingMarker={upcomingMarker} hasFix={Boolean(latestFix)} />
        )}
        <TravelNotice />
      </View>
      {!mapCenter && (
        <CircularBadge phrases={['Waiting for your position']} color="textMuted" style={styles.badge}>
          <Icon name="locate-outline" size={40} color="textMuted" />
        </CircularBadge>
      )}
      <DrivingControls />
    </View>
  );
}

export function DrivingScreen({ navigation }) {
  const styles = useStyles(createStyles);
  const isFocused = useIsFocused();
  const tripEnd = useMutation({
    mutationFn: useEndTrip(),
    onSuccess: (isKept) => isKept || navigation.goBack(),
  });
  // The session that is being ended stays on screen while the view slides away.
  const session = useActiveSession() ?? tripEnd.variables;

  // A trip also ends without this screen: at sign-out, and after hours with no movement.
  useEffect(() => {
    if (!session && isFocused) navigation.goBack();
  }, [session, isFocused, navigation]);

  return (
    <View style={styles.screen}>
      {session && (
        <CompactText>
          <DrivingArea session={session} />
          <DrivingPanel
            session={session}
            isEnding={tripEnd.isPending}
            onEndTrip={() => tripEnd.mutate(session)}
          />
        </CompactText>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
    area: {
      flexGrow: 1,
      justifyContent: 'space-between',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingBottom: CONTROLS_OFFSET,
    },
    cards: { gap: SPACING.sm, pointerEvents: 'box-none' },
    badge: { alignSelf: 'center' },
  });
