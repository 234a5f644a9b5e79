// A whole photo that a pinch or double tap enlarges, so that the lettering on a marker can be read.
import { Zoomable } from '@likashefqet/react-native-image-zoom';
import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider.js';
import { StateMessage } from '../feedback/StateMessage.js';

export function ZoomablePhoto({ uri, label }) {
  const { colors } = useTheme();
  const [status, setStatus] = useState('loading');
  if (status === 'failed') {
    return (
      <StateMessage
        isCompact
        icon="image-outline"
        title="This photo didn’t load"
        message="Photos need a connection."
        action={{ label: 'Retry', onPress: () => setStatus('loading') }}
      />
    );
  }
  return (
    <Zoomable isDoubleTapEnabled style={styles.photo}>
      {status === 'loading' && (
        <ActivityIndicator
          accessible
          accessibilityLabel="Loading"
          color={colors.accentText}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Image
        source={{ uri }}
        accessible
        accessibilityLabel={label}
        contentFit="contain"
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={styles.photo}
      />
    </Zoomable>
  );
}

const styles = StyleSheet.create({ photo: { flex: 1 } });
