// Says why the map has no pins, or not all of them: they are loading, they failed, or none are in view.
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import { getUserMessage } from '../../../domain/errors.js';
import { SPACING } from '../../theme/layout.js';
import { useTheme } from '../../theme/ThemeProvider.js';
import { Banner } from '../feedback/Banner.js';

// Most pans are answered from the cache, too quickly to need a spinner.
const SPINNER_DELAY_MS = 300;

export function ViewportStatus({ viewportQuery: { data, error, isFetching, refetch }, onShowClosest }) {
  const { colors } = useTheme();
  const [isSlow] = useDebounce(isFetching, SPINNER_DELAY_MS);
  if (isFetching && isSlow)
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel="Loading markers"
        color={colors.accentText}
        style={styles.status}
      />
    );
  if (error) {
    return (
      <Banner
        icon="alert-circle-outline"
        title="Markers didn’t load"
        message={getUserMessage(error)}
        action={{ label: 'Retry', onPress: refetch }}
        style={styles.status}
      />
    );
  }
  if (data?.isOffline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message="No connection. Showing markers stored on this phone."
        style={styles.status}
      />
    );
  }
  if (!data || data.markers.length + data.clusters.length > 0) return null;
  return (
    <Banner
      icon="flag-outline"
      message="No markers in view."
      action={{ label: 'Show the closest', onPress: onShowClosest }}
      style={styles.status}
    />
  );
}

const styles = StyleSheet.create({ status: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs } });
