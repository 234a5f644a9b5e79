// How far away the marker is, and the button that hands it to a maps app.
import { StyleSheet, View } from 'react-native';

import { formatCoordinates, formatDistance, getCompassPoint } from '../../../domain/format.js';
import { getBearingDegrees, getDistanceM } from '../../../domain/geo.js';
import { useOpenExternal } from '../../hooks/useOpenExternal.js';
import { usePosition } from '../../hooks/usePosition.js';
import { useSetting } from '../../hooks/useSettings.js';
import { SPACING } from '../../theme/layout.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { ScreenFooter } from '../common/Screen.js';
import { ToastInset } from '../feedback/Toast.js';

function formatOffset(origin, marker, units) {
  return `${formatDistance(getDistanceM(origin, marker), units)} ${getCompassPoint(getBearingDegrees(origin, marker)).name}`;
}

export function MarkerFooter({ marker }) {
  const { openInMaps } = useOpenExternal();
  const position = usePosition();
  const units = useSetting('units');
  return (
    <ToastInset>
      <ScreenFooter style={styles.footer}>
        <View style={styles.text}>
          <AppText variant="title" numberOfLines={2}>
            {position ? formatOffset(position, marker, units) : marker.locality}
          </AppText>
          <AppText variant="captionSmall" color="textMuted">
            {formatCoordinates(marker)}
          </AppText>
        </View>
        <Button
          label="Open in maps"
          icon="navigate-outline"
          variant="inverse"
          onPress={() => openInMaps(marker)}
          style={styles.button}
        />
      </ScreenFooter>
    </ToastInset>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, gap: SPACING.xs },
  button: { maxWidth: '60%' },
});
