// The item under review: a map above its caption, title and whatever else the moderator needs.
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DUPLICATE_RADIUS_M } from '../../../domain/duplicates.js';
import { getBoundsAround } from '../../../domain/geo.js';
import { useOpenExternal } from '../../hooks/useOpenExternal.js';
import { SPACING } from '../../theme/layout.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { IconButton } from '../common/IconButton.js';
import { SkeletonBlock } from '../feedback/Skeleton.js';
import { AppMap } from '../map/AppMap.js';

const MAP_HEIGHT = 140;
const VIEW_RADIUS_M = 45;

function ReviewMap({ subject: { title, lat, lng }, pins }) {
  const { colors } = useTheme();
  const { openInMaps } = useOpenExternal();
  const circles = useMemo(
    () => [
      {
        id: 'duplicate-radius',
        center: { lat, lng },
        radiusM: DUPLICATE_RADIUS_M,
        color: colors.accent,
        fillColor: colors.accentSurface,
      },
    ],
    [lat, lng, colors],
  );
  return (
    <View>
      <AppMap
        key={`${lat},${lng}`}
        label={`Map around ${title}`}
        initialBounds={getBoundsAround({ lat, lng }, VIEW_RADIUS_M)}
        pins={pins}
        circles={circles}
        isInteractive={false}
        style={styles.map}
      />
      <IconButton
        icon="navigate-outline"
        label="Open in maps"
        variant="overlay"
        onPress={() => openInMaps({ title, lat, lng })}
        style={styles.mapButton}
      />
    </View>
  );
}

/** @param props.subject The submission or marker at the map's centre; unset while it loads. */
export function ReviewCard({ subject, pins, caption, title, children }) {
  return (
    <Card style={styles.card}>
      {subject ? (
        <ReviewMap subject={subject} pins={pins} />
      ) : (
        <SkeletonBlock height={MAP_HEIGHT} borderRadius={0} />
      )}
      <View style={styles.body}>
        <View style={styles.heading}>
          <AppText variant="caption" color="textMuted">
            {caption}
          </AppText>
          <AppText variant="heading" role="heading">
            {title}
          </AppText>
        </View>
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  map: { height: MAP_HEIGHT },
  mapButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
  body: { gap: SPACING.md, padding: SPACING.lg },
  heading: { gap: SPACING.xs },
});
