// "Up ahead": the next unvisited marker with its side of the road and its distance, readable at a glance.
import { StyleSheet, View } from 'react-native';

import { getDistanceParts } from '../../../domain/format.js';
import { useOpenMarker } from '../../hooks/useOpenMarker.js';
import { useSetting } from '../../hooks/useSettings.js';
import { RADII, SPACING } from '../../theme/layout.js';
import { useStyles } from '../../theme/ThemeProvider.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';

const SIDES = {
  left: { caption: 'Up ahead · On your left', rotation: '-45deg' },
  ahead: { caption: 'Up ahead', rotation: '0deg' },
  right: { caption: 'Up ahead · On your right', rotation: '45deg' },
};

function CardText({ caption, title, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.text}>
      <AppText variant="captionSmall" color="textMuted" maxFontSizeMultiplier={1.3}>
        {caption}
      </AppText>
      <View style={styles.titleRow}>
        <AppText variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.text}>
          {title}
        </AppText>
        {children}
      </View>
    </View>
  );
}

export function UpcomingMarkerCard({ upcomingMarker, hasFix }) {
  const styles = useStyles(createStyles);
  const units = useSetting('units');
  const openMarker = useOpenMarker();
  if (!upcomingMarker) {
    return (
      <View accessible style={styles.card}>
        <Icon name={hasFix ? 'radio-outline' : 'locate-outline'} size={28} color="textMuted" />
        <CardText
          caption="Travel Mode is on"
          title={hasFix ? 'Watching for markers' : 'Finding your position'}
        />
      </View>
    );
  }

  const { marker, distanceM, side } = upcomingMarker;
  const { caption, rotation } = SIDES[side];
  const { value, unit, unitName } = getDistanceParts(distanceM, units);
  return (
    <Touchable
      label={`${caption}: ${marker.title}, ${value} ${unitName}`}
      onPress={() => openMarker(marker)}
      style={styles.card}
    >
      <Icon name="arrow-up" size={28} color="accentText" style={{ transform: [{ rotate: rotation }] }} />
      <CardText caption={caption} title={marker.title}>
        <View style={styles.distance}>
          <AppText variant="displaySmall">{value}</AppText>
          <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
            {unit}
          </AppText>
        </View>
      </CardText>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: {
      minHeight: 68,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: 10,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: RADII.card,
      backgroundColor: colors.surface,
    },
    text: { flex: 1 },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    distance: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  });
