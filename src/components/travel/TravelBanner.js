// Above the tabs during a trip: its notice, and a bar that returns to the driving view.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { formatSessionTotals } from '../../../domain/travel/sessionText.js';
import { useSetting } from '../../hooks/useSettings.js';
import { useActiveSession } from '../../hooks/useTravel.js';
import { SPACING, TOUCH_TARGET } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';
import { TravelNotice } from './TravelNotice.js';

export function TravelBanner() {
  const styles = useStyles(createStyles);
  const navigation = useNavigation();
  const units = useSetting('units');
  const session = useActiveSession();
  if (!session) return null;

  const totals = formatSessionTotals(
    { distanceM: session.distanceM, markerCount: session.passedMarkers.length },
    units,
  );
  return (
    <>
      <TravelNotice style={styles.notice} />
      <Touchable
        label="Open the driving view"
        accessibilityHint={`Trip in progress, ${totals}`}
        onPress={() => navigation.navigate('Driving')}
        style={styles.bar}
      >
        <Icon name="navigate" size={16} color="onAccent" />
        <AppText
          variant="label"
          color="onAccent"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.title}
        >
          On a trip
        </AppText>
        <AppText variant="caption" color="onAccent" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {totals}
        </AppText>
        <Icon name="chevron-up" size={16} color="onAccent" />
      </Touchable>
    </>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    notice: { margin: SPACING.sm },
    bar: {
      minHeight: TOUCH_TARGET.standard,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      backgroundColor: colors.accent,
    },
    title: { flex: 1 },
  });
