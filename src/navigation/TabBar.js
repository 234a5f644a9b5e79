// The bottom tabs, under the notices and the player that follow the user from tab to tab.
import { StyleSheet, View } from 'react-native';

import { AppText, CompactText } from '../components/common/AppText.js';
import { Icon } from '../components/common/Icon.js';
import { Touchable } from '../components/common/Touchable.js';
import { StorageFaultBanner } from '../components/feedback/StorageFaultBanner.js';
import { ToastInset } from '../components/feedback/Toast.js';
import { PlayerBar } from '../components/speech/PlayerBar.js';
import { TravelBanner } from '../components/travel/TravelBanner.js';
import { useOpenMarker } from '../hooks/useOpenMarker.js';
import { RADII, SPACING } from '../theme/layout.js';
import { useStyles } from '../theme/ThemeProvider.js';
import { navigationRef } from './navigationRef.js';
import { TABS } from './tabs.js';

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles(createStyles);
  const openMarker = useOpenMarker();

  function showMarker(marker) {
    const { name, params } = navigationRef.getCurrentRoute();
    const isAlreadyOpen = name === 'MarkerDetail' && params.markerId === marker.id;
    if (!isAlreadyOpen) openMarker(marker);
  }

  function selectTab(route) {
    // A stack that is already focused answers this event by returning to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route !== state.routes[state.index]) navigation.navigate(route.name);
  }

  return (
    <View style={[styles.container, { paddingBottom: insets.bottom }]}>
      <ToastInset>
        <CompactText>
          <StorageFaultBanner style={styles.banner} />
          <TravelBanner />
          <PlayerBar onMarkerPress={showMarker} />
        </CompactText>
      </ToastInset>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, icon }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'textPrimary' : 'textMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              label={name}
              aria-selected={isSelected}
              onPress={() => selectTab(state.routes[index])}
              style={styles.tab}
            >
              <Icon name={icon} size={22} color={color} />
              <AppText variant="captionSmall" color={color} maxFontSizeMultiplier={1.2} numberOfLines={1}>
                {name}
              </AppText>
              <View style={[styles.dot, isSelected && styles.selectedDot]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    container: { backgroundColor: colors.background },
    banner: { margin: SPACING.sm },
    tabs: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.divider },
    tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 9, paddingBottom: SPACING.xs },
    dot: { width: 4, height: 4, borderRadius: RADII.full },
    selectedDot: { backgroundColor: colors.accent },
  });
